import { reverse, sort } from "d3-array";
import { aggregateYear, hasMissingAggregates, listAirQualityYears } from "@/domain/air-quality";
import type { Site } from "@/types";
import type { AirQualityYear } from "@/types/airQuality";
import { DAY_MS, isStale, yieldToEventLoop } from "@/utils";
import type { CoreServices } from "../createCoreServices";
import { fetchAnnualAirHours } from "../providers/open-meteo/airQuality";
import type { RefreshOptions } from "../refresh";
import { airQualityYearsTable } from "./tables";

/** The provider repairs some gaps later, so a year that has one is not final. */
const INCOMPLETE_YEAR_MAX_AGE_MS = 7 * DAY_MS;

/** Downloads the missing years, newest first, and stores the aggregates of each before the next starts. */
export async function downloadModelYears(
  { clock, store, openMeteo }: CoreServices,
  site: Site,
  { isForced, signal }: RefreshOptions,
): Promise<void> {
  const ref = airQualityYearsTable.getRef({ siteId: site.id });

  function needsDownload(stored: AirQualityYear | undefined): boolean {
    if (!stored) return true;
    const isDue = isForced || isStale(stored.fetchedAt, INCOMPLETE_YEAR_MAX_AGE_MS, clock.now());
    return isDue && hasMissingAggregates(stored);
  }

  for (const year of reverse(listAirQualityYears(site, clock.now()))) {
    const storedYears = await store.read(ref);
    if (!needsDownload(storedYears?.find((stored) => stored.year === year))) continue;

    const hours = await fetchAnnualAirHours(openMeteo, { location: site, year, now: clock.now(), signal });
    await yieldToEventLoop();
    const aggregates = { ...aggregateYear(year, hours), fetchedAt: clock.now() };
    await store.update(ref, (years) => {
      const otherYears = (years ?? []).filter((stored) => stored.year !== year);
      return sort([...otherYears, aggregates], (stored) => stored.year);
    });
  }
}
