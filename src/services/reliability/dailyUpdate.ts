import { z } from "zod";
import type { IsoDate, Site } from "@/types";
import { defineTable } from "../storage";

const dailyUpdateNameSchema = z.enum([
  "snapshots",
  "pastSnapshots",
  "modelForecasts",
  "pastModelForecasts",
  "station",
  "reanalysis",
]);

export type DailyUpdateName = z.infer<typeof dailyUpdateNameSchema>;

/** The local date on which each update last succeeded for a site. */
export const dailyUpdateTable = defineTable({
  name: "reliabilityUpdates",
  category: "device",
  schema: z.partialRecord(dailyUpdateNameSchema, z.iso.date()),
});

export interface DailyUpdateContext {
  site: Site;
  today: IsoDate;
  lastSuccessDate: IsoDate | undefined;
  signal?: AbortSignal;
}

/** Downloads and stores what one source is missing. Safe to repeat. */
export type DailyUpdate = (context: DailyUpdateContext) => Promise<void>;
