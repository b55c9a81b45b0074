import type { Measurement, Units } from "@/types";
import { isPresent, roundTo } from "@/utils";
import { convertQuantity } from "../units";

export type DifferenceDirection = "warmer" | "cooler" | "same";

/** Returns `minuendC − subtrahendC` in °C, after rounding each to the whole degrees that the user sees. */
export function subtractDisplayedTemperatures(
  minuendC: Measurement | undefined,
  subtrahendC: Measurement | undefined,
  units: Units,
): Measurement {
  if (!isPresent(minuendC) || !isPresent(subtrahendC)) return null;
  const roundInUserUnit = (valueC: number): number =>
    roundTo(convertQuantity("temperature", valueC, units).value, 0);
  const degreesPerCelsius = convertQuantity("temperatureDifference", 1, units).value;
  return (roundInUserUnit(minuendC) - roundInUserUnit(subtrahendC)) / degreesPerCelsius;
}

/** A difference that rounds to 0 in the user's unit is "same". */
export function getDifferenceDirection(differenceC: number, units: Units): DifferenceDirection {
  const shownDifference = roundTo(convertQuantity("temperatureDifference", differenceC, units).value, 0);
  if (shownDifference === 0) return "same";
  return shownDifference > 0 ? "warmer" : "cooler";
}
