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

/** Returns the week-years of the normal period: a site's stored ones, or else a download that is not stored. */
export async function loadNormalPeriod(
  context: ClimateContext,
  location: WeatherLocation,
  signal?: AbortSignal,
): Promise<DailySeries> {
  const siteId = buildSiteId(location);
  const readYearsSince = (startYear: number): Promise<DailySeries | null> =>
    context.repository.getSeries(
      siteId,
      listChunks("core", { startYear, endYear: NORMAL_PERIOD.endYear + 1 }),
    );
  // Only one day of week 1 lies in the decade before, which is not worth a download.
  const stored =
    (await readYearsSince(NORMAL_PERIOD.startYear - 1)) ?? (await readYearsSince(NORMAL_PERIOD.startYear));
  if (stored) return stored;

  const ranges = listRequestRanges();
  const parts: DailySeries[] = [];
  await context.runDownloadJob({
    key: `${siteId},normalPeriod`,
    priority: "onDemand",
    signal,
    async runStep() {
      const range = ranges[parts.length];
      parts.push(
        await requestDataset(context, { ...range, dataset: "core", location, canUseReserve: true, signal }),
      );
      return parts.length < ranges.length ? "pending" : "done";
    },
  });
  return mergeSeries(parts[0].startYear, parts);
}
