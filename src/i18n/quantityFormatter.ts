import { convertQuantity, type QuantityKind } from "@/domain/units";
import type { Language, Measurement, Units } from "@/types";
import { getCompassPoint, roundTo } from "@/utils";
import type { Translate } from "./translate";

/** `display` abbreviates ("18 km/h", "SW"); `spoken` is for screen readers and says everything in full. */
export type FormatMode = "display" | "spoken";

interface NumberOptions {
  /** An exact number of decimals. The default is the most that suit the unit, without trailing zeros. */
  decimalCount?: number;
  /** Adds a plus sign to positive values. */
  isSigned?: boolean;
}

type FormatValue = (value: Measurement | undefined, options?: NumberOptions) => string;

/** Every method takes the stored metric value, and formats null as missing. */
export interface QuantityFormatter {
  formatNumber: FormatValue;
  formatTemperature: FormatValue;
  formatTemperatureDifference: FormatValue;
  formatWind: FormatValue;
  formatRain: FormatValue;
  formatPressure: FormatValue;
  formatDistance: FormatValue;
  /** Takes a value from 0 to 100. */
  formatPercent: FormatValue;
  formatQuantity(kind: QuantityKind, value: Measurement | undefined, options?: NumberOptions): string;
  /** Formats the number alone, for layouts that set the unit symbol separately. */
  formatMagnitude(kind: QuantityKind, value: Measurement | undefined, options?: NumberOptions): string;
  /** Returns the unit's symbol, or its full name when spoken. */
  formatUnit(kind: QuantityKind): string;
  formatDirection(degrees: Measurement | undefined): string;
}

const MINUS_SIGN = "\u2212";
const NO_BREAK_SPACE = "\u00a0";

// Constructing an Intl.NumberFormat is slow on Hermes.
const numberFormats = new Map<string, Intl.NumberFormat>();

function formatDigits(value: number, language: Language, minimumFractionDigits: number): string {
  // Four-digit values, such as a pressure, read better without a separator.
  const useGrouping = value >= 10_000;
  const key = `${language}/${minimumFractionDigits}/${useGrouping}`;
  const format =
    numberFormats.get(key) ??
    new Intl.NumberFormat(language, { minimumFractionDigits, maximumFractionDigits: 4, useGrouping });
  numberFormats.set(key, format);
  return format.format(value);
}

export function createQuantityFormatter(
  mode: FormatMode,
  language: Language,
  units: Units,
  t: Translate,
): QuantityFormatter {
  const missingText = t(`format.${mode}.missing`);

  function formatRounded(rounded: number, { decimalCount = 0, isSigned }: NumberOptions): string {
    const value = formatDigits(Math.abs(rounded), language, decimalCount);
    if (rounded < 0) return mode === "spoken" ? t("format.spoken.negative", { value }) : MINUS_SIGN + value;
    if (rounded > 0 && isSigned)
      return mode === "spoken" ? t("format.spoken.positive", { value }) : `+${value}`;
    return value;
  }

  /** Returns the number as text, and the `count` that selects the unit's plural form. */
  function formatAmount(
    kind: QuantityKind,
    metricValue: number,
    options: NumberOptions,
  ): { value: string; count: number } {
    const { value, unit, decimalCount } = convertQuantity(kind, metricValue, units);
    const shownDecimalCount = options.decimalCount ?? decimalCount;
    const rounded = roundTo(value, shownDecimalCount);
    // 0.1 mm of rain would otherwise read as a dry "0 in".
    const isTrace = unit === "in" && rounded === 0 && roundTo(metricValue, 1) > 0 && !options.isSigned;
    if (!isTrace) return { value: formatRounded(rounded, options), count: Math.abs(rounded) };
    const step = 10 ** -shownDecimalCount;
    return { value: t(`format.${mode}.lessThan`, { value: formatRounded(step, options) }), count: step };
  }

  const formatQuantity: QuantityFormatter["formatQuantity"] = (kind, metricValue, options = {}) => {
    if (!isNumber(metricValue)) return missingText;
    const { unit } = convertQuantity(kind, metricValue, units);
    const { value, count } = formatAmount(kind, metricValue, options);
    if (mode === "spoken") return t(`format.units.${unit}.spoken`, { value, count });
    if (unit === "C" || unit === "F" || unit === "angle") return `${value}°`;
    if (unit === "percent") return t("format.display.percent", { value });
    return value + NO_BREAK_SPACE + t(`format.units.${unit}.symbol`);
  };

  function bindKind(kind: QuantityKind): FormatValue {
    return (value, options) => formatQuantity(kind, value, options);
  }

  return {
    formatQuantity,
    formatTemperature: bindKind("temperature"),
    formatTemperatureDifference: bindKind("temperatureDifference"),
    formatWind: bindKind("wind"),
    formatRain: bindKind("rain"),
    formatPressure: bindKind("pressure"),
    formatDistance: bindKind("distance"),
    formatPercent: bindKind("percent"),
    formatNumber: (value, options = {}) =>
      isNumber(value) ? formatRounded(roundTo(value, options.decimalCount ?? 0), options) : missingText,
    formatMagnitude: (kind, value, options = {}) =>
      isNumber(value) ? formatAmount(kind, value, options).value : missingText,
    formatUnit: (kind) =>
      t(`format.units.${convertQuantity(kind, 0, units).unit}.${mode === "spoken" ? "name" : "symbol"}`),
    formatDirection: (degrees) =>
      isNumber(degrees) ? t(`format.${mode}.directions.${getCompassPoint(degrees)}`) : missingText,
  };
}

function isNumber(value: Measurement | undefined): value is number {
  return Number.isFinite(value);
}
