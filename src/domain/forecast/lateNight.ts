import type { Instant } from "@/types";
import { getLocalHour } from "@/utils";

const LATE_NIGHT_END_HOUR = 4;

/** True from midnight to 04:00, when most users have yet to sleep and call the current date "tomorrow". */
export function isLateNight(now: Instant, timezone: string): boolean {
  return getLocalHour(now, timezone) < LATE_NIGHT_END_HOUR;
}
