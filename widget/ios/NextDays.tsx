import { HStack, Spacer, VStack, ZStack } from "@expo/ui/swift-ui";
import { frame } from "@expo/ui/swift-ui/modifiers";
import type { ReactElement } from "react";
import type { NextDaysContent } from "@/types/widgetViewModels";
import type { ContentProps } from "./types";

export function NextDays({ content, size, parts }: ContentProps<NextDaysContent>): ReactElement {
  "widget";
  const { colors, Label, WeatherImage } = parts;
  const smallDayCount = 4;

  if (size === "small") {
    return (
      <VStack spacing={0}>
        {content.days.slice(0, smallDayCount).map((day) => (
          <HStack key={day.name} spacing={0} modifiers={[frame({ maxHeight: Infinity })]}>
            <Label text={day.name} size={13} color={colors.secondary} />
            <Spacer minLength={0} />
            <WeatherImage iconName={day.iconName} size={24} />
            <ZStack modifiers={[frame({ width: 30, alignment: "trailing" })]}>
              <Label text={day.high} size={14} weight="semibold" />
            </ZStack>
            <ZStack modifiers={[frame({ width: 28, alignment: "trailing" })]}>
              <Label text={day.low} size={14} color={colors.secondary} />
            </ZStack>
          </HStack>
        ))}
      </VStack>
    );
  }

  return (
    <HStack spacing={0}>
      {content.days.map((day) => (
        <VStack key={day.name} spacing={2} modifiers={[frame({ maxWidth: Infinity })]}>
          <Label text={day.name} size={13} color={colors.secondary} />
          <WeatherImage iconName={day.iconName} size={38} />
          <Label text={day.high} size={16} weight="semibold" />
          <Label text={day.low} size={14} color={colors.secondary} />
        </VStack>
      ))}
    </HStack>
  );
}
