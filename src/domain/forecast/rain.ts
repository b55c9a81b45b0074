import { greatest, sum } from "d3-array";
import type { ForecastHour, Measurement } from "@/types";

/** From this probability, in percent, the app speaks of rain and advises an umbrella. */
export const RAIN_PROBABILITY_THRESHOLD = 40;

export function isRainExpected({ precipProb }: { precipProb: Measurement }): boolean {
  return precipProb !== null && precipProb >= RAIN_PROBABILITY_THRESHOLD;
}

/** Returns null unless every hour has an amount. */
export function sumPrecipitation(hours: ForecastHour[]): Measurement {
  const isComplete = hours.length > 0 && hours.every((hour) => hour.precipMm !== null);
  return isComplete ? sum(hours, (hour) => hour.precipMm) : null;
}

/** Returns the first hour with the greatest value of `field`, or null when no value is above 0. */
export function findPeakHour(hours: ForecastHour[], field: "precipMm" | "precipProb"): ForecastHour | null {
  const peakHour = greatest(hours, (hour) => hour[field] ?? 0);
  return peakHour?.[field] ? peakHour : null;
}
