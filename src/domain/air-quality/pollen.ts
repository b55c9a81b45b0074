import { bisectLeft, max, mean } from "d3-array";
import type { Instant, Measurement } from "@/types";
import { POLLEN_TYPES, type AirQualityHour, type PollenType } from "@/types/airQuality";
import { getLocalDate } from "@/utils";
import { listAirHoursOfDate } from "./outlook";

export const POLLEN_LEVELS = ["none", "low", "moderate", "high", "veryHigh"] as const;

export type PollenLevel = (typeof POLLEN_LEVELS)[number];

/** The highest daily mean, in grains/m³, of each level but the last. docs/air-quality.md names the sources. */
const LEVEL_LIMITS: Record<PollenType, number[]> = {
  alder: [0, 10, 69, 249],
  birch: [0, 10, 69, 299],
  grass: [0, 19, 49, 149],
  mugwort: [0, 5, 14, 49],
  olive: [0, 49, 200, 400],
  ragweed: [0, 5, 10, 39],
};

export interface PollenReading {
  pollenType: PollenType;
  /** The daily mean in whole grains/m³. */
  grainCount: Measurement;
  level: PollenLevel | null;
}

export interface PollenSummary {
  readings: PollenReading[];
  highestLevel: PollenLevel;
}

/** Summarises the local date of `now`. Returns null when the model has no pollen, as outside Europe. */
export function summarizePollen(
  hours: AirQualityHour[],
  now: Instant,
  timezone: string,
): PollenSummary | null {
  const todayHours = listAirHoursOfDate(hours, getLocalDate(now, timezone), timezone);
  const readings = POLLEN_TYPES.map((pollenType) => readPollen(pollenType, todayHours));
  const highestIndex = max(readings, ({ level }) => level && POLLEN_LEVELS.indexOf(level));
  return highestIndex === undefined ? null : { readings, highestLevel: POLLEN_LEVELS[highestIndex] };
}

function readPollen(pollenType: PollenType, hours: AirQualityHour[]): PollenReading {
  const dailyMean = mean(hours, (hour) => hour[pollenType]);
  if (dailyMean === undefined) return { pollenType, grainCount: null, level: null };
  const grainCount = Math.round(dailyMean);
  return { pollenType, grainCount, level: POLLEN_LEVELS[bisectLeft(LEVEL_LIMITS[pollenType], grainCount)] };
}
