import type { Forecast, ForecastHour, Instant, SceneKind, SkyState } from "@/types";
import { getLocalDate, HOUR_MS, isPresent, isStale, MINUTE_MS } from "@/utils";
import { findDay, findHour, listHoursOverlapping } from "./selectors";
import { getSkyState, isPrecipitation } from "./skyState";
import { findCurrentSunCycle, getSunCycle } from "./sunCycle";

const TWILIGHT_HALF_WIDTH_MS = 40 * MINUTE_MS;

/** From the end of civil twilight to the end of the golden hour. */
const TWILIGHT_HALF_WIDTH_DEG = 6;

export interface PresentWeather extends ForecastHour {
  skyState: SkyState | null;
  sceneKind: SceneKind;
}

/**
 * Returns the provider's current values for an hour after their time, then the stored hourly forecast
 * for `now`. Returns null once `now` is past the end of the forecast.
 */
export function getPresentWeather(forecast: Forecast, now: Instant): PresentWeather | null {
  const hour = findHour(forecast, now);
  if (!hour) return null;
  const recentValues =
    forecast.current && !isStale(forecast.current.time, HOUR_MS, now) ? Object.entries(forecast.current) : [];
  const conditions: ForecastHour = {
    ...hour,
    ...Object.fromEntries(recentValues.filter(([, value]) => isPresent(value))),
  };
  const skyState = getSkyState(conditions);
  const isDay = isSunUp(forecast, now) ?? conditions.isDay;
  return {
    ...conditions,
    isDay,
    skyState,
    sceneKind: getSceneKind(skyState, isDay, isTwilight(forecast, now)),
  };
}

/** Lists the hours from `now` to `end`. The first has the present values, so that it agrees with Today's header. */
export function listHoursFromNow(forecast: Forecast, now: Instant, end: Instant): ForecastHour[] {
  const present = getPresentWeather(forecast, now);
  return listHoursOverlapping(forecast, now, end).map((hour) =>
    present && hour.time <= now ? { ...present, time: hour.time } : hour,
  );
}

/** Unlike sunrise and sunset times, the altitude also gives the midday twilight of a polar night. */
export function getSceneKindForAltitude(skyState: SkyState | null, sunAltitudeDeg: number): SceneKind {
  return getSceneKind(skyState, sunAltitudeDeg > 0, Math.abs(sunAltitudeDeg) <= TWILIGHT_HALF_WIDTH_DEG);
}

function getSceneKind(skyState: SkyState | null, isDay: boolean, isNearSunEvent: boolean): SceneKind {
  if (skyState === "thunderstorm") return "thunderstorm";
  if (!isDay && !isNearSunEvent) return "night";
  if (skyState === "snow") return "snow";
  if (skyState === "overcast" || skyState === "fog" || (skyState && isPrecipitation(skyState)))
    return "overcast";
  return isNearSunEvent ? "twilight" : "day";
}

/** Exact to the minute, unlike an hour's `isDay`. Returns null without sun times. */
function isSunUp(forecast: Forecast, now: Instant): boolean | null {
  const cycle = findCurrentSunCycle(forecast, now);
  if (!cycle) return null;
  return cycle.kind === "regular" ? cycle.sunrise <= now : cycle.kind === "midnightSun";
}

function isTwilight(forecast: Forecast, now: Instant): boolean {
  const day = findDay(forecast, getLocalDate(now, forecast.timezone));
  const cycle = day && getSunCycle(day);
  if (cycle?.kind !== "regular") return false;
  return [cycle.sunrise, cycle.sunset].some((time) => Math.abs(now - time) <= TWILIGHT_HALF_WIDTH_MS);
}
