import { geoDistance } from "d3-geo";
import type { Coordinates } from "@/types";
import { roundTo } from "./numbers";

const EARTH_RADIUS_KM = 6371;
const COMPASS_POINTS = ["n", "ne", "e", "se", "s", "sw", "w", "nw"] as const;

export const RADIANS_PER_DEGREE = Math.PI / 180;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  return geoDistance([from.lon, from.lat], [to.lon, to.lat]) * EARTH_RADIUS_KM;
}

/** Rounds to two decimals, about 1 km: the finest position that is stored or sent. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: roundTo(lat, 2), lon: roundTo(lon, 2) };
}

/** Maps any angle to the range from 0 up to 360. */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

export function getCompassPoint(degrees: number): CompassPoint {
  return COMPASS_POINTS[Math.round(normalizeDegrees(degrees) / 45) % COMPASS_POINTS.length];
}
