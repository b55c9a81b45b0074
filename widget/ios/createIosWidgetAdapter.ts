import { sort } from "d3-array";
import { createWidget, type WidgetTimelineEntry } from "expo-widgets";
import type { WidgetAdapter, WidgetTimeline } from "@/types/adapters/widgets";
import type { WidgetKind } from "@/types/widgets";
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

/** Leaves out the date of the first entry, which is always the present. */
function serializeTimeline([firstEntry, ...laterEntries]: WidgetTimelineEntry<SlotProps>[]): string {
  return JSON.stringify([firstEntry.props, laterEntries]);
}

export function createIosWidgetAdapter(): WidgetAdapter {
  const lastTimelines = new Map<WidgetKind, string>();

  return {
    platform: "ios",

    listWidgets: async (kind) =>
      definitions.slotIds.map((widgetId, index) => ({ kind, widgetId, slotNumber: index + 1 })),

    async drawWidgets(kind, timelines) {
      const entries = mergeTimelines(timelines);
      const serializedTimeline = serializeTimeline(entries);
      // `updateTimeline` always reloads the widgets, and iOS grants only about 40 to 70 background reloads a day.
      if (serializedTimeline === lastTimelines.get(kind)) return;
      // `createWidget` writes the layout to shared storage, so it runs here instead of during start-up.
      createWidget(definitions.widgets[kind].name, composeLayout(kind)).updateTimeline(entries);
      lastTimelines.set(kind, serializedTimeline);
    },
  };
}
