import { sum } from "d3-array";
import type { Instant } from "@/types";
import { normalizeDegrees, RADIANS_PER_DEGREE } from "@/utils";
import { listInnerPositions, readGridValues, type Grid, type GridVariable } from "./grid";
import type { GridLayer } from "./layers";
import { readWindValues } from "./wind";

/** The mean wind vector must keep this share of the mean speed for its direction to prevail. */
const MIN_WIND_STEADINESS = 0.5;

const LAYER_VARIABLES: Record<GridLayer, GridVariable> = {
  temperature: "tempC",
  rain: "precipMm",
  clouds: "cloudCoverPercent",
  wind: "windKmh",
  isobars: "pressureHPa",
};

/** Metric statistics of the points on screen. */
export interface LayerSummary {
  min: number;
  max: number;
  mean: number;
  /** The share of points with a value above 0. */
  coveragePercent: number;
  /** The direction that the wind comes from, or null when none prevails. */
  windDirectionDeg: number | null;
}

/** Returns null when the grid lacks the layer's values at `time`. */
export function summarizeLayer(layer: GridLayer, grid: Grid, time: Instant): LayerSummary | null {
  const gridValues = readGridValues(grid, LAYER_VARIABLES[layer], time);
  if (!gridValues) return null;
  const values = selectInnerValues(grid, gridValues);
  return {
    min: Math.min(...values),
    max: Math.max(...values),
    mean: sum(values) / values.length,
    coveragePercent: (100 * values.filter((value) => value > 0).length) / values.length,
    windDirectionDeg: findPrevailingDirection(grid, time),
  };
}

function findPrevailingDirection(grid: Grid, time: Instant): number | null {
  const wind = readWindValues(grid, time);
  if (!wind) return null;
  const [eastward, southward, speed] = [wind.eastwardKmh, wind.southwardKmh, wind.speedKmh].map((values) =>
    sum(selectInnerValues(grid, values)),
  );
  if (Math.hypot(eastward, southward) <= MIN_WIND_STEADINESS * speed) return null;
  return normalizeDegrees(Math.atan2(-eastward, southward) / RADIANS_PER_DEGREE);
}

function selectInnerValues(grid: Grid, values: number[]): number[] {
  return listInnerPositions(grid).map(({ index }) => values[index]);
}
