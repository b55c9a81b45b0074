import { sort } from "d3-array";
import { createWidget, type WidgetTimelineEntry } from "expo-widgets";
import type { WidgetAdapter, WidgetTimeline } from "@/types/adapters/widgets";
import definitions from "@/config/widgets.json";
import { composeLayout } from "./composeLayout";
import type { SlotProps } from "./types";

/** All widgets of a kind share one timeline, so each of its entries holds the view model of every slot. */
function mergeTimelines(timelines: WidgetTimeline[]): WidgetTimelineEntry<SlotProps>[] {
  const changes = timelines.flatMap(({ widgetId, entries }) =>
    entries.map((entry) => ({ ...entry, widgetId })),
  );
  const propsByTime = new Map<number, SlotProps>();
  let currentProps: SlotProps = {};
  for (const { time, widgetId, viewModel } of sort(changes, (change) => change.time)) {
    currentProps = { ...currentProps, [widgetId]: JSON.stringify(viewModel) };
    propsByTime.set(time, currentProps);
  }
  return [...propsByTime].map(([time, props]) => ({ date: new Date(time), props }));
}

export function createIosWidgetAdapter(): WidgetAdapter {
  return {
    platform: "ios",

    listWidgets: async (kind) =>
      definitions.slotIds.map((widgetId, index) => ({ kind, widgetId, slotNumber: index + 1 })),

    async drawWidgets(kind, timelines) {
      // `createWidget` writes the layout to shared storage, so it runs here instead of during start-up.
      const widget = createWidget(definitions.widgets[kind].name, composeLayout(kind));
      widget.updateTimeline(mergeTimelines(timelines));
    },
  };
}
