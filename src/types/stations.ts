import { z } from "zod";

const measurement = z.number().nullable();

export const weatherStationSchema = z.object({
  stationId: z.string(),
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  elevationM: measurement,
});

export type WeatherStation = z.infer<typeof weatherStationSchema>;

const stationReadingSchema = z.object({
  time: z.number(),
  tempC: z.number(),
  windKmh: measurement,
  /** At sea level. */
  pressureHPa: measurement,
});

export type StationReading = z.infer<typeof stationReadingSchema>;

export const stationObservationSchema = z.object({
  type: z.enum(["airport", "spain", "france"]),
  ...weatherStationSchema.shape,
  ...stationReadingSchema.shape,
});

/** A station with its latest reading. */
export type StationObservation = z.infer<typeof stationObservationSchema>;
