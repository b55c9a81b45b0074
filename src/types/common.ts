import { z } from "zod";

/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** A calendar date, `YYYY-MM-DD`. */
export type IsoDate = string;

/** A metric value, or null when it is missing. */
export type Measurement = number | null;

export const measurementSchema = z.number().nullable();

export type Unsubscribe = () => void;

export type PermissionStatus = "granted" | "denied" | "undetermined";

export interface Coordinates {
  lat: number;
  lon: number;
}
