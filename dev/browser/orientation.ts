import type { OrientationAdapter } from "@/types/adapters/orientation";
import { clampValue } from "@/utils";
import { getDevState } from "../devState";
import { buildOrientationReading } from "../fakes/orientation";

const UPDATE_INTERVAL_MS = 60;
const KEY_STEP_DEG = 10;
const MAX_PITCH_DEG = 170;

/** A simulated phone: the left and right arrow keys turn it, and the up and down keys tilt it. */
export function createBrowserOrientation(): OrientationAdapter {
  const pose = { headingDeg: 130, pitchDeg: 80 };

  function handleKeyDown({ key }: KeyboardEvent): void {
    if (key === "ArrowLeft") pose.headingDeg -= KEY_STEP_DEG;
    if (key === "ArrowRight") pose.headingDeg += KEY_STEP_DEG;
    if (key === "ArrowUp") pose.pitchDeg += KEY_STEP_DEG;
    if (key === "ArrowDown") pose.pitchDeg -= KEY_STEP_DEG;
    pose.pitchDeg = clampValue(pose.pitchDeg, 0, MAX_PITCH_DEG);
  }

  return {
    hasHeadingSensor: async () => getDevState().hasHeadingSensor,
    subscribe(listener) {
      const timer = setInterval(() => {
        const { isLocationDenied } = getDevState();
        listener(buildOrientationReading({ ...pose, isLocationDenied }, performance.now()));
      }, UPDATE_INTERVAL_MS);
      window.addEventListener("keydown", handleKeyDown);
      return () => {
        clearInterval(timer);
        window.removeEventListener("keydown", handleKeyDown);
      };
    },
  };
}
