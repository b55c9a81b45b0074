import { z } from "zod";
import { measurementSchema, type Coordinates, type Instant, type IsoDate, type Measurement } from "./common";

/** The European index leaves out carbon monoxide. */
export const EUROPEAN_POLLUTANTS = ["pm25", "pm10", "o3", "no2", "so2"] as const;
export const POLLUTANTS = [...EUROPEAN_POLLUTANTS, "co"] as const;
export const POLLEN_TYPES = ["alder", "birch", "grass", "mugwort", "olive", "ragweed"] as const;
export const ANNUAL_AIR_METRICS = ["europeanIndex", "badAirDayCount", ...POLLUTANTS] as const;

export type EuropeanPollutant = (typeof EUROPEAN_POLLUTANTS)[number];
export type Pollutant = (typeof POLLUTANTS)[number];
export type PollenType = (typeof POLLEN_TYPES)[number];
export type AnnualAirMetric = (typeof ANNUAL_AIR_METRICS)[number];

/** Names an air-quality index, and the field that holds its value. */
export type IndexScale = "europeanIndex" | "usIndex";

/** In µg/m³. */
const pollutantFields = {
  pm25: measurementSchema,
  pm10: measurementSchema,
  o3: measurementSchema,
  no2: measurementSchema,
  so2: measurementSchema,
  co: measurementSchema,
};

/** In grains/m³. */
const pollenFields = {
  alder: measurementSchema,
  birch: measurementSchema,
  grass: measurementSchema,
  mugwort: measurementSchema,
  olive: measurementSchema,
  ragweed: measurementSchema,
};

export const airQualityHourSchema = z.object({
  time: z.number(),
  europeanIndex: measurementSchema,
  usIndex: measurementSchema,
  ...pollutantFields,
  ...pollenFields,
});

export type AirQualityHour = z.infer<typeof airQualityHourSchema>;

export interface AirQualityForecast {
  fetchedAt: Instant;
  /** Starts yesterday, because the US index averages up to 24 past hours. */
  hours: AirQualityHour[];
}

export const airQualityDaySchema = z.object({
  date: z.iso.date(),
  /** The highest hourly value on the site's `IndexScale`. */
  peakAqi: measurementSchema,
});

export type AirQualityDay = z.infer<typeof airQualityDaySchema>;

/** The model's aggregates of one calendar year. A value is null when too many of its hours are missing. */
export const airQualityYearSchema = z.object({
  year: z.int(),
  fetchedAt: z.number(),
  /** The index and the pollutants are means of the hourly values. */
  europeanIndex: measurementSchema,
  ...pollutantFields,
  badAirDayCount: measurementSchema,
  /** One count per month, from January. */
  dustHazeDayCounts: z.array(measurementSchema).length(12),
});

export type AirQualityYear = z.infer<typeof airQualityYearSchema>;

/** Columns of 24 values per day, from 1 January 00:00. */
export type AnnualAirHours = Record<"europeanIndex" | "dust" | Pollutant, Measurement[]>;

const stationYearSchema = z.object({
  year: z.int(),
  /** The annual mean in µg/m³ of each pollutant that was measured for enough hours, and its sensor. */
  means: z.array(z.object({ pollutant: z.enum(POLLUTANTS), sensorId: z.int(), value: z.number() })),
  /** Absent until the daily values are downloaded. Null when no pollutant of the European index was measured. */
  badAirDayCount: measurementSchema.optional(),
});

export type AirStationYear = z.infer<typeof stationYearSchema>;

export const airStationSchema = z.object({
  id: z.int(),
  name: z.string().nullable(),
  providerName: z.string(),
  distanceKm: z.number(),
  /** Oldest first. */
  years: z.array(stationYearSchema),
});

export type AirStation = z.infer<typeof airStationSchema>;

/** A station as OpenAQ lists it. The dates are null when it has never reported. */
export interface AirStationListing extends Pick<AirStation, "id" | "name" | "providerName">, Coordinates {
  firstDate: IsoDate | null;
  lastDate: IsoDate | null;
  /** Only the sensors of `POLLUTANTS` whose unit can be converted. */
  sensorIds: number[];
}

/** One sensor's hourly values over a day or a year, in µg/m³. */
export interface SensorAggregate {
  sensorId: number;
  pollutant: Pollutant;
  /** The first local date of the period. */
  date: IsoDate;
  mean: Measurement;
  max: Measurement;
  percentComplete: number;
}
