import { z } from "zod";
import { defineTable } from "../storage";

/** What started a run: the OS scheduler, or the app opening. */
export type RunTrigger = "scheduler" | "open";

const lastRunSchema = z.object({
  /** The time at which the forecast of every place had been refreshed or had failed. */
  refreshedAt: z.number(),
  failedSiteCount: z.int(),
});

/** One record per `RunTrigger`. */
export const lastRunTable = defineTable({ name: "lastRun", category: "device", schema: lastRunSchema });
