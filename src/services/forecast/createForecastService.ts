import { z } from "zod";
import { FORECAST_MAX_AGE_MS } from "@/config";
import {
  forecastDaySchema,
  forecastHourSchema,
  type Clock,
  type Forecast,
  type WeatherLocation,
} from "@/types";
import { getLocalDate, isStale } from "@/utils";
import { fetchForecast, type OpenMeteoClient } from "../providers/open-meteo";
import type { RefreshTask } from "../refresh";
import { convertRowsToColumns, createColumnsSchema, defineTable, type Store } from "../storage";

/** Two, because after a DST change yesterday's first hour falls on the day before in the response's offset. */
const PAST_DAY_COUNT = 2;

export const forecastTable = defineTable<Forecast>({
  name: "forecast",
  category: "cache",
  schema: z.object({
    fetchedAt: z.number(),
    timezone: z.string(),
    elevationM: z.number().nullable(),
    current: forecastHourSchema.nullable(),
    hours: createColumnsSchema(forecastHourSchema),
    days: createColumnsSchema(forecastDaySchema),
  }),
  serialize: (forecast) => ({
    ...forecast,
    hours: convertRowsToColumns(forecastHourSchema, forecast.hours),
    days: convertRowsToColumns(forecastDaySchema, forecast.days),
  }),
});

export interface ForecastService {
  getForecast(siteId: string): Promise<Forecast | null>;
  /** Downloads a forecast without storing it. */
  downloadForecast(location: WeatherLocation, signal?: AbortSignal): Promise<Forecast>;
  refreshForecast: RefreshTask;
}

export function createForecastService(
  store: Store,
  openMeteo: OpenMeteoClient,
  clock: Clock,
): ForecastService {
  const service: ForecastService = {
    getForecast: (siteId) => store.read(forecastTable.getRef({ siteId })),

    downloadForecast: (location, signal) =>
      fetchForecast(openMeteo, { location, pastDayCount: PAST_DAY_COUNT, now: clock.now(), signal }),

    async refreshForecast(site, { isForced, signal }) {
      const stored = await service.getForecast(site.id);
      if (!isForced && stored && isFresh(stored, clock.now())) return;
      const forecast = await service.downloadForecast(site, signal);
      // The provider can answer with another zone name than the one requested.
      await store.write(forecastTable.getRef({ siteId: site.id }), { ...forecast, timezone: site.timezone });
    },
  };
  return service;
}

function isFresh({ fetchedAt, timezone }: Forecast, now: number): boolean {
  return (
    !isStale(fetchedAt, FORECAST_MAX_AGE_MS, now) &&
    getLocalDate(fetchedAt, timezone) === getLocalDate(now, timezone)
  );
}
