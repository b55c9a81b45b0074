import { area as createArea, curveMonotoneX, line as createLine } from "d3-shape";
import type { ReactNode } from "react";
import { FlexWidget, OverlapWidget } from "react-native-android-widget";
import { colors, type FontWeightName } from "@/theme";
import type { HourLabel, TodayCurveContent } from "@/types/widgetViewModels";
import { clampValue } from "@/utils";
import type { ContentProps } from "./contentArea";
import { Drawing } from "./Drawing";
import { Label } from "./Label";

const AXIS_HEIGHT = 17;
const LABEL_WIDTH = 34;

export function TodayCurve({ content, area }: ContentProps<TodayCurveContent>): ReactNode {
  const { temperatureLevels, rainLevels, currentHourIndex } = content;
  const { scale, width, height } = area;
  const plotHeight = height - AXIS_HEIGHT * scale;
  const hourWidth = width / temperatureLevels.length;
  const getX = (hourIndex: number): number => (hourIndex + 0.5) * hourWidth;
  const getY = (level: number): number => (1 - level) * plotHeight;

  const points = temperatureLevels.map((level, hourIndex): [number, number] => [
    getX(hourIndex),
    getY(level),
  ]);
  const [currentX, currentY] = points[currentHourIndex];
  const timeLabels = content.timeLabels.filter((_, index) => area.size === "medium" || index % 2 === 0);
  const barWidth = hourWidth * 0.62;
  const rainBars = rainLevels.flatMap((level, hourIndex) =>
    level > 0
      ? `<rect x="${getX(hourIndex) - barWidth / 2}" y="${getY(level)}" width="${barWidth}" height="${level * plotHeight}" rx="${2 * scale}" fill="${colors.cyan}"/>`
      : [],
  );

  function renderLabel(
    { hourIndex, text }: HourLabel,
    top: number,
    size: number,
    weight: FontWeightName,
  ): ReactNode {
    const labelWidth = LABEL_WIDTH * scale;
    const left = clampValue(getX(hourIndex) - labelWidth / 2, 0, width - labelWidth);
    return (
      <FlexWidget
        key={hourIndex}
        style={{ width: labelWidth, marginLeft: left, marginTop: top, alignItems: "center" }}
      >
        <Label text={text} size={size * scale} weight={weight} />
      </FlexWidget>
    );
  }

  return (
    <OverlapWidget style={{ width, height }}>
      <Drawing
        width={width}
        height={plotHeight}
        elements={[
          `<path d="${createArea().curve(curveMonotoneX).y0(plotHeight)(points)}" fill="${colors.primary}" fill-opacity="0.14"/>`,
          ...rainBars,
          `<path d="${createLine().curve(curveMonotoneX)(points)}" stroke="${colors.primary}" stroke-width="${2.5 * scale}"/>`,
          `<circle cx="${currentX}" cy="${currentY}" r="${4.5 * scale}" fill="${colors.primary}"/>`,
        ]}
      />
      {content.temperatureLabels.map((label) =>
        renderLabel(label, getY(temperatureLevels[label.hourIndex]) - 21 * scale, 12, "semiBold"),
      )}
      {timeLabels.map((label) => renderLabel(label, plotHeight + 3 * scale, 10.5, "regular"))}
    </OverlapWidget>
  );
}
