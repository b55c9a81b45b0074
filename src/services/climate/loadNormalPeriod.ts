import {
  getWeekNormalRange,
  listChunks,
  mergeSeries,
  NORMAL_PERIOD,
  type DailySeries,
  type DateRange,
} from "@/domain/climate";
import { buildSiteId } from "@/domain/places";
import type { WeatherLocation } from "@/types";
import type { ClimateContext } from "./ClimateContext";
import { requestDataset } from "./requestDataset";

/** The three decades, stretched at both ends to whole ISO weeks. */
function listRequestRanges(): DateRange[] {
  const weekRange = getWeekNormalRange();
  return listChunks("core", NORMAL_PERIOD).map(({ startYear, endYear }) => ({
    startDate: startYear === NORMAL_PERIOD.startYear ? weekRange.startDate : `${startYear}-01-01`,
    endDate: endYear === NORMAL_PERIOD.endYear ? weekRange.endDate : `${endYear}-12-31`,
  }));
}

/** Only one day of week 1 lies in the decade before the normal period, so that decade is optional. */
async function readNormalPeriod({ repository }: ClimateContext, siteId: string): Promise<DailySeries | null> {
  const { startYear, endYear } = NORMAL_PERIOD;
  const chunks = listChunks("core", { startYear: startYear - 1, endYear: endYear + 1 });
  return (await repository.getSeries(siteId, chunks)) ?? repository.getSeries(siteId, chunks.slice(1));
}

/** Returns the week-years of the normal period: a site's stored ones, or else a download that is not stored. */
export async function loadNormalPeriod(
  context: ClimateContext,
  location: WeatherLocation,
  signal?: AbortSignal,
): Promise<DailySeries> {
  const siteId = buildSiteId(location);
  let stored = await readNormalPeriod(context, siteId);
  if (stored) return stored;

  const ranges = listRequestRanges();
  const parts: DailySeries[] = [];
  await context.runDownloadJob({
    key: `${siteId},normalPeriod`,
    priority: "onDemand",
    signal,
    async runStep() {
      // The site's own download has a higher priority, so it can have stored the years in the meantime.
      stored = await readNormalPeriod(context, siteId);
      if (stored) return "done";
      const range = ranges[parts.length];
      parts.push(
        await requestDataset(context, { ...range, dataset: "core", location, canUseReserve: true, signal }),
      );
      return parts.length < ranges.length ? "pending" : "done";
    },
  });
  return stored ?? mergeSeries(parts[0].startYear, parts);
}
