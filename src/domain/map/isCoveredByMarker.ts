import type { Coordinates } from "@/types";
import { projectCoordinates, TILE_SIZE } from "./mercator";

/** The distance in points within which a value label touches a marker or its name. */
const MARKER_CLEARANCE = { x: 52, y: 42 };

export function isCoveredByMarker(label: Coordinates, marker: Coordinates, zoom: number): boolean {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const labelPoint = projectCoordinates(label);
  const markerPoint = projectCoordinates(marker);
  return (
    Math.abs(labelPoint.x - markerPoint.x) * worldSize < MARKER_CLEARANCE.x &&
    Math.abs(labelPoint.y - markerPoint.y) * worldSize < MARKER_CLEARANCE.y
  );
}
