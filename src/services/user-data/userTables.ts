import { ALERT_USER_TABLES } from "../alerts";
import { CLOTHING_USER_TABLES } from "../clothing";
import { placeTable, siteTable } from "../places";
import { RELIABILITY_USER_TABLES } from "../reliability";
import { settingsTable } from "../settings";
import type { Table } from "../storage";
import { WARNING_USER_TABLES } from "../warnings";
import { WIDGET_USER_TABLES } from "../widgets";

/** Every table of the `user` category. */
export const USER_TABLES: Table<unknown>[] = [
  settingsTable,
  siteTable,
  placeTable,
  ...CLOTHING_USER_TABLES,
  ...RELIABILITY_USER_TABLES,
  ...WARNING_USER_TABLES,
  ...ALERT_USER_TABLES,
  ...WIDGET_USER_TABLES,
];

export function findUserTable(name: string): Table<unknown> | undefined {
  return USER_TABLES.find((table) => table.name === name);
}
