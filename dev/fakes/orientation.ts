import type { OrientationAdapter, OrientationReading, Vector3 } from "@/types/adapters/orientation";
import { createEmitter, RADIANS_PER_DEGREE } from "@/utils";

/** The Earth's field in southern Europe, in microtesla. */
const NORTHWARD_FIELD = 27;
const DOWNWARD_FIELD = 34;

/** Long enough for the compass's low-pass filter to settle on each pose. */
const POSE_INTERVAL_MS = 5_000;

export interface DevicePose {
  /** Clockwise from true north. */
  headingDeg: number;
  /** 0 is level and face up, 90 upright, and 120 points the rear camera 30° above the horizon. */
  pitchDeg?: number;
  /** Anticlockwise in the plane of the screen: 90 is landscape. */
  rotationDeg?: number;
  /** Positive when magnetic north is east of true north. */
  declinationDeg?: number;
  isLocationDenied?: boolean;
  needsCalibration?: boolean;
}

export interface FakeOrientation extends OrientationAdapter {
  isSensorPresent: boolean;
  getSubscriberCount(): number;
  emitPose(pose: DevicePose): void;
}

/** Builds what ideal sensors report for a device held in a pose. */
export function buildOrientationReading(
  {
    headingDeg,
    pitchDeg = 0,
    rotationDeg = 0,
    declinationDeg = 0,
    isLocationDenied = false,
    needsCalibration = false,
  }: DevicePose,
  timestampMs = 0,
): OrientationReading {
  const magneticDeg = headingDeg - declinationDeg;
  const [heading, pitch, rotation] = [magneticDeg, pitchDeg, rotationDeg].map(
    (degrees) => degrees * RADIANS_PER_DEGREE,
  );

  function convertToDeviceAxes(rightward: number, forward: number, upward: number): Vector3 {
    const topward = forward * Math.cos(pitch) + upward * Math.sin(pitch);
    return {
      x: rightward * Math.cos(rotation) + topward * Math.sin(rotation),
      y: topward * Math.cos(rotation) - rightward * Math.sin(rotation),
      z: upward * Math.cos(pitch) - forward * Math.sin(pitch),
    };
  }

  return {
    timestampMs,
    up: convertToDeviceAxes(0, 0, 1),
    magneticField: convertToDeviceAxes(
      -NORTHWARD_FIELD * Math.sin(heading),
      NORTHWARD_FIELD * Math.cos(heading),
      -DOWNWARD_FIELD,
    ),
    systemHeading: isLocationDenied ? null : { trueDeg: headingDeg, magneticDeg, needsCalibration },
  };
}

export function createFakeOrientation(): FakeOrientation {
  const readings = createEmitter<OrientationReading>();
  let subscriberCount = 0;
  let timestampMs = 0;
  const orientation: FakeOrientation = {
    isSensorPresent: true,
    hasHeadingSensor: async () => orientation.isSensorPresent,
    getSubscriberCount: () => subscriberCount,
    subscribe(listener) {
      const unsubscribe = readings.subscribe(listener);
      subscriberCount++;
      return () => {
        unsubscribe();
        subscriberCount--;
      };
    },
    emitPose(pose) {
      timestampMs += POSE_INTERVAL_MS;
      readings.emit(buildOrientationReading(pose, timestampMs));
    },
  };
  return orientation;
}
