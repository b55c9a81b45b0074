import { geoDistance } from "d3-geo";
import { normalizeDegrees, RADIANS_PER_DEGREE } from "@/utils";
import type { Attitude } from "./attitude";
import type { SkyBody } from "./bodies";

/** About the error of a phone's compass. */
export const AIM_TOLERANCE_DEG = 7.5;
const STEP_DEG = 5;

type Target = Pick<SkyBody, "id" | "altitudeDeg" | "azimuthDeg" | "visibility">;

/** Each angle is a multiple of `STEP_DEG`, and 0 within `AIM_TOLERANCE_DEG`. */
export interface Guidance {
  /** Positive to the right. */
  turnDeg: number;
  /** Positive upwards. Null unless `canBeLookedAt` holds. */
  tiltDeg: number | null;
}

/** Returns the shorter rotation from `fromDeg` to `toDeg`, from −180 up to 180 and positive clockwise. */
export function computeTurnDeg(fromDeg: number, toDeg: number): number {
  return normalizeDegrees(toDeg - fromDeg + 180) - 180;
}

/** The app never tells anyone to look at the Sun, or at an invisible body, which by day can be next to it. */
export function canBeLookedAt({ id, visibility }: Target): boolean {
  return id !== "sun" && visibility === "visible";
}

function quantizeAngle(angleDeg: number): number {
  return Math.abs(angleDeg) <= AIM_TOLERANCE_DEG ? 0 : Math.round(angleDeg / STEP_DEG) * STEP_DEG;
}

export function computeGuidance(attitude: Attitude, target: Target): Guidance {
  const turnDeg = quantizeAngle(computeTurnDeg(attitude.headingDeg, target.azimuthDeg));
  if (!canBeLookedAt(target)) return { turnDeg, tiltDeg: null };

  // Near the zenith, two directions are close together even when their azimuths are far apart.
  const separationDeg =
    geoDistance([attitude.headingDeg, attitude.altitudeDeg], [target.azimuthDeg, target.altitudeDeg]) /
    RADIANS_PER_DEGREE;
  if (separationDeg <= AIM_TOLERANCE_DEG) return { turnDeg: 0, tiltDeg: 0 };
  return { turnDeg, tiltDeg: quantizeAngle(target.altitudeDeg - attitude.altitudeDeg) };
}

export function isOnTarget({ turnDeg, tiltDeg }: Guidance): boolean {
  return turnDeg === 0 && (tiltDeg === 0 || tiltDeg === null);
}
