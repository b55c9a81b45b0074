import { cross, range } from "d3-array";
import { scaleLinear } from "d3-scale";
import type { Coordinates, Instant } from "@/types";
import { RADIANS_PER_DEGREE } from "@/utils";
import { interpolateField } from "./field";
import { getGridCoordinates, readGridValues, type Grid, type GridWindow } from "./grid";

/** A wind below this speed has no meaningful direction. */
const CALM_WIND_KMH = 1;

/** Arrow sizes are in grid cells. */
const ARROWHEAD = { length: 0.06, halfWidth: 0.045 };
const getArrowLength = scaleLinear([0, 60], [0.16, 0.5]).clamp(true);

/** One entry per grid point. The components point the way the air moves. */
interface WindValues {
  speedKmh: number[];
  eastwardKmh: number[];
  southwardKmh: number[];
}

export function readWindValues(grid: Grid, time: Instant): WindValues | null {
  const speedKmh = readGridValues(grid, "windKmh", time);
  const directions = readGridValues(grid, "windDirectionDeg", time);
  if (!speedKmh || !directions) return null;
  return {
    speedKmh,
    eastwardKmh: speedKmh.map((speed, index) => -speed * Math.sin(directions[index] * RADIANS_PER_DEGREE)),
    southwardKmh: speedKmh.map((speed, index) => speed * Math.cos(directions[index] * RADIANS_PER_DEGREE)),
  };
}

/** Returns an arrow for each inner point and each cell centre, as a line: tail, tip, barb, tip, barb. */
export function computeWindArrows(gridWindow: GridWindow, wind: WindValues): Coordinates[][] {
  const eastward = interpolateField(gridWindow, wind.eastwardKmh, 2);
  const southward = interpolateField(gridWindow, wind.southwardKmh, 2);

  return cross(range(1, eastward.width - 1), range(1, eastward.height - 1)).flatMap(([x, y]) => {
    const eastwardKmh = eastward.samples[y * eastward.width + x];
    const southwardKmh = southward.samples[y * eastward.width + x];
    const speedKmh = Math.hypot(eastwardKmh, southwardKmh);
    if ((x + y) % 2 === 1 || speedKmh < CALM_WIND_KMH) return [];

    const getPoint = (forward: number, sideways: number): Coordinates =>
      getGridCoordinates(
        gridWindow,
        x / 2 + (forward * eastwardKmh - sideways * southwardKmh) / speedKmh,
        y / 2 + (forward * southwardKmh + sideways * eastwardKmh) / speedKmh,
      );
    const halfLength = getArrowLength(speedKmh) / 2;
    const tip = getPoint(halfLength, 0);
    const leftBarb = getPoint(halfLength - ARROWHEAD.length, -ARROWHEAD.halfWidth);
    const rightBarb = getPoint(halfLength - ARROWHEAD.length, ARROWHEAD.halfWidth);
    return [[getPoint(-halfLength, 0), tip, leftBarb, tip, rightBarb]];
  });
}
