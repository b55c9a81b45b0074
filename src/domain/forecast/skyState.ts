import { greatest, mean, sum } from "d3-array";
import type { Forecast, ForecastDay, ForecastHour, SkyState } from "@/types";
import { isPresent } from "@/utils";
import { listHoursOfDates } from "./selectors";

/** WMO codes by state, from the least to the most severe. */
const WEATHER_CODES: [SkyState, number[]][] = [
  ["clear", [0]],
  ["mostlyClear", [1]],
  ["partlyCloudy", [2]],
  ["overcast", [3]],
  ["fog", [45, 48]],
  ["drizzle", [51, 53, 55]],
  ["showers", [80, 81]],
  ["rain", [61, 63]],
  ["heavyRain", [65, 82]],
  ["snow", [71, 73, 75, 77, 85, 86]],
  ["freezingRain", [56, 57, 66, 67]],
  ["thunderstorm", [95, 96, 97, 99]],
];
const STATES_BY_SEVERITY = WEATHER_CODES.map(([state]) => state);
const CLOUD_STATES = STATES_BY_SEVERITY.slice(0, 4);

/** Precipitation names a period when it lasts this many hours or reaches this amount. */
const MIN_WET_HOUR_COUNT = 3;
const MIN_WET_AMOUNT_MM = 1;

export function getSkyState({
  weatherCode,
  precipMm,
}: Pick<ForecastHour, "weatherCode" | "precipMm">): SkyState | null {
  const state = WEATHER_CODES.find(([, codes]) => codes.some((code) => code === weatherCode))?.[0] ?? null;
  // The provider can report a thunderstorm for unstable air in which nothing falls.
  return state === "thunderstorm" && precipMm === 0 ? "partlyCloudy" : state;
}

export function isPrecipitation(state: SkyState): boolean {
  return STATES_BY_SEVERITY.indexOf(state) >= STATES_BY_SEVERITY.indexOf("drizzle");
}

/** Summarises several hours: lasting precipitation if there is any, else the mean daylight sky. */
export function getPeriodSkyState(hours: ForecastHour[]): SkyState | null {
  const wetStates = hours.map(getSkyState).filter(isPresent).filter(isPrecipitation);
  const severestState = greatest(wetStates, (state: SkyState) => STATES_BY_SEVERITY.indexOf(state));
  const isWet =
    wetStates.length >= MIN_WET_HOUR_COUNT || sum(hours, (hour) => hour.precipMm) >= MIN_WET_AMOUNT_MM;
  if (severestState && isWet) return severestState;

  const daylightHours = hours.filter((hour) => hour.isDay);
  const states = (daylightHours.length > 0 ? daylightHours : hours).map(getSkyState).filter(isPresent);
  if (states.filter((state) => state === "fog").length > states.length / 2) return "fog";
  const cloudLevel = mean(states, (state) =>
    CLOUD_STATES.indexOf(CLOUD_STATES.includes(state) ? state : "overcast"),
  );
  return cloudLevel === undefined ? null : CLOUD_STATES[Math.round(cloudLevel)];
}

/** Prefers the hours, because the provider's daily code is the worst hour: one foggy dawn would name the day. */
export function getDaySkyState(forecast: Forecast, day: ForecastDay): SkyState | null {
  return getPeriodSkyState(listHoursOfDates(forecast, day.date)) ?? getSkyState(day);
}
