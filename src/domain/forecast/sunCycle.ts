import type { Forecast, ForecastDay, Instant, IsoDate } from "@/types";
import { DAY_MS, getLocalDate, MINUTE_MS } from "@/utils";

export interface RegularSunCycle {
  kind: "regular";
  sunrise: Instant;
  sunset: Instant;
  daylightMs: number;
}

export interface PolarSunCycle {
  kind: "polarNight" | "midnightSun";
  date: IsoDate;
  daylightMs: number;
}

export type SunCycle = RegularSunCycle | PolarSunCycle;

export function getSunCycle({ date, sunrise, sunset, daylightSeconds }: ForecastDay): SunCycle | null {
  if (sunrise === null || sunset === null) return null;
  // The provider reports midnight as both times when the Sun does not cross the horizon.
  if (daylightSeconds === 0 || sunset <= sunrise) return { kind: "polarNight", date, daylightMs: 0 };
  if (sunset - sunrise >= DAY_MS) return { kind: "midnightSun", date, daylightMs: DAY_MS };
  // Whole minutes, so that the length is the difference of the two times as they are shown.
  const minuteCount = Math.floor(sunset / MINUTE_MS) - Math.floor(sunrise / MINUTE_MS);
  return { kind: "regular", sunrise, sunset, daylightMs: minuteCount * MINUTE_MS };
}

/** Returns the cycle that is under way or comes next. Yesterday's lasts until a sunset after midnight. */
export function findCurrentSunCycle(forecast: Forecast, now: Instant): SunCycle | null {
  const today = getLocalDate(now, forecast.timezone);
  for (const day of forecast.days) {
    const cycle = getSunCycle(day);
    if (cycle?.kind === "regular" ? cycle.sunset > now : day.date >= today) return cycle;
  }
  return null;
}
