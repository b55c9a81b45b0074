import { useNavigation } from "@react-navigation/native";
import { useCallback, type ReactNode } from "react";
import { ChartCard } from "@/components/charts";
import {
  buildHistoryChart,
  HistoryCredit,
  HistoryDayList,
  MonthCalendarCard,
  MonthSummaryCard,
} from "@/components/history";
import { SkeletonCard, TwoPaneLayout } from "@/components/ui";
import { useLocalization } from "@/contexts";
import { getMonthRange, limitRange, summarizePeriod } from "@/domain/climate";
import { useClimateSummary, useHistoryDays, useHistoryDownload, useLastHistoryDate } from "@/hooks/climate";
import type { IsoDate, Site } from "@/types";
import { getYear, getYearMonth } from "@/utils";
import { HistoryDownloadCard } from "./HistoryDownloadCard";

interface MonthSegmentProps {
  site: Site;
  /** `YYYY-MM`, or null for the latest month. */
  selectedMonth: string | null;
  onSelectMonth(yearMonth: string): void;
}

export function MonthSegment({ site, selectedMonth, onSelectMonth }: MonthSegmentProps): ReactNode {
  const localization = useLocalization();
  const { t, buildPhrase } = localization;
  const navigation = useNavigation();
  const lastDate = useLastHistoryDate(site);
  const lastMonth = getYearMonth(lastDate);
  const yearMonth = selectedMonth !== null && selectedMonth < lastMonth ? selectedMonth : lastMonth;
  const monthRange = getMonthRange(yearMonth);
  const year = getYear(monthRange.startDate);

  const download = useHistoryDownload(site, { startYear: year, endYear: year });
  const normals = useClimateSummary(site.id)?.normals;
  const days = useHistoryDays(site, limitRange(monthRange, lastDate));
  const history =
    download.status === "ready" && days && normals
      ? { days, normals, summary: summarizePeriod(days, normals) }
      : null;
  const isLoading = !history && !download.error;
  const openDay = useCallback((date: IsoDate) => navigation.navigate("HistoryDay", { date }), [navigation]);

  const primary = (
    <>
      <HistoryDownloadCard site={site} download={download} />
      <MonthCalendarCard
        yearMonth={yearMonth}
        lastDate={lastDate}
        history={history}
        onSelectMonth={onSelectMonth}
        onSelectDate={openDay}
      />
      {history && (
        <MonthSummaryCard
          summary={history.summary}
          isComplete={monthRange.endDate <= lastDate && history.days.every((day) => day.tMax !== null)}
          onShare={() => navigation.navigate("ShareSummary", { month: yearMonth })}
        />
      )}
      {history?.summary.hottestDay && (
        <ChartCard
          title={buildPhrase((formatter) =>
            t("history.month.range", {
              low: formatter.formatTemperature(history.summary.coldestDay?.tMin),
              high: formatter.formatTemperature(history.summary.hottestDay?.tMax),
            }),
          )}
          chart={buildHistoryChart(history, localization)}
        />
      )}
    </>
  );
  const secondary = history?.summary.hottestDay && (
    <HistoryDayList days={history.days} normals={history.normals} onSelect={openDay} />
  );
  return (
    <>
      <TwoPaneLayout primary={primary} secondary={isLoading ? <SkeletonCard height={280} /> : secondary} />
      {history && <HistoryCredit />}
    </>
  );
}
