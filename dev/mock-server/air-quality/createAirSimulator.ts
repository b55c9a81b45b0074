import { range } from "d3-array";
import type { Coordinates, Instant } from "@/types";
import type { PollenType, Pollutant } from "@/types/airQuality";
import { computeDistanceKm, HOUR_MS } from "@/utils";
import { interpolateSmoothly } from "../simulation/noise";
import { sampleSystems } from "../simulation/simulateDay";
import { DAYS_PER_YEAR } from "../simulation/sun";

// Local bindings, because a global lookup is slow inside Jest's sandbox.
const { cos, exp, floor, max, round, sign, PI } = Math;

const SAHARA = { lat: 24, lon: 2 };
const GANGES_PLAIN = { lat: 28, lon: 79 };

export type AirComponent = Pollutant | PollenType | "dust";

export interface AirSimulator {
  /** `dayIndex` counts solar days since 1970-01-01. */
  getDailyMean(component: AirComponent, dayIndex: number): number;
  getHourlyValue(component: AirComponent, time: Instant): number;
}

/** Returns 24 factors around 1. */
function buildDailyCycle(amplitude: number, peakHour: number, periodHours = 24): number[] {
  return range(24).map((hour) => 1 + amplitude * cos((2 * PI * (hour - peakHour)) / periodHours));
}

const AFTERNOON_CYCLE = buildDailyCycle(0.35, 15);
const RUSH_HOUR_CYCLE = buildDailyCycle(0.3, 8, 12);

function computeBellCurve(distance: number, width: number): number {
  return exp(-((distance / width) ** 2));
}

/** Returns µg/m³ for pollutants and dust, and grains/m³ for pollen. */
function simulateDailyMeans(location: Coordinates, dayIndex: number): Record<AirComponent, number> {
  const yearsSince1970 = dayIndex / DAYS_PER_YEAR;
  const winterLevel = cos(2 * PI * yearsSince1970) * sign(location.lat);
  const stagnation = exp(0.95 * sampleSystems(74, location, dayIndex, 2));
  const emissions =
    (1 + 6 * computeBellCurve(computeDistanceKm(location, GANGES_PLAIN), 2000)) *
    (1 + 0.12 * sampleSystems(72, location, dayIndex, 300)) *
    0.972 ** (yearsSince1970 - 55);
  const pollution = emissions * stagnation * (1 + 0.25 * winterLevel);
  const dust =
    900 *
    computeBellCurve(computeDistanceKm(location, SAHARA), 1900) *
    max(0, sampleSystems(73, location, dayIndex, 3) - 0.45);
  const simulatePollen = (peakCount: number, peakDayOfYear: number, seasonDays: number): number =>
    peakCount * stagnation * computeBellCurve((dayIndex % DAYS_PER_YEAR) - peakDayOfYear, seasonDays);
  return {
    pm25: 7.5 * pollution + 0.2 * dust,
    pm10: 13 * pollution + dust,
    o3: (54 - 20 * winterLevel) * stagnation ** 0.35,
    no2: 10 * pollution ** 0.7,
    so2: 1.8 * pollution,
    co: 110 + 60 * pollution,
    dust,
    alder: simulatePollen(70, 50, 25),
    birch: simulatePollen(110, 105, 17),
    grass: simulatePollen(55, 145, 35),
    mugwort: simulatePollen(12, 222, 20),
    olive: simulatePollen(location.lat < 45 ? 330 : 0, 132, 20),
    ragweed: simulatePollen(15, 245, 16),
  };
}

/** Samples noise once per day and interpolates the hours, which keeps a year of hours cheap. */
export function createAirSimulator(location: Coordinates): AirSimulator {
  const solarOffsetHours = round(location.lon / 15);
  const meansByDay = new Map<number, Record<AirComponent, number>>();

  function getDailyMean(component: AirComponent, dayIndex: number): number {
    let means = meansByDay.get(dayIndex);
    if (!means) {
      means = simulateDailyMeans(location, dayIndex);
      meansByDay.set(dayIndex, means);
    }
    return means[component];
  }

  function getHourlyValue(component: AirComponent, time: Instant): number {
    const hourIndex = floor(time / HOUR_MS) + solarOffsetHours;
    const dayIndex = floor(hourIndex / 24);
    const hour = hourIndex % 24;
    const cycle = component === "no2" || component === "co" ? RUSH_HOUR_CYCLE : AFTERNOON_CYCLE;
    const level = interpolateSmoothly(
      getDailyMean(component, dayIndex),
      getDailyMean(component, dayIndex + 1),
      hour / 24,
    );
    return round(level * cycle[hour] * 10) / 10;
  }

  return { getDailyMean, getHourlyValue };
}
