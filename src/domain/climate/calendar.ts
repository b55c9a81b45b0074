import type { IsoDate } from "@/types";
import { addDays } from "@/utils";

export const FIRST_HISTORY_YEAR = 1940;
export const FIRST_HISTORY_DATE: IsoDate = `${FIRST_HISTORY_YEAR}-01-01`;
export const NORMAL_PERIOD = { startYear: 1991, endYear: 2020 } as const;

/** Calendar days are keyed by month and day, so every year has a slot for 29 February. */
export const CALENDAR_DAY_COUNT = 366;

const MONTH_START_INDEXES = [0, 31, 60, 91, 121, 152, 182, 213, 244, 274, 305, 335, CALENDAR_DAY_COUNT];
const LEAP_YEAR_START = "2000-01-01";
const LEAP_DAY_INDEX = 59;
const LEAP_YEAR_INDEXES = Uint16Array.from({ length: CALENDAR_DAY_COUNT }, (_, index) => index);
const COMMON_YEAR_INDEXES = LEAP_YEAR_INDEXES.filter((index) => index !== LEAP_DAY_INDEX);

/** Both years are included. */
export interface YearRange {
  startYear: number;
  endYear: number;
}

/** Both dates are included. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

export function isLeapYear(year: number): boolean {
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
}

/** `monthIndex` runs from 0 to 11. */
export function countDaysInMonth(year: number, monthIndex: number): number {
  if (monthIndex === 1 && !isLeapYear(year)) return 28;
  return MONTH_START_INDEXES[monthIndex + 1] - MONTH_START_INDEXES[monthIndex];
}

/** Accepts `YYYY-MM` or `YYYY-MM-DD`, and returns 0 for January. */
export function getMonthIndex(date: string): number {
  return Number(date.slice(5, 7)) - 1;
}

/** Returns `YYYY-MM`. A `monthIndex` outside 0 to 11 carries into the year. */
export function buildYearMonth(year: number, monthIndex: number): string {
  const monthCount = year * 12 + monthIndex;
  return `${Math.floor(monthCount / 12)}-${String((monthCount % 12) + 1).padStart(2, "0")}`;
}

/** Returns the first and last date of `yearMonth`, which is `YYYY-MM`. */
export function getMonthRange(yearMonth: string): DateRange {
  const dayCount = countDaysInMonth(Number(yearMonth.slice(0, 4)), getMonthIndex(yearMonth));
  return { startDate: `${yearMonth}-01`, endDate: `${yearMonth}-${dayCount}` };
}

/** Limits `range` to the days from the start of the history to `lastDate`. */
export function limitRange({ startDate, endDate }: DateRange, lastDate: IsoDate): DateRange {
  return {
    startDate: startDate < FIRST_HISTORY_DATE ? FIRST_HISTORY_DATE : startDate,
    endDate: endDate > lastDate ? lastDate : endDate,
  };
}

/** Returns the index of `date` in the 366-day calendar: 1 March is 60 in every year. */
export function getCalendarIndex(date: IsoDate): number {
  return MONTH_START_INDEXES[getMonthIndex(date)] + Number(date.slice(8, 10)) - 1;
}

/** Returns the date of `calendarIndex` in a leap year. */
export function getCalendarDate(calendarIndex: number): IsoDate {
  return addDays(LEAP_YEAR_START, calendarIndex);
}

/** Lists the calendar index of each day of `year`. The array is shared: never mutate it. */
export function listCalendarIndexes(year: number): Uint16Array {
  return isLeapYear(year) ? LEAP_YEAR_INDEXES : COMMON_YEAR_INDEXES;
}
