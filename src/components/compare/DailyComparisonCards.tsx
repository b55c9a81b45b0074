import type { ReactNode } from "react";
import { useLayout, useLocalization } from "@/contexts";
import type { Pair } from "@/domain/compare";
import type { IsoDate } from "@/types";
import { ChartCard } from "../charts";
import { Grid } from "../ui";
import { buildRainChart, buildTemperatureChart } from "./buildDailyCharts";
import type { ComparedPlace } from "./comparedPlace";

interface DailyComparisonCardsProps {
  places: Pair<ComparedPlace>;
  today: IsoDate;
}

/** The past and the coming week: one card of highs and lows, and one of rain. */
export function DailyComparisonCards({ places, today }: DailyComparisonCardsProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { isTablet } = useLayout();
  const cards = [
    { title: t("compare.daily.temperatureTitle"), ...buildTemperatureChart(places, today, localization) },
    { title: t("common.rain"), ...buildRainChart(places, today, localization) },
  ];
  return (
    <Grid columnCount={isTablet ? 2 : 1}>
      {cards.map(({ title, outlook, chart }) => (
        <ChartCard key={title} isStretched title={title} subtitle={outlook} chart={chart} />
      ))}
    </Grid>
  );
}
