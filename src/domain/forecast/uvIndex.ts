import type { ForecastHour } from "@/types";

/** The start of the WHO's last category. */
export const EXTREME_UV_INDEX = 11;

type UvLevel = "low" | "moderate" | "high" | "veryHigh" | "extreme";

/** Returns the WHO category of the rounded index, which is the number that the user sees. */
export function getUvLevel(uvIndex: number): UvLevel {
  const roundedIndex = Math.round(uvIndex);
  if (roundedIndex < 3) return "low";
  if (roundedIndex < 6) return "moderate";
  if (roundedIndex < 8) return "high";
  return roundedIndex < EXTREME_UV_INDEX ? "veryHigh" : "extreme";
}

export function needsSunProtection({ uvIndex }: ForecastHour): boolean {
  return uvIndex !== null && getUvLevel(uvIndex) !== "low";
}
