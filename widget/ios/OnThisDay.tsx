import { HStack, RoundedRectangle, Spacer, VStack, ZStack } from "@expo/ui/swift-ui";
import { foregroundStyle, frame, opacity, padding } from "@expo/ui/swift-ui/modifiers";
import type { ReactElement } from "react";
import type { OnThisDayContent } from "@/types/widgetViewModels";
import type { ContentProps } from "./types";

export function OnThisDay({ content, size, parts }: ContentProps<OnThisDayContent>): ReactElement {
  "widget";
  const { colors, Label } = parts;

  if (size === "small") {
    return (
      <VStack spacing={0}>
        {content.records.map(({ label, year, value, color }) => (
          <HStack key={label} spacing={0} modifiers={[frame({ maxHeight: Infinity })]}>
            <VStack alignment="leading" spacing={0}>
              <Label text={label} size={11} color={colors.secondary} />
              <Label text={year} size={11} />
            </VStack>
            <Spacer minLength={4} />
            <Label text={value} size={18} weight="medium" color={color} />
          </HStack>
        ))}
      </VStack>
    );
  }

  return (
    <HStack spacing={6} modifiers={[padding({ top: 8 })]}>
      {content.records.map(({ label, year, value, color }) => (
        <ZStack key={label}>
          {/* A tinted home screen keeps only opacity, so an opaque tile would hide its text. */}
          <RoundedRectangle cornerRadius={14} modifiers={[foregroundStyle(colors.primary), opacity(0.06)]} />
          <VStack spacing={4} modifiers={[padding({ horizontal: 4 })]}>
            <Label text={label} size={12} color={colors.secondary} />
            <Label text={value} size={21} weight="medium" color={color} />
            <Label text={year} size={14} />
          </VStack>
        </ZStack>
      ))}
    </HStack>
  );
}
