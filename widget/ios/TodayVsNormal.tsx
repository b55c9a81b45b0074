import { Capsule, HStack, Spacer, VStack, ZStack } from "@expo/ui/swift-ui";
import { fixedSize, foregroundStyle, frame, offset, opacity } from "@expo/ui/swift-ui/modifiers";
import type { ReactElement } from "react";
import type { TemperatureRange, TodayVsNormalContent } from "@/types/widgetViewModels";
import type { ContentProps } from "./types";

export function TodayVsNormal({ content, size, parts }: ContentProps<TodayVsNormalContent>): ReactElement {
  "widget";
  const { colors, Label, WeatherImage } = parts;
  const barWidth = 130;

  function renderRange({ label, low, high, start, end, color }: TemperatureRange): ReactElement {
    return (
      <VStack key={label} spacing={5} modifiers={[frame({ width: barWidth })]}>
        <HStack spacing={0}>
          <Label text={label} size={13} />
          <Spacer minLength={4} />
          <Label text={`${low} – ${high}`} size={13} weight="semibold" />
        </HStack>
        <ZStack alignment="leading" modifiers={[frame({ height: 7 })]}>
          <Capsule modifiers={[foregroundStyle(colors.primary), opacity(0.2)]} />
          <Capsule
            modifiers={[
              foregroundStyle(color),
              frame({ width: (end - start) * barWidth }),
              offset({ x: start * barWidth }),
            ]}
          />
        </ZStack>
      </VStack>
    );
  }

  return (
    <HStack spacing={22}>
      <VStack alignment="leading" spacing={0}>
        <HStack spacing={0} modifiers={[frame({ maxHeight: Infinity })]}>
          <Label text={content.temperature} size={44} weight="light" />
          <Spacer minLength={0} />
          <WeatherImage iconName={content.iconName} size={46} />
        </HStack>
        <VStack
          alignment="leading"
          spacing={1}
          modifiers={[fixedSize({ horizontal: false, vertical: true })]}
        >
          <Label text={content.headline} size={14} weight="semibold" lineCount={2} />
          <Label text={content.highAndLow} size={12} />
        </VStack>
      </VStack>
      {size === "medium" && <VStack spacing={16}>{content.ranges.map(renderRange)}</VStack>}
    </HStack>
  );
}
