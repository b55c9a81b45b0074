import { count, max, mean, pairs, range } from "d3-array";
import type { Measurement } from "@/types";
import { ANNUAL_AIR_METRICS, type AirQualityYear, type AnnualAirHours } from "@/types/airQuality";
import { DAY_MS, isPresent, roundTo } from "@/utils";
import { BAD_AIR_AQI } from "./indices";

/** The daily mean of dust, in µg/m³, from which a day counts as dust haze. */
export const DUST_HAZE_CONCENTRATION = 50;

/** The share of a period's hours that an aggregate needs. */
const MIN_COVERAGE = 0.9;
const HOURS_PER_DAY = 24;

/** Days of the year counted from 0, without `endDay`. */
interface Period {
  startDay: number;
  endDay: number;
}

export function aggregateYear(year: number, hours: AnnualAirHours): Omit<AirQualityYear, "fetchedAt"> {
  const monthStartDays = range(13).map((month) => (Date.UTC(year, month) - Date.UTC(year, 0)) / DAY_MS);
  const months = pairs(monthStartDays, (startDay, endDay) => ({ startDay, endDay }));
  const wholeYear = { startDay: 0, endDay: monthStartDays[12] };
  return {
    year,
    europeanIndex: computePeriodMean(hours.europeanIndex, wholeYear),
    pm25: computePeriodMean(hours.pm25, wholeYear),
    pm10: computePeriodMean(hours.pm10, wholeYear),
    o3: computePeriodMean(hours.o3, wholeYear),
    no2: computePeriodMean(hours.no2, wholeYear),
    so2: computePeriodMean(hours.so2, wholeYear),
    co: computePeriodMean(hours.co, wholeYear),
    badAirDayCount: countMatchingDays(hours.europeanIndex, wholeYear, isBadAirDay),
    dustHazeDayCounts: months.map((month) => countMatchingDays(hours.dust, month, isDustHazeDay)),
  };
}

export function hasMissingAggregates(year: AirQualityYear): boolean {
  return ![...ANNUAL_AIR_METRICS.map((metric) => year[metric]), ...year.dustHazeDayCounts].every(isPresent);
}

function isBadAirDay(europeanIndexValues: Measurement[]): boolean {
  return (max(europeanIndexValues.filter(isPresent)) ?? 0) > BAD_AIR_AQI;
}

function isDustHazeDay(dustValues: Measurement[]): boolean {
  return (mean(dustValues) ?? 0) >= DUST_HAZE_CONCENTRATION;
}

function slicePeriod(values: Measurement[], { startDay, endDay }: Period): Measurement[] {
  return values.slice(startDay * HOURS_PER_DAY, endDay * HOURS_PER_DAY);
}

function isCovered(values: Measurement[], period: Period): boolean {
  const expectedHourCount = (period.endDay - period.startDay) * HOURS_PER_DAY;
  return count(slicePeriod(values, period)) >= expectedHourCount * MIN_COVERAGE;
}

function computePeriodMean(values: Measurement[], period: Period): Measurement {
  const periodMean = mean(slicePeriod(values, period));
  return isPresent(periodMean) && isCovered(values, period) ? roundTo(periodMean, 2) : null;
}

function countMatchingDays(
  values: Measurement[],
  period: Period,
  isMatch: (dayValues: Measurement[]) => boolean,
): Measurement {
  if (!isCovered(values, period)) return null;
  return range(period.startDay, period.endDay).filter((day) =>
    isMatch(slicePeriod(values, { startDay: day, endDay: day + 1 })),
  ).length;
}
