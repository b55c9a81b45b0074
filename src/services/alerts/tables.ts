import { z } from "zod";
import { excludeSentAlerts, type AlertIdentity } from "@/domain/alerts";
import { defineTable, type Table } from "../storage";

/** One record per site. User data, so that clearing the cache repeats no notification. */
export const sentAlertsTable = defineTable<AlertIdentity[]>({
  name: "sentAlerts",
  category: "user",
  schema: z.array(z.object({ type: z.enum(["warm", "cold", "hottest", "coldest"]), date: z.iso.date() })),
  merge: (stored, imported) => [...stored, ...excludeSentAlerts(imported, stored)],
});

export const ALERT_USER_TABLES: Table<unknown>[] = [sentAlertsTable];
