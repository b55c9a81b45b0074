import {
  getForegroundPermissionsAsync,
  watchHeadingAsync,
  type LocationHeadingObject,
  type LocationSubscription,
} from "expo-location";
import { Accelerometer, Magnetometer } from "expo-sensors";
import { Platform } from "react-native";
import type { OrientationAdapter, OrientationReading, Vector3 } from "@/types/adapters/orientation";

const UPDATE_INTERVAL_MS = 60;

/** Other negative values are valid: Android adds a western declination without wrapping the sum. */
const UNKNOWN_TRUE_HEADING = -1;

/** On expo-location's scale from 0 (none) to 3 (high). */
const MIN_CALIBRATED_ACCURACY = 2;

/** A device lying face up reports z = −1 on iOS and z = +1 on Android. */
const UP_SIGN = Platform.OS === "ios" ? -1 : 1;

function convertHeading({
  trueHeading,
  magHeading,
  accuracy,
}: LocationHeadingObject): OrientationReading["systemHeading"] {
  if (trueHeading === UNKNOWN_TRUE_HEADING) return null;
  return {
    trueDeg: trueHeading,
    magneticDeg: magHeading,
    needsCalibration: accuracy < MIN_CALIBRATED_ACCURACY,
  };
}

async function watchHeadingIfPermitted(
  listener: (heading: LocationHeadingObject) => void,
): Promise<LocationSubscription | null> {
  return (await getForegroundPermissionsAsync()).granted ? watchHeadingAsync(listener) : null;
}

export function createOrientationAdapter(): OrientationAdapter {
  return {
    hasHeadingSensor: async () => (await Magnetometer.isAvailableAsync()) && Accelerometer.isAvailableAsync(),

    subscribe(listener) {
      let magneticField: Vector3 | null = null;
      let systemHeading: OrientationReading["systemHeading"] = null;

      Magnetometer.setUpdateInterval(UPDATE_INTERVAL_MS);
      Accelerometer.setUpdateInterval(UPDATE_INTERVAL_MS);
      const magnetometer = Magnetometer.addListener((field) => (magneticField = field));
      const accelerometer = Accelerometer.addListener(({ x, y, z, timestamp }) => {
        const up = { x: UP_SIGN * x, y: UP_SIGN * y, z: UP_SIGN * z };
        if (magneticField) listener({ timestampMs: timestamp * 1000, up, magneticField, systemHeading });
      });
      // If the location service fails, readings continue with a null `systemHeading`.
      const headingWatch = watchHeadingIfPermitted(
        (heading) => (systemHeading = convertHeading(heading)),
      ).catch(() => null);

      return () => {
        magnetometer.remove();
        accelerometer.remove();
        void headingWatch.then((subscription) => subscription?.remove());
      };
    },
  };
}
