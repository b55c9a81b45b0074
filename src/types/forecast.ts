import { z } from "zod";
import { measurementSchema } from "./common";

export const forecastHourSchema = z.object({
  time: z.number(),
  tempC: measurementSchema,
  feelsLikeC: measurementSchema,
  humidityPercent: measurementSchema,
  dewPointC: measurementSchema,
  isDay: z.boolean(),
  weatherCode: measurementSchema,
  cloudCoverPercent: measurementSchema,
  precipMm: measurementSchema,
  precipProb: measurementSchema,
  pressureHPa: measurementSchema,
  windKmh: measurementSchema,
  /** The direction that the wind comes from. */
  windDirectionDeg: measurementSchema,
  gustKmh: measurementSchema,
  uvIndex: measurementSchema,
});

/**
 * Conditions at `time`. `weatherCode`, `precipMm`, `precipProb`, `gustKmh` and `uvIndex` cover the hour that
 * starts at `time`: the parser moves them from the provider's end-of-hour label.
 */
export type ForecastHour = z.infer<typeof forecastHourSchema>;

export const forecastDaySchema = z.object({
  date: z.iso.date(),
  /** The provider's most severe code of the day. Display `getDaySkyState` instead. */
  weatherCode: measurementSchema,
  tMax: measurementSchema,
  tMin: measurementSchema,
  precipMm: measurementSchema,
  precipProb: measurementSchema,
  snowfallCm: measurementSchema,
  windMaxKmh: measurementSchema,
  gustMaxKmh: measurementSchema,
  windDirectionDeg: measurementSchema,
  uvIndexMax: measurementSchema,
  sunrise: measurementSchema,
  sunset: measurementSchema,
  daylightSeconds: measurementSchema,
});

export type ForecastDay = z.infer<typeof forecastDaySchema>;

export interface Forecast {
  fetchedAt: number;
  timezone: string;
  /** The elevation that the provider adjusted its temperatures to. */
  elevationM: number | null;
  current: ForecastHour | null;
  hours: ForecastHour[];
  days: ForecastDay[];
}

export type SkyState =
  | "clear"
  | "mostlyClear"
  | "partlyCloudy"
  | "overcast"
  | "fog"
  | "drizzle"
  | "showers"
  | "rain"
  | "heavyRain"
  | "freezingRain"
  | "snow"
  | "thunderstorm";

export type SceneKind = "day" | "twilight" | "night" | "overcast" | "snow" | "thunderstorm";
