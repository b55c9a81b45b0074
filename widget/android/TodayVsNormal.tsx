import type { ReactNode } from "react";
import { FlexWidget } from "react-native-android-widget";
import { colors } from "@/theme";
import type { TemperatureRange, TodayVsNormalContent } from "@/types/widgetViewModels";
import { Cell, Row } from "./containers";
import type { ContentProps } from "./contentArea";
import { Drawing } from "./Drawing";
import { Label } from "./Label";
import { WeatherImage } from "./WeatherImage";

const RANGES_WIDTH_RATIO = 0.44;

export function TodayVsNormal({ content, area }: ContentProps<TodayVsNormalContent>): ReactNode {
  const { scale } = area;
  return (
    <Row style={{ height: "match_parent", flexGap: 22 * scale }}>
      <Cell style={{ height: "match_parent" }}>
        <Row style={{ height: 0, flex: 1 }}>
          <Cell>
            <Label text={content.temperature} size={42 * scale} weight="light" overflow="shrink" />
          </Cell>
          <WeatherImage iconName={content.iconName} size={52 * scale} />
        </Row>
        <Label text={content.headline} size={13.5 * scale} weight="semiBold" overflow="wrap" />
        <Label text={content.highAndLow} size={12 * scale} overflow="shrink" style={{ marginTop: scale }} />
      </Cell>
      {area.size === "medium" && (
        <FlexWidget style={{ flexGap: 16 * scale }}>
          {content.ranges.map((range) => (
            <RangeBar key={range.label} range={range} width={area.width * RANGES_WIDTH_RATIO} scale={scale} />
          ))}
        </FlexWidget>
      )}
    </Row>
  );
}

interface RangeBarProps {
  range: TemperatureRange;
  width: number;
  scale: number;
}

function RangeBar({ range, width, scale }: RangeBarProps): ReactNode {
  const height = 7 * scale;
  const shape = `height="${height}" rx="${height / 2}"`;
  return (
    <FlexWidget style={{ width, flexGap: 5 * scale }}>
      <Row>
        <Cell>
          <Label text={range.label} size={12 * scale} />
        </Cell>
        <Label text={`${range.low} – ${range.high}`} size={12 * scale} weight="semiBold" />
      </Row>
      <Drawing
        width={width}
        height={height}
        elements={[
          `<rect width="${width}" ${shape} fill="${colors.primary}" fill-opacity="0.2"/>`,
          `<rect x="${range.start * width}" width="${(range.end - range.start) * width}" ${shape} fill="${range.color}"/>`,
        ]}
      />
    </FlexWidget>
  );
}
