import { Body, Refraction, SearchAltitude } from "astronomy-engine";
import { least, mean, pairs } from "d3-array";
import type { Coordinates, Forecast, ForecastHour, Instant } from "@/types";
import { clampValue, DAY_MS, HOUR_MS, MINUTE_MS } from "@/utils";
import { listHoursBetween } from "../forecast";
import { computeBodies, getLimitingMagnitude, isAboveHorizon, isVisible, type BodyId } from "./bodies";
import { createObserver, SEARCH_DIRECTIONS, type HorizonCrossing, type TimeInterval } from "./horizon";
import { listBodyCrossings } from "./riseAndSet";
import { computeBodyMagnitude, computeBodyPosition, PLANET_IDS, type SolarSystemBodyId } from "./solarSystem";

/** The end of civil twilight, when the brightest stars appear. */
const DUSK_SUN_ALTITUDE_DEG = -6;

/** A body that is up for less time than this stays in the haze of the horizon. */
const MIN_VIEWING_DURATION_MS = 30 * MINUTE_MS;

const MAX_CLEAR_COVER_PERCENT = 25;
const MIN_CLOUDY_COVER_PERCENT = 75;

export interface ViewingWindow extends TimeInterval {
  bodyId: SolarSystemBodyId;
}

interface CloudOutlook {
  category: "clear" | "partlyCloudy" | "cloudy";
  clearestTime: Instant;
}

interface PlanetHighlight {
  period: "now" | "afterDark";
  planetIds: BodyId[];
}

function findTwilightTime(
  direction: HorizonCrossing["direction"],
  coordinates: Coordinates,
  time: Instant,
): Instant | null {
  const observer = createObserver(coordinates);
  const crossing = SearchAltitude(
    Body.Sun,
    observer,
    SEARCH_DIRECTIONS[direction],
    new Date(time),
    1,
    DUSK_SUN_ALTITUDE_DEG,
  );
  return crossing && crossing.date.getTime();
}

/**
 * Returns the coming night from dusk to dawn, or what is left of it from `now`. It is null when no dusk
 * comes within a day, and lasts a day when no dawn does.
 */
export function findNight(coordinates: Coordinates, now: Instant): TimeInterval | null {
  const dusk = findTwilightTime("set", coordinates, now);
  const dawn = findTwilightTime("rise", coordinates, now);
  if (dawn !== null && (dusk === null || dawn < dusk)) return { start: now, end: dawn };
  if (dusk !== null)
    return { start: dusk, end: dawn ?? findTwilightTime("rise", coordinates, dusk) ?? dusk + DAY_MS };

  const apparentDuskAltitudeDeg = DUSK_SUN_ALTITUDE_DEG + Refraction("normal", DUSK_SUN_ALTITUDE_DEG);
  const isDark = computeBodyPosition("sun", coordinates, now).altitudeDeg < apparentDuskAltitudeDeg;
  return isDark ? { start: now, end: now + DAY_MS } : null;
}

function getMidpoint({ start, end }: TimeInterval): Instant {
  return (start + end) / 2;
}

/** The time that represents the evening's sky: the first whole hour that is at least an hour after dusk. */
export function getEveningTime(night: TimeInterval): Instant {
  return Math.min(Math.ceil(night.start / HOUR_MS + 1) * HOUR_MS, getMidpoint(night));
}

/** Lists when the Moon and each planet are up during `night`, in order of appearance. */
export function listViewingWindows(coordinates: Coordinates, night: TimeInterval): ViewingWindow[] {
  function splitAtCrossings(bodyId: SolarSystemBodyId): ViewingWindow[] {
    const crossings = listBodyCrossings(bodyId, coordinates, night);
    const boundaries = [night.start, ...crossings.map(({ time }) => time), night.end];
    return pairs(boundaries, (start, end) => ({ bodyId, start, end }));
  }

  function isViewable({ bodyId, ...interval }: ViewingWindow): boolean {
    const time = getMidpoint(interval);
    return (
      interval.end - interval.start >= Math.min(MIN_VIEWING_DURATION_MS, night.end - night.start) &&
      isAboveHorizon(bodyId, computeBodyPosition(bodyId, coordinates, time)) &&
      computeBodyMagnitude(bodyId, time) <=
        getLimitingMagnitude(computeBodyPosition("sun", coordinates, time).altitudeDeg)
    );
  }

  return (["moon", ...PLANET_IDS] as const)
    .flatMap(splitAtCrossings)
    .filter(isViewable)
    .sort((first, second) => first.start - second.start || first.end - second.end);
}

/** Returns null when the forecast has cloud cover for less than half of `night`. */
export function getCloudOutlook(forecast: Forecast, night: TimeInterval): CloudOutlook | null {
  const hours = listHoursBetween(forecast, night.start - HOUR_MS / 2, night.end + HOUR_MS / 2).filter(
    (hour) => hour.cloudCoverPercent !== null,
  );
  const coverPercent = mean(hours, (hour) => hour.cloudCoverPercent);
  const clearestHour = least(hours, (hour: ForecastHour) => hour.cloudCoverPercent);
  if (coverPercent === undefined || !clearestHour || hours.length * HOUR_MS < (night.end - night.start) / 2)
    return null;

  const clearestTime = clampValue(clearestHour.time, night.start, night.end);
  if (coverPercent <= MAX_CLEAR_COVER_PERCENT) return { category: "clear", clearestTime };
  return { category: coverPercent < MIN_CLOUDY_COVER_PERCENT ? "partlyCloudy" : "cloudy", clearestTime };
}

/** Returns the planets that are visible now or, before dusk, those of the evening. Null when there are none. */
export function findPlanetHighlight(coordinates: Coordinates, now: Instant): PlanetHighlight | null {
  function findHighlight(period: PlanetHighlight["period"], time: Instant): PlanetHighlight | null {
    const planets = computeBodies(coordinates, time, PLANET_IDS).filter(isVisible);
    return planets.length > 0 ? { period, planetIds: planets.map(({ id }) => id) } : null;
  }

  const currentHighlight = findHighlight("now", now);
  if (currentHighlight) return currentHighlight;
  const night = findNight(coordinates, now);
  return night && night.start > now ? findHighlight("afterDark", getEveningTime(night)) : null;
}
