import { greatest, least, sort } from "d3-array";
import type { Coordinates, Instant, WeatherLocation } from "@/types";
import type { StationObservation, StationReading, WeatherStation } from "@/types/stations";
import { computeDistanceKm, HOUR_MS, subtractMeasurements } from "@/utils";

const SEARCH_RADIUS_KM = 50;
const KM_PER_LATITUDE_DEGREE = 111;

/** Most stations report hourly, and a reading can take most of another hour to be published. */
const MAX_READING_AGE_MS = 2 * HOUR_MS;

/** This difference in elevation changes the temperature by about 1 °C. */
const NOTABLE_ELEVATION_DIFFERENCE_M = 150;

export function isReadingFresh({ time }: StationReading, now: Instant): boolean {
  return Math.abs(now - time) <= MAX_READING_AGE_MS;
}

/** Lists the stations within `SEARCH_RADIUS_KM` of `point`, the nearest first. */
export function listNearestStations(stations: WeatherStation[], point: Coordinates): WeatherStation[] {
  const nearbyStations = stations
    // Spares most of a national list the spherical distance.
    .filter(({ lat }) => Math.abs(lat - point.lat) * KM_PER_LATITUDE_DEGREE <= SEARCH_RADIUS_KM)
    .filter((station) => computeDistanceKm(point, station) <= SEARCH_RADIUS_KM);
  return sort(nearbyStations, (station) => computeDistanceKm(point, station));
}

/** Returns the nearest fresh observation, or the most recent one when none is fresh. */
export function chooseObservation(
  observations: StationObservation[],
  point: Coordinates,
  now: Instant,
): StationObservation | null {
  const freshObservations = observations.filter((observation) => isReadingFresh(observation, now));
  return (
    least(freshObservations, (observation: StationObservation) => computeDistanceKm(point, observation)) ??
    greatest(observations, ({ time }: StationObservation) => time) ??
    null
  );
}

/** Returns the station's height above the site, or null when it is unknown or too small to matter. */
export function findElevationDifferenceM(station: WeatherStation, site: WeatherLocation): number | null {
  const differenceM = subtractMeasurements(station.elevationM, site.elevationM) ?? 0;
  return Math.abs(differenceM) >= NOTABLE_ELEVATION_DIFFERENCE_M ? differenceM : null;
}
