import { Circle, HStack, Spacer, VStack, ZStack } from "@expo/ui/swift-ui";
import { foregroundStyle, frame, offset } from "@expo/ui/swift-ui/modifiers";
import type { ReactElement } from "react";
import type { YearVsNormalContent } from "@/types/widgetViewModels";
import type { ContentProps } from "./types";

export function YearVsNormal({ content, size, parts }: ContentProps<YearVsNormalContent>): ReactElement {
  "widget";
  const { colors, Label, Plot } = parts;
  const { statistics, rainPoints, normalRainPoints } = content;

  function renderRainPlot(): ReactElement {
    const width = 156;
    const height = 84;
    const dotRadius = 4;
    const lastPoint = rainPoints[rainPoints.length - 1];
    // A plot stretches its points across its frame, so the shorter line gets a narrower frame.
    const stretchedPoints = rainPoints.map(({ x, y }) => ({ x: x / lastPoint.x, y }));
    return (
      <ZStack alignment="bottomLeading" modifiers={[frame({ width, height })]}>
        <Plot type="line" points={normalRainPoints} color={colors.caption} isDashed />
        <ZStack modifiers={[frame({ width: lastPoint.x * width, height })]}>
          <Plot type="line" points={stretchedPoints} color={colors.cyan} />
        </ZStack>
        <Circle
          modifiers={[
            foregroundStyle(colors.primary),
            frame({ width: 2 * dotRadius, height: 2 * dotRadius }),
            offset({ x: lastPoint.x * width - dotRadius, y: dotRadius - lastPoint.y * height }),
          ]}
        />
      </ZStack>
    );
  }

  return (
    <HStack spacing={0}>
      <VStack alignment="leading" spacing={4}>
        {statistics.map(({ label, value, color }) => (
          <VStack key={label} alignment="leading" spacing={0}>
            <Label text={value} size={27} weight="medium" color={color} />
            <Label text={label} size={12} color={colors.secondary} />
          </VStack>
        ))}
      </VStack>
      <Spacer minLength={0} />
      {size === "medium" && renderRainPlot()}
    </HStack>
  );
}
