import { mean } from "d3-array";
import type { ForecastDay, Measurement } from "@/types";
import { getYear, isPresent, roundTo, subtractMeasurements } from "@/utils";
import { getDailyMean } from "./dailySeries";
import { getDayNormal, type Normals } from "./normals";
import { getRecordsOfDate, type DateRecords } from "./records";

/** The model offset compares this many past days. */
export const MODEL_OFFSET_DAY_COUNT = 60;

/** A mean of fewer differences would add more error than it removes. */
const MIN_MODEL_OFFSET_SAMPLE_COUNT = 14;

/** The forecast model minus the reanalysis at one site, in °C. */
export interface ModelOffset {
  tMax: number;
  tMin: number;
}

/** What Today, alerts and widgets know about a site's climate without loading its archive. */
export interface ClimateSummary {
  normals: Normals;
  modelOffset: ModelOffset;
  /** Null until every year since 1940 is stored. */
  records: DateRecords | null;
}

type DayTemperatures = Pick<ForecastDay, "date" | "tMax" | "tMin">;

/** The normals include the model offset, so that the forecast minus the normal shown equals the anomaly. */
export interface NormalComparison {
  anomalyC: number;
  forecastMeanC: number;
  normalMeanC: number;
  normalTMax: number;
  normalTMin: number;
  normalPrecipMm: Measurement;
}

export interface PossibleRecord {
  kind: "hottest" | "coldest";
  /** The provider's high or low. */
  forecastC: number;
  /** The record as History shows it. */
  recordC: number;
  /** The record plus the model offset: the value to show beside `forecastC`, which always passes it. */
  comparableRecordC: number;
  recordYear: number;
}

/** Both lists hold the same dates in the same order. Returns null when too few days have both values. */
export function computeModelOffset(
  modelDays: DayTemperatures[],
  reanalysisDays: DayTemperatures[],
): ModelOffset | null {
  const [tMax, tMin] = (["tMax", "tMin"] as const).map((variable) => {
    const differences = modelDays
      .map((day, index) => subtractMeasurements(day[variable], reanalysisDays[index][variable]))
      .filter(isPresent);
    return differences.length >= MIN_MODEL_OFFSET_SAMPLE_COUNT ? mean(differences) : undefined;
  });
  return isPresent(tMax) && isPresent(tMin) ? { tMax: roundTo(tMax, 1), tMin: roundTo(tMin, 1) } : null;
}

/** Converts the forecast model's temperatures to the scale of the reanalysis. */
export function removeModelOffset<Day extends DayTemperatures>(day: Day, modelOffset: ModelOffset): Day {
  return {
    ...day,
    tMax: day.tMax === null ? null : roundTo(day.tMax - modelOffset.tMax, 2),
    tMin: day.tMin === null ? null : roundTo(day.tMin - modelOffset.tMin, 2),
  };
}

/** Returns null when the forecast or the normal lacks a temperature. */
export function compareWithNormal(summary: ClimateSummary, day: DayTemperatures): NormalComparison | null {
  const normal = getDayNormal(summary.normals, day.date);
  const forecastMeanC = getDailyMean(day);
  if (forecastMeanC === null || normal.tMax === null || normal.tMin === null) return null;
  const normalTMax = normal.tMax + summary.modelOffset.tMax;
  const normalTMin = normal.tMin + summary.modelOffset.tMin;
  const normalMeanC = (normalTMax + normalTMin) / 2;
  return {
    // Rounding keeps a floating-point error from deciding a comparison with the alert threshold.
    anomalyC: roundTo(forecastMeanC - normalMeanC, 4),
    forecastMeanC,
    normalMeanC,
    normalTMax,
    normalTMin,
    normalPrecipMm: normal.precipMm,
  };
}

/** Lists the records for its date that the forecast passes. Empty until the history is complete. */
export function findPossibleRecords(summary: ClimateSummary, day: DayTemperatures): PossibleRecord[] {
  if (!summary.records) return [];
  const records = getRecordsOfDate(summary.records, day.date);
  return (["hottest", "coldest"] as const).flatMap((kind) => {
    const variable = kind === "hottest" ? "tMax" : "tMin";
    const record = records[kind];
    const forecastC = day[variable];
    if (!record || forecastC === null) return [];
    const comparableRecordC = roundTo(record.value + summary.modelOffset[variable], 2);
    const isPassed = kind === "hottest" ? forecastC > comparableRecordC : forecastC < comparableRecordC;
    if (!isPassed) return [];
    return { kind, forecastC, recordC: record.value, comparableRecordC, recordYear: getYear(record.date) };
  });
}
