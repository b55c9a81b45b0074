import {
  HorizonFromVector,
  MakeTime,
  RotateVector,
  Rotation_EQJ_HOR,
  Spherical,
  VectorFromSphere,
  type AstroTime,
  type Vector,
} from "astronomy-engine";
import type { Coordinates, Instant } from "@/types";
import { createObserver, type HorizontalPosition } from "./horizon";
import catalogue from "./starCatalogue.generated.json";

export const NAMED_STARS = catalogue.namedStars;

/** The named stars and constellations, whose celestial coordinates are fixed. */
export const FIXED_BODIES = { ...catalogue.namedStars, ...catalogue.constellations };

export type FixedBodyId = keyof typeof FIXED_BODIES;

/** J2000 right ascension and declination, in degrees. */
type CataloguePoint = number[];

export function isNamedStarId(id: string): id is keyof typeof NAMED_STARS {
  return id in NAMED_STARS;
}

export function convertToVector(point: CataloguePoint, time: AstroTime): Vector {
  return VectorFromSphere(new Spherical(point[1], point[0], 1), time);
}

/** One rotation matrix, which includes precession, serves every named star and constellation. */
export function createPositionConverter(
  coordinates: Coordinates,
  time: Instant,
): (point: CataloguePoint) => HorizontalPosition {
  const astroTime = MakeTime(new Date(time));
  const rotation = Rotation_EQJ_HOR(astroTime, createObserver(coordinates));
  return (point) => {
    const { lat, lon } = HorizonFromVector(
      RotateVector(rotation, convertToVector(point, astroTime)),
      "normal",
    );
    return { altitudeDeg: lat, azimuthDeg: lon };
  };
}
