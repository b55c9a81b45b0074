import { bisectLeft } from "d3-array";
import type { EuropeanPollutant, IndexScale } from "@/types/airQuality";

/** The highest value of each of the six bands. The last band is open-ended, and is drawn up to its entry. */
export const AQI_BAND_LIMITS: Record<IndexScale, number[]> = {
  europeanIndex: [20, 40, 60, 80, 100, 120],
  usIndex: [50, 100, 150, 200, 300, 500],
};

const CATEGORIES = {
  europeanIndex: ["good", "fair", "moderate", "poor", "veryPoor", "extremelyPoor"],
  usIndex: ["good", "moderate", "unhealthyForSensitive", "unhealthy", "veryUnhealthy", "hazardous"],
} as const;

export const LAST_BAND_INDEX = 5;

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
