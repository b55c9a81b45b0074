import type { Forecast, ForecastDay, Instant } from "@/types";
import { getLocalDate } from "@/utils";
import { getPresentWeather } from "./currentConditions";
import { findDay } from "./selectors";

/**
 * Returns today with its high and low widened to include the current temperature, which the provider
 * computes every 15 minutes and so can lie outside the extremes of the whole hours.
 */
export function findToday(forecast: Forecast, now: Instant): ForecastDay | null {
  const day = findDay(forecast, getLocalDate(now, forecast.timezone));
  const tempC = getPresentWeather(forecast, now)?.tempC ?? null;
  if (!day || tempC === null) return day;
  return {
    ...day,
    tMax: day.tMax === null ? null : Math.max(day.tMax, tempC),
    tMin: day.tMin === null ? null : Math.min(day.tMin, tempC),
  };
}
