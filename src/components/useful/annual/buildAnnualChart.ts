import { getTrendValue, NORMAL_PERIOD, type AnnualReport, type AnnualValue } from "@/domain/climate";
import { convertToPhrase, joinSentences, type Localization, type Phrase } from "@/i18n";
import { mapPhrase } from "@/i18n/mapPhrase";
import { colors } from "@/theme";
import type { Measurement } from "@/types";
import type { BarSeries, ChartLabel, ChartModel } from "../../charts";
import { formatTick, listYearTicks } from "../chartAxes";
import { convertAmount, describeAnnualValue, type AnnualUnit } from "./annualUnits";
import { describeTrend } from "./describeTrend";

export interface AnnualChartStyle {
  unit: AnnualUnit;
  color: string;
  /** Names the bars in the legend. */
  label?: string;
  /** Draws each year's difference from normal, for a metric whose bars from zero would all look alike. */
  belowColor?: string;
}

/** One bar per year, under the trend line. */
export function buildAnnualChart(
  report: AnnualReport,
  { unit, color, label, belowColor }: AnnualChartStyle,
  localization: Localization,
): ChartModel {
  const { t, display } = localization;
  const { years, trend, normal, highest, lowest } = report;
  const isRelative = belowColor !== undefined;
  const baseline = isRelative ? normal : 0;

  function plotValue(value: Measurement): Measurement {
    // The trend of a count or a total ends where it reaches zero.
    if (value === null || baseline === null || (!isRelative && value < 0)) return null;
    return convertAmount(unit, value - baseline, localization);
  }

  function describeYear({ year, value }: AnnualValue): Phrase {
    const phrase =
      value === null
        ? convertToPhrase(t("history.table.incompleteYear"))
        : describeAnnualValue(unit, value, localization);
    return mapPhrase(phrase, (text) => t("useful.point", { name: year, value: text }));
  }

  const values = years.map(({ value }) => plotValue(value));

  /** Writes the year at the end of its bar. */
  function labelYear(extreme: AnnualValue | null): ChartLabel[] {
    const index = years.findIndex(({ year }) => year === extreme?.year);
    const value = values[index];
    if (!value) return [];
    const isBelow = value < 0;
    return [{ index, value, isBelow, text: String(years[index].year), color: isBelow ? belowColor : color }];
  }

  const legend: Partial<BarSeries> = isRelative
    ? {
        label: t("useful.annual.above", NORMAL_PERIOD),
        negative: { color: belowColor, label: t("useful.annual.below") },
      }
    : { label };
  return {
    summary: joinSentences([
      describeTrend(report, unit, localization).spoken,
      highest && t("useful.annual.spokenHighest", { point: describeYear(highest).spoken }),
      lowest && t("useful.annual.spokenLowest", { point: describeYear(lowest).spoken }),
    ]),
    series: [
      { kind: "bars", color, values, ...legend },
      {
        kind: "line",
        color: colors.primary,
        hasOutline: true,
        label: t("useful.annual.trend.label"),
        values: years.map(({ year }) => plotValue(trend && getTrendValue(trend, year))),
      },
    ],
    // From zero, the lowest bar is hidden between taller ones.
    labels: (isRelative ? [highest, lowest] : [highest]).flatMap(labelYear),
    audioValues: values,
    describePoint: (index) => describeYear(years[index]),
    xTicks: listYearTicks(years.map(({ year }) => year)),
    formatYTick(value) {
      if (unit === "days") return display.formatNumber(value);
      return formatTick(value, display, isRelative) + (unit === "temperature" ? "°" : "");
    },
  };
}
