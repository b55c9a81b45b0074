import { range } from "d3-array";
import type { Forecast, ForecastHour, Instant, IsoDate, Measurement } from "@/types";
import { addDays, getUtcOffsetMs, HOUR_MS, isPresent, listDates } from "@/utils";
import { listHoursOfDates } from "../forecast";

/** The daily charts reach this many days before and after today. */
export const COMPARED_DAY_RADIUS = 7;

const COMPARED_HOUR_COUNT = 48;

export type Pair<T> = [T, T];

export function mapPair<T, Result>(
  [first, second]: Pair<T>,
  getResult: (item: T, index: number) => Result,
): Pair<Result> {
  return [getResult(first, 0), getResult(second, 1)];
}

export function listComparedDates(today: IsoDate): IsoDate[] {
  return listDates(addDays(today, -COMPARED_DAY_RADIUS), addDays(today, COMPARED_DAY_RADIUS));
}

/** Lists the wall-clock hours of `today` and tomorrow, each as the instant at which a UTC clock shows it. */
export function listWallClockHours(today: IsoDate): Instant[] {
  return range(COMPARED_HOUR_COUNT).map((hour) => Date.parse(today) + hour * HOUR_MS);
}

export function getWallClockTime(instant: Instant, timezone: string): Instant {
  return instant + getUtcOffsetMs(instant, timezone);
}

/** Returns the forecast for each of `listWallClockHours`. The hour that a DST change skips is null. */
export function alignHoursByWallClock(forecast: Forecast, today: IsoDate): (ForecastHour | null)[] {
  const hours = listHoursOfDates(forecast, today, addDays(today, 1));
  const hoursByWallClock = new Map(
    hours.map((hour) => [getWallClockTime(hour.time, forecast.timezone), hour]),
  );
  return listWallClockHours(today).map((wallClockHour) => hoursByWallClock.get(wallClockHour) ?? null);
}

/** Keeps the points at which both series have a value, so that their means and totals are comparable. */
export function selectSharedValues(series: Pair<Measurement[]>): Pair<number[]> {
  return mapPair(series, (values) =>
    values.filter((_, index) => series.every((other) => other[index] !== null)).filter(isPresent),
  );
}
