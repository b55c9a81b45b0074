import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import type { HistoryDay, Normals, PeriodSummary } from "@/domain/climate";
import { ChartCard } from "../../charts";
import { buildHistoryChart } from "../buildHistoryChart";

interface MonthChartCardProps {
  days: HistoryDay[];
  normals: Normals;
  summary: PeriodSummary;
}

export function MonthChartCard({ days, normals, summary }: MonthChartCardProps): ReactNode {
  const localization = useLocalization();
  const { t, buildPhrase } = localization;
  const title = buildPhrase(({ formatTemperature }) =>
    t("history.month.range", {
      low: formatTemperature(summary.coldestDay?.tMin),
      high: formatTemperature(summary.hottestDay?.tMax),
    }),
  );
  return <ChartCard title={title} chart={buildHistoryChart({ days, normals }, localization)} />;
}
