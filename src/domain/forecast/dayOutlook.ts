import type { Forecast, ForecastDay, Instant, SkyState } from "@/types";
import { countDaysBetween, getLocalDate } from "@/utils";
import { getPresentWeather } from "./currentConditions";
import { findDay, listUpcomingDays } from "./selectors";
import { getDaySkyState } from "./skyState";
import { getSunCycle } from "./sunCycle";

export interface DayOutlook extends ForecastDay {
  /** 0 for today. */
  leadDays: number;
  skyState: SkyState | null;
  /** False in polar night, when a clear sky is not sunny. */
  hasDaylight: boolean;
}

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

export function listDayOutlooks(forecast: Forecast, now: Instant): DayOutlook[] {
  const today = findToday(forecast, now);
  const todayDate = getLocalDate(now, forecast.timezone);
  return listUpcomingDays(forecast, now).map((day) => ({
    ...(day.date === today?.date ? today : day),
    leadDays: countDaysBetween(todayDate, day.date),
    skyState: getDaySkyState(forecast, day),
    hasDaylight: getSunCycle(day)?.kind !== "polarNight",
  }));
}
