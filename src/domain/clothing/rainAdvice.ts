import { max } from "d3-array";
import type { Forecast, ForecastHour, Instant, Measurement } from "@/types";
import { HOUR_MS } from "@/utils";
import {
  findHour,
  getEndOfDay,
  getSkyState,
  isLateNight,
  isPrecipitation,
  isRainExpected,
  listHoursFromNow,
  listHoursOverlapping,
} from "../forecast";
import type { ClothingPeriod } from "./periods";

export const RAINCOAT_GUST_KMH = 50;

/** The probability comes from other models than the amount, and can be 0 or missing in an hour of rain. */
export const WET_HOUR_AMOUNT_MM = 1;

type RainGear = "umbrella" | "raincoat" | "boots";

/** A run of consecutive hours in which rain or snow is expected. */
export interface WetRange {
  start: Instant;
  /** Null when the run lasts beyond the hours that "now" looks at. */
  end: Instant | null;
}

export interface RainAdvice {
  /** Null late at night when the period itself is dry: the user sleeps before the rain comes. */
  gear: RainGear | null;
  isSnow: boolean;
  wetRanges: WetRange[];
  /** Null when the hours are wet by their amount only. */
  maxProbability: Measurement;
  maxGustKmh: Measurement;
}

/** For "now", includes the rest of today, because someone who leaves now may still be out later. */
export function listRainHours(forecast: Forecast, { name, start, end }: ClothingPeriod): ForecastHour[] {
  if (name !== "now") return listHoursOverlapping(forecast, start, end);
  return listHoursFromNow(forecast, start, Math.max(end, getEndOfDay(start, forecast.timezone)));
}

/** Returns null when none of the period's rain hours is wet. */
export function computeRainAdvice(forecast: Forecast, period: ClothingPeriod): RainAdvice | null {
  const wetHours = listRainHours(forecast, period).filter(isWetHour);
  if (wetHours.length === 0) return null;

  const isNow = period.name === "now";
  const isSnow = wetHours.some(isSnowHour);
  const maxGustKmh = max(wetHours, (hour) => hour.gustKmh) ?? null;
  const isGearDeferred = wetHours[0].time >= period.end && isLateNight(period.start, forecast.timezone);
  const followingHour = findHour(forecast, wetHours[wetHours.length - 1].time + HOUR_MS);
  const wetRanges = mergeConsecutiveHours(wetHours);
  if (isNow && followingHour && isWetHour(followingHour)) wetRanges[wetRanges.length - 1].end = null;
  return {
    gear: isGearDeferred ? null : selectRainGear(isSnow, maxGustKmh),
    isSnow,
    wetRanges,
    maxProbability: max(wetHours.filter(isRainExpected), (hour) => hour.precipProb) ?? null,
    maxGustKmh,
  };
}

function isWetHour(hour: ForecastHour): boolean {
  return isRainExpected(hour) || (hour.precipMm ?? 0) >= WET_HOUR_AMOUNT_MM;
}

/** An hour that is wet by its probability alone has no weather code for what falls, so its temperature decides. */
function isSnowHour(hour: ForecastHour): boolean {
  const skyState = getSkyState(hour);
  if (skyState && isPrecipitation(skyState)) return skyState === "snow";
  return hour.tempC !== null && hour.tempC <= 0;
}

function selectRainGear(isSnow: boolean, maxGustKmh: Measurement): RainGear {
  if (isSnow) return "boots";
  return maxGustKmh !== null && maxGustKmh >= RAINCOAT_GUST_KMH ? "raincoat" : "umbrella";
}

function mergeConsecutiveHours(hours: ForecastHour[]): WetRange[] {
  const ranges: WetRange[] = [];
  for (const { time } of hours) {
    const lastRange = ranges.at(-1);
    if (lastRange?.end === time) lastRange.end += HOUR_MS;
    else ranges.push({ start: time, end: time + HOUR_MS });
  }
  return ranges;
}
