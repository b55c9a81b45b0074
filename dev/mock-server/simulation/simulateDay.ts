import type { Coordinates, SkyState } from "@/types";
import { clampValue } from "@/utils";
import { hashToUnit, sampleNoise } from "./noise";
import { DAYS_PER_YEAR } from "./sun";

const { abs, cos, max, PI } = Math;
const WARMING_C_PER_YEAR = 0.02;
const LAPSE_C_PER_METRE = 0.0055;
const RAIN_WETNESS = 0.22;

export interface SimulatedLocation extends Coordinates {
  elevationM: number;
}

export interface SimulatedDay {
  tMax: number;
  tMin: number;
  precipMm: number;
  precipProb: number;
  /** The solar hour around which the precipitation falls, or null when it falls all day. */
  precipPeakHour: number | null;
  cloudPercent: number;
  windKmh: number;
  isSnow: boolean;
  isThundery: boolean;
  /** Fog lasts until this solar hour. */
  fogEndHour: number;
}

/** The error of one model's forecast. Observations have none. */
export interface ForecastError {
  modelSeed: number;
  leadDays: number;
}

/** Samples a field of weather systems that last `periodDays` and drift east. `dayIndex` can be fractional. */
export function sampleSystems(
  seed: number,
  { lat, lon }: Coordinates,
  dayIndex: number,
  periodDays: number,
): number {
  // The chord length is periodic in longitude, so the field has no seam at ±180°.
  const longitudeTerm = 5 * cos((lon * PI) / 180 + 1.3);
  return sampleNoise(seed, dayIndex / periodDays + longitudeTerm, lat / 9, abs(lon) / 14);
}

export function simulateDay(
  location: SimulatedLocation,
  dayIndex: number,
  error?: ForecastError,
): SimulatedDay {
  const { lat, elevationM } = location;
  const sampleError = (seed: number, base: number, growthPerDay: number): number =>
    error ? sampleForecastError(seed, location, dayIndex, error) * (base + growthPerDay * error.leadDays) : 0;

  const yearsSince1970 = dayIndex / DAYS_PER_YEAR;
  const summerLevel = -cos(2 * PI * (yearsSince1970 - 0.05)) * clampValue(lat / 42, -1, 1);
  const normalC =
    27 -
    0.0056 * lat * lat +
    8.5 * summerLevel -
    LAPSE_C_PER_METRE * elevationM +
    WARMING_C_PER_YEAR * (yearsSince1970 - 35);
  const variability = 0.3 + abs(lat) / 55;
  const meanC =
    normalC +
    variability *
      (5 * sampleSystems(1, location, dayIndex, 4) + 2.5 * sampleSystems(2, location, dayIndex, 19)) +
    0.9 * sampleSystems(3, location, dayIndex, 300);

  const wetness =
    sampleSystems(4, location, dayIndex, 1.7) +
    0.3 * sampleSystems(5, location, dayIndex, 23) -
    0.14 * summerLevel +
    sampleError(6, 0.08, 0.07);
  const precipMm = 48 * max(0, wetness - RAIN_WETNESS) ** 1.6;
  const cloudPercent = clampValue(45 + 115 * wetness, 0, 100);
  const halfRangeC = 6 - cloudPercent / 36;
  const modelBiasC = error ? 1.6 * sampleNoise(error.modelSeed, lat / 20, abs(location.lon) / 20) - 0.4 : 0;

  return {
    tMax: meanC + halfRangeC + modelBiasC + sampleError(7, 1, 0.55),
    tMin: meanC - halfRangeC - modelBiasC / 2 + sampleError(7, 0, 0.35) + sampleError(8, 1.2, 0.2),
    precipMm,
    precipProb: clampValue(35 + 230 * (wetness - RAIN_WETNESS), 0, 100),
    precipPeakHour: 12 + 7 * sampleSystems(9, location, dayIndex, 1),
    cloudPercent,
    windKmh: 15 + 11 * sampleSystems(10, location, dayIndex, 2) + 24 * max(0, wetness),
    isSnow: meanC < 0.5,
    isThundery: precipMm > 8 && meanC > 17,
    fogEndHour: precipMm === 0 && hashToUnit(11, dayIndex) < 0.06 - 0.05 * summerLevel ? 8 : 0,
  };
}

/** Part of the error is common to all models, and the rest averages out between them. */
function sampleForecastError(
  seed: number,
  location: Coordinates,
  dayIndex: number,
  { modelSeed, leadDays }: ForecastError,
): number {
  return (
    1.2 * sampleSystems(seed + 20 * leadDays, location, dayIndex, 0.9) +
    1.2 * sampleSystems(seed + modelSeed + leadDays, location, dayIndex, 0.9)
  );
}

const FORCED_WEATHER: Record<SkyState, Partial<SimulatedDay>> = {
  clear: { cloudPercent: 0 },
  mostlyClear: { cloudPercent: 30 },
  partlyCloudy: { cloudPercent: 60 },
  overcast: {},
  fog: { fogEndHour: 24, windKmh: 4 },
  drizzle: { precipMm: 7 },
  showers: { precipMm: 24 },
  rain: { precipMm: 40 },
  heavyRain: { precipMm: 190, windKmh: 40 },
  freezingRain: { precipMm: 20, tMax: 0, tMin: -3 },
  snow: { precipMm: 14, isSnow: true, tMax: -1, tMin: -6 },
  thunderstorm: { precipMm: 70, isThundery: true, windKmh: 45 },
};

/** Returns `day` with `skyState` lasting all day. */
export function forceSkyState(day: SimulatedDay, skyState: SkyState): SimulatedDay {
  const forced = FORCED_WEATHER[skyState];
  const baseline = {
    precipMm: 0,
    precipPeakHour: null,
    cloudPercent: 100,
    isSnow: false,
    isThundery: false,
    fogEndHour: 0,
  };
  return { ...day, ...baseline, precipProb: forced.precipMm ? 90 : 0, ...forced };
}
