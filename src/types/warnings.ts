import { z } from "zod";

/** From the lowest to the highest. Green is not a warning. */
export const WARNING_LEVELS = ["yellow", "orange", "red"] as const;

export type WarningLevel = (typeof WARNING_LEVELS)[number];

const phenomenonSchema = z.enum([
  "rain",
  "rainFlood",
  "flood",
  "thaw",
  "snow",
  "snowIce",
  "avalanche",
  "wind",
  "storm",
  "heat",
  "cold",
  "fog",
  "dust",
  "coastal",
  "galerna",
  "rissaga",
  "other",
]);

export type Phenomenon = z.infer<typeof phenomenonSchema>;

const warningPeriodSchema = z.object({ level: z.enum(WARNING_LEVELS), start: z.number(), end: z.number() });

/** A time window at one level. `end` is exclusive. */
export type WarningPeriod = z.infer<typeof warningPeriodSchema>;

const descriptionSchema = z.object({ language: z.enum(["es", "en"]), text: z.string() });

/** The weather service's own words. */
export type WarningDescription = z.infer<typeof descriptionSchema>;

/** One statement of a weather service. Several can overlap for the same phenomenon. */
export interface WarningNotice extends WarningPeriod {
  phenomenon: Phenomenon;
  issuedAt: number;
  description: WarningDescription | null;
}

const warningSchema = z.object({
  id: z.string(),
  phenomenon: phenomenonSchema,
  issuedAt: z.number(),
  /** In order, each starting where the previous one ends. */
  periods: z.array(warningPeriodSchema).min(1),
  descriptions: z.array(descriptionSchema),
});

/** The notices of one phenomenon whose windows overlap or touch. */
export type Warning = z.infer<typeof warningSchema>;

const warningZoneSchema = z.object({ code: z.string(), name: z.string() });

/** An AEMET warning zone or a French département. */
export type WarningZone = z.infer<typeof warningZoneSchema>;

export const warningReportSchema = z.object({
  provider: z.enum(["spain", "france"]),
  checkedAt: z.number(),
  /** Null when none of the service's zones covers the site. */
  zone: warningZoneSchema.nullable(),
  warnings: z.array(warningSchema),
});

/** The result of the last successful check of a site. */
export type WarningReport = z.infer<typeof warningReportSchema>;

export const notifiedWindowSchema = warningPeriodSchema
  .extend({
    zoneCode: z.string(),
    phenomenon: phenomenonSchema,
  })
  .refine(({ start, end }) => start <= end, "start must not be after end");

/** A window for which the user knows that a phenomenon is at `level` or higher. */
export type NotifiedWindow = z.infer<typeof notifiedWindowSchema>;
