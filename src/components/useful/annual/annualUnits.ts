import type { Localization, Phrase } from "@/i18n";
import { clampValue, HOUR_MS, roundTo } from "@/utils";

export type AnnualUnit = "temperature" | "rain" | "snow" | "wind" | "percent" | "hours" | "days";

const MEAN_UNITS: AnnualUnit[] = ["temperature", "wind", "percent"];
const MAX_DECIMAL_COUNT = 3;

/** Hours and days are not quantities of the unit settings. */
export function isQuantity(unit: AnnualUnit): unit is Exclude<AnnualUnit, "hours" | "days"> {
  return unit !== "hours" && unit !== "days";
}

/** Converts a total or a difference to the user's unit. */
export function convertAmount(unit: AnnualUnit, amount: number, { convertValue }: Localization): number {
  if (!isQuantity(unit)) return amount;
  return convertValue(unit === "temperature" ? "temperatureDifference" : unit, amount);
}

export function describeAnnualValue(
  unit: AnnualUnit,
  value: number,
  { t, buildPhrase }: Localization,
  decimalCount = MEAN_UNITS.includes(unit) ? 1 : undefined,
): Phrase {
  return buildPhrase((formatter) => {
    if (unit === "hours") return formatter.formatDuration(Math.round(value) * HOUR_MS);
    if (unit !== "days") return formatter.formatQuantity(unit, value, { decimalCount });
    // An average below one day would otherwise read as none.
    const dayDecimalCount = decimalCount ?? Number(value > 0 && value < 1);
    return t("useful.annual.days", {
      count: roundTo(value, dayDecimalCount),
      value: formatter.formatNumber(value, { decimalCount: dayDecimalCount }),
    });
  });
}

/** Formats the size of `change` to two significant digits, so that a small trend never reads as zero. */
export function describeChangeSize(unit: AnnualUnit, change: number, localization: Localization): Phrase {
  const size = Math.abs(change);
  const exponent = Math.floor(Math.log10(convertAmount(unit, size, localization)));
  const decimalCount = clampValue(1 - exponent, 0, MAX_DECIMAL_COUNT);
  return unit === "temperature"
    ? localization.buildPhrase((formatter) => formatter.formatTemperatureDifference(size, { decimalCount }))
    : describeAnnualValue(unit, size, localization, decimalCount);
}
