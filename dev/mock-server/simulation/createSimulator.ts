import type { Instant, SkyState } from "@/types";
import { clampValue, DAY_MS, HOUR_MS, normalizeDegrees, RADIANS_PER_DEGREE } from "@/utils";
import type { MockRequest } from "../types";
import { hashText, interpolateSmoothly } from "./noise";
import {
  forceSkyState,
  sampleSystems,
  simulateDay,
  type SimulatedDay,
  type SimulatedLocation,
} from "./simulateDay";
import { getSunHeight } from "./sun";

const { abs, atan2, floor, max, sign } = Math;
const COLDEST_SOLAR_HOUR = 6;
const WARMEST_SOLAR_HOUR = 14.5;
const PRECIPITATION_HALF_WIDTH_HOURS = 3;

export const GUST_FACTOR = 1.7;

const FORCED_WEATHER_CODES: Record<SkyState, number> = {
  clear: 0,
  mostlyClear: 1,
  partlyCloudy: 2,
  overcast: 3,
  fog: 45,
  drizzle: 51,
  showers: 80,
  rain: 61,
  heavyRain: 65,
  freezingRain: 66,
  snow: 73,
  thunderstorm: 95,
};

export interface SimulatedHour {
  tempC: number;
  humidityPercent: number;
  precipMm: number;
  precipProb: number;
  cloudPercent: number;
  weatherCode: number;
  pressureHPa: number;
  windKmh: number;
  windDirectionDeg: number;
  sunHeight: number;
}

export interface Simulator {
  getDay(dayIndex: number): SimulatedDay;
  getTemperature(time: Instant): number;
  getHour(time: Instant): SimulatedHour;
}

/** Makes a simulator a model's forecast. Without `leadDays`, each day's lead is its distance from today. */
export interface ModelRun {
  model: string;
  leadDays?: number;
}

export function getWeatherCode(
  day: SimulatedDay,
  precipMmPerHour: number,
  cloudPercent: number,
  isFoggy: boolean,
): number {
  if (precipMmPerHour < 0.05)
    return isFoggy ? 45 : [20, 50, 80].filter((limit) => cloudPercent >= limit).length;
  if (day.isSnow) return precipMmPerHour < 0.3 ? 71 : 73;
  if (day.isThundery && precipMmPerHour > 2) return 95;
  return [51, 53, 55, 61, 63, 65][[0.5, 1, 1.3, 2.5, 7.6].filter((limit) => precipMmPerHour >= limit).length];
}

/** Simulates one location: what really happens there, or with `run` what a model forecasts. */
export function createSimulator(
  location: SimulatedLocation,
  { now, controls }: Pick<MockRequest, "now" | "controls">,
  run?: ModelRun,
): Simulator {
  const getSolarDays = (time: Instant): number => (time + (location.lon / 15) * HOUR_MS) / DAY_MS;
  const todayIndex = floor(getSolarDays(now));
  const modelSeed = hashText(run?.model ?? "");
  const days = new Map<number, SimulatedDay>();

  function buildDay(dayIndex: number): SimulatedDay {
    const daysAhead = dayIndex - todayIndex;
    const natural = simulateDay(
      location,
      dayIndex,
      run && { modelSeed, leadDays: run.leadDays ?? clampValue(daysAhead, 0, 7) },
    );
    if (daysAhead < 0 || daysAhead > 1) return natural;
    const day = controls.skyState && daysAhead === 0 ? forceSkyState(natural, controls.skyState) : natural;
    return {
      ...day,
      tMax: day.tMax + controls.temperatureOffsetC,
      tMin: day.tMin + controls.temperatureOffsetC,
    };
  }

  function getDay(dayIndex: number): SimulatedDay {
    const cachedDay = days.get(dayIndex);
    if (cachedDay) return cachedDay;
    const day = buildDay(dayIndex);
    days.set(dayIndex, day);
    return day;
  }

  function getTemperature(time: Instant): number {
    const cycles = getSolarDays(time) - COLDEST_SOLAR_HOUR / 24;
    const dayIndex = floor(cycles);
    const risingShare = (WARMEST_SOLAR_HOUR - COLDEST_SOLAR_HOUR) / 24;
    const phase = cycles - dayIndex;
    const { tMin, tMax } = getDay(dayIndex);
    return phase < risingShare
      ? interpolateSmoothly(tMin, tMax, phase / risingShare)
      : interpolateSmoothly(tMax, getDay(dayIndex + 1).tMin, (phase - risingShare) / (1 - risingShare));
  }

  function getPressure(time: Instant, latOffset = 0, lonOffset = 0): number {
    return (
      1015 -
      20 *
        sampleSystems(
          4,
          { lat: location.lat + latOffset, lon: location.lon + lonOffset },
          time / DAY_MS - 0.5,
          1.7,
        )
    );
  }

  /** The wind follows the isobars, with low pressure on its left in the northern hemisphere. */
  function getWindDirection(time: Instant, pressureHPa: number): number {
    const hemisphere = sign(location.lat) || 1;
    const northGradient = getPressure(time, 0.5, 0) - pressureHPa;
    const eastGradient = getPressure(time, 0, 0.5) - pressureHPa;
    return normalizeDegrees(
      atan2(hemisphere * northGradient, -hemisphere * eastGradient) / RADIANS_PER_DEGREE,
    );
  }

  function getHour(time: Instant): SimulatedHour {
    const dayIndex = floor(getSolarDays(time));
    const solarHour = (getSolarDays(time) - dayIndex) * 24;
    const day = getDay(dayIndex);
    const hoursFromPeak = abs(solarHour - (day.precipPeakHour ?? solarHour));
    const triangularShare =
      max(0, 1 - hoursFromPeak / PRECIPITATION_HALF_WIDTH_HOURS) / PRECIPITATION_HALF_WIDTH_HOURS;
    const precipMm = day.precipMm * (day.precipPeakHour === null ? 1 / 24 : triangularShare);
    const cloudPercent =
      precipMm > 0
        ? 100
        : clampValue(day.cloudPercent + 25 * sampleSystems(12, location, time / DAY_MS, 0.3), 0, 100);
    const sunHeight = getSunHeight(location, dayIndex, time);
    const isFoggy = solarHour < day.fogEndHour;
    const forcedCode =
      controls.skyState && dayIndex === todayIndex ? FORCED_WEATHER_CODES[controls.skyState] : null;
    const pressureHPa = getPressure(time);
    return {
      tempC: getTemperature(time),
      humidityPercent: isFoggy
        ? 100
        : clampValue(66 + cloudPercent / 5 + 10 * precipMm - 38 * max(0, sunHeight), 15, 98),
      precipMm,
      precipProb: interpolateSmoothly(day.precipProb, 0, clampValue(hoursFromPeak / 6, 0, 1)),
      cloudPercent,
      weatherCode: forcedCode ?? getWeatherCode(day, precipMm, cloudPercent, isFoggy),
      pressureHPa,
      windKmh: day.windKmh * (0.7 + 0.3 * sunHeight),
      windDirectionDeg: getWindDirection(time, pressureHPa),
      sunHeight,
    };
  }

  return { getDay, getTemperature, getHour };
}
