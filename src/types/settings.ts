import { z } from "zod";

export const LANGUAGES = ["en", "es", "fr", "de", "pt", "it"] as const;
export const TEMPERATURE_UNITS = ["C", "F"] as const;
export const WIND_UNITS = ["kmh", "ms", "mph", "kn"] as const;
export const RAIN_UNITS = ["mm", "in"] as const;
export const PRESSURE_UNITS = ["hPa", "inHg", "mmHg"] as const;

export const TEXT_SCALE_RANGE = { min: 0.8, max: 1.6 } as const;
export const ANOMALY_THRESHOLD_RANGE_C = { min: 3, max: 12 } as const;
export const MAX_COMFORT_OFFSET_C = 4;

export const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  tempUnit: z.enum(TEMPERATURE_UNITS),
  windUnit: z.enum(WIND_UNITS),
  rainUnit: z.enum(RAIN_UNITS),
  pressureUnit: z.enum(PRESSURE_UNITS),
  textScale: z.number().min(TEXT_SCALE_RANGE.min).max(TEXT_SCALE_RANGE.max),
  anomalyAlertsOn: z.boolean(),
  anomalyThresholdC: z.number().min(ANOMALY_THRESHOLD_RANGE_C.min).max(ANOMALY_THRESHOLD_RANGE_C.max),
  recordAlertsOn: z.boolean(),
  warningAlertsOn: z.boolean(),
  backgroundDownloadOn: z.boolean(),
  comfortOffsetC: z.number().min(-MAX_COMFORT_OFFSET_C).max(MAX_COMFORT_OFFSET_C),
  currentLocationOn: z.boolean(),
  isOnboardingComplete: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Language = Settings["language"];
export type Units = Pick<Settings, "tempUnit" | "windUnit" | "rainUnit" | "pressureUnit">;
