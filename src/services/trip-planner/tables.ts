import { z } from "zod";
import { WEEK_COUNT } from "@/domain/climate";
import { measurementSchema, namedLocationSchema } from "@/types";
import { defineTable } from "../storage";

const tripPlanSchema = z.object({
  /** Null stands for the selected place. */
  destination: namedLocationSchema.nullable(),
  /** Null stands for the current week. */
  week: z.int().min(1).max(WEEK_COUNT).nullable(),
});

export type TripPlan = z.infer<typeof tripPlanSchema>;

export const tripPlanRef = defineTable({
  name: "tripPlan",
  category: "device",
  schema: tripPlanSchema,
}).getRef();

const usualRange = z.object({ low: z.number(), high: z.number() }).nullable();
const weekNormalSchema = z.object({
  week: z.int(),
  tMax: measurementSchema,
  tMin: measurementSchema,
  precipMm: measurementSchema,
  tMaxRange: usualRange,
  tMinRange: usualRange,
  wetDayPercent: measurementSchema,
});

/** The week normals of the latest destinations that are not saved places, newest first. */
export const tripNormalsRef = defineTable({
  name: "tripNormals",
  category: "cache",
  schema: z.array(z.object({ locationId: z.string(), weeks: z.array(weekNormalSchema).length(WEEK_COUNT) })),
}).getRef();
