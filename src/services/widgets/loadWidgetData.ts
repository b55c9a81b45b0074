import type { ChunkStates, ClimateSummary, YearComparison } from "@/domain/climate";
import type { Forecast, Place } from "@/types";
import type { WidgetKind } from "@/types/widgets";
import { manifestTable, type ClimateService } from "../climate";
import type { CoreServices } from "../createCoreServices";

/** The stored records of a widget's place. A record is absent when the widget's kind does not use it. */
export interface WidgetData {
  place: Place;
  forecast?: Forecast | null;
  summary?: ClimateSummary | null;
  currentYear?: YearComparison | null;
  /** Read only while the history that the widget needs is incomplete. */
  chunkStates?: ChunkStates;
}

interface Dependencies extends Pick<CoreServices, "store" | "forecast"> {
  climate: ClimateService;
}

export async function loadWidgetData(
  { store, forecast, climate }: Dependencies,
  kind: WidgetKind,
  place: Place,
): Promise<WidgetData> {
  const { siteId } = place;
  const loadChunkStates = async (): Promise<ChunkStates | undefined> =>
    (await store.read(manifestTable.getRef({ siteId })))?.chunks;

  switch (kind) {
    case "todayVsNormal":
      return {
        place,
        forecast: await forecast.getForecast(siteId),
        summary: await climate.getSummary(siteId),
      };
    case "todayCurve":
    case "nextDays":
      return { place, forecast: await forecast.getForecast(siteId) };
    case "yearVsNormal": {
      const currentYear = await climate.getCurrentYear(siteId);
      return currentYear ? { place, currentYear } : { place, chunkStates: await loadChunkStates() };
    }
    case "onThisDay": {
      const summary = await climate.getSummary(siteId);
      return summary?.records ? { place, summary } : { place, chunkStates: await loadChunkStates() };
    }
  }
}
