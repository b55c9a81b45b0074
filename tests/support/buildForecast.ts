import { range } from "d3-array";
import type { Forecast, ForecastDay, ForecastHour, IsoDate } from "@/types";
import { addDays, getLocalDate, getLocalHour, getLocalInstant, HOUR_MS, listDates } from "@/utils";

interface ForecastOptions {
  startDate?: IsoDate;
  dayCount?: number;
  timezone?: string;
  getHour?(localHour: number, date: IsoDate): Partial<ForecastHour>;
  getDay?(date: IsoDate): Partial<ForecastDay>;
}

/** Builds a calm, dry, clear forecast at 15 °C, from 8 January 2027 in Madrid, with the given overrides. */
export function buildForecast({
  startDate = "2027-01-08",
  dayCount = 5,
  timezone = "Europe/Madrid",
  getHour,
  getDay,
}: ForecastOptions = {}): Forecast {
  const endDate = addDays(startDate, dayCount - 1);
  const hours = range(
    getLocalInstant(startDate, 0, timezone),
    getLocalInstant(endDate, 24, timezone),
    HOUR_MS,
  ).map((time) => {
    const localHour = getLocalHour(time, timezone);
    return {
      time,
      tempC: 15,
      feelsLikeC: 15,
      humidityPercent: 60,
      dewPointC: 7,
      isDay: localHour >= 8 && localHour < 18,
      weatherCode: 0,
      cloudCoverPercent: 0,
      precipMm: 0,
      precipProb: 0,
      pressureHPa: 1015,
      windKmh: 10,
      windDirectionDeg: 270,
      gustKmh: 15,
      uvIndex: 0,
      ...getHour?.(localHour, getLocalDate(time, timezone)),
    };
  });
  const days = listDates(startDate, endDate).map((date) => ({
    date,
    weatherCode: 0,
    tMax: 18,
    tMin: 12,
    precipMm: 0,
    precipProb: 0,
    snowfallCm: 0,
    windMaxKmh: 10,
    gustMaxKmh: 15,
    windDirectionDeg: 270,
    uvIndexMax: 2,
    sunrise: getLocalInstant(date, 8, timezone),
    sunset: getLocalInstant(date, 18, timezone),
    daylightSeconds: 36_000,
    ...getDay?.(date),
  }));
  return {
    fetchedAt: getLocalInstant(addDays(startDate, 1), 6, timezone),
    timezone,
    elevationM: 0,
    current: null,
    hours,
    days,
  };
}
