import type { Instant } from "@/types";
import { DAY_MS, roundTo } from "@/utils";
import {
  getWeatherCode,
  GUST_FACTOR,
  type SimulatedHour,
  type Simulator,
} from "../simulation/createSimulator";
import { sampleSystems, type SimulatedDay } from "../simulation/simulateDay";
import { getDaylightMs, getSolarNoon } from "../simulation/sun";
import { formatTimeLabel } from "./createApiHandler";
import type { QueryLocation } from "./parseQuery";

export function getDewPoint({ tempC, humidityPercent }: SimulatedHour): number {
  return tempC - (100 - humidityPercent) / 5;
}

function getUvIndex({ sunHeight, cloudPercent }: SimulatedHour): number {
  return roundTo(12 * Math.max(0, sunHeight) ** 2.3 * (1 - cloudPercent / 160), 2);
}

export const HOURLY_VARIABLES: Partial<Record<string, (hour: SimulatedHour) => number>> = {
  temperature_2m: (hour) => roundTo(hour.tempC, 1),
  apparent_temperature: (hour) =>
    roundTo(hour.tempC - hour.windKmh / 9 + Math.max(0, getDewPoint(hour) - 10) / 3, 1),
  relative_humidity_2m: (hour) => roundTo(hour.humidityPercent, 0),
  dew_point_2m: (hour) => roundTo(getDewPoint(hour), 1),
  is_day: (hour) => Number(hour.sunHeight > 0),
  weather_code: (hour) => hour.weatherCode,
  cloud_cover: (hour) => roundTo(hour.cloudPercent, 0),
  precipitation: (hour) => roundTo(hour.precipMm, 1),
  precipitation_probability: (hour) => roundTo(hour.precipProb, 0),
  pressure_msl: (hour) => roundTo(hour.pressureHPa, 1),
  wind_speed_10m: (hour) => roundTo(hour.windKmh, 1),
  wind_direction_10m: (hour) => roundTo(hour.windDirectionDeg, 0),
  wind_gusts_10m: (hour) => roundTo(hour.windKmh * GUST_FACTOR, 1),
  uv_index: getUvIndex,
};

interface DayContext {
  day: SimulatedDay;
  dayIndex: number;
  location: QueryLocation;
  simulator: Simulator;
}

function getNoonHour({ simulator, location, dayIndex }: DayContext): SimulatedHour {
  return simulator.getHour(getSolarNoon(location.lon, dayIndex));
}

/** In polar night both events are at 00:00; under the midnight sun they are 24 hours apart. */
function getSunTimes({ location, dayIndex }: DayContext): [Instant, Instant] {
  const daylightMs = getDaylightMs(location.lat, dayIndex);
  const isPolar = daylightMs === 0 || daylightMs === DAY_MS;
  const sunrise = isPolar
    ? dayIndex * DAY_MS - location.utcOffsetMs
    : getSolarNoon(location.lon, dayIndex) - daylightMs / 2;
  return [sunrise, sunrise + daylightMs];
}

export const DAILY_VARIABLES: Partial<Record<string, (context: DayContext) => number | string>> = {
  weather_code: ({ day }) => getWeatherCode(day, day.precipMm / 3, day.cloudPercent + 20, day.fogEndHour > 0),
  temperature_2m_max: ({ day }) => roundTo(day.tMax, 1),
  temperature_2m_min: ({ day }) => roundTo(day.tMin, 1),
  temperature_2m_mean: ({ day }) => roundTo((day.tMax + day.tMin) / 2, 1),
  precipitation_sum: ({ day }) => roundTo(day.precipMm, 1),
  precipitation_probability_max: ({ day }) => roundTo(day.precipProb, 0),
  snowfall_sum: ({ day }) => (day.isSnow ? roundTo(day.precipMm * 0.7, 2) : 0),
  cloud_cover_mean: ({ day }) => roundTo(day.cloudPercent, 0),
  wind_speed_10m_max: ({ day }) => roundTo(day.windKmh, 1),
  wind_gusts_10m_max: ({ day }) => roundTo(day.windKmh * GUST_FACTOR, 1),
  wind_direction_10m_dominant: (context) => roundTo(getNoonHour(context).windDirectionDeg, 0),
  uv_index_max: (context) => getUvIndex(getNoonHour(context)),
  visibility_min: ({ day }) => (day.fogEndHour > 0 ? 300 : 18_000),
  sunrise: (context) => formatTimeLabel(getSunTimes(context)[0], context.location),
  sunset: (context) => formatTimeLabel(getSunTimes(context)[1], context.location),
  daylight_duration: ({ location, dayIndex }) => roundTo(getDaylightMs(location.lat, dayIndex) / 1000, 2),
  sunshine_duration: ({ day, location, dayIndex }) =>
    roundTo((getDaylightMs(location.lat, dayIndex) / 1000) * 0.93 * (1 - (day.cloudPercent / 104) ** 2), 2),
  soil_moisture_0_to_7cm_mean: ({ day, location, dayIndex }) =>
    roundTo(0.32 + 0.09 * sampleSystems(5, location, dayIndex, 23) - day.tMax / 250, 3),
};
