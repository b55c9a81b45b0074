import { computeTotalChange, hasNeverOccurred, type AnnualReport } from "@/domain/climate";
import { convertToPhrase, type Localization, type Phrase } from "@/i18n";
import { mapPhrase } from "@/i18n/mapPhrase";
import { describeChangeSize, type AnnualUnit } from "./annualUnits";

/** Returns "0.17° warmer each decade". */
export function describeTrend(report: AnnualReport, unit: AnnualUnit, localization: Localization): Phrase {
  const { t } = localization;
  const { years, trend } = report;
  if (hasNeverOccurred(report))
    return convertToPhrase(t("useful.annual.trend.never", { year: years[0].year }));
  if (!trend?.isClear) return convertToPhrase(t("useful.annual.trend.unclear"));
  const wording = unit === "temperature" ? "temperature" : "amount";
  const direction = trend.slopePerDecade > 0 ? "up" : "down";
  return mapPhrase(describeChangeSize(unit, trend.slopePerDecade, localization), (amount) =>
    t(`useful.annual.trend.${wording}.${direction}`, { amount }),
  );
}

/** Returns "1.5° warmer since 1940", with the first year that `report` has. Null when it has no trend. */
export function describeTemperatureChange(report: AnnualReport, localization: Localization): Phrase | null {
  const { t, buildPhrase } = localization;
  const changeC = computeTotalChange(report);
  if (changeC === null) return null;
  const direction = changeC > 0 ? "up" : "down";
  return buildPhrase((formatter) =>
    t(`useful.annual.change.${report.trend?.isClear ? direction : "unclear"}`, {
      amount: formatter.formatTemperatureDifference(Math.abs(changeC), { decimalCount: 1 }),
      year: report.years[0].year,
    }),
  );
}
