import { range, sort } from "d3-array";
import type { Instant } from "@/types";
import type { WidgetKind } from "@/types/widgets";
import { getUtcOffsetMs, HOUR_MS } from "@/utils";

/** A widget shows the age of a forecast that is at least this old. */
export const WIDGET_STALE_AGE_MS = 3 * HOUR_MS;

/** An entry every hour for `hourlyCount` hours, then one every `stepHours` of local time. */
interface Schedule {
  hourlyCount: number;
  stepHours: number;
  dayCount: number;
}

// iOS renders every entry in advance, in a process with about 30 MB of memory.
const SCHEDULES: Record<WidgetKind, Schedule> = {
  todayVsNormal: { hourlyCount: 24, stepHours: 3, dayCount: 3 },
  todayCurve: { hourlyCount: 24, stepHours: 3, dayCount: 2 },
  nextDays: { hourlyCount: 24, stepHours: 24, dayCount: 7 },
  yearVsNormal: { hourlyCount: 0, stepHours: 24, dayCount: 14 },
  onThisDay: { hourlyCount: 0, stepHours: 24, dayCount: 14 },
};

interface TimelineRequest {
  kind: WidgetKind;
  now: Instant;
  timezone: string;
  /** When the forecast that the widget shows was downloaded. */
  fetchedAt?: Instant;
}

interface TimelinePlan {
  /** Starts with `now`, and includes every local midnight. */
  entryTimes: Instant[];
  /** From this time the last entry would be wrong. */
  expiresAt: Instant;
}

export function planTimeline({ kind, now, timezone, fetchedAt }: TimelineRequest): TimelinePlan {
  const { hourlyCount, stepHours, dayCount } = SCHEDULES[kind];
  const getWallClockMs = (time: Instant): number => time + getUtcOffsetMs(time, timezone);
  const getStepIndex = (time: Instant): number => Math.floor(getWallClockMs(time) / (stepHours * HOUR_MS));

  const nextHour = now - (getWallClockMs(now) % HOUR_MS) + HOUR_MS;
  const expiresAt = nextHour + dayCount * 24 * HOUR_MS;
  const times = range(nextHour, expiresAt, HOUR_MS).filter(
    (time, index) => index < hourlyCount || getStepIndex(time) !== getStepIndex(time - HOUR_MS),
  );
  if (fetchedAt !== undefined) times.push(fetchedAt + WIDGET_STALE_AGE_MS);
  const laterTimes = new Set(times.filter((time) => now < time && time < expiresAt));
  return { entryTimes: [now, ...sort(laterTimes)], expiresAt };
}
