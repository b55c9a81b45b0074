import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import type { YearComparison } from "@/domain/climate";
import { convertToPhrase, joinSentences } from "@/i18n";
import { isPresent } from "@/utils";
import { ChartCard } from "../../charts";
import { describeAnomaly } from "../../history";
import { useChartHeight } from "../useChartHeight";
import { buildAccumulatedRainChart, buildRunningAnomalyChart } from "./buildYearCharts";
import { describeRainDifference } from "./describeRainDifference";

interface YearChartProps {
  comparison: YearComparison;
}

export function YearRainCard({ comparison }: YearChartProps): ReactNode {
  const localization = useLocalization();
  const { t, buildPhrase } = localization;
  const height = useChartHeight();
  const { precipMm, normalPrecipMm } = comparison;
  const isComplete = precipMm.length === normalPrecipMm.length;
  const title =
    describeRainDifference("title", comparison, localization) ?? convertToPhrase(t("common.rain"));
  const caption = buildPhrase(({ formatRain }) =>
    t(isComplete ? "useful.year.rain.total" : "useful.year.rain.totalSoFar", {
      amount: formatRain(precipMm.at(-1)),
      normal: formatRain(normalPrecipMm[precipMm.length - 1]),
      annual: formatRain(normalPrecipMm.at(-1)),
    }),
  );
  return (
    <ChartCard
      title={title}
      subtitle={caption}
      isStretched
      chart={{
        ...buildAccumulatedRainChart(comparison, localization),
        height,
        summary: joinSentences([title.spoken, caption.spoken]),
      }}
    />
  );
}

export function YearTemperatureCard({ comparison }: YearChartProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const height = useChartHeight();
  const anomalyC = comparison.anomalyC.at(-1);
  const title = isPresent(anomalyC)
    ? describeAnomaly(anomalyC, localization)
    : convertToPhrase(t("useful.annual.topics.temperature"));
  const caption = t("useful.year.temperatureCaption");
  return (
    <ChartCard
      title={title}
      subtitle={caption}
      isStretched
      chart={{
        ...buildRunningAnomalyChart(comparison, localization),
        height,
        summary: joinSentences([title.spoken, caption]),
      }}
    />
  );
}
