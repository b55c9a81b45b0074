import { AIR_FORECAST_DAY_COUNT, AIR_HISTORY_DAY_COUNT, listDailyPeaks } from "@/domain/air-quality";
import type { Site } from "@/types";
import {
  addDays,
  getLocalDate,
  getLocalInstant,
  HOUR_MS,
  isStale,
  listDates,
  yieldToEventLoop,
} from "@/utils";
import type { CoreServices } from "../createCoreServices";
import { fetchAirQualityHours } from "../providers/open-meteo/airQuality";
import type { RefreshOptions } from "../refresh";
import { airQualityHistoryTable, airQualityTable } from "./tables";

/** The models run only once or twice a day. */
const MAX_AGE_MS = 3 * HOUR_MS;

/** Stores the forecast and, once per local date, the daily peaks of the past days. */
export async function refreshAirQuality(
  { clock, store, openMeteo }: CoreServices,
  site: Site,
  { isForced, signal }: RefreshOptions,
): Promise<void> {
  const now = clock.now();
  const today = getLocalDate(now, site.timezone);
  const yesterday = addDays(today, -1);
  const forecastRef = airQualityTable.getRef({ siteId: site.id });
  const historyRef = airQualityHistoryTable.getRef({ siteId: site.id });

  const stored = await store.read(forecastRef);
  const isFresh =
    stored &&
    !isStale(stored.fetchedAt, MAX_AGE_MS, now) &&
    getLocalDate(stored.fetchedAt, site.timezone) === today;
  if (isFresh && !isForced) return;

  const lastStoredDay = (await store.read(historyRef))?.at(-1);
  const needsHistory = lastStoredDay?.date !== yesterday || lastStoredDay.peakAqi === null;
  const hours = await fetchAirQualityHours(openMeteo, {
    location: site,
    pastDayCount: needsHistory ? AIR_HISTORY_DAY_COUNT : 1,
    forecastDayCount: AIR_FORECAST_DAY_COUNT,
    signal,
  });

  if (needsHistory) {
    await yieldToEventLoop();
    const dates = listDates(addDays(today, -AIR_HISTORY_DAY_COUNT), yesterday);
    await store.write(historyRef, listDailyPeaks(hours, site, dates));
  }
  const start = getLocalInstant(yesterday, 0, site.timezone);
  await store.write(forecastRef, { fetchedAt: now, hours: hours.filter(({ time }) => time >= start) });
}
