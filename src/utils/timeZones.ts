// Only instants near the present need a zone, so the small data set is enough. History uses dates.
import moment from "moment-timezone/builds/moment-timezone-with-data-10-year-range";
import type { Instant, IsoDate } from "@/types";
import { getUtcDate, HOUR_MS, MINUTE_MS } from "./dates";

/** Returns the offset from UTC that `timezone` has at `instant`, positive east of Greenwich. */
export function getUtcOffsetMs(instant: Instant, timezone: string): number {
  const zone = moment.tz.zone(timezone);
  if (!zone) throw new RangeError(`timezone must be an IANA name, received "${timezone}"`);
  return 0 - zone.utcOffset(instant) * MINUTE_MS;
}

export function getLocalDate(instant: Instant, timezone: string): IsoDate {
  return getUtcDate(instant + getUtcOffsetMs(instant, timezone));
}

/** Returns the wall-clock hour, from 0 to 23. */
export function getLocalHour(instant: Instant, timezone: string): number {
  return new Date(instant + getUtcOffsetMs(instant, timezone)).getUTCHours();
}

/** Returns the instant at which the wall clock shows `hour`:00 on `date`. Hour 24 is the next midnight. */
export function getLocalInstant(date: IsoDate, hour: number, timezone: string): Instant {
  const wallClock = new Date(Date.parse(date) + hour * HOUR_MS).toISOString().slice(0, 16);
  return moment.tz(wallClock, timezone).valueOf();
}

/** Returns the fixed-offset zone for whole `offsetHours`. IANA inverts the sign: UTC+1 is `Etc/GMT-1`. */
export function getFixedOffsetZone(offsetHours: number): string {
  return `Etc/GMT${offsetHours > 0 ? "-" : "+"}${Math.abs(offsetHours)}`;
}

export function isKnownTimeZone(timezone: string): boolean {
  return moment.tz.zone(timezone) !== null;
}

/** Returns `timezone` when it is a known IANA name, else the nautical zone of longitude `lon`. */
export function resolveTimeZone(timezone: string | null | undefined, lon: number): string {
  return timezone && isKnownTimeZone(timezone) ? timezone : getFixedOffsetZone(Math.round(lon / 15));
}
