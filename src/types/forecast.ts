import { z } from "zod";

const measurement = z.number().nullable();

export const forecastHourSchema = z.object({
  time: z.number(),
  tempC: measurement,
  feelsLikeC: measurement,
  humidityPercent: measurement,
  dewPointC: measurement,
  isDay: z.boolean(),
  weatherCode: measurement,
  cloudCoverPercent: measurement,
  precipMm: measurement,
  precipProb: measurement,
  pressureHPa: measurement,
  windKmh: measurement,
  /** The direction that the wind comes from. */
  windDirectionDeg: measurement,
  gustKmh: measurement,
  uvIndex: measurement,
});

/**
 * Conditions at `time`. `weatherCode`, `precipMm`, `precipProb`, `gustKmh` and `uvIndex` cover the hour that
 * starts at `time`: the parser moves them from the provider's end-of-hour label.
 */
export type ForecastHour = z.infer<typeof forecastHourSchema>;

export const forecastDaySchema = z.object({
  date: z.iso.date(),
  /** The provider's most severe code of the day. Display `getDaySkyState` instead. */
  weatherCode: measurement,
  tMax: measurement,
  tMin: measurement,
  precipMm: measurement,
  precipProb: measurement,
  snowfallCm: measurement,
  windMaxKmh: measurement,
  gustMaxKmh: measurement,
  windDirectionDeg: measurement,
  uvIndexMax: measurement,
  sunrise: measurement,
  sunset: measurement,
  daylightSeconds: measurement,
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
