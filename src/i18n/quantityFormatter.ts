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

  function roundQuantity(kind: QuantityKind, metricValue: number, options: NumberOptions): number {
    const { value, decimalCount } = convertQuantity(kind, metricValue, units);
    return roundTo(value, options.decimalCount ?? decimalCount);
  }

  const formatQuantity: QuantityFormatter["formatQuantity"] = (kind, metricValue, options = {}) => {
    if (!isNumber(metricValue)) return missingText;
    const { unit } = convertQuantity(kind, metricValue, units);
    const rounded = roundQuantity(kind, metricValue, options);
    const value = formatRounded(rounded, options);
    if (mode === "spoken") return t(`format.units.${unit}.spoken`, { value, count: Math.abs(rounded) });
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
      isNumber(value) ? formatRounded(roundQuantity(kind, value, options), options) : missingText,
    formatUnit: (kind) =>
      t(`format.units.${convertQuantity(kind, 0, units).unit}.${mode === "spoken" ? "name" : "symbol"}`),
    formatDirection: (degrees) =>
      isNumber(degrees) ? t(`format.${mode}.directions.${getCompassPoint(degrees)}`) : missingText,
  };
}

function isNumber(value: Measurement | undefined): value is number {
  return Number.isFinite(value);
}
