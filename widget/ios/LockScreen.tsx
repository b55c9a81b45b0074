import { AccessoryWidgetBackground, Gauge, Text, VStack, ZStack } from "@expo/ui/swift-ui";
import { frame, gaugeStyle } from "@expo/ui/swift-ui/modifiers";
import type { ReactElement } from "react";
import type { LockScreenProps } from "./types";

export function LockScreen({ viewModel, family, parts }: LockScreenProps): ReactElement {
  "widget";
  const { colors, Label, StateSymbol } = parts;
  const { content } = viewModel;
  const { title, lines, inlineText, gauge } = viewModel.lockScreen;

  if (family === "accessoryInline") return <Text>{inlineText ?? title}</Text>;

  if (family === "accessoryCircular" && content.type === "message") {
    return (
      <ZStack>
        <AccessoryWidgetBackground />
        <StateSymbol state={content.state} color={colors.primary} />
      </ZStack>
    );
  }

  if (family === "accessoryCircular" && gauge) {
    // The extension does not render the labels of a Gauge, so the text lies on top of it.
    return (
      <ZStack>
        <Gauge value={gauge.fraction} modifiers={[gaugeStyle("circularCapacity")]} />
        <VStack spacing={0} modifiers={[frame({ width: 42 })]}>
          <Label text={gauge.text} size={17} weight="semibold" />
          {gauge.caption && <Label text={gauge.caption} size={9} />}
        </VStack>
      </ZStack>
    );
  }

  return (
    <VStack alignment="leading" spacing={1} modifiers={[frame({ maxWidth: Infinity, alignment: "leading" })]}>
      <Label text={title} size={16} weight="semibold" />
      {lines.map((line) => (
        <Label key={line} text={line} size={14} />
      ))}
    </VStack>
  );
}
