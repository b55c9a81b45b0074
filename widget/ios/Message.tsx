import { Circle, Gauge, VStack, ZStack } from "@expo/ui/swift-ui";
import {
  foregroundStyle,
  frame,
  gaugeStyle,
  multilineTextAlignment,
  opacity,
  scaleEffect,
  tint,
} from "@expo/ui/swift-ui/modifiers";
import type { ReactElement } from "react";
import type { MessageContent } from "@/types/widgetViewModels";
import type { ContentProps } from "./types";

export function Message({ content, parts }: ContentProps<MessageContent>): ReactElement {
  "widget";
  const { colors, Label, StateSymbol } = parts;
  const badgeSize = 40;
  const systemGaugeSize = 58;
  return (
    <VStack spacing={4} modifiers={[multilineTextAlignment("center")]}>
      <ZStack modifiers={[frame({ width: badgeSize, height: badgeSize })]}>
        {content.progress ? (
          <Gauge
            value={content.progress}
            modifiers={[
              gaugeStyle("circularCapacity"),
              tint(colors.blue),
              scaleEffect(badgeSize / systemGaugeSize),
            ]}
          />
        ) : (
          <Circle modifiers={[foregroundStyle(colors.blue), opacity(0.16)]} />
        )}
        <StateSymbol state={content.state} color={colors.blue} />
      </ZStack>
      <Label text={content.title} size={14} weight="semibold" lineCount={2} />
      <Label text={content.detail} size={12} color={colors.secondary} />
    </VStack>
  );
}
