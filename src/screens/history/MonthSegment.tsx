import { useNavigation } from "@react-navigation/native";
import { useCallback, type ReactNode } from "react";
import { View } from "react-native";
import {
  HistoryCredit,
  HistoryDayList,
  MonthCalendarCard,
  MonthChartCard,
  MonthSummaryCard,
} from "@/components/history";
import { Grid, SkeletonCard } from "@/components/ui";
import { useLayout } from "@/contexts";
import { getMonthRange, limitRange, summarizePeriod } from "@/domain/climate";
import { useClimateSummary, useHistoryDays, useHistoryDownload, useLastHistoryDate } from "@/hooks/climate";
import type { IsoDate, Site } from "@/types";
import { getYear, getYearMonth } from "@/utils";
import { HistoryDownloadCard } from "./HistoryDownloadCard";
import { MissingDaysCard } from "./MissingDaysCard";

interface MonthSegmentProps {
  site: Site;
  /** `YYYY-MM`, or null for the latest month. */
  selectedMonth: string | null;
  onSelectMonth(yearMonth: string): void;
}

export function MonthSegment({ site, selectedMonth, onSelectMonth }: MonthSegmentProps): ReactNode {
  const { isTablet } = useLayout();
  const navigation = useNavigation();
  const lastDate = useLastHistoryDate(site);
  const lastMonth = getYearMonth(lastDate);
  const yearMonth = selectedMonth !== null && selectedMonth < lastMonth ? selectedMonth : lastMonth;
  const monthRange = getMonthRange(yearMonth);
  const year = getYear(monthRange.startDate);

  const download = useHistoryDownload(site, { startYear: year, endYear: year });
  const normals = useClimateSummary(site.id)?.normals;
  const days = useHistoryDays(site, limitRange(monthRange, lastDate));
  const isEmpty = download.status === "ready" && days?.every((day) => day.tMax === null) === true;
  const history =
    download.status === "ready" && days && normals && !isEmpty
      ? { days, normals, summary: summarizePeriod(days, normals) }
      : null;
  const hasStateCard = isEmpty || download.status === "downloading";
  const openDay = useCallback((date: IsoDate) => navigation.navigate("HistoryDay", { date }), [navigation]);

  return (
    <>
      <Grid columnCount={isTablet ? 2 : 1}>
        <MonthCalendarCard
          yearMonth={yearMonth}
          lastDate={lastDate}
          history={history}
          isCollapsed={hasStateCard && !isTablet}
          onSelectMonth={onSelectMonth}
          onSelectDate={openDay}
        />
        <View className="grow gap-3">
          <HistoryDownloadCard site={site} download={download} />
          {isEmpty && <MissingDaysCard download={download} />}
          {!history && !isEmpty && !download.error && <SkeletonCard height={378} />}
          {history && (
            <>
              <MonthSummaryCard
                summary={history.summary}
                isComplete={monthRange.endDate <= lastDate && history.days.every((day) => day.tMax !== null)}
                onShare={() => navigation.navigate("ShareSummary", { month: yearMonth })}
              />
              <MonthChartCard {...history} />
            </>
          )}
        </View>
      </Grid>
      {history && (
        <>
          <HistoryDayList days={history.days} normals={history.normals} onSelect={openDay} />
          <HistoryCredit />
        </>
      )}
    </>
  );
}
