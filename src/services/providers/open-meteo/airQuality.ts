import type { Instant, Measurement, WeatherLocation } from "@/types";
import type { AirQualityHour, AnnualAirHours } from "@/types/airQuality";
import { countDaysBetween } from "@/utils";
import { getArchiveTimeZone } from "./archive";
import { buildLocationParams, type OpenMeteoClient } from "./createOpenMeteoClient";
import { parseOpenMeteoResponse, readHourlyTimes, readValues, type ResponseSection } from "./response";

const POLLUTANT_VARIABLES = {
  pm25: "pm2_5",
  pm10: "pm10",
  o3: "ozone",
  no2: "nitrogen_dioxide",
  so2: "sulphur_dioxide",
  co: "carbon_monoxide",
};

const HOURLY_VARIABLES: Record<Exclude<keyof AirQualityHour, "time">, string> = {
  europeanIndex: "european_aqi",
  usIndex: "us_aqi",
  ...POLLUTANT_VARIABLES,
  alder: "alder_pollen",
  birch: "birch_pollen",
  grass: "grass_pollen",
  mugwort: "mugwort_pollen",
  olive: "olive_pollen",
  ragweed: "ragweed_pollen",
};

const ANNUAL_VARIABLES: Record<keyof AnnualAirHours, string> = {
  europeanIndex: "european_aqi",
  ...POLLUTANT_VARIABLES,
  dust: "dust",
};

interface HoursRequest {
  location: WeatherLocation;
  pastDayCount: number;
  forecastDayCount: number;
  signal?: AbortSignal;
}

interface YearRequest {
  location: WeatherLocation;
  year: number;
  now: Instant;
  signal?: AbortSignal;
}

export function fetchAirQualityHours(
  client: OpenMeteoClient,
  { location, pastDayCount, forecastDayCount, signal }: HoursRequest,
): Promise<AirQualityHour[]> {
  return client.sendRequest({
    api: "airQuality",
    priority: "standard",
    dayCount: pastDayCount + forecastDayCount,
    signal,
    params: {
      ...buildLocationParams(location),
      past_days: pastDayCount,
      forecast_days: forecastDayCount,
      hourly: Object.values(HOURLY_VARIABLES).join(),
    },
    parse: parseAirQualityHours,
  });
}

export function fetchAnnualAirHours(
  client: OpenMeteoClient,
  { location, year, now, signal }: YearRequest,
): Promise<AnnualAirHours> {
  const [startDate, endDate] = [`${year}-01-01`, `${year}-12-31`];
  return client.sendRequest({
    api: "airQuality",
    priority: "history",
    dayCount: countDaysBetween(startDate, endDate) + 1,
    signal,
    params: {
      ...buildLocationParams(location),
      timezone: getArchiveTimeZone(location.timezone, now),
      start_date: startDate,
      end_date: endDate,
      hourly: Object.values(ANNUAL_VARIABLES).join(),
    },
    parse: parseAnnualAirHours,
  });
}

export function parseAirQualityHours(body: unknown): AirQualityHour[] {
  const response = parseOpenMeteoResponse(body);
  const columns = readColumns(response.hourly, HOURLY_VARIABLES);
  return readHourlyTimes(response).map((time, index) => {
    const hour: Record<string, Measurement> = { time };
    for (const [field, values] of columns) hour[field] = values[index];
    return hour as AirQualityHour;
  });
}

export function parseAnnualAirHours(body: unknown): AnnualAirHours {
  const columns = readColumns(parseOpenMeteoResponse(body).hourly, ANNUAL_VARIABLES);
  return Object.fromEntries(columns) as AnnualAirHours;
}

function readColumns(hourly: ResponseSection, variables: Record<string, string>): [string, Measurement[]][] {
  if (hourly.time.length === 0) throw new TypeError("hourly must have at least one row");
  return Object.entries(variables).map(([field, variable]) => [field, readValues(hourly, variable)]);
}
