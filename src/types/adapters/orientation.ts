import type { Unsubscribe } from "../common";

/** In the device's axes: x to the right edge, y to the top edge and z out of the screen. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export interface OrientationReading {
  /** On the sensor's monotonic clock. */
  timestampMs: number;
  /** Points away from the ground. */
  up: Vector3;
  magneticField: Vector3;
  /** The location service's heading. Null without the location permission or a position. */
  systemHeading: { trueDeg: number; magneticDeg: number; needsCalibration: boolean } | null;
}

export interface OrientationAdapter {
  hasHeadingSensor(): Promise<boolean>;
  /** The sensors run until the subscription ends. */
  subscribe(listener: (reading: OrientationReading) => void): Unsubscribe;
}
