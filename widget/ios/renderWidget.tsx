import { Spacer, ZStack } from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";
import type { WidgetViewModel } from "@/types/widgetViewModels";
import type { Layouts, SlotConfiguration, SlotProps } from "./types";

export function renderWidget(
  props: SlotProps,
  { widgetFamily, configuration }: WidgetEnvironment<SlotConfiguration>,
  { parts, HomeScreen, LockScreen, Message, Content }: Layouts,
): ReactElement {
  "widget";
  const json = props[configuration.slot];
  if (!json) {
    return (
      <ZStack modifiers={[containerBackground(parts.colors.card, "widget")]}>
        <Spacer />
      </ZStack>
    );
  }

  const viewModel: WidgetViewModel = JSON.parse(json);
  const { palette, content } = viewModel;
  const size = widgetFamily === "systemSmall" ? "small" : "medium";
  return (
    <ZStack
      modifiers={[
        accessibilityElement("ignore"),
        accessibilityLabel(viewModel.spokenLabel),
        widgetURL(viewModel.deepLink),
        containerBackground(
          {
            type: "linearGradient",
            colors: [palette.backgroundTop, palette.backgroundBottom],
            startPoint: { x: 0, y: 0 },
            endPoint: { x: 0, y: 1 },
          },
          "widget",
        ),
      ]}
    >
      {widgetFamily.startsWith("accessory") ? (
        <LockScreen viewModel={viewModel} family={widgetFamily} parts={parts} />
      ) : (
        <HomeScreen viewModel={viewModel} size={size} parts={parts}>
          {content.type === "message" ? (
            <Message content={content} size={size} parts={parts} />
          ) : (
            <Content content={content} size={size} parts={parts} />
          )}
        </HomeScreen>
      )}
    </ZStack>
  );
}
