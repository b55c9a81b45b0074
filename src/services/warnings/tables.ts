import { z } from "zod";
import { mergeNotifiedWindows } from "@/domain/warnings";
import { notifiedWindowSchema, warningReportSchema } from "@/types/warnings";
import { defineTable, type Table } from "../storage";

/** One record per site. */
export const warningReportTable = defineTable({
  name: "warningReport",
  category: "cache",
  schema: warningReportSchema,
});

/** One record per site. User data, so that clearing the cache repeats no notification. */
export const notifiedWindowsTable = defineTable({
  name: "notifiedWindows",
  category: "user",
  schema: z.array(notifiedWindowSchema),
  merge: (stored, imported) => mergeNotifiedWindows([...stored, ...imported]),
});

/** One record per provider, present from the notification of an expired key until a key works again. */
export const notifiedKeyExpiryTable = defineTable({
  name: "notifiedKeyExpiry",
  category: "cache",
  schema: z.literal(true),
});

/** The code of the département that the user chose for a site. */
export const departmentCodeTable = defineTable({
  name: "departmentCode",
  category: "user",
  schema: z.string(),
});

export const WARNING_USER_TABLES: Table<unknown>[] = [notifiedWindowsTable, departmentCodeTable];
