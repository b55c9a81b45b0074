import { z } from "zod";
import { measurementSchema } from "./common";

export const weatherStationSchema = z.object({
  stationId: z.string(),
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  elevationM: measurementSchema,
});

export type WeatherStation = z.infer<typeof weatherStationSchema>;

const stationReadingSchema = z.object({
  time: z.number(),
  tempC: z.number(),
  windKmh: measurementSchema,
  /** At sea level. */
  pressureHPa: measurementSchema,
});

export type StationReading = z.infer<typeof stationReadingSchema>;

export const stationObservationSchema = z.object({
  type: z.enum(["airport", "spain", "france"]),
  ...weatherStationSchema.shape,
  ...stationReadingSchema.shape,
});

/** A station with its latest reading. */
export type StationObservation = z.infer<typeof stationObservationSchema>;
