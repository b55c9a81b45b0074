import { extent } from "d3-array";
import { scaleLinear } from "d3-scale";
import type { ForecastDay, Measurement } from "@/types";
import { isPresent } from "@/utils";

/** Maps °C to a position from 0 to 100 percent. */
export type TemperatureScale = (valueC: number) => number;

/** Creates one scale for all rows of a list, so that their bars can be compared. */
export function createTemperatureScale(valuesC: Measurement[]): TemperatureScale {
  const [minC = 0, maxC = 0] = extent(valuesC.filter(isPresent));
  return scaleLinear([minC, maxC], [0, 100]).clamp(true);
}

export function createDayScale(days: ForecastDay[]): TemperatureScale {
  return createTemperatureScale(days.flatMap((day) => [day.tMin, day.tMax]));
}
