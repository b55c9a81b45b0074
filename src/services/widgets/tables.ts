import { z } from "zod";
import { widgetConfigSchema } from "@/types/widgets";
import { defineTable, type Table } from "../storage";

/** One record per widget, with the id `<kind>-<widgetId>`. */
export const widgetConfigTable = defineTable({
  name: "widgetConfig",
  category: "user",
  schema: widgetConfigSchema,
});

/** True once a widget has had its first place, so that it gets no other when that place is deleted. */
export const initializedWidgetTable = defineTable({
  name: "initializedWidget",
  category: "device",
  schema: z.boolean(),
});

export const WIDGET_USER_TABLES: Table<unknown>[] = [widgetConfigTable];
