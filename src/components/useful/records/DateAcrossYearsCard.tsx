import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { isRainyDay, summarizePeriod, type HistoryDay, type Normals } from "@/domain/climate";
import { joinSentences, type Localization } from "@/i18n";
import { colors } from "@/theme";
import type { IsoDate } from "@/types";
import { getYear } from "@/utils";
import { ChartCard, type ChartModel } from "../../charts";
import { buildHistoryChart, describeDayValues, formatDayValues } from "../../history";
import { listYearTicks } from "../chartAxes";
import { useChartHeight } from "../useChartHeight";

interface DateAcrossYearsCardProps {
  date: IsoDate;
  /** The month and day of `date` in each year. */
  days: HistoryDay[];
  normals: Normals;
}

export function DateAcrossYearsCard(props: DateAcrossYearsCardProps): ReactNode {
  const { date, days } = props;
  const localization = useLocalization();
  const { t, display } = localization;
  const height = useChartHeight();
  return (
    <ChartCard
      title={t("useful.records.rainyYears", {
        rainyCount: days.filter(isRainyDay).length,
        yearCount: days.length,
      })}
      subtitle={t("useful.records.everyYear", { date: display.formatDate(date, "dayMonth") })}
      chart={{ ...buildChart(props, localization), height }}
    />
  );
}

/** The chart of a run of days, with dots for lines, because one year does not lead to the next. */
function buildChart({ days, normals }: DateAcrossYearsCardProps, localization: Localization): ChartModel {
  const { t, spoken, convertValue } = localization;
  const years = days.map(({ date }) => getYear(date));
  const highs = days.map(({ tMax }) => convertValue("temperature", tMax));
  const lows = days.map(({ tMin }) => convertValue("temperature", tMin));
  const { hottestDay, coldestDay } = summarizePeriod(days, normals);
  return {
    ...buildHistoryChart({ days, normals }, localization),
    summary: t("useful.records.spokenRange", {
      low: spoken.formatTemperature(coldestDay?.tMin),
      high: spoken.formatTemperature(hottestDay?.tMax),
    }),
    series: [
      { kind: "dots", color: colors.caption, values: highs, stemValues: lows },
      { kind: "dots", color: colors.coral, label: t("common.high"), values: highs },
      { kind: "dots", color: colors.blue, label: t("common.low"), values: lows },
    ],
    xTicks: listYearTicks(years),
    describePoint: (index) => ({
      text: `${years[index]} · ${formatDayValues(days[index], localization)}`,
      spoken: joinSentences([String(years[index]), describeDayValues(days[index], localization)]),
    }),
  };
}
