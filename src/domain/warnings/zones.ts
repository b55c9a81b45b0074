import { least, min } from "d3-array";
import { polygonContains } from "d3-polygon";
import type { Coordinates } from "@/types";
import type { WarningZone } from "@/types/warnings";
import { computeDistanceKm } from "@/utils";

/** A point with no outline vertex within this many degrees of latitude and longitude has no zone. */
const SEARCH_RADIUS_DEG = 0.3;

/** The outline of an AEMET zone. A sea zone has its land zone's code with the suffix `C`. */
export interface ZoneOutline extends WarningZone {
  polygons: [lat: number, lon: number][][];
}

export function getLandZoneCode(zoneCode: string): string {
  return zoneCode.slice(0, 6);
}

/**
 * Returns the land zone of a point. The outlines are coarse, so a coastal town can lie in its sea zone
 * only, or just outside every zone.
 */
export function findWarningZone(outlines: ZoneOutline[], point: Coordinates): WarningZone | null {
  const containingOutlines = outlines.filter(({ polygons }) =>
    polygons.some((polygon) => polygonContains(polygon, [point.lat, point.lon])),
  );
  const match =
    containingOutlines.find(({ code }) => code === getLandZoneCode(code)) ??
    containingOutlines.at(0) ??
    least(outlines, (outline) => findVertexDistanceKm(outline, point));
  if (!match) return null;
  const code = getLandZoneCode(match.code);
  return { code, name: (outlines.find((outline) => outline.code === code) ?? match).name };
}

function findVertexDistanceKm({ polygons }: ZoneOutline, point: Coordinates): number | undefined {
  const nearbyVertices = polygons
    .flat()
    .filter(
      ([lat, lon]) => Math.max(Math.abs(lat - point.lat), Math.abs(lon - point.lon)) <= SEARCH_RADIUS_DEG,
    );
  return min(nearbyVertices, ([lat, lon]) => computeDistanceKm(point, { lat, lon }));
}
