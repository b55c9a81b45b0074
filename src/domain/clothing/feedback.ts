import { MAX_COMFORT_OFFSET_C } from "@/types";
import { clampValue } from "@/utils";

export const VERDICTS = ["tooCold", "right", "tooWarm"] as const;
export const COMFORT_STEP_C = 0.5;

export type Verdict = (typeof VERDICTS)[number];

const OFFSET_CHANGES_C: Record<Verdict, number> = {
  tooCold: COMFORT_STEP_C,
  right: 0,
  tooWarm: -COMFORT_STEP_C,
};

export function shiftComfortOffset(comfortOffsetC: number, changeC: number): number {
  return clampValue(comfortOffsetC + changeC, -MAX_COMFORT_OFFSET_C, MAX_COMFORT_OFFSET_C);
}

/** Returns the comfort offset after `verdict`. */
export function applyVerdict(comfortOffsetC: number, verdict: Verdict): number {
  return shiftComfortOffset(comfortOffsetC, OFFSET_CHANGES_C[verdict]);
}
