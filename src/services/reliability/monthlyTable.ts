import { group, sort } from "d3-array";
import { z } from "zod";
import type { IsoDate } from "@/types";
import { getYearMonth, isPresent } from "@/utils";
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

/** Both dates are included. An omitted one leaves that side open. */
export interface DateRange {
  startDate?: IsoDate;
  endDate?: IsoDate;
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

/** Returns the rows of a period in date order. */
export async function readRows<Row>(
  store: Store,
  table: MonthlyTable<Row>,
  siteId: string,
  { startDate = "0000-01-01", endDate = "9999-12-31" }: DateRange = {},
): Promise<Row[]> {
  const months = (await store.listKeys())
    .filter((key) => key.siteId === siteId && key.category === table.category && key.tableName === table.name)
    .map((key) => key.id)
    .filter(isPresent)
    .filter((month) => getYearMonth(startDate) <= month && month <= getYearMonth(endDate));
  const rows: Row[] = [];
  for (const month of months) {
    rows.push(...((await store.read(table.getRef({ siteId, id: month }))) ?? []));
  }
  return rows.filter((row) => startDate <= table.getDate(row) && table.getDate(row) <= endDate);
}
