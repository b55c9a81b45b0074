import type { OrientationReading, Vector3 } from "@/types/adapters/orientation";
import { normalizeDegrees, RADIANS_PER_DEGREE } from "@/utils";

const SMOOTHING_TIME_CONSTANT_MS = 150;

/** Below this tilt from level, gravity does not tell which edge of the device is at the top. */
const MIN_EDGE_DETECTION_TILT_DEG = 10;

const RIGHT_AXIS: Vector3 = { x: 1, y: 0, z: 0 };
const REAR_AXIS: Vector3 = { x: 0, y: 0, z: -1 };

/** Where the person who holds the device is looking. */
export interface Attitude {
  /** Clockwise from true north, or from magnetic north when the reading has no system heading. */
  headingDeg: number;
  /** The altitude at which the rear camera points, and 0 until it points above the horizon. */
  altitudeDeg: number;
}

function computeDotProduct(a: Vector3, b: Vector3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

function computeCrossProduct(a: Vector3, b: Vector3): Vector3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

function normalizeVector({ x, y, z }: Vector3): Vector3 | null {
  const length = Math.hypot(x, y, z);
  return length > 0 ? { x: x / length, y: y / length, z: z / length } : null;
}

function interpolateVectors(from: Vector3, to: Vector3, weight: number): Vector3 {
  return {
    x: from.x + (to.x - from.x) * weight,
    y: from.y + (to.y - from.y) * weight,
    z: from.z + (to.z - from.z) * weight,
  };
}

/** A low-pass filter. It works on vectors, which unlike angles have no discontinuity at north. */
export function smoothReading(previous: OrientationReading, next: OrientationReading): OrientationReading {
  const weight = 1 - Math.exp((previous.timestampMs - next.timestampMs) / SMOOTHING_TIME_CONSTANT_MS);
  return {
    ...next,
    up: interpolateVectors(previous.up, next.up, weight),
    magneticField: interpolateVectors(previous.magneticField, next.magneticField, weight),
  };
}

/** Returns the device axis that points to the user's right, given that the highest edge is the top. */
function detectRightAxis(up: Vector3): Vector3 | null {
  if (up.z > Math.cos(MIN_EDGE_DETECTION_TILT_DEG * RADIANS_PER_DEGREE)) return null;
  return Math.abs(up.y) >= Math.abs(up.x)
    ? { x: Math.sign(up.y), y: 0, z: 0 }
    : { x: 0, y: -Math.sign(up.x), z: 0 };
}

/**
 * Computes a heading that holds at any tilt. The system's heading follows the top edge, which points backwards
 * once the device is raised to the sky, so only its difference between true and magnetic north is used.
 *
 * Returns null without a magnetic field, and for a level device whose top edge is unknown: only when
 * `isPortraitPhone` are the screen's axes certain to be the sensors'.
 */
export function computeAttitude(reading: OrientationReading, isPortraitPhone: boolean): Attitude | null {
  const up = normalizeVector(reading.up);
  const east = normalizeVector(computeCrossProduct(reading.magneticField, reading.up));
  if (!up || !east) return null;

  const north = computeCrossProduct(up, east);
  const { systemHeading } = reading;
  const declinationDeg = systemHeading ? systemHeading.trueDeg - systemHeading.magneticDeg : 0;
  const computeAzimuthDeg = (axis: Vector3): number =>
    Math.atan2(computeDotProduct(axis, east), computeDotProduct(axis, north)) / RADIANS_PER_DEGREE +
    declinationDeg;

  // The two cases agree for an upright device, so the heading does not jump between them.
  if (up.z < 0) {
    return {
      headingDeg: normalizeDegrees(computeAzimuthDeg(REAR_AXIS)),
      altitudeDeg: Math.asin(-up.z) / RADIANS_PER_DEGREE,
    };
  }
  const isOnSide = Math.abs(up.x) > Math.SQRT1_2;
  const rightAxis = isPortraitPhone && !isOnSide ? RIGHT_AXIS : detectRightAxis(up);
  return rightAxis && { headingDeg: normalizeDegrees(computeAzimuthDeg(rightAxis) - 90), altitudeDeg: 0 };
}
