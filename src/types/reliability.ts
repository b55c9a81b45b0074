import { z } from "zod";
import { measurementSchema, type IsoDate } from "./common";

/** Open-Meteo's model names. Stored `ModelForecast` values follow this order, so only append to it. */
export const FORECAST_MODELS = [
  "best_match",
  "ecmwf_ifs025",
  "gfs_seamless",
  "icon_seamless",
  "jma_seamless",
  "gem_seamless",
  "meteofrance_seamless",
] as const;

export type TemperatureVariable = "tMax" | "tMin";

/** Both dates are included. */
export interface Period {
  startDate: IsoDate;
  endDate: IsoDate;
}

const forecastKeyShape = {
  targetDate: z.iso.date(),
  /** The issue date is `targetDate − leadDays`. */
  leadDays: z.int().min(0).max(7),
  /** True for a row from the Previous Runs API, false for one that was saved on its issue date. */
  isBackfilled: z.boolean(),
};

export const forecastSnapshotSchema = z.object({
  ...forecastKeyShape,
  tMax: measurementSchema,
  tMin: measurementSchema,
  precipMm: measurementSchema,
  precipProb: measurementSchema,
});

/** What the provider forecast for one date at one lead. */
export type ForecastSnapshot = z.infer<typeof forecastSnapshotSchema>;

export const modelForecastSchema = z.object({
  ...forecastKeyShape,
  tMax: z.array(measurementSchema),
  tMin: z.array(measurementSchema),
});

/** What each of `FORECAST_MODELS` forecast for one date at one lead. A model is null beyond its horizon. */
export type ModelForecast = z.infer<typeof modelForecastSchema>;

export const observationSchema = z.object({
  date: z.iso.date(),
  source: z.enum(["station", "reanalysis"]),
  /** Null for reanalysis. */
  stationId: z.string().nullable(),
  tMax: measurementSchema,
  tMin: measurementSchema,
  /** Null for a station, because METAR has no daily rain. */
  precipMm: measurementSchema,
});

export type Observation = z.infer<typeof observationSchema>;

export const referenceStationSchema = z.object({
  id: z.string(),
  name: z.string(),
  distanceKm: z.number(),
  chosenAt: z.number(),
});

/** The airport that a site's temperatures are scored against. */
export type ReferenceStation = z.infer<typeof referenceStationSchema>;

const errorScoreSchema = z.object({
  /** The mean absolute error. */
  typicalErrorC: z.number(),
  /** The mean of forecast − observed: negative when the forecast runs too low. */
  biasC: z.number(),
});

export type ErrorScore = z.infer<typeof errorScoreSchema>;

const leadScoreSchema = z.object({
  leadDays: z.number(),
  sampleCount: z.number(),
  /** Null below `MIN_SAMPLE_COUNT` samples. */
  tMax: errorScoreSchema.nullable(),
  tMin: errorScoreSchema.nullable(),
});

export type LeadScore = z.infer<typeof leadScoreSchema>;

const verdictSchema = z.object({
  /** The longest lead up to which the typical errors of highs and lows stay within `TOLERANCE_C`, or 0. */
  goodLeadDays: z.number(),
  /** No scored lead exceeds the tolerance, so the forecast can be good for longer. */
  isLowerBound: z.boolean(),
  /** The shortest scored lead, normally 1, which the two counts describe. */
  leadDays: z.number(),
  /** The number of highs within `TOLERANCE_C`. */
  hitCount: z.number(),
  sampleCount: z.number(),
});

export type ReliabilityVerdict = z.infer<typeof verdictSchema>;

const calibratedValueSchema = z.object({ value: z.number(), lower: z.number(), upper: z.number() });

/** A temperature at the reference station in °C, with its 80% prediction interval. */
export type CalibratedValue = z.infer<typeof calibratedValueSchema>;

const calibratedDaySchema = z.object({
  date: z.iso.date(),
  /** Null unless this variable's out-of-sample error is lower than the provider's. */
  tMax: calibratedValueSchema.nullable(),
  tMin: calibratedValueSchema.nullable(),
});

export type CalibratedDay = z.infer<typeof calibratedDaySchema>;

const calibrationSchema = z.object({
  days: z.array(calibratedDaySchema),
  /** The recent typical errors of the variables that `days` holds, over all leads. */
  providerErrorC: z.number(),
  calibratedErrorC: z.number(),
});

export type Calibration = z.infer<typeof calibrationSchema>;

export const reliabilitySummarySchema = z.object({
  /** The local date on which the summary was computed. It scores the 30 days before. */
  date: z.iso.date(),
  /** Null when temperatures are scored against ERA5. */
  station: referenceStationSchema.nullable(),
  /** Leads 1 to 7, in order. */
  leads: z.array(leadScoreSchema),
  /** Null while no lead has enough samples. */
  verdict: verdictSchema.nullable(),
  /** The most recent observed high, with its forecast of the day before. */
  latestHigh: z.object({ date: z.iso.date(), forecastC: z.number(), observedC: z.number() }).nullable(),
  calibration: calibrationSchema.nullable(),
});

export type ReliabilitySummary = z.infer<typeof reliabilitySummarySchema>;

/** The records of one site that scores are computed from. Rows are in date order. */
export interface TrackRecord {
  station: ReferenceStation | null;
  snapshots: ForecastSnapshot[];
  observations: Observation[];
}
