import type { IsoDate } from "@/types";
import { CALENDAR_DAY_COUNT, getCalendarDate, getCalendarIndex } from "./calendar";
import { getColumn, listSeriesYears, type DailySeries } from "./dailySeries";
import type { CalendarColumn } from "./normals";

/** `sign` is 1 where the record is a maximum and −1 where it is a minimum. */
const RECORD_RULES = {
  hottest: { variable: "tMax", sign: 1 },
  coldest: { variable: "tMin", sign: -1 },
  wettest: { variable: "precipMm", sign: 1 },
} as const;

export type RecordKind = keyof typeof RECORD_RULES;

interface RecordColumns {
  values: CalendarColumn;
  years: CalendarColumn;
}

/** The records of every calendar day. */
export type DateRecords = Record<RecordKind, RecordColumns>;

export interface WeatherRecord {
  date: IsoDate;
  value: number;
}

export type RecordSet = Record<RecordKind, WeatherRecord | null>;

function mapRecordKinds<T>(getValue: (kind: RecordKind) => T): Record<RecordKind, T> {
  return { hottest: getValue("hottest"), coldest: getValue("coldest"), wettest: getValue("wettest") };
}

function computeRecordColumns(series: DailySeries, kind: RecordKind, known?: RecordColumns): RecordColumns {
  const { variable, sign } = RECORD_RULES[kind];
  const column = getColumn(series, variable);
  const emptyColumn: CalendarColumn = new Array(CALENDAR_DAY_COUNT).fill(null);
  const values = [...(known?.values ?? emptyColumn)];
  const years = [...(known?.years ?? emptyColumn)];

  for (const { year, startIndex, calendarIndexes } of listSeriesYears(series)) {
    for (let day = 0, dayCount = calendarIndexes.length; day < dayCount; day++) {
      const value = column[startIndex + day] ?? null;
      const calendarIndex = calendarIndexes[day];
      const record = values[calendarIndex];
      if (value !== null && (record === null || (sign > 0 ? value >= record : value <= record))) {
        values[calendarIndex] = value;
        years[calendarIndex] = year;
      }
    }
  }
  return { values, years };
}

/** A tie goes to the most recent date. `known` extends earlier records with a series of the latest years. */
export function computeDateRecords(series: DailySeries, known?: DateRecords): DateRecords {
  return mapRecordKinds((kind) => computeRecordColumns(series, kind, known?.[kind]));
}

function getRecord({ values, years }: RecordColumns, calendarIndex: number): WeatherRecord | null {
  const value = values[calendarIndex];
  const monthAndDay = getCalendarDate(calendarIndex).slice(5);
  return value === null ? null : { date: `${years[calendarIndex]}-${monthAndDay}`, value };
}

/** Returns the records for the month and day of `date`. */
export function getRecordsOfDate(records: DateRecords, date: IsoDate): RecordSet {
  return mapRecordKinds((kind) => getRecord(records[kind], getCalendarIndex(date)));
}

/** Returns the most extreme of `candidates`, and the most recent of equal ones. */
function pickRecord(kind: RecordKind, candidates: (WeatherRecord | null)[]): WeatherRecord | null {
  return candidates.reduce((best, candidate) => {
    if (!best || !candidate) return best ?? candidate;
    const excess = RECORD_RULES[kind].sign * (candidate.value - best.value);
    return excess > 0 || (excess === 0 && candidate.date > best.date) ? candidate : best;
  }, null);
}

export function getAllTimeRecords(records: DateRecords): RecordSet {
  return mapRecordKinds((kind) =>
    pickRecord(
      kind,
      records[kind].values.map((_, calendarIndex) => getRecord(records[kind], calendarIndex)),
    ),
  );
}
