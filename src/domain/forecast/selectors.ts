import type { Forecast, ForecastDay, ForecastHour, Instant, IsoDate } from "@/types";
import { getLocalDate, getLocalInstant, HOUR_MS, isPresent } from "@/utils";

export function findDay(forecast: Forecast, date: IsoDate): ForecastDay | null {
  return forecast.days.find((day) => day.date === date) ?? null;
}

/** Returns the hour that contains `instant`. */
export function findHour(forecast: Forecast, instant: Instant): ForecastHour | null {
  return forecast.hours.find(({ time }) => time <= instant && instant < time + HOUR_MS) ?? null;
}

/** Lists the hours that start at or after `start` and before `end`. */
export function listHoursBetween(forecast: Forecast, start: Instant, end: Instant): ForecastHour[] {
  return forecast.hours.filter(({ time }) => start <= time && time < end);
}

/** Lists the hours that share any time with the range, so also the one that is under way at `start`. */
export function listHoursOverlapping(forecast: Forecast, start: Instant, end: Instant): ForecastHour[] {
  return listHoursBetween(forecast, start - HOUR_MS + 1, end);
}

/** Returns the local midnight that follows `instant`. */
export function getEndOfDay(instant: Instant, timezone: string): Instant {
  return getLocalInstant(getLocalDate(instant, timezone), 24, timezone);
}

/** Lists the hours from the current one to the end of the local date. */
export function listRemainingHoursOfDay(forecast: Forecast, now: Instant): ForecastHour[] {
  return listHoursOverlapping(forecast, now, getEndOfDay(now, forecast.timezone));
}

/** Lists the hours of whole local dates. A date with a DST change has 23 or 25. */
export function listHoursOfDates(
  forecast: Forecast,
  startDate: IsoDate,
  endDate: IsoDate = startDate,
): ForecastHour[] {
  const { timezone } = forecast;
  return listHoursBetween(
    forecast,
    getLocalInstant(startDate, 0, timezone),
    getLocalInstant(endDate, 24, timezone),
  );
}

/** Lists today and the following days, without those whose weather values are all null. */
export function listUpcomingDays(forecast: Forecast, now: Instant): ForecastDay[] {
  const today = getLocalDate(now, forecast.timezone);
  return forecast.days.filter(
    (day) => day.date >= today && [day.tMax, day.tMin, day.precipMm, day.weatherCode].some(isPresent),
  );
}
