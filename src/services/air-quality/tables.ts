import { z } from "zod";
import {
  airQualityDaySchema,
  airQualityHourSchema,
  airQualityYearSchema,
  airStationSchema,
  type AirQualityForecast,
} from "@/types/airQuality";
import { convertRowsToColumns, createColumnsSchema, defineTable } from "../storage";

/** The only record that Today reads. */
export const airQualityTable = defineTable<AirQualityForecast>({
  name: "airQuality",
  category: "cache",
  schema: z.object({ fetchedAt: z.number(), hours: createColumnsSchema(airQualityHourSchema) }),
  serialize: (forecast) => ({
    ...forecast,
    hours: convertRowsToColumns(airQualityHourSchema, forecast.hours),
  }),
});

/** The days before the last download, oldest first. */
export const airQualityHistoryTable = defineTable({
  name: "airQualityHistory",
  category: "cache",
  schema: z.array(airQualityDaySchema),
});

/** The years that have been downloaded, oldest first. */
export const airQualityYearsTable = defineTable({
  name: "airQualityYears",
  category: "cache",
  schema: z.array(airQualityYearSchema),
});

/** The result of the last search. `station` is null when none nearby has enough data. */
export const airStationTable = defineTable({
  name: "airStation",
  category: "cache",
  schema: z.object({ searchedAt: z.number(), station: airStationSchema.nullable() }),
});
