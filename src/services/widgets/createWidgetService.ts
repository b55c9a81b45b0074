import { Mutex } from "async-mutex";
import type { Place, Site } from "@/types";
import type { WidgetTimeline } from "@/types/adapters/widgets";
import { WIDGET_KINDS, type WidgetInstance, type WidgetKind } from "@/types/widgets";
import type { ClimateService } from "../climate";
import type { CoreServices } from "../createCoreServices";
import type { RefreshService } from "../refresh";
import { buildTimeline } from "./buildTimeline";
import { createWidgetLinks } from "./createWidgetLinks";
import { loadWidgetData } from "./loadWidgetData";
import { buildViewModel } from "./view-models/buildViewModel";

export interface LinkedWidget extends WidgetInstance {
  place: Place | null;
}

export interface WidgetService {
  listWidgets(): Promise<LinkedWidget[]>;
  /** Resolves once the widget shows the stored data of `place`. Missing data is downloaded afterwards. */
  linkWidget(widget: WidgetInstance, place: Place): Promise<void>;
  /** Removes the link of a widget that the user has taken off the screen. */
  removeWidget(widget: WidgetInstance): Promise<void>;
  /** Redraws the widgets of `kinds` from stored data. A failure of one kind does not stop the others. */
  updateWidgets(kinds?: readonly WidgetKind[]): Promise<void>;
}

interface Dependencies {
  climate: ClimateService;
  refresh: RefreshService;
}

export function createWidgetService(core: CoreServices, { climate, refresh }: Dependencies): WidgetService {
  const adapter = core.adapters.widgets;
  const links = createWidgetLinks(core);
  // Keeps an update that read older data from drawing after a newer one.
  const updateLock = new Mutex();

  async function drawWidgets(kind: WidgetKind): Promise<void> {
    const widgets = await adapter.listWidgets(kind);
    if (widgets.length === 0) return;
    const localization = await core.getLocalization();
    const now = core.clock.now();
    const timelines: WidgetTimeline[] = [];
    for (const widget of widgets) {
      await links.initializeWidget(widget);
      const place = await links.getLinkedPlace(widget);
      const data = place && (await loadWidgetData({ ...core, climate }, kind, place));
      const request = { kind, data, localization, now };
      const entries =
        adapter.platform === "ios"
          ? await buildTimeline(request)
          : [{ time: now, viewModel: buildViewModel(request) }];
      timelines.push({ widgetId: widget.widgetId, entries });
    }
    await adapter.drawWidgets(kind, timelines);
  }

  async function updateWidgets(kinds: readonly WidgetKind[] = WIDGET_KINDS): Promise<void> {
    const updates = kinds.map((kind) => updateLock.runExclusive(() => drawWidgets(kind)));
    // A background task ends when this settles, so a failure is reported only after the other kinds are drawn.
    await Promise.allSettled(updates);
    await Promise.all(updates);
  }

  /** Never rejects: the widget shows what is missing, and the next refresh repeats the download. */
  async function downloadData(kind: WidgetKind, site: Site): Promise<void> {
    await refresh.runTask("forecast", site);
    await Promise.allSettled([
      // Android pauses timers when the configuration activity closes, so `startWidgetUpdates` would not redraw.
      updateWidgets([kind]),
      refresh.refreshSite(site),
      kind === "onThisDay" && climate.downloadHistory(site, { requirement: {} }),
    ]);
  }

  return {
    updateWidgets,
    removeWidget: links.removeWidget,

    async listWidgets() {
      const widgets = await Promise.all(WIDGET_KINDS.map((kind) => adapter.listWidgets(kind)));
      return Promise.all(
        widgets.flat().map(async (widget) => ({ ...widget, place: await links.getLinkedPlace(widget) })),
      );
    },

    async linkWidget(widget, place) {
      await links.saveLink(widget, place.id);
      await updateWidgets([widget.kind]);
      void downloadData(widget.kind, place.site);
    },
  };
}
