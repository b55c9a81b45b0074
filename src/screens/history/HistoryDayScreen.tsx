import { Children, type ReactNode } from "react";
import { ChartCard } from "@/components/charts";
import {
  buildHistoryChart,
  DateRecordsCard,
  DayDetailsCard,
  DayNormalCard,
  DayOverviewCard,
  HistoryCredit,
  SavedForecastCard,
} from "@/components/history";
import { Grid, SkeletonCard } from "@/components/ui";
import { useLayout, useLocalization } from "@/contexts";
import { limitRange } from "@/domain/climate";
import { useClimateSummary, useHistoryDays, useHistoryDownload, useLastHistoryDate } from "@/hooks/climate";
import { useTrackRecord } from "@/hooks/reliability";
import type { IsoDate, RootScreenProps, Site } from "@/types";
import { addDays, getYear } from "@/utils";
import { PlaceScreenLayout } from "../shared";
import { HistoryBoundary } from "./HistoryBoundary";
import { HistoryDownloadCard } from "./HistoryDownloadCard";
import { MissingDaysCard } from "./MissingDaysCard";
import { useHistoryHelp } from "./useHistoryHelp";

const SURROUNDING_DAY_COUNT = 3;

export function HistoryDayScreen({ route, navigation }: RootScreenProps<"HistoryDay">): ReactNode {
  const { t } = useLocalization();
  const help = useHistoryHelp("history.day.help");
  return (
    <PlaceScreenLayout title={t("history.day.title")} help={help}>
      {({ site }) => (
        <DayContent
          site={site}
          date={route.params.date}
          onChangeDate={(date) => navigation.setParams({ date })}
          onOpenDate={(date) => navigation.push("HistoryDay", { date })}
        />
      )}
    </PlaceScreenLayout>
  );
}

interface DayContentProps {
  site: Site;
  date: IsoDate;
  onChangeDate(date: IsoDate): void;
  /** Opens another day on top of this one. */
  onOpenDate(date: IsoDate): void;
}

function DayContent({ site, date: requestedDate, onChangeDate, onOpenDate }: DayContentProps): ReactNode {
  const localization = useLocalization();
  const lastDate = useLastHistoryDate(site);
  const date = requestedDate > lastDate ? lastDate : requestedDate;
  const range = limitRange(
    { startDate: addDays(date, -SURROUNDING_DAY_COUNT), endDate: addDays(date, SURROUNDING_DAY_COUNT) },
    lastDate,
  );
  const years = { startYear: getYear(range.startDate), endYear: getYear(range.endDate) };
  const download = useHistoryDownload(site, years);
  const summary = useClimateSummary(site.id);
  const days = useHistoryDays(site, range);
  const trackRecord = useTrackRecord(site.id, { startDate: date, endDate: date }).data;
  const day = download.status === "ready" ? days?.find((other) => other.date === date) : undefined;
  const history = summary && days && day ? { ...summary, days, day } : null;
  const isReading = !history && download.status !== "downloading";
  const isMissing = day?.tMax === null;
  const hasForecasts = Boolean(trackRecord?.snapshots.length);
  const forecastCard = day && trackRecord && <SavedForecastCard day={day} trackRecord={trackRecord} />;

  return (
    <>
      <CardRow>
        <DayOverviewCard date={date} lastDate={lastDate} day={day} onSelectDate={onChangeDate} />
        {isReading && <SkeletonCard height={190} />}
        {history && !isMissing && <DayNormalCard day={history.day} normals={history.normals} />}
      </CardRow>
      <HistoryDownloadCard site={site} download={download} />
      {isMissing && <MissingDaysCard download={download} />}
      {!history && !download.error && <SkeletonCard height={280} />}
      {history && !isMissing && (
        <>
          <CardRow>
            <ChartCard
              isStretched={hasForecasts}
              title={localization.t("history.day.surroundingDays")}
              chart={buildHistoryChart({ ...history, selectedDate: date }, localization)}
            />
            {hasForecasts && forecastCard}
          </CardRow>
          <CardRow>
            <HistoryBoundary
              site={site}
              requirement={{ ...years, dataset: "extended" }}
              skeleton={<SkeletonCard height={212} />}
            >
              {() => <DayDetailsCard day={history.day} />}
            </HistoryBoundary>
            {history.records && (
              <DateRecordsCard isStretched date={date} records={history.records} onSelectDate={onOpenDate} />
            )}
          </CardRow>
          {!hasForecasts && forecastCard}
          <HistoryCredit />
        </>
      )}
    </>
  );
}

interface CardRowProps {
  children: ReactNode;
}

/** Cards side by side on a tablet, and one after the other on a phone. */
function CardRow({ children }: CardRowProps): ReactNode {
  const { isTablet } = useLayout();
  return <Grid columnCount={isTablet ? Children.toArray(children).length : 1}>{children}</Grid>;
}
