import { planTimeline } from "@/domain/widgets";
import type { WidgetTimelineEntry } from "@/types/widgetViewModels";
import { yieldToEventLoop } from "@/utils";
import { buildNoData } from "./view-models/buildMessages";
import { buildViewModel, type ViewModelRequest } from "./view-models/buildViewModel";

/** Builds what a widget shows from `request.now` on, in case the app does not run again. */
export async function buildTimeline(request: ViewModelRequest): Promise<WidgetTimelineEntry[]> {
  const { kind, data, now } = request;
  if (!data) return [{ time: now, viewModel: buildViewModel(request) }];

  const { timezone } = data.place.site;
  const { entryTimes, expiresAt } = planTimeline({
    kind,
    now,
    timezone,
    fetchedAt: data.forecast?.fetchedAt,
  });
  const entries: WidgetTimelineEntry[] = [];
  for (const time of entryTimes) {
    entries.push({ time, viewModel: buildViewModel({ ...request, now: time }) });
    await yieldToEventLoop();
  }
  return [...entries, { time: expiresAt, viewModel: buildNoData({ ...request, data }) }];
}
