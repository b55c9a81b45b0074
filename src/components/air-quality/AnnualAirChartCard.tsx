import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { BAD_AIR_AQI, type AnnualAirReport, type AnnualAirRow } from "@/domain/air-quality";
import { joinSentences, type Localization, type Phrase } from "@/i18n";
import { colors } from "@/theme";
import type { AirStation, AnnualAirMetric } from "@/types/airQuality";
import { ChartCard, type ChartModel, type ChartSeries } from "../charts";
import { formatAnnualAirValue } from "./formatAnnualAirValue";

interface AnnualAirChartCardProps {
  report: AnnualAirReport;
  station?: AirStation | null;
  chartHeight: number;
}

/** The model's years as bars with their trend, beside the station's when it has values for the metric. */
export function AnnualAirChartCard({ report, station, chartHeight }: AnnualAirChartCardProps): ReactNode {
  const localization = useLocalization();
  const { t, display } = localization;
  const { metric, rows } = report;
  const title = describeChange(report, localization);
  const caption = describeMetric(metric, localization);
  const describePoint = (index: number): Phrase => describeRow(metric, rows[index], localization);

  const chart: ChartModel = {
    summary: joinSentences([
      t(`airQuality.metrics.${metric}`),
      report.isComplete && title.spoken,
      describePoint(0).spoken,
      describePoint(rows.length - 1).spoken,
    ]),
    series: buildSeries(report, station?.name ?? t("airQuality.station.title"), localization),
    describePoint,
    audioValues: rows.map((row) => row.modelValue),
    // Newest first, so that the latest year keeps its label when labels overlap.
    xTicks: rows.map(({ year }, index) => ({ index, label: String(year) })).reverse(),
    formatYTick: (value) =>
      display.formatNumber(value, {
        decimalCount: Number.isInteger(value) || metric === "badAirDayCount" ? 0 : 1,
      }),
    height: chartHeight,
  };
  return <ChartCard title={title} chart={chart} subtitle={caption} />;
}

function buildSeries(
  { rows, whoGuideline }: AnnualAirReport,
  stationName: string,
  { t, buildPhrase }: Localization,
): ChartSeries[] {
  const series: ChartSeries[] = [
    {
      kind: "bars",
      values: rows.map((row) => row.modelValue),
      color: colors.violet,
      label: t("airQuality.annual.model"),
    },
    {
      kind: "bars",
      values: rows.map((row) => row.stationValue),
      color: colors.amber,
      isHollow: true,
      label: t("airQuality.annual.measured", { name: stationName }),
    },
    {
      kind: "line",
      values: rows.map(() => whoGuideline),
      color: colors.green,
      isDashed: true,
      hasOutline: true,
      label: buildPhrase((formatter) =>
        t("airQuality.annual.guideline", { value: formatter.formatQuantity("concentration", whoGuideline) }),
      ),
    },
    {
      kind: "line",
      values: rows.map((row) => row.trendValue),
      color: colors.primary,
      hasOutline: true,
      label: t("airQuality.annual.trend"),
    },
  ];
  return series.filter(({ values }) => values.some((value) => value !== null));
}

function describeChange(
  { metric, isComplete, change }: AnnualAirReport,
  { t, buildPhrase }: Localization,
): Phrase {
  return buildPhrase((formatter) => {
    if (!isComplete) return t(`airQuality.metrics.${metric}`);
    if (!change) return t("airQuality.annual.noChange");
    return t(change.amount < 0 ? "airQuality.annual.down" : "airQuality.annual.up", {
      amount: formatAnnualAirValue(metric, Math.abs(change.amount), formatter, t),
      year: change.sinceYear,
    });
  });
}

function describeMetric(metric: AnnualAirMetric, { t, buildPhrase }: Localization): Phrase {
  return buildPhrase((formatter) => {
    if (metric === "europeanIndex") return t("airQuality.annual.captions.index");
    if (metric === "badAirDayCount")
      return t("airQuality.annual.captions.badAirDays", { threshold: BAD_AIR_AQI });
    return t("airQuality.annual.captions.pollutant", {
      name: t(`airQuality.metrics.${metric}`),
      unit: formatter.formatUnit("concentration"),
    });
  });
}

function describeRow(
  metric: AnnualAirMetric,
  { year, modelValue, stationValue }: AnnualAirRow,
  { t, buildPhrase }: Localization,
): Phrase {
  return buildPhrase((formatter) => {
    const value = formatAnnualAirValue(metric, modelValue, formatter, t);
    if (stationValue === null) return t("airQuality.point", { name: year, value });
    return t("airQuality.annual.pointWithStation", {
      year,
      value,
      measured: formatAnnualAirValue(metric, stationValue, formatter, t),
    });
  });
}
