import type { Coordinates, Instant } from "@/types";
import { computeBodies, type SkyBody } from "./bodies";
import { computeMoonPhase, type MoonPhase } from "./moonPhase";
import { computeBodyPosition } from "./solarSystem";
import { computeStarField, type StarField } from "./starField";

/** The sky over one position at one instant. */
export interface Sky {
  time: Instant;
  bodies: SkyBody[];
  starField: StarField;
  moonPhase: MoonPhase;
  sunAltitudeDeg: number;
}

export function computeSky(coordinates: Coordinates, time: Instant): Sky {
  return {
    time,
    bodies: computeBodies(coordinates, time),
    starField: computeStarField(coordinates, time),
    moonPhase: computeMoonPhase(coordinates, time),
    sunAltitudeDeg: computeBodyPosition("sun", coordinates, time).altitudeDeg,
  };
}
