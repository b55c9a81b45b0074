import { z } from "zod";
import type { Instant, IsoDate, Measurement } from "@/types";
import { getUtcDate } from "@/utils";

// `readValues` checks the cells in a plain loop, which is many times faster than a schema per cell.
const columnSchema = z.custom<unknown[]>(Array.isArray);
const sectionSchema = z
  .object({ time: columnSchema })
  .catchall(columnSchema)
  .refine(
    (section) => Object.values(section).every((column) => column.length === section.time.length),
    "columns must have the length of time",
  );

const responseSchema = z.object({
  latitude: z.number(),
  longitude: z.number(),
  utc_offset_seconds: z.number(),
  timezone: z.string(),
  elevation: z.number().nullish(),
  current: z.record(z.string(), z.union([z.number(), z.string(), z.null()])).optional(),
  hourly: sectionSchema.default({ time: [] }),
  daily: sectionSchema.default({ time: [] }),
});

export type OpenMeteoResponse = z.infer<typeof responseSchema>;
export type ResponseSection = OpenMeteoResponse["hourly"];

/** Validates the envelope that every Open-Meteo weather API shares. An absent section has no rows. */
export function parseOpenMeteoResponse(body: unknown): OpenMeteoResponse {
  return responseSchema.parse(body);
}

/** Returns the column of `variable`. A variable that the response lacks is all null. */
export function readValues(section: ResponseSection, variable: string): Measurement[] {
  const column = section[variable] ?? section.time.map(() => null);
  for (let index = 0; index < column.length; index++) {
    const cell = column[index];
    if (typeof cell !== "number" && cell !== null) {
      throw new TypeError(`${variable}[${index}] must be a number or null, received ${typeof cell}`);
    }
  }
  return column as Measurement[];
}

/** Converts a time label. One `utcOffsetSeconds` holds for the whole response, across DST changes too. */
export function parseTimeLabel(label: unknown, utcOffsetSeconds: number): Instant {
  const instant =
    typeof label === "number" ? label * 1000 : Date.parse(`${String(label)}Z`) - utcOffsetSeconds * 1000;
  if (Number.isNaN(instant))
    throw new TypeError(`label must be an ISO time or Unix seconds, received ${String(label)}`);
  return instant;
}

export function readHourlyTimes({ hourly, utc_offset_seconds }: OpenMeteoResponse): Instant[] {
  return hourly.time.map((label) => parseTimeLabel(label, utc_offset_seconds));
}

export function readDailyDates({ daily, utc_offset_seconds }: OpenMeteoResponse): IsoDate[] {
  return daily.time.map((label) => {
    if (typeof label === "string" && label.length === 10) return label;
    if (typeof label === "number") return getUtcDate((label + utc_offset_seconds) * 1000);
    throw new TypeError(`daily.time must hold ISO dates or Unix seconds, received ${String(label)}`);
  });
}
