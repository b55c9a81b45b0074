import { range } from "d3-array";
import type { GridWindow } from "./grid";

/** A grid's values, interpolated to `samplesPerCell` samples along each side of a cell. */
export interface Field {
  gridWindow: GridWindow;
  samplesPerCell: number;
  width: number;
  height: number;
  /** Row by row, from the north-west. */
  samples: number[];
  /** The range of the grid's values. */
  min: number;
  max: number;
}

/**
 * Interpolates bicubically. The field passes through every value and never falls below the lowest. It can
 * exceed the highest, because a flattened peak would have an angular contour.
 */
export function interpolateField(gridWindow: GridWindow, values: number[], samplesPerCell: number): Field {
  const { columnCount, rowCount } = gridWindow;
  const min = Math.min(...values);
  const max = Math.max(...values);
  const interpolateLine = (line: number[]): number[] =>
    interpolateCatmullRom(line, samplesPerCell).map((sample) => Math.max(min, sample));

  const rows = range(rowCount).map((row) =>
    interpolateLine(values.slice(row * columnCount, (row + 1) * columnCount)),
  );
  const columns = rows[0].map((_, x) => interpolateLine(rows.map((row) => row[x])));
  const samples = columns[0].flatMap((_, y) => columns.map((column) => column[y]));
  return { gridWindow, samplesPerCell, width: columns.length, height: columns[0].length, samples, min, max };
}

function interpolateCatmullRom(values: number[], samplesPerInterval: number): number[] {
  const samples: number[] = [];
  for (let index = 0; index < values.length - 1; index++) {
    const start = values[index];
    const rise = values[index + 1] - start;
    const startSlope = index > 0 ? (values[index + 1] - values[index - 1]) / 2 : rise;
    const endSlope = index < values.length - 2 ? (values[index + 2] - start) / 2 : rise;
    const quadratic = 3 * rise - 2 * startSlope - endSlope;
    const cubic = startSlope + endSlope - 2 * rise;
    for (let step = 0; step < samplesPerInterval; step++) {
      const fraction = step / samplesPerInterval;
      samples.push(start + fraction * (startSlope + fraction * (quadratic + fraction * cubic)));
    }
  }
  samples.push(values[values.length - 1]);
  return samples;
}
