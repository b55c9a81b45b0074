import { bisectRight } from "d3-array";
import type { Measurement } from "@/types";
import type { Pollutant } from "@/types/airQuality";
import { AQI_BAND_LIMITS, LAST_BAND_INDEX } from "./indices";

/** One column of the table that the US Environmental Protection Agency (EPA) published in 2024. */
interface UsStandard {
  averagingHours: number;
  /** The lowest concentration of each band, then the first one past the last band, in `STEP_SIZES`. */
  breakpoints: number[];
  /** The band that starts at the first breakpoint. Defaults to 0. */
  firstBandIndex?: number;
}

/** The table's resolution in µg/m³. For gases it is 1 ppb, and 0.1 ppm for CO, at the EPA's 25 °C. */
const STEP_SIZES: Record<Pollutant, number> = { pm25: 0.1, pm10: 1, o3: 1.96, no2: 1.88, so2: 2.62, co: 115 };

/** A second standard defines the highest bands, which the first one does not reach. */
const US_STANDARDS: Record<Pollutant, UsStandard[]> = {
  pm25: [{ averagingHours: 24, breakpoints: [0, 91, 355, 555, 1255, 2255, 3255] }],
  pm10: [{ averagingHours: 24, breakpoints: [0, 55, 155, 255, 355, 425, 605] }],
  o3: [
    { averagingHours: 8, breakpoints: [0, 55, 71, 86, 106, 201] },
    { averagingHours: 1, breakpoints: [125, 165, 205, 405, 605], firstBandIndex: 2 },
  ],
  no2: [{ averagingHours: 1, breakpoints: [0, 54, 101, 361, 650, 1250, 2050] }],
  so2: [
    { averagingHours: 1, breakpoints: [0, 36, 76, 186, 305] },
    { averagingHours: 24, breakpoints: [305, 605, 1005], firstBandIndex: 4 },
  ],
  co: [{ averagingHours: 8, breakpoints: [0, 45, 95, 125, 155, 305, 505] }],
};

/** Returns the averaging period of the pollutant's first standard. */
export function getUsAveragingHours(pollutant: Pollutant): number {
  return US_STANDARDS[pollutant][0].averagingHours;
}

/** `getMean` returns the pollutant's mean in µg/m³ over the last `hourCount` hours. */
export function computeUsAqi(pollutant: Pollutant, getMean: (hourCount: number) => Measurement): number {
  const values = US_STANDARDS[pollutant].map((standard) => {
    const concentration = getMean(standard.averagingHours) ?? 0;
    return applyStandard(standard, Math.round(concentration / STEP_SIZES[pollutant]));
  });
  return Math.max(...values);
}

/** Returns 0 below the standard's first band. Only the index's last band is extrapolated. */
function applyStandard({ breakpoints, firstBandIndex = 0 }: UsStandard, stepCount: number): number {
  if (stepCount < breakpoints[0]) return 0;
  const rowIndex = bisectRight(breakpoints, stepCount, 0, breakpoints.length - 1) - 1;
  const [minSteps, maxSteps] = [breakpoints[rowIndex], breakpoints[rowIndex + 1] - 1];

  const bandIndex = firstBandIndex + rowIndex;
  const minAqi = bandIndex === 0 ? 0 : AQI_BAND_LIMITS.usIndex[bandIndex - 1] + 1;
  const maxAqi = AQI_BAND_LIMITS.usIndex[bandIndex];
  const aqi = Math.round(minAqi + ((maxAqi - minAqi) * (stepCount - minSteps)) / (maxSteps - minSteps));
  return bandIndex === LAST_BAND_INDEX ? aqi : Math.min(aqi, maxAqi);
}
