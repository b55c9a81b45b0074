import type { Forecast, ForecastHour, Instant, SceneKind, SkyState } from "@/types";
import { getLocalDate, HOUR_MS, isPresent, isStale, MINUTE_MS } from "@/utils";
import { findDay, findHour } from "./selectors";
import { getSkyState, isPrecipitation } from "./skyState";

const TWILIGHT_HALF_WIDTH_MS = 40 * MINUTE_MS;
const SECONDS_PER_DAY = 86_400;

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
  return {
    ...conditions,
    skyState,
    sceneKind: getSceneKind(skyState, conditions.isDay, isTwilight(forecast, now)),
  };
}

function getSceneKind(skyState: SkyState | null, isDay: boolean, isNearSunEvent: boolean): SceneKind {
  if (skyState === "thunderstorm") return "thunderstorm";
  if (!isDay && !isNearSunEvent) return "night";
  if (skyState === "snow") return "snow";
  if (skyState === "overcast" || skyState === "fog" || (skyState && isPrecipitation(skyState)))
    return "overcast";
  return isNearSunEvent ? "twilight" : "day";
}

function isTwilight(forecast: Forecast, now: Instant): boolean {
  const day = findDay(forecast, getLocalDate(now, forecast.timezone));
  // In polar night and midnight sun the provider reports midnight as both sunrise and sunset.
  if (!day?.daylightSeconds || day.daylightSeconds >= SECONDS_PER_DAY) return false;
  return [day.sunrise, day.sunset].some(
    (time) => time !== null && Math.abs(now - time) <= TWILIGHT_HALF_WIDTH_MS,
  );
}
