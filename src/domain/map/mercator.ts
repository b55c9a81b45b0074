import { cross, range } from "d3-array";
import type { Coordinates } from "@/types";
import type { MapCamera, MapPadding } from "@/types/adapters/map";
import { normalizeDegrees, RADIANS_PER_DEGREE } from "@/utils";

export const TILE_SIZE = 256;

/** A Web Mercator position. The world spans 0 to 1 from its north-west corner, and `x` continues past ±180°. */
export interface WorldPoint {
  x: number;
  y: number;
}

/** The area that the map shows, in the units of `WorldPoint`. */
export interface Viewport {
  left: number;
  top: number;
  width: number;
  height: number;
  /** The `y` below which controls cover the map. */
  uncoveredBottom: number;
  zoom: number;
}

export interface MapSize {
  width: number;
  height: number;
}

export interface TileAddress {
  x: number;
  y: number;
  z: number;
}

export function projectCoordinates({ lat, lon }: Coordinates): WorldPoint {
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI) };
}

/** The longitude is wrapped to the range from −180 up to 180. */
export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: normalizeDegrees(x * 360) - 180,
  };
}

export function computeViewport({ center, zoom }: MapCamera, size: MapSize, padding: MapPadding): Viewport {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const { x, y } = projectCoordinates(center);
  const top = y - (size.height + padding.top - padding.bottom) / 2 / worldSize;
  return {
    left: x - size.width / 2 / worldSize,
    top,
    width: size.width / worldSize,
    height: size.height / worldSize,
    uncoveredBottom: top + (size.height - padding.bottom) / worldSize,
    zoom,
  };
}

/** Lists the tiles that a map loads for `viewport` from a source that ends at `maxZoom`. */
export function listVisibleTiles(viewport: Viewport, maxZoom: number): TileAddress[] {
  const z = Math.min(Math.floor(viewport.zoom), maxZoom);
  const tilesPerWorld = 2 ** z;
  const listIndexes = (start: number, length: number): number[] =>
    range(Math.floor(start * tilesPerWorld), Math.ceil((start + length) * tilesPerWorld));
  return cross(
    listIndexes(viewport.left, viewport.width).map((x) => (x + tilesPerWorld) % tilesPerWorld),
    listIndexes(viewport.top, viewport.height).filter((y) => y >= 0 && y < tilesPerWorld),
    (x, y) => ({ x, y, z }),
  );
}

export function buildTileUrl(urlTemplate: string, { x, y, z }: TileAddress): string {
  return urlTemplate.replace("{z}/{x}/{y}", `${z}/${x}/${y}`);
}
