import type { Instant, IsoDate } from "@/types";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 3_600_000;
export const DAY_MS = 86_400_000;

/** Returns the calendar date of `instant` in UTC. */
export function getUtcDate(instant: Instant): IsoDate {
  return new Date(instant).toISOString().slice(0, 10);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return getUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns `endDate − startDate` in days. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Lists every date from `startDate` to `endDate`, both included. */
export function listDates(startDate: IsoDate, endDate: IsoDate): IsoDate[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

export function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** Returns `YYYY-MM`. */
export function getYearMonth(date: IsoDate): string {
  return date.slice(0, 7);
}

/** Data from the future is stale too: it means that the device clock was set back. */
export function isStale(fetchedAt: Instant | null | undefined, maxAgeMs: number, now: Instant): boolean {
  return fetchedAt == null || now < fetchedAt || now - fetchedAt >= maxAgeMs;
}
