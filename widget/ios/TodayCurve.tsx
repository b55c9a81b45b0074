import { Circle, HStack, Rectangle, RoundedRectangle, VStack, ZStack } from "@expo/ui/swift-ui";
import { fixedSize, foregroundStyle, frame, offset, opacity } from "@expo/ui/swift-ui/modifiers";
import type { ReactElement, ReactNode } from "react";
import type { HourLabel, TodayCurveContent } from "@/types/widgetViewModels";
import type { ContentProps } from "./types";

export function TodayCurve({ content, size, parts }: ContentProps<TodayCurveContent>): ReactElement {
  "widget";
  const { colors, Label, Plot } = parts;
  const { temperatureLevels, rainLevels, currentHourIndex, temperatureLabels } = content;
  const timeLabels = content.timeLabels.filter((_, index) => size === "medium" || index % 2 === 0);
  const plotHeight = 80;
  const points = temperatureLevels.map((level, hourIndex) => ({ x: String(hourIndex), y: level }));

  function renderColumn(key: string, mark: ReactNode): ReactElement {
    if (!mark) return <Rectangle key={key} modifiers={[opacity(0)]} />;
    return (
      <ZStack
        key={key}
        modifiers={[frame({ minWidth: 0, maxWidth: Infinity, maxHeight: Infinity, alignment: "bottom" })]}
      >
        {mark}
      </ZStack>
    );
  }

  /** A layout is not told its width, so marks line up with the plot in one column of equal width per hour. */
  function renderColumns(height: number, renderMark: (hourIndex: number) => ReactNode): ReactElement {
    return (
      <HStack spacing={0} modifiers={[frame({ height })]}>
        {points.map((point, hourIndex) => renderColumn(point.x, renderMark(hourIndex)))}
      </HStack>
    );
  }

  function findLabel(labels: HourLabel[], hourIndex: number): HourLabel | undefined {
    return labels.find((label) => label.hourIndex === hourIndex);
  }

  function renderRainBar(hourIndex: number): ReactNode {
    const barSize = { width: size === "small" ? 3.5 : 8, height: rainLevels[hourIndex] * plotHeight };
    return (
      barSize.height > 0 && (
        <RoundedRectangle cornerRadius={2} modifiers={[foregroundStyle(colors.cyan), frame(barSize)]} />
      )
    );
  }

  function renderCurveMarks(hourIndex: number): ReactNode {
    const label = findLabel(temperatureLabels, hourIndex);
    if (!label && hourIndex !== currentHourIndex) return null;
    return (
      <ZStack
        alignment="bottom"
        modifiers={[fixedSize(), offset({ y: -temperatureLevels[hourIndex] * plotHeight })]}
      >
        {hourIndex === currentHourIndex && (
          <Circle
            modifiers={[foregroundStyle(colors.primary), frame({ width: 9, height: 9 }), offset({ y: 4.5 })]}
          />
        )}
        {label && (
          <ZStack modifiers={[offset({ y: -5 })]}>
            <Label text={label.text} size={13} weight="semibold" />
          </ZStack>
        )}
      </ZStack>
    );
  }

  function renderTimeLabel(hourIndex: number): ReactNode {
    const label = findLabel(timeLabels, hourIndex);
    return (
      label && (
        <ZStack modifiers={[fixedSize()]}>
          <Label text={label.text} size={11} />
        </ZStack>
      )
    );
  }

  return (
    <VStack spacing={0} modifiers={[frame({ maxHeight: Infinity, alignment: "bottom" })]}>
      <ZStack modifiers={[frame({ height: plotHeight })]}>
        <ZStack modifiers={[opacity(0.14)]}>
          <Plot type="area" points={points} color={colors.primary} />
        </ZStack>
        {renderColumns(plotHeight, renderRainBar)}
        <Plot type="line" points={points} color={colors.primary} />
        {renderColumns(plotHeight, renderCurveMarks)}
      </ZStack>
      {renderColumns(15, renderTimeLabel)}
    </VStack>
  );
}
