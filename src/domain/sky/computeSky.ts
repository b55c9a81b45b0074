import type { Coordinates, Instant } from "@/types";
import { computeBodies, type SkyBody } from "./bodies";
import { computeMoonPhase, type MoonPhase } from "./moonPhase";
import { computeBodyPosition } from "./solarSystem";

/** The sky over one position at one instant. */
export interface Sky {
  coordinates: Coordinates;
  time: Instant;
  bodies: SkyBody[];
  moonPhase: MoonPhase;
  sunAltitudeDeg: number;
}

export function computeSky(coordinates: Coordinates, time: Instant): Sky {
  return {
    coordinates,
    time,
    bodies: computeBodies(coordinates, time),
    moonPhase: computeMoonPhase(coordinates, time),
    sunAltitudeDeg: computeBodyPosition("sun", coordinates, time).altitudeDeg,
  };
}
