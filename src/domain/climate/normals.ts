import { quantileSorted } from "d3-array";
import type { IsoDate, Measurement } from "@/types";
import { roundTo, subtractMeasurements } from "@/utils";
import { CALENDAR_DAY_COUNT, getCalendarIndex, NORMAL_PERIOD } from "./calendar";
import {
  getColumn,
  getDailyMean,
  listSeriesYears,
  type DailySeries,
  type DailyVariable,
  type HistoryDay,
} from "./dailySeries";

/** The sample of a calendar day includes this many calendar days on each side. */
const WINDOW_RADIUS_DAYS = 7;

/** One value per calendar index. */
export type CalendarColumn = Measurement[];

export interface DayNormal {
  tMax: Measurement;
  tMin: Measurement;
  precipMm: Measurement;
}

export type Normals = Record<keyof DayNormal, CalendarColumn>;

/** Groups the values of the normal period by calendar index, without nulls. */
function groupByCalendarDay(series: DailySeries, variable: DailyVariable): number[][] {
  const column = getColumn(series, variable);
  const groups = Array.from({ length: CALENDAR_DAY_COUNT }, (): number[] => []);
  for (const { year, startIndex, calendarIndexes } of listSeriesYears(series)) {
    if (year < NORMAL_PERIOD.startYear || year > NORMAL_PERIOD.endYear) continue;
    for (let day = 0, dayCount = calendarIndexes.length; day < dayCount; day++) {
      const value = column[startIndex + day] ?? null;
      if (value !== null) groups[calendarIndexes[day]].push(value);
    }
  }
  return groups;
}

/** Returns the items within the window of each calendar day, wrapping around the year. */
function listWindows<T>(items: T[]): T[][] {
  const wrapped = items.slice(-WINDOW_RADIUS_DAYS).concat(items, items.slice(0, WINDOW_RADIUS_DAYS));
  return items.map((_, index) => wrapped.slice(index, index + 2 * WINDOW_RADIUS_DAYS + 1));
}

function addValues(values: number[]): number {
  let total = 0;
  for (let index = 0; index < values.length; index++) total += values[index];
  return total;
}

function computeWindowMeans(series: DailySeries, variable: DailyVariable): CalendarColumn {
  const groups = groupByCalendarDay(series, variable);
  const totals = listWindows(groups.map(addValues)).map(addValues);
  const counts = listWindows(groups.map((group) => group.length)).map(addValues);
  return totals.map((total, index) => (counts[index] > 0 ? roundTo(total / counts[index], 3) : null));
}

export function computeNormals(series: DailySeries): Normals {
  return {
    tMax: computeWindowMeans(series, "tMax"),
    tMin: computeWindowMeans(series, "tMin"),
    precipMm: computeWindowMeans(series, "precipMm"),
  };
}

/** Returns a quantile of each calendar day, from the same sample as its normal. */
export function computePercentiles(
  series: DailySeries,
  variable: DailyVariable,
  probability: number,
): CalendarColumn {
  return listWindows(groupByCalendarDay(series, variable)).map(([first, ...rest]) => {
    // A typed array sorts natively, which is many times faster than a comparator without a JIT.
    const sample = new Float64Array(first.concat(...rest)).sort();
    return quantileSorted(sample as unknown as number[], probability) ?? null;
  });
}

export function getDayNormal(normals: Normals, date: IsoDate): DayNormal {
  const index = getCalendarIndex(date);
  return { tMax: normals.tMax[index], tMin: normals.tMin[index], precipMm: normals.precipMm[index] };
}

/** Returns the mean of a past day minus its normal. For a forecast, use `compareWithNormal`. */
export function getDayAnomaly(
  normals: Normals,
  day: Pick<HistoryDay, "date" | "tMax" | "tMin">,
): Measurement {
  return subtractMeasurements(getDailyMean(day), getDailyMean(getDayNormal(normals, day.date)));
}
