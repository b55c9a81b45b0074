import type { Measurement } from "@/types";
import { isPresent, roundTo } from "@/utils";

/** Converts a national service's wind speed to the stored km/h. */
export function convertWindSpeed(metresPerSecond: Measurement | undefined): Measurement {
  return isPresent(metresPerSecond) ? roundTo(metresPerSecond * 3.6, 1) : null;
}
