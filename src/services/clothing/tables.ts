import { z } from "zod";
import { COMFORT_STEP_C, VERDICTS } from "@/domain/clothing";
import { defineTable, type Table } from "../storage";

const clothingFeedbackSchema = z.object({
  /** From `getFeedbackPeriodId`, so that a period has one record. */
  id: z.string(),
  votedAt: z.number(),
  /** The feels-like temperature that the advice was for. */
  feltC: z.number(),
  verdict: z.enum(VERDICTS),
  /** What this vote added to `comfortOffsetC`, which undo subtracts. It is 0 at the offset's limit. */
  offsetChangeC: z.number().min(-COMFORT_STEP_C).max(COMFORT_STEP_C),
});

export type ClothingFeedback = z.infer<typeof clothingFeedbackSchema>;

/** An import keeps the stored vote of a period, because that is the one in this device's offset. */
export const clothingFeedbackTable = defineTable({
  name: "clothingFeedback",
  category: "user",
  schema: clothingFeedbackSchema,
});

export const CLOTHING_USER_TABLES: Table<unknown>[] = [clothingFeedbackTable];
