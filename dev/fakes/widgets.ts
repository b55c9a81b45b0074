import type { WidgetAdapter, WidgetHandlers } from "@/types/adapters/widgets";
import type { WidgetInstance, WidgetKind } from "@/types/widgets";
import type { WidgetTimelineEntry } from "@/types/widgetViewModels";

export interface FakeWidgets extends WidgetAdapter {
  /** The entries that were last drawn, by widget id. */
  timelines: Map<string, WidgetTimelineEntry[]>;
  addWidget(kind: WidgetKind): WidgetInstance;
}

/** An Android launcher that starts without widgets and accepts every request to add one. */
export function createFakeWidgets(): FakeWidgets {
  const widgets: WidgetInstance[] = [];
  const timelines: FakeWidgets["timelines"] = new Map();
  let handlers: WidgetHandlers | undefined;

  function addWidget(kind: WidgetKind): WidgetInstance {
    const widget = { kind, widgetId: String(widgets.length + 1) };
    widgets.push(widget);
    return widget;
  }

  return {
    platform: "android",
    timelines,
    addWidget,
    listWidgets: async (kind) => widgets.filter((widget) => widget.kind === kind),
    registerHandlers: (nextHandlers) => void (handlers = nextHandlers),

    async drawWidgets(_kind, drawnTimelines) {
      for (const { widgetId, entries } of drawnTimelines) timelines.set(widgetId, entries);
    },

    async requestPin(kind) {
      addWidget(kind);
      await handlers?.onUpdateRequested(kind);
      return true;
    },
  };
}
