import type { Measurement } from "@/types";
import type { AirQualityYear, AirStation, AnnualAirMetric } from "@/types/airQuality";
import { roundTo } from "@/utils";
import { buildAnnualReport, getTrendValue, type AnnualValue, type Trend } from "../climate";

/** The World Health Organization's guidelines of 2021 for the annual mean, in µg/m³. */
const WHO_GUIDELINES: Partial<Record<AnnualAirMetric, number>> = { pm25: 5, pm10: 15, no2: 10 };

export interface AnnualAirRow {
  year: number;
  modelValue: Measurement;
  stationValue: Measurement;
  trendValue: Measurement;
}

export interface AnnualAirReport {
  metric: AnnualAirMetric;
  rows: AnnualAirRow[];
  whoGuideline: Measurement;
  /** Every year is downloaded. Until then there is no trend and there are no extremes. */
  isComplete: boolean;
  /** The trend line's change from the first year with a value to the last. Null without a clear trend. */
  change: { sinceYear: number; amount: number } | null;
  /** Null when all values are equal. */
  extremes: { lowest: AnnualValue; highest: AnnualValue } | null;
}

interface AnnualAirData {
  expectedYears: number[];
  years: AirQualityYear[];
  station?: AirStation | null;
}

export function getAnnualAirDecimalCount(metric: AnnualAirMetric): number {
  return metric === "badAirDayCount" || metric === "co" ? 0 : 1;
}

export function buildAnnualAirReport(
  metric: AnnualAirMetric,
  { expectedYears, years, station }: AnnualAirData,
): AnnualAirReport {
  const modelYears = expectedYears.map((year) => years.find((stored) => stored.year === year));
  const isComplete = !modelYears.includes(undefined);
  const modelValues = modelYears.map((stored) => stored?.[metric] ?? null);
  const finalValues = modelValues.flatMap((value, index) =>
    isComplete && value !== null ? [{ year: expectedYears[index], value }] : [],
  );
  const { trend, lowest, highest } = buildAnnualReport(finalValues);
  return {
    metric,
    isComplete,
    rows: expectedYears.map((year, index) => ({
      year,
      modelValue: modelValues[index],
      stationValue: station ? getStationValue(station, metric, year) : null,
      trendValue: trend && getNonNegativeTrendValue(trend, year),
    })),
    whoGuideline: WHO_GUIDELINES[metric] ?? null,
    change: trend?.isClear ? computeChange(metric, trend, finalValues) : null,
    extremes: lowest && highest && lowest.value !== highest.value ? { lowest, highest } : null,
  };
}

/** A station has no mean index, because that needs its hourly values. */
function getStationValue(station: AirStation, metric: AnnualAirMetric, year: number): Measurement {
  const stationYear = station.years.find((candidate) => candidate.year === year);
  if (metric === "badAirDayCount") return stationYear?.badAirDayCount ?? null;
  return stationYear?.means.find(({ pollutant }) => pollutant === metric)?.value ?? null;
}

function getNonNegativeTrendValue(trend: Trend, year: number): number {
  return Math.max(0, getTrendValue(trend, year));
}

function computeChange(
  metric: AnnualAirMetric,
  trend: Trend,
  values: AnnualValue[],
): AnnualAirReport["change"] {
  const [sinceYear, lastYear] = [values[0].year, values[values.length - 1].year];
  const difference = getNonNegativeTrendValue(trend, lastYear) - getNonNegativeTrendValue(trend, sinceYear);
  const amount = roundTo(difference, getAnnualAirDecimalCount(metric));
  return amount === 0 ? null : { sinceYear, amount };
}
