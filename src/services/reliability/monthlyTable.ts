import { group, sort } from "d3-array";
import { z } from "zod";
import type { IsoDate } from "@/types";
import type { Period } from "@/types/reliability";
import { getYearMonth, listDates } from "@/utils";
import { defineTable, type Store, type Table } from "../storage";

interface MonthlyTableDefinition<Row> {
  name: string;
  rowSchema: z.ZodType<Row>;
  getDate(row: Row): IsoDate;
  /** Unique within a site, and ordered by date first. */
  getKey(row: Row): string;
  /** Decides between two rows with one key. */
  chooseRow(stored: Row, incoming: Row): Row;
}

/** A user table with one record of rows per site and month, so that reading a period costs only that period. */
export interface MonthlyTable<Row> extends Table<Row[]> {
  getDate(row: Row): IsoDate;
  merge(stored: Row[], incoming: Row[]): Row[];
}

export function defineMonthlyTable<Row>(definition: MonthlyTableDefinition<Row>): MonthlyTable<Row> {
  const { name, rowSchema, getDate, getKey, chooseRow } = definition;

  /** Returns `stored` itself when nothing changes, so that the store skips the write. */
  function mergeRows(stored: Row[], incoming: Row[]): Row[] {
    const rowByKey = new Map<string, Row>();
    for (const row of [...stored, ...incoming]) {
      const existing = rowByKey.get(getKey(row));
      rowByKey.set(getKey(row), existing ? chooseRow(existing, row) : row);
    }
    const merged = sort(rowByKey.values(), getKey);
    return merged.length === stored.length && merged.every((row, index) => row === stored[index])
      ? stored
      : merged;
  }

  const table = defineTable({ name, category: "user", schema: z.array(rowSchema), merge: mergeRows });
  return { ...table, getDate, merge: mergeRows };
}

export async function saveRows<Row>(
  store: Store,
  table: MonthlyTable<Row>,
  siteId: string,
  rows: Row[],
): Promise<void> {
  for (const [month, monthRows] of group(rows, (row) => getYearMonth(table.getDate(row)))) {
    await store.update(table.getRef({ siteId, id: month }), (stored) => table.merge(stored ?? [], monthRows));
  }
}

/** Returns the rows of `period`, or every row without one, in date order. */
export async function readRows<Row>(
  store: Store,
  table: MonthlyTable<Row>,
  siteId: string,
  period?: Period,
): Promise<Row[]> {
  if (!period) return (await store.readAll(table, siteId)).flat();
  const { startDate, endDate } = period;
  const months = new Set(listDates(startDate, endDate).map(getYearMonth));
  const records = await Promise.all(
    [...months].map((month) => store.read(table.getRef({ siteId, id: month }))),
  );
  return records
    .flatMap((rows) => rows ?? [])
    .filter((row) => startDate <= table.getDate(row) && table.getDate(row) <= endDate);
}
