import { max } from "d3-array";
import type { Forecast, ForecastDay, ForecastHour, Instant, SkyState } from "@/types";
import { countDaysBetween, getLocalDate } from "@/utils";
import { getPresentWeather } from "./currentConditions";
import { sumPrecipitation } from "./rain";
import { findDay, listRemainingHoursOfDay, listUpcomingDays } from "./selectors";
import { getDaySkyState, getPeriodSkyState } from "./skyState";
import { getSunCycle } from "./sunCycle";

export interface DayOutlook extends ForecastDay {
  /** 0 for today. */
  leadDays: number;
  skyState: SkyState | null;
  /** False in polar night and after today's sunset, when a clear sky is not sunny. */
  hasDaylight: boolean;
}

/**
 * Returns today with its high and low widened to include the current temperature, which the provider
 * computes every 15 minutes and so can lie outside the extremes of the whole hours.
 */
export function findToday(forecast: Forecast, now: Instant): ForecastDay | null {
  const day = findDay(forecast, getLocalDate(now, forecast.timezone));
  const tempC = getPresentWeather(forecast, now)?.tempC ?? null;
  if (!day || tempC === null) return day;
  return {
    ...day,
    tMax: day.tMax === null ? null : Math.max(day.tMax, tempC),
    tMin: day.tMin === null ? null : Math.min(day.tMin, tempC),
  };
}

/** Lists today and the following days. Today's sky and rain are those of its remaining hours. */
export function listDayOutlooks(forecast: Forecast, now: Instant): DayOutlook[] {
  const today = findToday(forecast, now);
  const todayDate = getLocalDate(now, forecast.timezone);
  return listUpcomingDays(forecast, now).map((day) => {
    const outlook = {
      ...day,
      leadDays: countDaysBetween(todayDate, day.date),
      skyState: getDaySkyState(forecast, day),
      hasDaylight: getSunCycle(day)?.kind !== "polarNight",
    };
    return day.date === todayDate
      ? restrictToHours({ ...outlook, ...today }, listRemainingHoursOfDay(forecast, now))
      : outlook;
  });
}

/** Takes the sky and the rain from `hours`, and keeps the whole day's where `hours` have none. */
function restrictToHours(outlook: DayOutlook, hours: ForecastHour[]): DayOutlook {
  return {
    ...outlook,
    skyState: getPeriodSkyState(hours) ?? outlook.skyState,
    hasDaylight: outlook.hasDaylight && hours.some((hour) => hour.isDay),
    precipMm: sumPrecipitation(hours) ?? outlook.precipMm,
    precipProb: max(hours, (hour) => hour.precipProb) ?? outlook.precipProb,
  };
}
