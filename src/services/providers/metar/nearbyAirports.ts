import { greatest, group, sort } from "d3-array";
import type { Coordinates } from "@/types";
import { computeDistanceKm, isPresent, RADIANS_PER_DEGREE, roundCoordinates, roundTo } from "@/utils";
import type { HttpClient } from "../../http";
import { fetchReportPage, type AirportReport } from "./reports";

const KM_PER_DEGREE = 111;

/** The search starts small, because the provider drops minor airports from a large box. */
const SEARCH_RADII_KM = [50, 150];
const RECENT_REPORT_HOURS = 2;

interface AreaQuery {
  radiusKm: number;
  lookbackHours: number;
  signal?: AbortSignal;
}

/** Returns each nearby airport's latest report of the last 2 hours, nearest first. Empty when there is none. */
export async function fetchLatestAirportReports(
  http: HttpClient,
  location: Coordinates,
  signal?: AbortSignal,
): Promise<AirportReport[]> {
  for (const radiusKm of SEARCH_RADII_KM) {
    const reports = await fetchAreaReports(http, location, {
      radiusKm,
      lookbackHours: RECENT_REPORT_HOURS,
      signal,
    });
    if (reports.length > 0) return reports;
  }
  return [];
}

/** Returns the latest report with a temperature of each airport within `radiusKm`, nearest first. */
export async function fetchAreaReports(
  http: HttpClient,
  location: Coordinates,
  { radiusKm, lookbackHours, signal }: AreaQuery,
): Promise<AirportReport[]> {
  const pages = await Promise.all(
    buildBoundingBoxes(roundCoordinates(location), radiusKm).map((bbox) =>
      fetchReportPage(http, { bbox, hours: lookbackHours }, { signal }),
    ),
  );
  const reports = pages.flatMap((page) => page.reports).filter((report) => report.tempC !== null);
  const latestReports = [...group(reports, (report) => report.stationId).values()]
    .map((stationReports) => greatest(stationReports, (report) => report.time))
    .filter(isPresent)
    .filter((report) => computeDistanceKm(location, report) <= radiusKm);
  return sort(latestReports, (report) => computeDistanceKm(location, report));
}

/** Returns `minLat,minLon,maxLat,maxLon` values: one, or two when the area crosses longitude ±180. */
function buildBoundingBoxes({ lat, lon }: Coordinates, radiusKm: number): string[] {
  const latRadius = radiusKm / KM_PER_DEGREE;
  const lonRadius = Math.min(180, latRadius / Math.cos(lat * RADIANS_PER_DEGREE));
  return [lon - 360, lon, lon + 360]
    .filter((centerLon) => Math.abs(centerLon) - lonRadius < 180)
    .map((centerLon) =>
      [
        Math.max(-90, lat - latRadius),
        Math.max(-180, centerLon - lonRadius),
        Math.min(90, lat + latRadius),
        Math.min(180, centerLon + lonRadius),
      ]
        .map((degrees) => roundTo(degrees, 2))
        .join(),
    );
}
