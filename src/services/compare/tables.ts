import { z } from "zod";
import { namedLocationSchema, type Forecast } from "@/types";
import { forecastTable } from "../forecast";
import { defineTable } from "../storage";

const comparisonChoiceSchema = z.object({
  location: namedLocationSchema,
  /** Puts `location` first, and the selected place second. */
  isSwapped: z.boolean(),
});

export const comparisonChoiceRef = defineTable({
  name: "comparisonChoice",
  category: "device",
  schema: comparisonChoiceSchema,
}).getRef();

/** Forecasts with a week of past days. A site's is stored under its `siteId`, the chosen location's under `id`. */
export const comparisonForecastTable = defineTable<Forecast>({
  ...forecastTable,
  name: "comparisonForecast",
});
