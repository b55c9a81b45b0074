import { mean, quantile, range } from "d3-array";
import moment from "moment";
import type { IsoDate, Measurement } from "@/types";
import { addDays, isPresent } from "@/utils";
import { NORMAL_PERIOD, type DateRange } from "./calendar";
import { getColumn, getRowIndex, type DailySeries, type DailyVariable } from "./dailySeries";
import { DAY_THRESHOLDS } from "./metrics";
import type { DayNormal } from "./normals";

export const WEEK_COUNT = 53;
export const DAYS_PER_WEEK = 7;

export interface IsoWeek {
  weekYear: number;
  week: number;
}

/** The 10th and the 90th percentile: eight days in ten fall inside. */
interface UsualRange {
  low: number;
  high: number;
}

/** `precipMm` is a mean per day. */
export interface WeekNormal extends DayNormal {
  week: number;
  tMaxRange: UsualRange | null;
  tMinRange: UsualRange | null;
  /** The share of rainy days, from 0 to 100. */
  wetDayPercent: Measurement;
}

export function getIsoWeek(date: IsoDate): IsoWeek {
  const day = moment.utc(Date.parse(date));
  return { weekYear: day.isoWeekYear(), week: day.isoWeek() };
}

/** Returns 0 for Monday and 6 for Sunday. */
export function getWeekdayIndex(date: IsoDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/** Returns Monday to Sunday, except that week 53 is 28 December to 3 January in every year. */
export function getIsoWeekRange({ weekYear, week }: IsoWeek): DateRange {
  const fourthOfJanuary = `${weekYear}-01-04`;
  const startDate =
    week === WEEK_COUNT
      ? `${weekYear}-12-28`
      : addDays(fourthOfJanuary, (week - 1) * DAYS_PER_WEEK - getWeekdayIndex(fourthOfJanuary));
  return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

/** Returns the days of the normal period's week-years, which reach a few days beyond its calendar years. */
export function getWeekNormalRange(): DateRange {
  return {
    startDate: getIsoWeekRange({ weekYear: NORMAL_PERIOD.startYear, week: 1 }).startDate,
    endDate: getIsoWeekRange({ weekYear: NORMAL_PERIOD.endYear, week: WEEK_COUNT }).endDate,
  };
}

function computeUsualRange(values: number[]): UsualRange | null {
  const low = quantile(values, 0.1);
  const high = quantile(values, 0.9);
  return isPresent(low) && isPresent(high) ? { low, high } : null;
}

/** `week` runs from 1 to 53. */
export function computeWeekNormal(series: DailySeries, week: number): WeekNormal {
  const startIndexes = range(NORMAL_PERIOD.startYear, NORMAL_PERIOD.endYear + 1).map((weekYear) =>
    getRowIndex(series, getIsoWeekRange({ weekYear, week }).startDate),
  );
  const listValues = (variable: DailyVariable): number[] =>
    startIndexes
      .flatMap((startIndex) => range(startIndex, startIndex + DAYS_PER_WEEK))
      .map((rowIndex) => getColumn(series, variable)[rowIndex])
      .filter(isPresent);
  const [highs, lows, rain] = [listValues("tMax"), listValues("tMin"), listValues("precipMm")];
  return {
    week,
    tMax: mean(highs) ?? null,
    tMin: mean(lows) ?? null,
    precipMm: mean(rain) ?? null,
    tMaxRange: computeUsualRange(highs),
    tMinRange: computeUsualRange(lows),
    wetDayPercent: mean(rain, (precipMm) => (precipMm >= DAY_THRESHOLDS.rainyMm ? 100 : 0)) ?? null,
  };
}
