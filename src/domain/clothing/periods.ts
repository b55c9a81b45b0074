import type { Instant, IsoDate } from "@/types";
import { addDays, getLocalDate, getLocalHour, getLocalInstant, HOUR_MS } from "@/utils";

const DAY_PARTS = [
  { name: "morning", startHour: 6 },
  { name: "afternoon", startHour: 12 },
  { name: "evening", startHour: 18 },
] as const;
const DAY_PART_HOUR_COUNT = 6;

export const NOW_PERIOD_MS = 3 * HOUR_MS;

export type DayPartName = (typeof DAY_PARTS)[number]["name"];
export type PeriodName = DayPartName | "now" | "tomorrow";

export interface ClothingPeriod<Name extends PeriodName = PeriodName> {
  name: Name;
  start: Instant;
  /** Exclusive. */
  end: Instant;
}

export function listDayParts(date: IsoDate, timezone: string): ClothingPeriod<DayPartName>[] {
  return DAY_PARTS.map(({ name, startHour }) => ({
    name,
    start: getLocalInstant(date, startHour, timezone),
    end: getLocalInstant(date, startHour + DAY_PART_HOUR_COUNT, timezone),
  }));
}

/** Lists now, the rest of each part of today that outlasts it by an hour or more, and tomorrow. */
export function listUpcomingPeriods(now: Instant, timezone: string): ClothingPeriod[] {
  const today = getLocalDate(now, timezone);
  const nowEnd = now + NOW_PERIOD_MS;
  const laterParts = listDayParts(today, timezone)
    .filter(({ end }) => end >= nowEnd + HOUR_MS)
    .map((part) => ({ ...part, start: Math.max(part.start, now) }));
  const [morning, , evening] = listDayParts(addDays(today, 1), timezone);
  return [
    { name: "now", start: now, end: nowEnd },
    ...laterParts,
    { name: "tomorrow", start: morning.start, end: evening.end },
  ];
}

/** Identifies the night, morning, afternoon or evening that contains `now` by the instant of its start. */
export function getFeedbackPeriodId(now: Instant, timezone: string): string {
  const hour = getLocalHour(now, timezone);
  return String(getLocalInstant(getLocalDate(now, timezone), hour - (hour % DAY_PART_HOUR_COUNT), timezone));
}
