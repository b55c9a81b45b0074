import type { IsoDate } from "@/types";
import { addDays, getYear, getYearMonth } from "@/utils";
import { getMonthRange, isLeapYear, type DateRange } from "./calendar";
import { DAYS_PER_WEEK, getWeekdayIndex } from "./isoWeeks";

export const PERIOD_KINDS = ["week", "month"] as const;

export type PeriodKind = (typeof PERIOD_KINDS)[number];

/** Returns the ISO week or the month that contains `date`. */
export function getPeriodRange(kind: PeriodKind, date: IsoDate): DateRange {
  if (kind === "month") return getMonthRange(getYearMonth(date));
  const startDate = addDays(date, -getWeekdayIndex(date));
  return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

/** Returns the latest complete ISO week. */
export function getLastWeekRange(today: IsoDate): DateRange {
  return getPeriodRange("week", addDays(today, -DAYS_PER_WEEK));
}

/** 29 February becomes 28 February in a common year. */
export function subtractYears(date: IsoDate, yearCount: number): IsoDate {
  const year = getYear(date) - yearCount;
  return date.endsWith("-02-29") && !isLeapYear(year) ? `${year}-02-28` : `${year}${date.slice(4)}`;
}

/** Returns the same month and day at least `yearCount` years earlier, which for 29 February is in a leap year. */
export function findEarlierOccurrence(date: IsoDate, yearCount: number): IsoDate {
  const earlierDate = subtractYears(date, yearCount);
  return earlierDate.slice(5) === date.slice(5) ? earlierDate : findEarlierOccurrence(date, yearCount + 1);
}
