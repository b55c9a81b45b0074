import {
  getWidgetInfo,
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdateById,
  type WidgetInfo,
} from "react-native-android-widget";
import type { WidgetAdapter } from "@/types/adapters/widgets";
import { WIDGET_KINDS, type WidgetInstance, type WidgetKind } from "@/types/widgets";
import definitions from "@/config/widgets.json";
import { WidgetLayout } from "./WidgetLayout";

function getWidgetName(kind: WidgetKind): string {
  return definitions.widgets[kind].name;
}

function convertToInstance({ widgetName, widgetId }: WidgetInfo): WidgetInstance {
  const kind = WIDGET_KINDS.find((candidate) => getWidgetName(candidate) === widgetName);
  if (!kind) throw new Error(`widgetName must be in widgets.json, received "${widgetName}"`);
  return { kind, widgetId: String(widgetId) };
}

export function createAndroidWidgetAdapter(): WidgetAdapter {
  return {
    platform: "android",
    listWidgets: async (kind) => (await getWidgetInfo(getWidgetName(kind))).map(convertToInstance),
    requestPin: (kind) => requestPinWidget({ widgetName: getWidgetName(kind) }),

    async drawWidgets(kind, timelines) {
      // Unlike `requestWidgetUpdate`, this resolves only after the drawing, so a background task cannot end first.
      for (const { widgetId, entries } of timelines) {
        await requestWidgetUpdateById({
          widgetName: getWidgetName(kind),
          widgetId: Number(widgetId),
          renderWidget: ({ width, height }) => (
            <WidgetLayout viewModel={entries[0].viewModel} width={width} height={height} />
          ),
        });
      }
    },

    registerHandlers({ onUpdateRequested, onRemoved, renderConfigurationScreen }) {
      registerWidgetTaskHandler(({ widgetAction, widgetInfo }) => {
        const widget = convertToInstance(widgetInfo);
        return widgetAction === "WIDGET_DELETED" ? onRemoved(widget) : onUpdateRequested(widget.kind);
      });
      registerWidgetConfigurationScreen(({ widgetInfo, setResult }) => (
        <>{renderConfigurationScreen({ widget: convertToInstance(widgetInfo), onFinish: setResult })}</>
      ));
    },
  };
}
