import { z } from "zod";
import { defineTable } from "../storage";

const providerStatusSchema = z.object({
  lastContactAt: z.number(),
  /** Set by a 429: no request goes to the provider before this time. */
  retryAt: z.number().nullable(),
});

export type ProviderStatus = z.infer<typeof providerStatusSchema>;

/** One record per `ProviderId`. */
export const providerStatusTable = defineTable({
  name: "providerStatus",
  category: "device",
  schema: providerStatusSchema,
});
