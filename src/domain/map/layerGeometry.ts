import { range, tickStep } from "d3-array";
import type { Coordinates, Instant, Units } from "@/types";
import { convertQuantity } from "../units";
import { computeBands, computeIsolines, traceContours, type Band } from "./contours";
import { interpolateField } from "./field";
import { getGridCoordinates, listInnerPositions, readGridValues, type Grid } from "./grid";
import type { GridLayer } from "./layers";
import { computeWindArrows, readWindValues } from "./wind";

/** A drawn line shows its corners sooner than the edge between two similar colours. */
const SAMPLES_PER_CELL = { bands: 5, isobars: 6 };

const TARGET_BAND_COUNT = 12;
const TARGET_ISOBAR_COUNT = 9;

/** Off the provider's decimals: a threshold equal to a flat area's value would trace rounding noise. */
const THRESHOLD_OFFSET = 0.001;

/** A shorter isobar only cuts a corner of the grid, which is off screen. */
const MIN_LABELLED_POINT_COUNT = 2 * SAMPLES_PER_CELL.isobars;

const RAIN_THRESHOLDS_MM = [0.1, 0.25, 0.5, 1, 1.5, 2, 3, 5, 7, 10, 20];
const CLOUD_THRESHOLDS_PERCENT = range(10, 100, 10);

/** Every value is metric. */
interface LayerGeometry {
  bands: Band[];
  lines: Coordinates[][];
  labels: { coordinates: Coordinates; value: number }[];
}

/** Returns null when the grid lacks the layer's values at `time`. */
export function computeLayerGeometry(
  layer: GridLayer,
  grid: Grid,
  time: Instant,
  units: Units,
): LayerGeometry | null {
  switch (layer) {
    case "temperature": {
      const values = readGridValues(grid, "tempC", time);
      return (
        values && {
          ...computeBandGeometry(grid, values, listEvenThresholds(values, 0.5)),
          labels: listTemperatureLabels(grid, values),
        }
      );
    }
    case "rain": {
      const values = readGridValues(grid, "precipMm", time);
      return values && computeBandGeometry(grid, values, RAIN_THRESHOLDS_MM);
    }
    case "clouds": {
      const values = readGridValues(grid, "cloudCoverPercent", time);
      return values && computeBandGeometry(grid, values, CLOUD_THRESHOLDS_PERCENT);
    }
    case "wind": {
      const wind = readWindValues(grid, time);
      return (
        wind && {
          ...computeBandGeometry(grid, wind.speedKmh, listEvenThresholds(wind.speedKmh, 2)),
          lines: computeWindArrows(grid, wind),
        }
      );
    }
    case "isobars": {
      const values = readGridValues(grid, "pressureHPa", time);
      return values && computeIsobarGeometry(grid, values, units);
    }
  }
}

function computeBandGeometry(grid: Grid, values: number[], thresholds: number[]): LayerGeometry {
  const field = interpolateField(grid, values, SAMPLES_PER_CELL.bands);
  return { bands: computeBands(traceContours(field, offsetThresholds(thresholds))), lines: [], labels: [] };
}

/** Isobars lie at round values of the user's unit, and the bands between them share their edges. */
function computeIsobarGeometry(grid: Grid, valuesHPa: number[], units: Units): LayerGeometry {
  const field = interpolateField(grid, valuesHPa, SAMPLES_PER_CELL.isobars);
  const { value: unitsPerHPa, decimalCount } = convertQuantity("pressure", 1, units);
  const step = selectStep((field.max - field.min) * unitsPerHPa, TARGET_ISOBAR_COUNT, 10 ** -decimalCount);
  const thresholdsHPa = offsetThresholds(listMultiples(step / unitsPerHPa, field.min, field.max));
  const contours = traceContours(field, thresholdsHPa);
  const isobars = computeIsolines(contours);
  return {
    bands: computeBands(contours),
    lines: isobars.map(({ points }) => points),
    labels: isobars
      .filter(({ points }) => points.length >= MIN_LABELLED_POINT_COUNT)
      .map(({ value, points }) => ({
        coordinates: points[Math.floor(points.length / 2)],
        value,
      })),
  };
}

/** Labels every second point, in a chequered pattern. */
function listTemperatureLabels(grid: Grid, valuesC: number[]): LayerGeometry["labels"] {
  return listInnerPositions(grid)
    .filter(({ column, row }) => (grid.firstColumn + column + grid.firstRow + row) % 2 === 0)
    .map(({ column, row, index }) => ({
      coordinates: getGridCoordinates(grid, column, row),
      value: valuesC[index],
    }));
}

function listEvenThresholds(values: number[], minStep: number): number[] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return listMultiples(selectStep(max - min, TARGET_BAND_COUNT, minStep), min, max);
}

function selectStep(span: number, targetCount: number, minStep: number): number {
  return span > minStep * targetCount ? tickStep(0, span, targetCount) : minStep;
}

/** Lists the multiples of `step` from the last one at or below `min` to the last one at or below `max`. */
function listMultiples(step: number, min: number, max: number): number[] {
  return range(Math.floor(min / step), Math.floor(max / step) + 1).map((factor) => factor * step);
}

function offsetThresholds(thresholds: number[]): number[] {
  return thresholds.map((threshold) => threshold - THRESHOLD_OFFSET);
}
