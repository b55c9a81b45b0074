import type { Forecast, ForecastDay, ForecastHour, Instant, Measurement, WeatherLocation } from "@/types";
import { buildLocationParams, type OpenMeteoClient } from "./createOpenMeteoClient";
import {
  parseOpenMeteoResponse,
  parseTimeLabel,
  readDailyDates,
  readValues,
  type OpenMeteoResponse,
  type ResponseSection,
} from "./response";

const FORECAST_DAY_COUNT = 16;

const HOURLY_VARIABLES = {
  tempC: "temperature_2m",
  feelsLikeC: "apparent_temperature",
  humidityPercent: "relative_humidity_2m",
  dewPointC: "dew_point_2m",
  isDay: "is_day",
  weatherCode: "weather_code",
  cloudCoverPercent: "cloud_cover",
  precipMm: "precipitation",
  precipProb: "precipitation_probability",
  pressureHPa: "pressure_msl",
  windKmh: "wind_speed_10m",
  windDirectionDeg: "wind_direction_10m",
  gustKmh: "wind_gusts_10m",
  uvIndex: "uv_index",
};

const DAILY_VARIABLES = {
  weatherCode: "weather_code",
  tMax: "temperature_2m_max",
  tMin: "temperature_2m_min",
  precipMm: "precipitation_sum",
  precipProb: "precipitation_probability_max",
  snowfallCm: "snowfall_sum",
  windMaxKmh: "wind_speed_10m_max",
  gustMaxKmh: "wind_gusts_10m_max",
  windDirectionDeg: "wind_direction_10m_dominant",
  uvIndexMax: "uv_index_max",
  daylightSeconds: "daylight_duration",
};

interface ForecastRequest {
  location: WeatherLocation;
  pastDayCount: number;
  now: Instant;
  signal?: AbortSignal;
}

export function fetchForecast(
  client: OpenMeteoClient,
  { location, pastDayCount, now, signal }: ForecastRequest,
): Promise<Forecast> {
  const hourlyVariables = Object.values(HOURLY_VARIABLES);
  return client.sendRequest({
    api: "forecast",
    priority: "forecast",
    dayCount: pastDayCount + FORECAST_DAY_COUNT,
    signal,
    params: {
      ...buildLocationParams(location),
      // The current section's precipitation covers 15 minutes, so it comes from the hourly section.
      current: hourlyVariables.filter((variable) => !variable.startsWith("precipitation")).join(),
      hourly: hourlyVariables.join(),
      daily: [...Object.values(DAILY_VARIABLES), "sunrise", "sunset"].join(),
      past_days: pastDayCount,
      forecast_days: FORECAST_DAY_COUNT,
    },
    parse: (body) => parseForecast(body, now),
  });
}

export function parseForecast(body: unknown, fetchedAt: Instant): Forecast {
  const response = parseOpenMeteoResponse(body);
  if (response.daily.time.length === 0) throw new TypeError("daily.time must not be empty");
  return {
    fetchedAt,
    timezone: response.timezone,
    elevationM: response.elevation ?? null,
    current: parseCurrent(response),
    hours: alignToHourStart(parseHours(response.hourly, response.utc_offset_seconds)),
    days: parseDays(response),
  };
}

/** Reads one object per time step. `variables` maps each field to the provider's variable name. */
export function readRows<Field extends string>(
  section: ResponseSection,
  variables: Record<Field, string>,
): Record<Field, Measurement>[] {
  const rows = section.time.map(() => ({}) as Record<Field, Measurement>);
  for (const field in variables) {
    readValues(section, variables[field]).forEach((value, index) => (rows[index][field] = value));
  }
  return rows;
}

function parseHours(section: ResponseSection, utcOffsetSeconds: number): ForecastHour[] {
  return readRows(section, HOURLY_VARIABLES).map((row, index) => ({
    ...row,
    time: parseTimeLabel(section.time[index], utcOffsetSeconds),
    isDay: row.isDay !== 0,
  }));
}

/**
 * The provider labels these values with the end of their hour: rain at 18:00 fell from 17:00. It derives
 * the weather code from that rain, so the code moves with it.
 */
function alignToHourStart(hours: ForecastHour[]): ForecastHour[] {
  return hours.map((hour, index) => {
    const {
      weatherCode = null,
      precipMm = null,
      precipProb = null,
      gustKmh = null,
      uvIndex = null,
    } = hours[index + 1] ?? {};
    return { ...hour, weatherCode, precipMm, precipProb, gustKmh, uvIndex };
  });
}

function parseCurrent({ current, utc_offset_seconds }: OpenMeteoResponse): ForecastHour | null {
  if (!current) return null;
  const columns = Object.fromEntries(Object.entries(current).map(([variable, value]) => [variable, [value]]));
  return parseHours({ ...columns, time: [current.time] }, utc_offset_seconds)[0];
}

function parseDays(response: OpenMeteoResponse): ForecastDay[] {
  const { daily, utc_offset_seconds } = response;
  const dates = readDailyDates(response);
  const parseSunTime = (label: unknown): Measurement =>
    label == null ? null : parseTimeLabel(label, utc_offset_seconds);
  return readRows(daily, DAILY_VARIABLES).map((row, index) => ({
    ...row,
    date: dates[index],
    sunrise: parseSunTime(daily.sunrise?.[index]),
    sunset: parseSunTime(daily.sunset?.[index]),
  }));
}
