import type { Measurement } from "@/types";

/** From this probability, in percent, the app speaks of rain and advises an umbrella. */
export const RAIN_PROBABILITY_THRESHOLD = 40;

export function isRainExpected({ precipProb }: { precipProb: Measurement }): boolean {
  return precipProb !== null && precipProb >= RAIN_PROBABILITY_THRESHOLD;
}
