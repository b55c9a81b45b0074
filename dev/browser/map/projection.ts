import { projectCoordinates, TILE_SIZE, type Viewport, type WorldPoint } from "@/domain/map";
import type { Coordinates } from "@/types";

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Returns the pixel position of the copy of `point` that is nearest to the viewport's centre. */
export function projectToPixels({ x, y }: WorldPoint, viewport: Viewport): [number, number] {
  const nearestX = x - Math.round(x - viewport.left - viewport.width / 2);
  const worldSize = getWorldSize(viewport.zoom);
  return [(nearestX - viewport.left) * worldSize, (y - viewport.top) * worldSize];
}

export function buildSvgPath(points: Coordinates[], viewport: Viewport): string {
  return `M${points.map((point) => projectToPixels(projectCoordinates(point), viewport)).join("L")}`;
}
