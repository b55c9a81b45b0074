import { Body, Equator, Horizon, Observer, SearchRiseSet } from "astronomy-engine";
import type { Coordinates, Instant } from "@/types";

/** Covers a whole year, because at a pole the Sun rises and sets once in it. */
const MAX_SEARCH_DAY_COUNT = 370;

const ENGINE_BODIES = {
  sun: Body.Sun,
  moon: Body.Moon,
  mercury: Body.Mercury,
  venus: Body.Venus,
  mars: Body.Mars,
  jupiter: Body.Jupiter,
  saturn: Body.Saturn,
};

const SEARCH_DIRECTIONS = { rise: 1, set: -1 };

export type SolarSystemBodyId = keyof typeof ENGINE_BODIES;

export interface HorizontalPosition {
  /** Above the horizon, with atmospheric refraction. */
  altitudeDeg: number;
  /** Clockwise from true north. */
  azimuthDeg: number;
}

export interface HorizonCrossing {
  direction: keyof typeof SEARCH_DIRECTIONS;
  time: Instant;
}

function createObserver({ lat, lon }: Coordinates): Observer {
  return new Observer(lat, lon, 0);
}

export function computeBodyPosition(
  bodyId: SolarSystemBodyId,
  coordinates: Coordinates,
  time: Instant,
): HorizontalPosition {
  const date = new Date(time);
  const observer = createObserver(coordinates);
  const { ra, dec } = Equator(ENGINE_BODIES[bodyId], date, observer, true, true);
  const { altitude, azimuth } = Horizon(date, observer, ra, dec, "normal");
  return { altitudeDeg: altitude, azimuthDeg: azimuth };
}

/** Returns the first rise or set after `time`, which at a polar place can be months away. */
export function findNextCrossingTime(
  bodyId: SolarSystemBodyId,
  direction: HorizonCrossing["direction"],
  coordinates: Coordinates,
  time: Instant,
): Instant | null {
  const crossing = SearchRiseSet(
    ENGINE_BODIES[bodyId],
    createObserver(coordinates),
    SEARCH_DIRECTIONS[direction],
    new Date(time),
    MAX_SEARCH_DAY_COUNT,
  );
  return crossing && crossing.date.getTime();
}
