import { cross, range } from "d3-array";
import type { Coordinates, Instant, Measurement } from "@/types";
import { clampValue, HOUR_MS, isPresent, roundCoordinates } from "@/utils";
import { unprojectPoint, type Viewport } from "./mercator";

/** Each point costs one call, and a history download leaves 110 calls a minute to other requests. */
const MAX_POINT_COUNT = 100;

/** Cells around the world, from fine to coarse. Related numbers let the resolutions share cached points. */
const RESOLUTIONS = [3072, 2048, 1536, 1024, 768, 512, 384, 256, 192, 128, 96, 64, 48, 32, 24, 16, 12];
const COARSEST_RESOLUTION = 8;

/** One inner row, also for a place beyond the projection's limit of 85°. */
const MIN_ROW_COUNT = 3;

export const GRID_HOUR_COUNT = 12;

export type GridVariable =
  "tempC" | "precipMm" | "cloudCoverPercent" | "windKmh" | "windDirectionDeg" | "pressureHPa";

/** A rectangle of points on a fixed lattice, whose cells are square on the map. */
export interface GridWindow {
  cellsPerWorld: number;
  firstColumn: number;
  firstRow: number;
  columnCount: number;
  rowCount: number;
}

export interface GridPoint {
  startTime: Instant;
  /** One value per hour from `startTime`. Precipitation covers the hour that starts at its time. */
  hourlyValues: Record<GridVariable, Measurement[]>;
}

export interface Grid extends GridWindow {
  /** Row by row, from the north-west. */
  points: GridPoint[];
}

/** Returns the finest window that covers `viewport`. Its resolution never changes with panning. */
export function selectGridWindow({ left, top, width, height }: Viewport): GridWindow {
  const cellsPerWorld =
    RESOLUTIONS.find(
      (resolution) =>
        (Math.ceil(width * resolution) + 2) * (Math.ceil(height * resolution) + 2) <= MAX_POINT_COUNT,
    ) ?? COARSEST_RESOLUTION;
  const firstColumn = Math.floor(left * cellsPerWorld);
  const lastColumn = Math.ceil((left + width) * cellsPerWorld);
  const firstRow = clampValue(Math.floor(top * cellsPerWorld), 0, cellsPerWorld + 1 - MIN_ROW_COUNT);
  const lastRow = Math.min(Math.ceil((top + height) * cellsPerWorld), cellsPerWorld);
  return {
    cellsPerWorld,
    firstColumn,
    firstRow,
    columnCount: lastColumn - firstColumn + 1,
    rowCount: Math.max(MIN_ROW_COUNT, lastRow - firstRow + 1),
  };
}

/** `column` and `row` count from the window's north-west point, and can be fractional. */
export function getGridCoordinates(gridWindow: GridWindow, column: number, row: number): Coordinates {
  const { cellsPerWorld, firstColumn, firstRow } = gridWindow;
  return unprojectPoint({ x: (firstColumn + column) / cellsPerWorld, y: (firstRow + row) / cellsPerWorld });
}

/** Lists the coordinates to request, in the order of `Grid.points`. */
export function listGridCoordinates(gridWindow: GridWindow): Coordinates[] {
  return cross(range(gridWindow.rowCount), range(gridWindow.columnCount), (row, column) =>
    roundCoordinates(getGridCoordinates(gridWindow, column, row)),
  );
}

/** Lists the points that are on screen: all but the window's outer ring. */
export function listInnerPositions({
  columnCount,
  rowCount,
}: GridWindow): { column: number; row: number; index: number }[] {
  return cross(range(1, rowCount - 1), range(1, columnCount - 1), (row, column) => ({
    column,
    row,
    index: row * columnCount + column,
  }));
}

/** Drops the rows that controls cover, so that a summary describes what the user can see. */
export function cropCoveredRows(grid: Grid, { uncoveredBottom }: Viewport): Grid {
  const lastRow = Math.ceil(uncoveredBottom * grid.cellsPerWorld);
  const rowCount = clampValue(lastRow - grid.firstRow + 1, MIN_ROW_COUNT, grid.rowCount);
  return { ...grid, rowCount, points: grid.points.slice(0, rowCount * grid.columnCount) };
}

/** Lists the start of the current hour and of the `GRID_HOUR_COUNT` hours after it. */
export function listGridTimes(now: Instant): Instant[] {
  return range(GRID_HOUR_COUNT + 1).map((index) => (Math.floor(now / HOUR_MS) + index) * HOUR_MS);
}

/** Returns one value per point, or null when any is missing: interpolating across a gap would invent weather. */
export function readGridValues(grid: Grid, variable: GridVariable, time: Instant): number[] | null {
  const values = grid.points.map((point) => point.hourlyValues[variable][(time - point.startTime) / HOUR_MS]);
  return values.every(isPresent) ? values : null;
}
