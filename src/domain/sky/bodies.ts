import { sort } from "d3-array";
import { scaleLinear } from "d3-scale";
import type { Coordinates, Instant } from "@/types";
import type { HorizontalPosition } from "./horizon";
import {
  computeBodyMagnitude,
  computeBodyPosition,
  isSolarSystemBodyId,
  PLANET_IDS,
  type SolarSystemBodyId,
} from "./solarSystem";
import { createPositionConverter, FIXED_BODIES, isNamedStarId, type FixedBodyId } from "./stars";

const SUN_AND_MOON_RADIUS_DEG = 0.265;

/** Haze and buildings usually hide a star below this altitude. */
const MIN_HIGHLIGHT_ALTITUDE_DEG = 10;

const BODY_KINDS = ["sunOrMoon", "planet", "star", "constellation"] as const;

export type BodyKind = (typeof BODY_KINDS)[number];
export type BodyId = SolarSystemBodyId | FixedBodyId;

const HIGHLIGHT_COUNTS: Record<BodyKind, number> = {
  sunOrMoon: Infinity,
  planet: Infinity,
  star: 3,
  constellation: 2,
};

export const BODY_IDS: BodyId[] = [
  "sun",
  "moon",
  ...PLANET_IDS,
  ...(Object.keys(FIXED_BODIES) as FixedBodyId[]),
];

export interface SkyBody extends HorizontalPosition {
  id: BodyId;
  kind: BodyKind;
  magnitude: number;
  /** Ignores clouds. */
  visibility: "visible" | "belowHorizon" | "skyTooBright";
}

/** Maps the Sun's altitude in degrees to the faintest magnitude that the naked eye sees. */
export const getLimitingMagnitude: (sunAltitudeDeg: number) => number = scaleLinear(
  [-18, -12, -6, -3, -1, 0],
  [6, 4, 1, -1.5, -4, -7],
).clamp(true);

function getBodyKind(id: BodyId): BodyKind {
  if (id === "sun" || id === "moon") return "sunOrMoon";
  if (isSolarSystemBodyId(id)) return "planet";
  return isNamedStarId(id) ? "star" : "constellation";
}

/** A body rises with its upper limb, while its centre is still this far below the horizon. */
export function getDiscRadiusDeg(id: BodyId): number {
  return getBodyKind(id) === "sunOrMoon" ? SUN_AND_MOON_RADIUS_DEG : 0;
}

export function isAboveHorizon(id: BodyId, { altitudeDeg }: HorizontalPosition): boolean {
  return altitudeDeg + getDiscRadiusDeg(id) > 0;
}

/** Computes the bodies of `bodyIds`, ordered by kind and then from the brightest to the faintest. */
export function computeBodies(
  coordinates: Coordinates,
  time: Instant,
  bodyIds: readonly BodyId[] = BODY_IDS,
): SkyBody[] {
  const limitingMagnitude = getLimitingMagnitude(computeBodyPosition("sun", coordinates, time).altitudeDeg);
  const convertToPosition = createPositionConverter(coordinates, time);

  function computeBody(id: BodyId): SkyBody {
    const { position, magnitude } = isSolarSystemBodyId(id)
      ? { position: computeBodyPosition(id, coordinates, time), magnitude: computeBodyMagnitude(id, time) }
      : { position: convertToPosition(FIXED_BODIES[id].point), magnitude: FIXED_BODIES[id].magnitude };
    const body = { id, kind: getBodyKind(id), magnitude, ...position };
    if (!isAboveHorizon(id, position)) return { ...body, visibility: "belowHorizon" };
    return { ...body, visibility: magnitude <= limitingMagnitude ? "visible" : "skyTooBright" };
  }

  return bodyIds
    .map(computeBody)
    .sort(
      (first, second) =>
        BODY_KINDS.indexOf(first.kind) - BODY_KINDS.indexOf(second.kind) ||
        first.magnitude - second.magnitude,
    );
}

export function isVisible({ visibility }: SkyBody): boolean {
  return visibility === "visible";
}

/** Shortens the result of `computeBodies` to the solar system and the best stars and constellations. */
export function selectHighlights(bodies: SkyBody[]): SkyBody[] {
  const rankedBodies = sort(bodies, ({ altitudeDeg }) => altitudeDeg < MIN_HIGHLIGHT_ALTITUDE_DEG);
  return BODY_KINDS.flatMap((kind) =>
    rankedBodies.filter((body) => body.kind === kind).slice(0, HIGHLIGHT_COUNTS[kind]),
  );
}
