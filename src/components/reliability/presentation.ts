import type { Formatter } from "@/i18n";
import { colors } from "@/theme";
import type { ReferenceStation } from "@/types/reliability";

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
