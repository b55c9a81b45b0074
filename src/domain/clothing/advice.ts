import { extent, greatest } from "d3-array";
import type { Forecast, ForecastHour, Instant } from "@/types";
import { isPresent } from "@/utils";
import {
  getEndOfDay,
  getSkyState,
  isLateNight,
  isPrecipitation,
  listHoursBetween,
  listHoursFromNow,
  listHoursOverlapping,
  needsSunProtection,
} from "../forecast";
import { selectOutfit, type Outfit, type TemperatureRange } from "./outfit";
import type { ClothingPeriod } from "./periods";
import { computeRainAdvice, listRainHours, type RainAdvice } from "./rainAdvice";

const MAX_GARMENT_COUNT = 4;
const HARD_FROST_FEELS_LIKE_C = -10;
const EXTREME_HEAT_FEELS_LIKE_C = 35;

/** Nearly the width of a clothing band. */
const MIN_LATER_CHANGE_C = 5;

export type ClothingNote = "thunderstorm" | "hardFrost" | "extremeHeat" | "uv";

interface LaterChange {
  direction: "rising" | "falling";
  time: Instant;
  feelsLikeC: number;
}

export interface ClothingAdvice extends Outfit {
  feelsLike: TemperatureRange;
  /** For "now", the hour later today that feels most unlike the period, when it calls for other clothes. */
  laterChange: LaterChange | null;
  rain: RainAdvice | null;
  /** False when an hour has no rain probability, so that a null `rain` does not mean dry weather. */
  isRainKnown: boolean;
  /** An hour of the period shows rain or snow, even if too little for `rain`. */
  hasPrecipitation: boolean;
  notes: ClothingNote[];
}

/** Returns null when `period` has no feels-like temperature. */
export function computeClothingAdvice(
  forecast: Forecast,
  period: ClothingPeriod,
  comfortOffsetC: number,
): ClothingAdvice | null {
  const hours = listHoursOverlapping(forecast, period.start, period.end);
  const conditions = period.name === "now" ? listHoursFromNow(forecast, period.start, period.end) : hours;
  const [minC, maxC] = extent(conditions, (hour) => hour.feelsLikeC);
  if (minC === undefined) return null;

  const feelsLike = { minC, maxC };
  const outfit = selectOutfit(feelsLike, comfortOffsetC);
  const rain = computeRainAdvice(forecast, period);
  const notes = listNotes(hours, feelsLike);
  const accessory = rain?.gear ?? (notes.includes("uv") ? "sunglasses" : null);
  return {
    ...outfit,
    garments: accessory ? [...outfit.garments.slice(0, MAX_GARMENT_COUNT - 1), accessory] : outfit.garments,
    feelsLike,
    laterChange: findLaterChange(forecast, period, feelsLike),
    rain,
    isRainKnown: listRainHours(forecast, period).every((hour) => hour.precipProb !== null),
    hasPrecipitation: conditions.map(getSkyState).filter(isPresent).some(isPrecipitation),
    notes,
  };
}

function findLaterChange(
  forecast: Forecast,
  { name, start, end }: ClothingPeriod,
  { minC, maxC }: TemperatureRange,
): LaterChange | null {
  if (name !== "now" || isLateNight(start, forecast.timezone)) return null;
  const changes = listHoursBetween(forecast, end, getEndOfDay(start, forecast.timezone)).flatMap(
    ({ time, feelsLikeC }) =>
      feelsLikeC === null
        ? []
        : [{ time, feelsLikeC, sizeC: Math.max(feelsLikeC - maxC, minC - feelsLikeC) }],
  );
  const largest = greatest(changes, (change) => change.sizeC);
  if (!largest || largest.sizeC < MIN_LATER_CHANGE_C) return null;
  const { time, feelsLikeC } = largest;
  return { direction: feelsLikeC > maxC ? "rising" : "falling", time, feelsLikeC };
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
