import { range } from "d3-array";
import type { Coordinates, Instant, WeatherLocation } from "@/types";
import type { IndexScale } from "@/types/airQuality";
import { getLocalDate, getYear } from "@/utils";

export const FIRST_AIR_QUALITY_YEARS = { europe: 2013, global: 2023 };

/** Tests the European model's domain, which includes Madeira and Tunis but not the Canary Islands. */
export function isInEuropeanDomain({ lat, lon }: Coordinates): boolean {
  return lat >= 30 && lat <= 72 && lon >= -25 && lon <= 45;
}

/** Returns the index that decides the overall category at `coordinates`. */
export function getIndexScale(coordinates: Coordinates): IndexScale {
  return isInEuropeanDomain(coordinates) ? "europeanIndex" : "usIndex";
}

/** Lists the calendar years that the model covers in full, oldest first. */
export function listAirQualityYears(location: WeatherLocation, now: Instant): number[] {
  const firstYear = FIRST_AIR_QUALITY_YEARS[isInEuropeanDomain(location) ? "europe" : "global"];
  return range(firstYear, getYear(getLocalDate(now, location.timezone)));
}
