import { curveMonotoneX, line as createLine } from "d3-shape";
import type { ReactNode } from "react";
import { FlexWidget } from "react-native-android-widget";
import { colors } from "@/theme";
import type { PlotPoint, YearVsNormalContent } from "@/types/widgetViewModels";
import { Cell, Row } from "./containers";
import type { ContentProps } from "./contentArea";
import { Drawing } from "./Drawing";
import { Label } from "./Label";

const PLOT_WIDTH_RATIO = 0.54;

export function YearVsNormal({ content, area }: ContentProps<YearVsNormalContent>): ReactNode {
  const { scale } = area;
  return (
    <Row style={{ height: "match_parent" }}>
      <Cell style={{ flexGap: 4 * scale }}>
        {content.statistics.map(({ label, value, color }) => (
          <FlexWidget key={label}>
            <Label text={value} size={26 * scale} weight="medium" color={color} />
            <Label text={label} size={11.5 * scale} color={colors.secondary} />
          </FlexWidget>
        ))}
      </Cell>
      {area.size === "medium" && <RainPlot content={content} area={area} />}
    </Row>
  );
}

function RainPlot({
  content: { rainPoints, normalRainPoints },
  area,
}: ContentProps<YearVsNormalContent>): ReactNode {
  const { scale } = area;
  const width = area.width * PLOT_WIDTH_RATIO;
  const height = area.height - 10 * scale;
  const dotRadius = 4 * scale;
  const getX = ({ x }: PlotPoint): number => dotRadius + x * (width - 2 * dotRadius);
  const getY = ({ y }: PlotPoint): number => dotRadius + (1 - y) * (height - 2 * dotRadius);
  const buildPath = createLine(getX, getY).curve(curveMonotoneX);
  const lastPoint = rainPoints[rainPoints.length - 1];
  return (
    <Drawing
      width={width}
      height={height}
      elements={[
        `<path d="${buildPath(normalRainPoints)}" stroke="${colors.caption}" stroke-width="${1.5 * scale}" stroke-dasharray="3 5"/>`,
        `<path d="${buildPath(rainPoints)}" stroke="${colors.cyan}" stroke-width="${2.5 * scale}"/>`,
        `<circle cx="${getX(lastPoint)}" cy="${getY(lastPoint)}" r="${dotRadius}" fill="${colors.primary}"/>`,
      ]}
    />
  );
}
