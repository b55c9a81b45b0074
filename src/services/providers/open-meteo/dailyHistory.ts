import {
  DAILY_VARIABLES,
  DATASET_VARIABLES,
  type DailySeries,
  type DailyVariable,
  type Dataset,
  type DateRange,
} from "@/domain/climate";
import type { Instant, Measurement, WeatherLocation } from "@/types";
import { countDaysBetween, getYear, isPresent } from "@/utils";
import { fetchArchive, getArchiveTimeZone } from "./archive";
import { buildLocationParams, type OpenMeteoClient } from "./createOpenMeteoClient";
import type { RequestPriority } from "./rateLimiter";
import { parseOpenMeteoResponse, readDailyDates, readValues } from "./response";

/** `factor` converts the provider's unit. A converted value keeps one decimal. */
const PROVIDER_VARIABLES: Record<DailyVariable, { name: string; factor?: number }> = {
  tMax: { name: "temperature_2m_max" },
  tMin: { name: "temperature_2m_min" },
  precipMm: { name: "precipitation_sum" },
  snowfallCm: { name: "snowfall_sum" },
  sunshineHours: { name: "sunshine_duration", factor: 1 / 3600 },
  windMaxKmh: { name: "wind_speed_10m_max" },
  gustMaxKmh: { name: "wind_gusts_10m_max" },
  soilMoisturePercent: { name: "soil_moisture_0_to_7cm_mean", factor: 100 },
  cloudCoverPercent: { name: "cloud_cover_mean" },
  weatherCode: { name: "weather_code" },
  visibilityMinM: { name: "visibility_min" },
};

/** The reanalysis lags by about a week, so a longer range without a value is an outage. */
const MAX_EMPTY_ARCHIVE_DAYS = 60;

export interface DailyHistoryRequest extends DateRange {
  location: WeatherLocation;
  priority: RequestPriority;
  now: Instant;
  signal?: AbortSignal;
}

/** Parses the daily section of any weather API. An absent variable, and each day before the first, is null. */
export function parseDailySeries(body: unknown, variables: readonly DailyVariable[]): DailySeries {
  const response = parseOpenMeteoResponse(body);
  const dates = readDailyDates(response);
  if (dates.length === 0 || countDaysBetween(dates[0], dates[dates.length - 1]) !== dates.length - 1) {
    throw new RangeError(`daily.time must hold consecutive dates, received ${dates.length} from ${dates[0]}`);
  }
  const startYear = getYear(dates[0]);
  const padding = new Array<Measurement>(countDaysBetween(`${startYear}-01-01`, dates[0])).fill(null);
  const columns = variables.map((variable) => {
    const { name, factor } = PROVIDER_VARIABLES[variable];
    const values = readValues(response.daily, name);
    const converted = factor ? values.map((value) => value && Math.round(value * factor * 10) / 10) : values;
    return [variable, padding.concat(converted)];
  });
  return { startYear, columns: Object.fromEntries(columns) };
}

function fetchModelDays(
  client: OpenMeteoClient,
  api: "forecast" | "historicalForecast",
  variables: readonly DailyVariable[],
  { location, startDate, endDate, priority, now, signal }: DailyHistoryRequest,
): Promise<DailySeries> {
  return client.sendRequest({
    api,
    priority,
    signal,
    dayCount: countDaysBetween(startDate, endDate) + 1,
    params: {
      ...buildLocationParams(location),
      timezone: getArchiveTimeZone(location.timezone, now),
      start_date: startDate,
      end_date: endDate,
      daily: variables.map((variable) => PROVIDER_VARIABLES[variable].name).join(),
    },
    parse: (body) => parseDailySeries(body, variables),
  });
}

/** Requests every daily variable from the forecast model, which keeps the last 92 days. */
export function fetchRecentDays(client: OpenMeteoClient, request: DailyHistoryRequest): Promise<DailySeries> {
  return fetchModelDays(client, "forecast", DAILY_VARIABLES, request);
}

/** Requests `dataset` from its source: ERA5, or archived forecasts for the storms and fog that ERA5 lacks. */
export function fetchDataset(
  client: OpenMeteoClient,
  dataset: Dataset,
  request: DailyHistoryRequest,
): Promise<DailySeries> {
  const variables = DATASET_VARIABLES[dataset];
  if (dataset === "stormsAndFog") return fetchModelDays(client, "historicalForecast", variables, request);
  return fetchArchive(client, {
    ...request,
    dailyVariables: variables.map((variable) => PROVIDER_VARIABLES[variable].name),
    parse(body) {
      const series = parseDailySeries(body, variables);
      const hasValues = Object.values(series.columns).some((column) => column.some(isPresent));
      if (!hasValues && countDaysBetween(request.startDate, request.endDate) > MAX_EMPTY_ARCHIVE_DAYS) {
        throw new RangeError(`The archive has no value from ${request.startDate} to ${request.endDate}`);
      }
      return series;
    },
  });
}
