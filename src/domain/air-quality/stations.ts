import { greatest, sort } from "d3-array";
import type { Coordinates, Measurement } from "@/types";
import {
  POLLUTANTS,
  type AirStationListing,
  type AirStationYear,
  type SensorAggregate,
} from "@/types/airQuality";
import { computeDistanceKm, getYear } from "@/utils";
import { BAD_AIR_AQI, computeEuropeanAqi } from "./indices";

/** The largest radius that OpenAQ accepts. */
export const AIR_STATION_RADIUS_KM = 25;

/** The share of a year's hours that a sensor must have measured. */
export const MIN_STATION_COVERAGE_PERCENT = 75;

/** Each candidate costs one request per sensor. */
const MAX_CANDIDATE_COUNT = 3;

type UsableAggregate = SensorAggregate & { mean: number };

/** Lists the nearest stations that were open throughout at least one of `years`. */
export function listCandidateStations(
  listings: AirStationListing[],
  site: Coordinates,
  years: number[],
): AirStationListing[] {
  const usableListings = listings.filter(
    (listing) => listing.sensorIds.length > 0 && years.some((year) => wasOpenThroughout(listing, year)),
  );
  return sort(usableListings, (listing) => computeDistanceKm(site, listing)).slice(0, MAX_CANDIDATE_COUNT);
}

function wasOpenThroughout({ firstDate, lastDate }: AirStationListing, year: number): boolean {
  return (
    firstDate !== null && lastDate !== null && firstDate <= `${year}-01-01` && lastDate >= `${year}-12-31`
  );
}

/** Keeps those of `years` that have a usable mean. Of two sensors for a pollutant, the more complete one counts. */
export function buildStationYears(annualAggregates: SensorAggregate[], years: number[]): AirStationYear[] {
  const usableAggregates = annualAggregates.filter(hasUsableMean);
  return years.flatMap((year) => {
    const means = POLLUTANTS.flatMap((pollutant) => {
      const matches = usableAggregates.filter(
        (row) => row.pollutant === pollutant && getYear(row.date) === year,
      );
      const best = greatest(matches, (row: UsableAggregate) => row.percentComplete);
      return best ? [{ pollutant, sensorId: best.sensorId, value: best.mean }] : [];
    });
    return means.length > 0 ? [{ year, means }] : [];
  });
}

function hasUsableMean(aggregate: SensorAggregate): aggregate is UsableAggregate {
  return (
    aggregate.mean !== null &&
    aggregate.mean >= 0 &&
    aggregate.percentComplete >= MIN_STATION_COVERAGE_PERCENT
  );
}

/** Lists the sensors of the year whose pollutants are part of the European index. */
export function listIndexSensorIds({ means }: AirStationYear): number[] {
  return means.filter(({ pollutant }) => pollutant !== "co").map(({ sensorId }) => sensorId);
}

/** Applies the model's rule to each day's highest hourly value. Ignores rows of other years and sensors. */
export function countStationBadAirDays(
  stationYear: AirStationYear,
  dailyAggregates: SensorAggregate[],
): Measurement {
  const sensorIds = listIndexSensorIds(stationYear);
  const rows = dailyAggregates.filter(
    ({ sensorId, date, max }) =>
      max !== null && sensorIds.includes(sensorId) && getYear(date) === stationYear.year,
  );
  return rows.length === 0 ? null : new Set(rows.filter(hasBadAirHour).map(({ date }) => date)).size;
}

function hasBadAirHour({ pollutant, max }: SensorAggregate): boolean {
  return pollutant !== "co" && max !== null && computeEuropeanAqi(pollutant, max) > BAD_AIR_AQI;
}
