import type { IsoDate, Measurement } from "@/types";
import { addDays, countDaysBetween } from "@/utils";
import { getCalendarIndex, listCalendarIndexes } from "./calendar";

/** The variables that are downloaded and stored together. */
export const DATASET_VARIABLES = {
  core: ["tMax", "tMin", "precipMm"],
  extended: [
    "snowfallCm",
    "sunshineHours",
    "windMaxKmh",
    "gustMaxKmh",
    "soilMoisturePercent",
    "cloudCoverPercent",
  ],
  stormsAndFog: ["weatherCode", "visibilityMinM"],
} as const;

export type Dataset = keyof typeof DATASET_VARIABLES;
export type DailyVariable = (typeof DATASET_VARIABLES)[Dataset][number];

export const DATASETS = Object.keys(DATASET_VARIABLES) as Dataset[];
export const DAILY_VARIABLES: DailyVariable[] = Object.values(DATASET_VARIABLES).flat();

/** Consecutive days from 1 January of `startYear`, as one array per variable. */
export interface DailySeries {
  startYear: number;
  columns: Partial<Record<DailyVariable, Measurement[]>>;
}

export interface HistoryDay extends Record<DailyVariable, Measurement> {
  date: IsoDate;
  /** The values come from the forecast model, because the reanalysis has not reached the date. */
  isProvisional: boolean;
}

/** One year of a series. `calendarIndexes[day]` belongs to the row at `startIndex + day`. */
interface SeriesYear {
  year: number;
  startIndex: number;
  calendarIndexes: Uint16Array;
}

export function getVariableDataset(variable: DailyVariable): Dataset {
  return DATASETS.find((dataset) => DATASET_VARIABLES[dataset].some((name) => name === variable)) ?? "core";
}

export function listVariables(series: DailySeries): DailyVariable[] {
  return Object.keys(series.columns) as DailyVariable[];
}

export function getColumn(series: DailySeries, variable: DailyVariable): Measurement[] {
  return series.columns[variable] ?? [];
}

export function getRowIndex(series: DailySeries, date: IsoDate): number {
  return countDaysBetween(`${series.startYear}-01-01`, date);
}

export function getRowDate(series: DailySeries, rowIndex: number): IsoDate {
  return addDays(`${series.startYear}-01-01`, rowIndex);
}

/** Lists the years that have rows. The last one ends with the series. */
export function listSeriesYears(series: DailySeries): SeriesYear[] {
  const rowCount = Math.max(0, ...Object.values(series.columns).map((column) => column.length));
  const years: SeriesYear[] = [];
  for (let year = series.startYear, startIndex = 0; startIndex < rowCount; year++) {
    const calendarIndexes = listCalendarIndexes(year).subarray(0, rowCount - startIndex);
    years.push({ year, startIndex, calendarIndexes });
    startIndex += calendarIndexes.length;
  }
  return years;
}

/**
 * Combines `parts`, none of which starts before `startYear`. A later part replaces the values of an
 * earlier one, except with null. Days between parts are null.
 */
export function mergeSeries(startYear: number, parts: DailySeries[]): DailySeries {
  const merged: DailySeries = { startYear, columns: {} };
  for (const part of parts) {
    const offset = getRowIndex(merged, `${part.startYear}-01-01`);
    for (const variable of listVariables(part)) {
      merged.columns[variable] = mergeColumns(getColumn(merged, variable), getColumn(part, variable), offset);
    }
  }
  return merged;
}

function mergeColumns(earlier: Measurement[], later: Measurement[], offset: number): Measurement[] {
  const overlapCount = Math.min(later.length, Math.max(0, earlier.length - offset));
  const padding = new Array<Measurement>(Math.max(0, offset - earlier.length)).fill(null);
  const merged = earlier.concat(padding, later.slice(overlapCount));
  for (let index = 0; index < overlapCount; index++) {
    merged[offset + index] = later[index] ?? merged[offset + index];
  }
  return merged;
}

/** Returns the row of `date`. A variable or date that the series lacks is null. */
export function getHistoryDay(series: DailySeries, date: IsoDate): HistoryDay {
  const rowIndex = getRowIndex(series, date);
  const values = DAILY_VARIABLES.map((variable) => [variable, getColumn(series, variable)[rowIndex] ?? null]);
  return { ...Object.fromEntries(values), date, isProvisional: false };
}

/** Lists the month and day of `date` in each year that has it, oldest first. */
export function listDateAcrossYears(series: DailySeries, date: IsoDate): HistoryDay[] {
  return listSeriesYears(series)
    .filter(({ calendarIndexes }) => calendarIndexes.includes(getCalendarIndex(date)))
    .map(({ year }) => getHistoryDay(series, `${year}${date.slice(4)}`))
    .filter((day) => day.tMax !== null);
}

/** Removes the last days while they have no values, as after a time offline. The first day always stays. */
export function trimMissingDays(days: HistoryDay[]): HistoryDay[] {
  const lastIndex = days.map(({ tMax, precipMm }) => tMax !== null || precipMm !== null).lastIndexOf(true);
  return days.slice(0, Math.max(1, lastIndex + 1));
}

export function getDailyMean({ tMax, tMin }: Pick<HistoryDay, "tMax" | "tMin">): Measurement {
  return tMax === null || tMin === null ? null : (tMax + tMin) / 2;
}
