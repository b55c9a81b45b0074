import { greatest, least, mean } from "d3-array";
import type { Measurement } from "@/types";
import { NORMAL_PERIOD } from "./calendar";
import type { ClimateMetric } from "./metrics";
import { computeTrend, type AnnualValue, type Trend } from "./trend";

export const ANNUAL_METRICS = [
  "meanTemperature",
  "meanHigh",
  "meanLow",
  "rain",
  "rainyDays",
  "frostDays",
  "hotDays",
  "tropicalNights",
  "snowfall",
  "meanWind",
  "sunshine",
  "soilMoisture",
] as const satisfies ClimateMetric[];

export type AnnualMetric = (typeof ANNUAL_METRICS)[number];

export interface AnnualReport {
  /** Ends with the last complete year. An earlier incomplete year is null. */
  years: AnnualValue[];
  normal: Measurement;
  trend: Trend | null;
  /** A tie goes to the most recent year. */
  highest: AnnualValue | null;
  lowest: AnnualValue | null;
}

/** Returns the mean of the normal period's complete years, or null unless `years` cover that period. */
export function computeAnnualNormal(years: AnnualValue[]): Measurement {
  const normalYears = years.filter(
    ({ year }) => year >= NORMAL_PERIOD.startYear && year <= NORMAL_PERIOD.endYear,
  );
  const isCovered = normalYears.length === NORMAL_PERIOD.endYear - NORMAL_PERIOD.startYear + 1;
  return isCovered ? (mean(normalYears, ({ value }) => value) ?? null) : null;
}

/** `years` is ordered from the oldest. */
export function buildAnnualReport(years: AnnualValue[]): AnnualReport {
  const newestFirst = years.filter(({ value }) => value !== null).reverse();
  const lastCompleteYear = newestFirst.at(0)?.year ?? -Infinity;
  return {
    years: years.filter(({ year }) => year <= lastCompleteYear),
    normal: computeAnnualNormal(years),
    trend: computeTrend(years),
    highest: greatest(newestFirst, ({ value }: AnnualValue) => value) ?? null,
    lowest: least(newestFirst, ({ value }: AnnualValue) => value) ?? null,
  };
}
