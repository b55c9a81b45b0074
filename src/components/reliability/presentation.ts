import type { Formatter, TranslationValues } from "@/i18n";
import { colors } from "@/theme";
import type { CalibratedValue, ReferenceStation } from "@/types/reliability";

export const VARIABLE_STYLES = {
  tMax: { color: colors.coral, labelKey: "common.high" },
  tMin: { color: colors.blue, labelKey: "common.low" },
} as const;

/** Names the catalogue variant for values from `station`, or from ERA5 without one. */
export function getSourceKey(station: ReferenceStation | null): "measured" | "estimated" {
  return station ? "measured" : "estimated";
}

export function formatErrorSize(formatter: Formatter, errorC: number | undefined): string {
  return formatter.formatTemperatureDifference(errorC === undefined ? null : Math.abs(errorC), {
    decimalCount: 1,
  });
}

export function formatCalibratedValue(
  formatter: Formatter,
  { value, lower, upper }: CalibratedValue,
): TranslationValues {
  return {
    value: formatter.formatTemperature(value),
    lower: formatter.formatTemperature(lower),
    upper: formatter.formatTemperature(upper),
  };
}
