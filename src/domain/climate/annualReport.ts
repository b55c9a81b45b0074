import { greatest, least, mean } from "d3-array";
import type { Measurement } from "@/types";
import { NORMAL_PERIOD, type YearRange } from "./calendar";
import type { ClimateMetric } from "./metrics";
import { computeTrend, getTrendValue, type AnnualValue, type Trend } from "./trend";

export const ANNUAL_METRICS_BY_TOPIC = {
  temperature: ["meanTemperature", "meanHigh", "meanLow"],
  rain: ["rain", "rainyDays"],
  frost: ["frostDays"],
  heat: ["hotDays", "tropicalNights"],
  snow: ["snowfall"],
  wind: ["meanWind"],
  sunshine: ["sunshine"],
  soil: ["soilMoisture"],
} as const satisfies Record<string, ClimateMetric[]>;

export type AnnualTopic = keyof typeof ANNUAL_METRICS_BY_TOPIC;
export type AnnualMetric = (typeof ANNUAL_METRICS_BY_TOPIC)[AnnualTopic][number];

export interface AnnualReport {
  /** Ends with the last complete year. An earlier incomplete year is null. */
  years: AnnualValue[];
  normal: Measurement;
  trend: Trend | null;
  /** A tie goes to the most recent year. */
  highest: AnnualValue | null;
  lowest: AnnualValue | null;
}

interface ReferencePeriod extends YearRange {
  name: "earliest" | "normal" | "latest";
  /** The mean of its complete years. */
  value: number;
}

/** Returns the mean of the complete years of the period, or null unless `years` cover it. */
function computePeriodMean(years: AnnualValue[], { startYear, endYear }: YearRange): Measurement {
  const periodYears = years.filter(({ year }) => year >= startYear && year <= endYear);
  const isCovered = periodYears.length === endYear - startYear + 1;
  return isCovered ? (mean(periodYears, ({ value }) => value) ?? null) : null;
}

export function computeAnnualNormal(years: AnnualValue[]): Measurement {
  return computePeriodMean(years, NORMAL_PERIOD);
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

/** Returns how far the trend line moves from the report's first year to its last. */
export function computeTotalChange({ years, trend }: AnnualReport): Measurement {
  return trend && getTrendValue(trend, years[years.length - 1].year) - getTrendValue(trend, years[0].year);
}

/** Lists the earliest period that is as long as the normal one, the normal period, and the last complete year. */
export function listReferencePeriods({ years }: AnnualReport): ReferencePeriod[] {
  if (years.length === 0) return [];
  const firstYear = years[0].year;
  const lastYear = years[years.length - 1].year;
  const periods = [
    {
      name: "earliest",
      startYear: firstYear,
      endYear: firstYear + NORMAL_PERIOD.endYear - NORMAL_PERIOD.startYear,
    },
    { name: "normal", ...NORMAL_PERIOD },
    { name: "latest", startYear: lastYear, endYear: lastYear },
  ] as const;
  return periods.flatMap((period) => {
    const value = computePeriodMean(years, period);
    return value === null ? [] : { ...period, value };
  });
}

/** Returns true when every complete year is zero, as for snow in the tropics. */
export function hasNeverOccurred({ highest, lowest }: AnnualReport): boolean {
  return highest?.value === 0 && lowest?.value === 0;
}
