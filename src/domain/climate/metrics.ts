import { range, sum } from "d3-array";
import type { Measurement } from "@/types";
import { roundTo } from "@/utils";
import { countDaysInMonth, FIRST_HISTORY_YEAR } from "./calendar";
import {
  getColumn,
  getDailyMean,
  getVariableDataset,
  listSeriesYears,
  type DailySeries,
  type DailyVariable,
  type Dataset,
} from "./dailySeries";

export const DAY_THRESHOLDS = {
  rainyMm: 1,
  heavyRainMm: 20,
  snowCm: 1,
  frostC: 0,
  hotC: 30,
  tropicalNightC: 20,
  strongGustKmh: 60,
  stormCode: 95,
  fogVisibilityM: 1000,
} as const;

interface MetricRule {
  variable: DailyVariable;
  /** A function counts the days for which it holds. */
  aggregation: "mean" | "sum" | ((value: number) => boolean);
}

const METRIC_RULES = {
  meanHigh: { variable: "tMax", aggregation: "mean" },
  meanLow: { variable: "tMin", aggregation: "mean" },
  rain: { variable: "precipMm", aggregation: "sum" },
  rainyDays: { variable: "precipMm", aggregation: (value) => value >= DAY_THRESHOLDS.rainyMm },
  heavyRainDays: { variable: "precipMm", aggregation: (value) => value >= DAY_THRESHOLDS.heavyRainMm },
  frostDays: { variable: "tMin", aggregation: (value) => value < DAY_THRESHOLDS.frostC },
  hotDays: { variable: "tMax", aggregation: (value) => value >= DAY_THRESHOLDS.hotC },
  tropicalNights: { variable: "tMin", aggregation: (value) => value >= DAY_THRESHOLDS.tropicalNightC },
  snowfall: { variable: "snowfallCm", aggregation: "sum" },
  snowDays: { variable: "snowfallCm", aggregation: (value) => value >= DAY_THRESHOLDS.snowCm },
  meanWind: { variable: "windMaxKmh", aggregation: "mean" },
  strongWindDays: { variable: "gustMaxKmh", aggregation: (value) => value >= DAY_THRESHOLDS.strongGustKmh },
  sunshine: { variable: "sunshineHours", aggregation: "sum" },
  soilMoisture: { variable: "soilMoisturePercent", aggregation: "mean" },
  stormDays: { variable: "weatherCode", aggregation: (value) => value >= DAY_THRESHOLDS.stormCode },
  fogDays: { variable: "visibilityMinM", aggregation: (value) => value < DAY_THRESHOLDS.fogVisibilityM },
} satisfies Record<string, MetricRule>;

type StoredMetric = keyof typeof METRIC_RULES;

/** `meanTemperature` is the mean of `meanHigh` and `meanLow`, so it is not stored. */
export type ClimateMetric = StoredMetric | "meanTemperature";

/** Twelve sums or counts, and the number of days with a value behind each. */
interface MonthlyTotals {
  totals: number[];
  dayCounts: number[];
}

export interface YearTotals {
  year: number;
  metrics: Partial<Record<StoredMetric, MonthlyTotals>>;
}

/** One year of a metric. A month or year that lacks a day is null. */
export interface MetricYear {
  year: number;
  months: Measurement[];
  value: Measurement;
}

const MONTH_INDEXES = range(12);

export function getMetricDataset(metric: ClimateMetric): Dataset {
  const { variable } = METRIC_RULES[metric === "meanTemperature" ? "meanHigh" : metric];
  return getVariableDataset(variable);
}

export function listDatasetMetrics(dataset: Dataset): StoredMetric[] {
  return (Object.keys(METRIC_RULES) as StoredMetric[]).filter(
    (metric) => getMetricDataset(metric) === dataset,
  );
}

function computeMonthlyTotals(
  yearValues: Measurement[],
  year: number,
  { aggregation }: MetricRule,
): MonthlyTotals {
  const isCounted = typeof aggregation === "function" ? aggregation : null;
  const result: MonthlyTotals = { totals: [], dayCounts: [] };
  let index = 0;
  for (let monthIndex = 0; monthIndex < 12; monthIndex++) {
    const endIndex = Math.min(yearValues.length, index + countDaysInMonth(year, monthIndex));
    let total = 0;
    let dayCount = 0;
    for (; index < endIndex; index++) {
      const value = yearValues[index];
      if (value === null) continue;
      dayCount++;
      if (!isCounted) total += value;
      else if (isCounted(value)) total++;
    }
    result.totals.push(roundTo(total, 2));
    result.dayCounts.push(dayCount);
  }
  return result;
}

export function computeYearTotals(series: DailySeries, metrics: StoredMetric[]): YearTotals[] {
  return listSeriesYears(series).map(({ year, startIndex, calendarIndexes }) => {
    const entries = metrics.map((metric) => {
      const rule = METRIC_RULES[metric];
      const yearValues = getColumn(series, rule.variable).slice(
        startIndex,
        startIndex + calendarIndexes.length,
      );
      return [metric, computeMonthlyTotals(yearValues, year, rule)];
    });
    return { year, metrics: Object.fromEntries(entries) };
  });
}

/** The reanalysis starts during 1 January 1940, so only temperatures are required on that day. */
function countRequiredDays(year: number, monthIndex: number, variable: DailyVariable): number {
  const isExcused =
    year === FIRST_HISTORY_YEAR && monthIndex === 0 && variable !== "tMax" && variable !== "tMin";
  return countDaysInMonth(year, monthIndex) - Number(isExcused);
}

function getStoredMetricYear({ year, metrics }: YearTotals, metric: StoredMetric): MetricYear {
  const { variable, aggregation } = METRIC_RULES[metric];
  const { totals, dayCounts } = metrics[metric] ?? { totals: [], dayCounts: [] };
  const getValue = (total: number, dayCount: number): number =>
    aggregation === "mean" ? total / dayCount : total;
  const months = MONTH_INDEXES.map((monthIndex) =>
    dayCounts[monthIndex] >= countRequiredDays(year, monthIndex, variable)
      ? getValue(totals[monthIndex], dayCounts[monthIndex])
      : null,
  );
  return { year, months, value: months.includes(null) ? null : getValue(sum(totals), sum(dayCounts)) };
}

export function getMetricYear(yearTotals: YearTotals, metric: ClimateMetric): MetricYear {
  if (metric !== "meanTemperature") return getStoredMetricYear(yearTotals, metric);
  const highs = getStoredMetricYear(yearTotals, "meanHigh");
  const lows = getStoredMetricYear(yearTotals, "meanLow");
  return {
    year: yearTotals.year,
    months: highs.months.map((tMax, monthIndex) => getDailyMean({ tMax, tMin: lows.months[monthIndex] })),
    value: getDailyMean({ tMax: highs.value, tMin: lows.value }),
  };
}
