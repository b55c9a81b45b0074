import { extent, max } from "d3-array";
import type { Forecast, ForecastHour, Measurement } from "@/types";
import { getLocalDate, getLocalInstant, HOUR_MS } from "@/utils";
import { getSkyState, isRainExpected, listHoursOverlapping, needsSunProtection } from "../forecast";
import { selectOutfit, type Outfit, type TemperatureRange } from "./outfit";
import type { ClothingPeriod, TimeRange } from "./periods";

export const RAINCOAT_GUST_KMH = 50;

/** The probability comes from other models than the amount, and can be 0 or missing in an hour of rain. */
const WET_HOUR_AMOUNT_MM = 1;

const MAX_GARMENT_COUNT = 4;
const HARD_FROST_FEELS_LIKE_C = -10;
const EXTREME_HEAT_FEELS_LIKE_C = 35;

export type ClothingNote = "thunderstorm" | "hardFrost" | "extremeHeat" | "uv";

export interface RainAdvice {
  gear: "umbrella" | "raincoat" | "boots";
  /** Runs of consecutive hours in which rain or snow is expected. */
  wetRanges: TimeRange[];
  /** Null when the hours are wet by their amount only. */
  maxProbability: Measurement;
  maxGustKmh: Measurement;
}

export interface ClothingAdvice extends Outfit {
  feelsLike: TemperatureRange;
  rain: RainAdvice | null;
  /** False when an hour has no rain probability, so that a null `rain` does not mean dry weather. */
  isRainKnown: boolean;
  notes: ClothingNote[];
}

/** Returns null when `period` has no feels-like temperature. For "now", rain covers the rest of today too. */
export function computeClothingAdvice(
  forecast: Forecast,
  period: ClothingPeriod,
  comfortOffsetC: number,
): ClothingAdvice | null {
  const hours = listHoursOverlapping(forecast, period.start, period.end);
  const [minC, maxC] = extent(hours, (hour) => hour.feelsLikeC);
  if (minC === undefined) return null;

  const { timezone } = forecast;
  const endOfDay = getLocalInstant(getLocalDate(period.start, timezone), 24, timezone);
  const rainHours =
    period.name === "now"
      ? listHoursOverlapping(forecast, period.start, Math.max(period.end, endOfDay))
      : hours;
  const feelsLike = { minC, maxC };
  const outfit = selectOutfit(feelsLike, comfortOffsetC);
  const rain = computeRainAdvice(rainHours);
  const notes = listNotes(hours, feelsLike);
  const accessory = rain?.gear ?? (notes.includes("uv") ? "sunglasses" : null);
  return {
    ...outfit,
    garments: accessory ? [...outfit.garments.slice(0, MAX_GARMENT_COUNT - 1), accessory] : outfit.garments,
    feelsLike,
    rain,
    isRainKnown: rainHours.every((hour) => hour.precipProb !== null),
    notes,
  };
}

function computeRainAdvice(hours: ForecastHour[]): RainAdvice | null {
  const wetHours = hours.filter((hour) => isRainExpected(hour) || (hour.precipMm ?? 0) >= WET_HOUR_AMOUNT_MM);
  if (wetHours.length === 0) return null;
  const maxGustKmh = max(wetHours, (hour) => hour.gustKmh) ?? null;
  return {
    gear: selectRainGear(wetHours, maxGustKmh),
    wetRanges: mergeConsecutiveHours(wetHours),
    maxProbability: max(wetHours.filter(isRainExpected), (hour) => hour.precipProb) ?? null,
    maxGustKmh,
  };
}

function selectRainGear(wetHours: ForecastHour[], maxGustKmh: Measurement): RainAdvice["gear"] {
  if (wetHours.some((hour) => getSkyState(hour) === "snow")) return "boots";
  return maxGustKmh !== null && maxGustKmh >= RAINCOAT_GUST_KMH ? "raincoat" : "umbrella";
}

function mergeConsecutiveHours(hours: ForecastHour[]): TimeRange[] {
  const ranges: TimeRange[] = [];
  for (const { time } of hours) {
    const lastRange = ranges.at(-1);
    if (lastRange?.end === time) lastRange.end += HOUR_MS;
    else ranges.push({ start: time, end: time + HOUR_MS });
  }
  return ranges;
}

/** Notes concern health, so the comfort offset does not move them. */
function listNotes(hours: ForecastHour[], feelsLike: TemperatureRange): ClothingNote[] {
  const notes: ClothingNote[] = [];
  if (hours.some((hour) => getSkyState(hour) === "thunderstorm")) notes.push("thunderstorm");
  if (feelsLike.minC <= HARD_FROST_FEELS_LIKE_C) notes.push("hardFrost");
  if (feelsLike.maxC >= EXTREME_HEAT_FEELS_LIKE_C) notes.push("extremeHeat");
  if (hours.some(needsSunProtection)) notes.push("uv");
  return notes;
}
