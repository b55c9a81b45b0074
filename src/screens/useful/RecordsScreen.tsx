import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { DateRecordsCard, HistoryCredit } from "@/components/history";
import { Grid, SkeletonCard } from "@/components/ui";
import { AllTimeRecordsCard, CalendarDayCard, DateAcrossYearsCard } from "@/components/useful";
import { useLayout, useLocalization } from "@/contexts";
import {
  getAllTimeRecords,
  getCalendarDate,
  getCalendarIndex,
  type DateRecords,
  type Normals,
} from "@/domain/climate";
import { useDateAcrossYears, useLocalDate } from "@/hooks/climate";
import type { Site } from "@/types";
import { HistoryBoundary, useHistoryHelp } from "../history";
import { PlaceScreenLayout } from "../shared";
import { useOpenDay } from "./useOpenDay";

const SKELETON = <SkeletonCard height={340} />;

export function RecordsScreen(): ReactNode {
  const { t } = useLocalization();
  const help = useHistoryHelp("useful.records.help");
  return (
    <PlaceScreenLayout title={t("useful.entries.Records.title")} help={help}>
      {({ site }) => (
        <HistoryBoundary site={site} requirement={{}} skeleton={SKELETON}>
          {({ records, normals }) =>
            records ? <RecordCards site={site} records={records} normals={normals} /> : SKELETON
          }
        </HistoryBoundary>
      )}
    </PlaceScreenLayout>
  );
}

interface RecordCardsProps {
  site: Site;
  records: DateRecords;
  normals: Normals;
}

function RecordCards({ site, records, normals }: RecordCardsProps): ReactNode {
  const { isTablet } = useLayout();
  const openDay = useOpenDay();
  const [calendarIndex, setCalendarIndex] = useState(getCalendarIndex(useLocalDate(site)));
  const date = getCalendarDate(calendarIndex);
  const days = useDateAcrossYears(site, date);
  const chart = days ? <DateAcrossYearsCard date={date} days={days} normals={normals} /> : SKELETON;
  return (
    <>
      <Grid columnCount={isTablet ? 2 : 1}>
        <View className="gap-3">
          <CalendarDayCard calendarIndex={calendarIndex} normals={normals} onSelect={setCalendarIndex} />
          <DateRecordsCard date={date} records={records} onSelectDate={openDay} />
          {!isTablet && chart}
        </View>
        <AllTimeRecordsCard records={getAllTimeRecords(records)} onSelectDate={openDay} />
      </Grid>
      {isTablet && chart}
      <HistoryCredit />
    </>
  );
}
