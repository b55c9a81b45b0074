import { Observer } from "astronomy-engine";
import type { Coordinates, Instant } from "@/types";

export interface HorizontalPosition {
  /** Above the horizon, with atmospheric refraction. */
  altitudeDeg: number;
  /** Clockwise from true north. */
  azimuthDeg: number;
}

export interface HorizonCrossing {
  direction: "rise" | "set";
  time: Instant;
}

export interface TimeInterval {
  start: Instant;
  end: Instant;
}

/** The values that astronomy-engine's searches take as `direction`. */
export const SEARCH_DIRECTIONS = { rise: 1, set: -1 };

export function createObserver({ lat, lon }: Coordinates): Observer {
  return new Observer(lat, lon, 0);
}
