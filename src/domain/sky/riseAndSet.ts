import {
  Body,
  Equator,
  EquatorFromVector,
  HelioVector,
  KM_PER_AU,
  MakeTime,
  RotateVector,
  Rotation_EQJ_EQD,
  SiderealTime,
  Vector,
} from "astronomy-engine";
import { pairs, range } from "d3-array";
import type { Coordinates, Instant } from "@/types";
import {
  clampValue,
  DAY_MS,
  HOUR_MS,
  isPresent,
  MINUTE_MS,
  normalizeDegrees,
  RADIANS_PER_DEGREE,
} from "@/utils";
import { getDiscRadiusDeg, type SkyBody } from "./bodies";
import { createObserver, type HorizonCrossing, type TimeInterval } from "./horizon";
import { ENGINE_BODIES, isSolarSystemBodyId, type SolarSystemBodyId } from "./solarSystem";
import { convertToVector, FIXED_BODIES, type FixedBodyId } from "./stars";

const SIDEREAL_DAY_MS = 86_164_091;
const DEGREES_PER_SIDEREAL_HOUR = 15;
const EARTH_RADIUS_AU = 6371 / KM_PER_AU;

/** Refraction lifts a point at this geometric altitude to the horizon. */
const REFRACTED_HORIZON_DEG = -34 / 60;

/** Longer than a day, because the Moon rises later each day. */
const LOOK_AHEAD_MS = 26 * HOUR_MS;
const SAMPLE_INTERVAL_MS = 10 * MINUTE_MS;

/** A whole year, because at a pole the Sun rises and sets once in it. */
const MAX_SEARCH_MS = 370 * DAY_MS;
const MAX_DAILY_SUN_DECLINATION_CHANGE_DEG = 0.42;

interface HeightSample {
  time: Instant;
  /** Above the altitude at which the body rises. */
  heightDeg: number;
}

function getRiseAltitudeDeg(bodyId: SolarSystemBodyId): number {
  return REFRACTED_HORIZON_DEG - getDiscRadiusDeg(bodyId);
}

function computeLocalSiderealDeg(lon: number, time: Instant): number {
  return SiderealTime(new Date(time)) * DEGREES_PER_SIDEREAL_HOUR + lon;
}

/** Returns how far the noon Sun stays below the horizon (`rise`), or the midnight Sun above it (`set`). */
function computePolarGapDeg(
  direction: HorizonCrossing["direction"],
  coordinates: Coordinates,
  time: Instant,
): number {
  const { dec } = Equator(Body.Sun, new Date(time), createObserver(coordinates), true, true);
  const noonAltitudeDeg = 90 - Math.abs(coordinates.lat - dec);
  const midnightAltitudeDeg = Math.abs(coordinates.lat + dec) - 90;
  const riseAltitudeDeg = getRiseAltitudeDeg("sun");
  return direction === "rise" ? riseAltitudeDeg - noonAltitudeDeg : midnightAltitudeDeg - riseAltitudeDeg;
}

/** Advances `start` to two days before the end of polar night or midnight sun. */
function skipPolarDays(
  direction: HorizonCrossing["direction"],
  coordinates: Coordinates,
  start: Instant,
): Instant {
  let time = start;
  let gapDeg = computePolarGapDeg(direction, coordinates, time);
  while (gapDeg > 0) {
    time += Math.ceil(gapDeg / MAX_DAILY_SUN_DECLINATION_CHANGE_DEG) * DAY_MS;
    gapDeg = computePolarGapDeg(direction, coordinates, time);
  }
  return Math.max(start, time - 2 * DAY_MS);
}

/** Returns the first rise or set after `time`, which at a polar place can be months away. */
export function findNextCrossingTime(
  bodyId: SolarSystemBodyId,
  direction: HorizonCrossing["direction"],
  coordinates: Coordinates,
  time: Instant,
): Instant | null {
  const firstStart = bodyId === "sun" ? skipPolarDays(direction, coordinates, time) : time;
  for (let start = firstStart; start < time + MAX_SEARCH_MS; start += DAY_MS) {
    const crossings = listBodyCrossings(bodyId, coordinates, { start, end: start + DAY_MS });
    const crossing = crossings.find((candidate) => candidate.direction === direction);
    if (crossing) return crossing.time;
  }
  return null;
}

/** Leaves out light time and aberration, which triple the cost and move a rise by a few seconds. */
function computeGeocentricVector(bodyId: SolarSystemBodyId, time: Instant): Vector {
  const body = HelioVector(ENGINE_BODIES[bodyId], new Date(time));
  const earth = HelioVector(Body.Earth, body.t);
  return new Vector(body.x - earth.x, body.y - earth.y, body.z - earth.z, body.t);
}

