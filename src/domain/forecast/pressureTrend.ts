import type { Forecast, Instant } from "@/types";
import { HOUR_MS, roundTo, subtractMeasurements } from "@/utils";
import { findHour } from "./selectors";

/** The interval over which weather services report pressure tendency. */
export const PRESSURE_TREND_MS = 3 * HOUR_MS;

const MIN_CHANGE_HPA = 1;

export interface PressureTrend {
  direction: "rising" | "falling" | "steady";
  /** Never negative. */
  changeHPa: number;
}

export function computePressureTrend(forecast: Forecast, now: Instant): PressureTrend | null {
  const differenceHPa = subtractMeasurements(
    findHour(forecast, now)?.pressureHPa,
    findHour(forecast, now - PRESSURE_TREND_MS)?.pressureHPa,
  );
  if (differenceHPa === null) return null;
  const changeHPa = roundTo(Math.abs(differenceHPa), 1);
  if (changeHPa < MIN_CHANGE_HPA) return { direction: "steady", changeHPa };
  return { direction: differenceHPa > 0 ? "rising" : "falling", changeHPa };
}
