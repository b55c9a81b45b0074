import { greatest, least, mean, sum } from "d3-array";
import type { Measurement } from "@/types";
import { getDailyMean, type HistoryDay } from "./dailySeries";
import { DAY_THRESHOLDS } from "./metrics";
import { getDayAnomaly, getDayNormal, type Normals } from "./normals";

/** A week, a month or any other run of days. Each figure and its normal cover the days that have a value. */
export interface PeriodSummary {
  meanC: Measurement;
  anomalyC: Measurement;
  precipMm: Measurement;
  normalPrecipMm: Measurement;
  rainyDayCount: Measurement;
  /** A tie goes to the most recent day. */
  hottestDay: HistoryDay | null;
  coldestDay: HistoryDay | null;
  hasProvisionalDays: boolean;
}

export function isRainyDay({ precipMm }: HistoryDay): boolean {
  return precipMm !== null && precipMm >= DAY_THRESHOLDS.rainyMm;
}

export function summarizePeriod(days: HistoryDay[], normals: Normals): PeriodSummary {
  const rainDays = days.filter((day) => day.precipMm !== null);
  const newestFirst = [...days].reverse();
  const hasRainValues = rainDays.length > 0;
  return {
    meanC: mean(days, getDailyMean) ?? null,
    anomalyC: mean(days, (day) => getDayAnomaly(normals, day)) ?? null,
    precipMm: hasRainValues ? sum(rainDays, (day) => day.precipMm) : null,
    normalPrecipMm: hasRainValues ? sum(rainDays, (day) => getDayNormal(normals, day.date).precipMm) : null,
    rainyDayCount: hasRainValues ? rainDays.filter(isRainyDay).length : null,
    hottestDay: greatest(newestFirst, (day: HistoryDay) => day.tMax) ?? null,
    coldestDay: least(newestFirst, (day: HistoryDay) => day.tMin) ?? null,
    hasProvisionalDays: days.some((day) => day.isProvisional),
  };
}
