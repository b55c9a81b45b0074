import type { ReactNode } from "react";
import { useLayout, useLocalization } from "@/contexts";
import { hasNeverOccurred, type AnnualMetric, type AnnualReport } from "@/domain/climate";
import { ChartCard } from "../../charts";
import { ChipGroup, IconBadge, StateCard } from "../../ui";
import { useChartHeight } from "../useChartHeight";
import { ANNUAL_METRIC_STYLES } from "./annualMetrics";
import { isQuantity } from "./annualUnits";
import { buildAnnualChart } from "./buildAnnualChart";
import { describeTrend } from "./describeTrend";

interface AnnualChartCardProps {
  metric: AnnualMetric;
  /** The metrics to choose from. */
  metrics: readonly AnnualMetric[];
  report: AnnualReport;
  onSelectMetric(metric: AnnualMetric): void;
}

export function AnnualChartCard({
  metric,
  metrics,
  report,
  onSelectMetric,
}: AnnualChartCardProps): ReactNode {
  const localization = useLocalization();
  const { t, buildPhrase } = localization;
  const { isCompact } = useLayout();
  const height = useChartHeight();
  const style = ANNUAL_METRIC_STYLES[metric];
  const { unit, nameKey, definitionKey, threshold } = style;
  const definition = buildPhrase((formatter) =>
    t(definitionKey, {
      ...(threshold && { threshold: formatter.formatQuantity(...threshold) }),
      ...(isQuantity(unit) && { unit: formatter.formatUnit(unit) }),
    }),
  );
  const title = describeTrend(report, unit, localization);
  const chips = metrics.length > 1 && (
    <ChipGroup
      isScrollable={!isCompact}
      options={metrics.map((value) => ({ value, label: t(ANNUAL_METRIC_STYLES[value].nameKey) }))}
      selectedValue={metric}
      onSelect={onSelectMetric}
    />
  );

  if (hasNeverOccurred(report)) {
    return (
      <>
        <StateCard
          illustration={<IconBadge name="calendar-remove-outline" color={style.color} />}
          title={title}
          message={unit === "days" ? definition : t("useful.annual.estimateNote")}
        />
        {chips}
      </>
    );
  }
  return (
    <ChartCard
      title={title}
      subtitle={definition}
      isStretched
      chart={{ ...buildAnnualChart(report, { ...style, label: t(nameKey) }, localization), height }}
    >
      {chips}
    </ChartCard>
  );
}
