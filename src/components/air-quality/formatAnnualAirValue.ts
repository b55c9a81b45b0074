import { getAnnualAirDecimalCount } from "@/domain/air-quality";
import type { Formatter, Translate } from "@/i18n";
import type { Measurement } from "@/types";
import type { AnnualAirMetric } from "@/types/airQuality";

/** Returns `value` with the unit of `metric`: points, days or a concentration. */
export function formatAnnualAirValue(
  metric: AnnualAirMetric,
  value: Measurement,
  formatter: Formatter,
  t: Translate,
): string {
  const options = { decimalCount: getAnnualAirDecimalCount(metric) };
  if (value === null) return formatter.formatNumber(null);
  if (metric === "badAirDayCount") return t("airQuality.days", { count: value });
  if (metric === "europeanIndex")
    return t("airQuality.annual.points", { count: value, value: formatter.formatNumber(value, options) });
  return formatter.formatQuantity("concentration", value, options);
}
