import { extent, groups } from "d3-array";
import type { Coordinates, Instant, IsoDate, Measurement } from "@/types";
import type { Observation } from "@/types/reliability";
import { computeDistanceKm, getLocalDate, getLocalHour } from "@/utils";
import { MAX_STATION_DISTANCE_KM, MAX_STATION_ELEVATION_DIFFERENCE_M } from "./constants";

const MIN_REPORTED_HOUR_COUNT = 20;

interface Position extends Coordinates {
  elevationM: Measurement;
}

interface TemperatureReport {
  stationId: string;
  time: Instant;
  tempC: Measurement;
}

/** A station with an unknown elevation is not comparable. */
export function isComparableStation(site: Position, station: Position): boolean {
  return (
    site.elevationM !== null &&
    station.elevationM !== null &&
    Math.abs(site.elevationM - station.elevationM) <= MAX_STATION_ELEVATION_DIFFERENCE_M &&
    computeDistanceKm(site, station) <= MAX_STATION_DISTANCE_KM
  );
}

/** Returns one station's extremes for each local date that has a temperature in at least 20 distinct hours. */
export function buildStationObservations(reports: TemperatureReport[], timezone: string): Observation[] {
  const countHours = (dayReports: TemperatureReport[]): number =>
    new Set(dayReports.map(({ time }) => getLocalHour(time, timezone))).size;
  return groups(
    reports.filter((report) => report.tempC !== null),
    (report) => getLocalDate(report.time, timezone),
  )
    .filter(([, dayReports]) => countHours(dayReports) >= MIN_REPORTED_HOUR_COUNT)
    .map(([date, dayReports]) => {
      const [tMin = null, tMax = null] = extent(dayReports, (report) => report.tempC);
      return { date, source: "station", stationId: dayReports[0].stationId, tMax, tMin, precipMm: null };
    });
}

/** Maps dates to the observations of one source: the station `stationId`, or ERA5 when it is null. */
export function indexObservations(
  observations: Observation[],
  stationId: string | null,
): Map<IsoDate, Observation> {
  return new Map(observations.filter((row) => row.stationId === stationId).map((row) => [row.date, row]));
}
