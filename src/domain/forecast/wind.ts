import { normalizeDegrees } from "@/utils";

/** Weather services give the direction that wind comes from. An arrow needs the one that it blows to. */
export function getDownwindBearing(windDirectionDeg: number): number {
  return normalizeDegrees(windDirectionDeg + 180);
}
