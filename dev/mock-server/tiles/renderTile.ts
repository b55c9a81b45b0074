import { cross, range } from "d3-array";
import { PNG } from "pngjs";
import { unprojectPoint, type MapSize, type Viewport } from "@/domain/map";
import type { Coordinates, Instant } from "@/types";
import { HOUR_MS } from "@/utils";
import { sampleNoise } from "../simulation/noise";
import type { MockResponse } from "../types";

const { floor } = Math;

/** The weather is simulated at the corners of this many cells per side, and interpolated in between. */
const CELL_COUNT = 32;

/** Red, green, blue and alpha, each from 0 to 255. */
export type Pixel = ArrayLike<number>;

interface TileSource {
  area: Pick<Viewport, "left" | "top" | "width" | "height">;
  sampleValue(coordinates: Coordinates): number;
  getPixel(value: number): Pixel;
}

export function buildPngResponse(
  { width, height }: MapSize,
  getPixel: (x: number, y: number) => Pixel,
): MockResponse {
  const png = new PNG({ width, height });
  for (let index = 0; index < width * height; index++) {
    png.data.set(getPixel(index % width, floor(index / width)), 4 * index);
  }
  return {
    status: 200,
    headers: { "content-type": "image/png", "cache-control": "max-age=600" },
    body: PNG.sync.write(png, { filterType: 1 }),
  };
}

export function renderTile(size: MapSize, { area, sampleValue, getPixel }: TileSource): MockResponse {
  const fractions = range(CELL_COUNT + 1).map((index) => index / CELL_COUNT);
  const values = cross(fractions, fractions, (down, across) =>
    sampleValue(unprojectPoint({ x: area.left + across * area.width, y: area.top + down * area.height })),
  );

  function interpolateRow(row: number, column: number): number {
    const index = row * (CELL_COUNT + 1) + floor(column);
    return values[index] + (values[index + 1] - values[index]) * (column % 1);
  }

  return buildPngResponse(size, (x, y) => {
    const column = (x / size.width) * CELL_COUNT;
    const row = (y / size.height) * CELL_COUNT;
    const above = interpolateRow(floor(row), column);
    return getPixel(above + (interpolateRow(floor(row) + 1, column) - above) * (row % 1));
  });
}

/** Returns detail from −1 to 1 that drifts east, which the simulation's smooth fields lack. */
export function sampleTexture({ lat, lon }: Coordinates, time: Instant): number {
  const hours = time / HOUR_MS;
  const sampleOctave = (frequency: number): number =>
    sampleNoise(40, (lon + lat / 2 - 0.4 * hours) * frequency, (lat - lon / 3) * frequency, hours / 3);
  return 0.55 * sampleOctave(0.7) + 0.3 * sampleOctave(1.7) + 0.15 * sampleOctave(3.9);
}
