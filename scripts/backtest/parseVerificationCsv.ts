import { dsvFormat } from "d3-dsv";
import { z } from "zod";
import { buildForecastKey, MAX_LEAD_DAYS, type ObservedTemperatures } from "@/domain/reliability";
import type { IsoDate } from "@/types";
import type { ModelForecast } from "@/types/reliability";

const PROVIDER_MODEL = "best_match";
const MAX_MODEL_COUNT = 100;
const TEMPERATURE_RANGE_C = { min: -90, max: 60 };

const LEAD_ERROR = `must be a whole number from 1 to ${MAX_LEAD_DAYS}`;
const TEMPERATURE_ERROR = `must be from ${TEMPERATURE_RANGE_C.min} to ${TEMPERATURE_RANGE_C.max} °C`;

const temperatureSchema = z
  .string()
  .overwrite((text) => text.replace(",", ".").replace("−", "-"))
  .regex(/^([+-]?\d*\.?\d+(e[+-]?\d+)?)?$/i, "must be a number such as -3.5, or empty")
  .transform((text) => (text === "" ? null : Number(text)))
  .pipe(
    z
      .number()
      .min(TEMPERATURE_RANGE_C.min, TEMPERATURE_ERROR)
      .max(TEMPERATURE_RANGE_C.max, TEMPERATURE_ERROR)
      .nullable(),
  );

const rowSchema = z.object({
  targetDate: z.iso.date("must be a date such as 2026-07-31"),
  leadDays: z.coerce.number(LEAD_ERROR).int(LEAD_ERROR).min(1, LEAD_ERROR).max(MAX_LEAD_DAYS, LEAD_ERROR),
  model: z
    .string()
    .normalize()
    .toLowerCase()
    .regex(/^[\p{L}\d][\p{L}\d_. -]*$/u, "must be a name such as best_match"),
  forecastMaxC: temperatureSchema,
  forecastMinC: temperatureSchema,
  observedMaxC: temperatureSchema,
  observedMinC: temperatureSchema,
});

const COLUMN_NAMES = Object.keys(rowSchema.shape);

type Row = z.infer<typeof rowSchema> & { rowNumber: number };

export interface VerificationData {
  /** `best_match` is the first model of each row, as in the app. */
  forecasts: ModelForecast[];
  observations: Map<IsoDate, ObservedTemperatures>;
}

function findColumnIndex(header: string[], name: string): number {
  const indexes = header.flatMap((cell, index) => (cell.toLowerCase() === name.toLowerCase() ? [index] : []));
  if (indexes.length === 1) return indexes[0];
  throw new Error(`the header must have one column "${name}", found ${indexes.length}`);
}

/** Returns the non-empty rows from the header on, split at the delimiter that the header uses. */
function splitTable(text: string): { rowNumber: number; cells: string[] }[] {
  const headerLine = text.split(/[\r\n]/).find((line) => /targetDate/i.test(line));
  const rows = dsvFormat(headerLine?.match(/[,;\t]/)?.[0] ?? ",")
    .parseRows(text, (cells, index) => ({ rowNumber: index + 1, cells: cells.map((cell) => cell.trim()) }))
    .filter(({ cells }) => cells.some((cell) => cell !== ""));
  const headerIndex = rows.findIndex(({ cells }) => cells.some((cell) => /^targetDate$/i.test(cell)));
  if (headerIndex !== -1) return rows.slice(headerIndex);
  throw new Error(`the file has no header row. Expected UTF-8 text with the columns ${COLUMN_NAMES.join()}`);
}

function parseRows(text: string): Row[] {
  const [header, ...records] = splitTable(text);
  const columns = COLUMN_NAMES.map((name) => ({ name, index: findColumnIndex(header.cells, name) }));

  return records.map(({ rowNumber, cells }) => {
    if (cells.length !== header.cells.length) {
      throw new Error(
        `row ${rowNumber} has ${cells.length} cells, but the header has ${header.cells.length}`,
      );
    }
    const fields = Object.fromEntries(columns.map(({ name, index }) => [name, cells[index]]));
    const result = rowSchema.safeParse(fields);
    if (result.success) return { ...result.data, rowNumber };
    const [{ path, message }] = result.error.issues;
    const name = String(path[0]);
    throw new Error(
      `row ${rowNumber}: ${name} ${message}, received ${JSON.stringify(fields[name].slice(0, 40))}`,
    );
  });
}

function collectObservations(rows: Row[]): VerificationData["observations"] {
  const observations: VerificationData["observations"] = new Map();
  for (const { rowNumber, targetDate, observedMaxC, observedMinC } of rows) {
    const earlier = observations.get(targetDate);
    const tMax = earlier?.tMax ?? observedMaxC;
    const tMin = earlier?.tMin ?? observedMinC;
    if ((observedMaxC ?? tMax) !== tMax || (observedMinC ?? tMin) !== tMin) {
      throw new Error(`row ${rowNumber}: the observation of ${targetDate} differs from an earlier row's`);
    }
    observations.set(targetDate, { tMax, tMin });
  }
  return observations;
}

function listModels(rows: Row[]): string[] {
  const models = new Set(rows.map((row) => row.model));
  if (!models.has(PROVIDER_MODEL))
    throw new Error(`no row has the model "${PROVIDER_MODEL}", which is the baseline`);
  if (models.size > MAX_MODEL_COUNT)
    throw new Error(`the file has ${models.size} models; the limit is ${MAX_MODEL_COUNT}`);
  return [...new Set([PROVIDER_MODEL, ...[...models].sort()])];
}

function collectForecasts(rows: Row[]): ModelForecast[] {
  const models = listModels(rows);
  const rowsByForecastKey = new Map<string, Map<string, Row>>();
  for (const row of rows) {
    const rowByModel = rowsByForecastKey.get(buildForecastKey(row)) ?? new Map<string, Row>();
    const duplicate = rowByModel.get(row.model);
    if (duplicate)
      throw new Error(
        `row ${row.rowNumber} repeats the targetDate, leadDays and model of row ${duplicate.rowNumber}`,
      );
    rowsByForecastKey.set(buildForecastKey(row), rowByModel.set(row.model, row));
  }
  return [...rowsByForecastKey.values()].map((rowByModel) => {
    const [{ targetDate, leadDays }] = rowByModel.values();
    return {
      targetDate,
      leadDays,
      isBackfilled: false,
      tMax: models.map((model) => rowByModel.get(model)?.forecastMaxC ?? null),
      tMin: models.map((model) => rowByModel.get(model)?.forecastMinC ?? null),
    };
  });
}

/** Throws an error that names the row and the column of the first invalid value. An empty temperature is null. */
export function parseVerificationCsv(text: string): VerificationData {
  const rows = parseRows(text);
  if (rows.length === 0) throw new Error("the file has a header but no rows");
  return { forecasts: collectForecasts(rows), observations: collectObservations(rows) };
}