/** Returns a function from time to geometric altitude, which follows a parabola through three exact positions. */
function createAltitudeInterpolator(
  bodyId: SolarSystemBodyId,
  { lat, lon }: Coordinates,
  { start, end }: TimeInterval,
): (time: Instant) => number {
  const precession = Rotation_EQJ_EQD(new Date(start));
  const [first, middle, last] = [start, (start + end) / 2, end].map((time) =>
    RotateVector(precession, computeGeocentricVector(bodyId, time)),
  );
  const distanceAu = middle.Length();
  const startSiderealDeg = computeLocalSiderealDeg(lon, start);
  const latitudeSine = Math.sin(lat * RADIANS_PER_DEGREE);
  const latitudeCosine = Math.cos(lat * RADIANS_PER_DEGREE);

  return (time) => {
    const fraction = (time - start) / (end - start);
    const firstWeight = (1 - fraction) * (1 - 2 * fraction);
    const middleWeight = 4 * fraction * (1 - fraction);
    const lastWeight = fraction * (2 * fraction - 1);
    const x = firstWeight * first.x + middleWeight * middle.x + lastWeight * last.x;
    const y = firstWeight * first.y + middleWeight * middle.y + lastWeight * last.y;
    const z = firstWeight * first.z + middleWeight * middle.z + lastWeight * last.z;

    const siderealAngle = (startSiderealDeg + (360 * (time - start)) / SIDEREAL_DAY_MS) * RADIANS_PER_DEGREE;
    const upwardAu =
      latitudeCosine * (x * Math.cos(siderealAngle) + y * Math.sin(siderealAngle)) + latitudeSine * z;
    return Math.asin(clampValue((upwardAu - EARTH_RADIUS_AU) / distanceAu, -1, 1)) / RADIANS_PER_DEGREE;
  };
}

function findCrossingBetween(before: HeightSample, after: HeightSample): HorizonCrossing | null {
  if (Math.sign(before.heightDeg) === Math.sign(after.heightDeg)) return null;
  const fraction = before.heightDeg / (before.heightDeg - after.heightDeg);
  return {
    direction: after.heightDeg > 0 ? "rise" : "set",
    time: Math.round(before.time + fraction * (after.time - before.time)),
  };
}

/**
 * Lists the rises and sets within an `interval` of about a day. It needs three positions where
 * astronomy-engine's search needs dozens, which for the whole solar system takes longer than a frame.
 */
export function listBodyCrossings(
  bodyId: SolarSystemBodyId,
  coordinates: Coordinates,
  interval: TimeInterval,
): HorizonCrossing[] {
  const computeAltitudeDeg = createAltitudeInterpolator(bodyId, coordinates, interval);
  const riseAltitudeDeg = getRiseAltitudeDeg(bodyId);
  const samples = [...range(interval.start, interval.end, SAMPLE_INTERVAL_MS), interval.end].map((time) => ({
    time,
    heightDeg: computeAltitudeDeg(time) - riseAltitudeDeg,
  }));
  return pairs(samples, findCrossingBetween).filter(isPresent);
}

function listFixedBodyCrossings(
  bodyId: FixedBodyId,
  { lat, lon }: Coordinates,
  time: Instant,
): HorizonCrossing[] {
  const astroTime = MakeTime(new Date(time));
  const vector = convertToVector(FIXED_BODIES[bodyId].point, astroTime);
  const { ra, dec } = EquatorFromVector(RotateVector(Rotation_EQJ_EQD(astroTime), vector));
  const latitude = lat * RADIANS_PER_DEGREE;
  const declination = dec * RADIANS_PER_DEGREE;
  const setHourAngleCosine =
    (Math.sin(REFRACTED_HORIZON_DEG * RADIANS_PER_DEGREE) - Math.sin(latitude) * Math.sin(declination)) /
    (Math.cos(latitude) * Math.cos(declination));
  if (Math.abs(setHourAngleCosine) >= 1) return [];

  const setHourAngleDeg = Math.acos(setHourAngleCosine) / RADIANS_PER_DEGREE;
  const hourAngleDeg = computeLocalSiderealDeg(lon, time) - ra * DEGREES_PER_SIDEREAL_HOUR;
  const getTimeAtHourAngle = (targetDeg: number): Instant =>
    time + Math.round((normalizeDegrees(targetDeg - hourAngleDeg) / 360) * SIDEREAL_DAY_MS);
  const rise: HorizonCrossing = { direction: "rise", time: getTimeAtHourAngle(-setHourAngleDeg) };
  const set: HorizonCrossing = { direction: "set", time: getTimeAtHourAngle(setHourAngleDeg) };
  return rise.time < set.time ? [rise, set] : [set, rise];
}

/**
 * Lists the rise and set of the coming day in order of time, or nothing for a body that does not cross the
 * horizon. In polar night and midnight sun, the Sun's list holds the one crossing that ends it.
 */
export function listNextCrossings(
  { id, visibility }: SkyBody,
  coordinates: Coordinates,
  time: Instant,
): HorizonCrossing[] {
  if (!isSolarSystemBodyId(id)) return listFixedBodyCrossings(id, coordinates, time);
  const crossings = listBodyCrossings(id, coordinates, { start: time, end: time + LOOK_AHEAD_MS });
  if (id !== "sun" || crossings.length > 0) return crossings.slice(0, 2);

  const direction = visibility === "belowHorizon" ? "rise" : "set";
  const crossingTime = findNextCrossingTime("sun", direction, coordinates, time);
  return crossingTime === null ? [] : [{ direction, time: crossingTime }];
}
