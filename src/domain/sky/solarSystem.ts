import { Body, Equator, Horizon, Illumination } from "astronomy-engine";
import type { Coordinates, Instant } from "@/types";
import { createObserver, type HorizontalPosition } from "./horizon";

export const ENGINE_BODIES = {
  sun: Body.Sun,
  moon: Body.Moon,
  mercury: Body.Mercury,
  venus: Body.Venus,
  mars: Body.Mars,
  jupiter: Body.Jupiter,
  saturn: Body.Saturn,
};

/** The planets that the naked eye can see. */
export const PLANET_IDS = ["mercury", "venus", "mars", "jupiter", "saturn"] as const;

export type SolarSystemBodyId = keyof typeof ENGINE_BODIES;

export function isSolarSystemBodyId(id: string): id is SolarSystemBodyId {
  return id in ENGINE_BODIES;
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

export function computeBodyMagnitude(bodyId: SolarSystemBodyId, time: Instant): number {
  return Illumination(ENGINE_BODIES[bodyId], new Date(time)).mag;
}
