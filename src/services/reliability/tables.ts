import { buildForecastKey, chooseForecastRow } from "@/domain/reliability";
import {
  forecastSnapshotSchema,
  modelForecastSchema,
  observationSchema,
  referenceStationSchema,
  reliabilitySummarySchema,
  type ForecastSnapshot,
  type ModelForecast,
} from "@/types/reliability";
import { defineTable, type Table } from "../storage";
import { defineMonthlyTable } from "./monthlyTable";

export const snapshotTable = defineMonthlyTable<ForecastSnapshot>({
  name: "snapshots",
  rowSchema: forecastSnapshotSchema,
  getDate: (row) => row.targetDate,
  getKey: buildForecastKey,
  chooseRow: chooseForecastRow,
});

export const modelForecastTable = defineMonthlyTable<ModelForecast>({
  name: "modelForecasts",
  rowSchema: modelForecastSchema,
  getDate: (row) => row.targetDate,
  getKey: buildForecastKey,
  chooseRow: chooseForecastRow,
});

/** Holds the ERA5 days too, so that scores are the same offline after the cache is cleared. */
export const observationTable = defineMonthlyTable({
  name: "observations",
  rowSchema: observationSchema,
  getDate: (row) => row.date,
  getKey: (row) => `${row.date}/${row.stationId ?? ""}`,
  chooseRow: (stored) => stored,
});

export const referenceStationTable = defineTable({
  name: "referenceStation",
  category: "user",
  schema: referenceStationSchema,
  // The earlier choice has the longer record.
  merge: (stored, imported) => (imported.chosenAt < stored.chosenAt ? imported : stored),
});

export const reliabilitySummaryTable = defineTable({
  name: "reliabilitySummary",
  category: "cache",
  schema: reliabilitySummarySchema,
});

export const RELIABILITY_USER_TABLES: Table<unknown>[] = [
  snapshotTable,
  modelForecastTable,
  observationTable,
  referenceStationTable,
];
