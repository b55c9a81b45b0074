import { z } from "zod";
import type { IsoDate, Site } from "@/types";
import { defineTable } from "../storage";

const successDate = z.iso.date().optional();

const successDatesSchema = z.object({
  snapshots: successDate,
  modelForecasts: successDate,
  backfill: successDate,
  station: successDate,
  reanalysis: successDate,
});

export type DailyUpdateName = keyof z.infer<typeof successDatesSchema>;

/** The local date on which each update last succeeded for a site. */
export const dailyUpdateTable = defineTable({
  name: "reliabilityUpdates",
  category: "device",
  schema: successDatesSchema,
});

export interface DailyUpdateContext {
  site: Site;
  today: IsoDate;
  lastSuccessDate: IsoDate | undefined;
  signal?: AbortSignal;
}

/** Downloads and stores what one source is missing. Safe to repeat. */
export type DailyUpdate = (context: DailyUpdateContext) => Promise<void>;
