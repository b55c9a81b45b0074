import { range } from "d3-array";

/** The `horizonHeight` for which the landscape's coordinates are written. */
export const BASE_HORIZON_HEIGHT = 180;

export interface SceneSize {
  width: number;
  height: number;
}

export interface SceneGeometry extends SceneSize {
  /** The landscape is anchored to the bottom of the scene, and this is the height of its far ridge. */
  horizonHeight: number;
}

/** Returns a repeatable value from 0 up to 1, so that the scene is the same at every render. */
export function getPseudoRandom(seed: number): number {
  const value = Math.sin(seed * 127.1 + 311.7) * 43_758.5453;
  return value - Math.floor(value);
}

/** Returns SVG path data that repeats the relative `segment` at scattered points, one per `areaPerPoint`. */
export function buildScatterPath(
  { width, height }: SceneSize,
  areaPerPoint: number,
  seed: number,
  segment: string,
): string {
  return range(Math.round((width * height) / areaPerPoint))
    .map(
      (index) =>
        `M${(getPseudoRandom(seed + index) * width).toFixed(1)} ${(getPseudoRandom(seed + index + 0.5) * height).toFixed(1)}${segment}`,
    )
    .join("");
}
