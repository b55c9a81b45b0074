import { bisectLeft } from "d3-array";
import type { EuropeanPollutant, IndexScale, Pollutant } from "@/types/airQuality";
import { MICROGRAMS_PER_PPB } from "./concentrationUnits";

/** The highest value of each of the six bands. The last band is open-ended, and is drawn up to its entry. */
export const AQI_BAND_LIMITS: Record<IndexScale, number[]> = {
  europeanIndex: [20, 40, 60, 80, 100, 120],
  usIndex: [50, 100, 150, 200, 300, 500],
};

const CATEGORIES = {
  europeanIndex: ["good", "fair", "moderate", "poor", "veryPoor", "extremelyPoor"],
  usIndex: ["good", "moderate", "unhealthyForSensitive", "unhealthy", "veryUnhealthy", "hazardous"],
} as const;

const LAST_BAND_INDEX = 5;

/** A day has bad air when the European index of one of its hours is above this value. */
export const BAD_AIR_AQI = 60;

/** Hourly µg/m³ at the limits of the first five bands, as Open-Meteo has applied them since August 2026. */
const EUROPEAN_BREAKPOINTS: Record<EuropeanPollutant, number[]> = {
  pm25: [5, 15, 50, 90, 140],
  pm10: [15, 45, 120, 195, 270],
  o3: [60, 100, 120, 160, 180],
  no2: [10, 25, 60, 100, 150],
  so2: [20, 40, 125, 190, 275],
};

interface UsStandard {
  averagingHours: number;
  /** The resolution of the EPA's table in µg/m³: 0.1 µg/m³ for PM2.5, 0.1 ppm for CO, 1 ppb for other gases. */
  stepSize: number;
  /** The highest concentration of each band, as a count of `stepSize`. */
  breakpoints: number[];
}

/** The US Environmental Protection Agency's table of 2024. */
export const US_STANDARDS: Record<Pollutant, UsStandard> = {
  pm25: { averagingHours: 24, stepSize: 0.1, breakpoints: [90, 354, 554, 1254, 2254, 3254] },
  pm10: { averagingHours: 24, stepSize: 1, breakpoints: [54, 154, 254, 354, 424, 604] },
  o3: { averagingHours: 8, stepSize: MICROGRAMS_PER_PPB.o3, breakpoints: [54, 70, 85, 105, 200, 604] },
  no2: { averagingHours: 1, stepSize: MICROGRAMS_PER_PPB.no2, breakpoints: [53, 100, 360, 649, 1249, 2049] },
  so2: { averagingHours: 1, stepSize: MICROGRAMS_PER_PPB.so2, breakpoints: [35, 75, 185, 304, 604, 1004] },
  co: { averagingHours: 8, stepSize: MICROGRAMS_PER_PPB.co * 100, breakpoints: [44, 94, 124, 154, 304, 504] },
};

/** A value of an air-quality index (AQI), and what it means. */
export interface AqiRating {
  scale: IndexScale;
  aqi: number;
  category: (typeof CATEGORIES)[IndexScale][number];
  /** From 0 for the cleanest air to 5. */
  bandIndex: number;
  /** The position from 0 to 1 on a gauge whose six bands are equally wide. */
  fraction: number;
}

/** Returns the position of `value` in bands: 1.5 is the middle of the second. Extrapolates the last band. */
function computeBandPosition(bandLimits: number[], value: number): number {
  const bandIndex = bisectLeft(bandLimits, value, 0, bandLimits.length - 1);
  const lowerLimit = bandIndex === 0 ? 0 : bandLimits[bandIndex - 1];
  return bandIndex + (value - lowerLimit) / (bandLimits[bandIndex] - lowerLimit);
}

export function rateAqi(scale: IndexScale, aqi: number): AqiRating {
  const bandLimits = AQI_BAND_LIMITS[scale];
  const bandIndex = bisectLeft(bandLimits, aqi, 0, LAST_BAND_INDEX);
  const fraction = Math.min(1, computeBandPosition(bandLimits, aqi) / bandLimits.length);
  return { scale, aqi, category: CATEGORIES[scale][bandIndex], bandIndex, fraction };
}

/** `concentration` is an hourly value in µg/m³. */
export function computeEuropeanAqi(pollutant: EuropeanPollutant, concentration: number): number {
  const [bandWidth] = AQI_BAND_LIMITS.europeanIndex;
  return Math.round(computeBandPosition(EUROPEAN_BREAKPOINTS[pollutant], concentration) * bandWidth);
}

/** `concentration` is the mean in µg/m³ over the pollutant's `averagingHours`. */
export function computeUsAqi(pollutant: Pollutant, concentration: number): number {
  const { stepSize, breakpoints } = US_STANDARDS[pollutant];
  const stepCount = Math.round(concentration / stepSize);
  const bandIndex = bisectLeft(breakpoints, stepCount, 0, LAST_BAND_INDEX);
  const [minSteps, maxSteps] = getBandRange(breakpoints, bandIndex);
  const [minAqi, maxAqi] = getBandRange(AQI_BAND_LIMITS.usIndex, bandIndex);
  return Math.round(minAqi + ((maxAqi - minAqi) * (stepCount - minSteps)) / (maxSteps - minSteps));
}

/** A US band starts one step above the limit of the previous one: 0–50, 51–100. */
function getBandRange(bandLimits: number[], bandIndex: number): [number, number] {
  return [bandIndex === 0 ? 0 : bandLimits[bandIndex - 1] + 1, bandLimits[bandIndex]];
}
