import type { Measurement } from "@/types";

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Rounds half away from zero, and never returns −0. */
export function roundTo(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return (Math.sign(value) * Math.round(Math.abs(value) * factor)) / factor + 0;
}

export function isPresent<T>(value: T | null | undefined): value is T {
  return value !== null && value !== undefined;
}

/** Returns `minuend − subtrahend`, or null when either is missing. */
export function subtractMeasurements(
  minuend: Measurement | undefined,
  subtrahend: Measurement | undefined,
): Measurement {
  return isPresent(minuend) && isPresent(subtrahend) ? minuend - subtrahend : null;
}
