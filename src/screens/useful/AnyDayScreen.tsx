import type { ReactNode } from "react";
import { View } from "react-native";
import { DatePicker, HistoryCredit } from "@/components/history";
import { Card, Grid } from "@/components/ui";
import { PastDayTile } from "@/components/useful";
import { useLayout, useLocalization } from "@/contexts";
import { findEarlierOccurrence } from "@/domain/climate";
import { useLastHistoryDate, useLocalDate } from "@/hooks/climate";
import { useStoredDay } from "@/hooks/useful";
import type { IsoDate, Site } from "@/types";
import { useHistoryHelp } from "../history";
import { PlaceScreenLayout } from "../shared";
import { useOpenDay } from "./useOpenDay";

const ANNIVERSARY_YEAR_COUNTS = [1, 10, 25, 50];

export function AnyDayScreen(): ReactNode {
  const { t } = useLocalization();
  const help = useHistoryHelp("useful.anyDay.help");
  return (
    <PlaceScreenLayout title={t("useful.entries.AnyDay.title")} help={help}>
      {({ site }) => (
        <View className="w-full max-w-[760px] gap-3 self-center">
          <AnniversariesCard site={site} />
          <PickerCard site={site} />
          <HistoryCredit />
        </View>
      )}
    </PlaceScreenLayout>
  );
}

interface SiteCardProps {
  site: Site;
}

function PickerCard({ site }: SiteCardProps): ReactNode {
  const { t } = useLocalization();
  const lastDate = useLastHistoryDate(site);
  const openDay = useOpenDay();
  return (
    <Card title={t("useful.anyDay.pickDate")}>
      <DatePicker precision="day" lastDate={lastDate} onSelect={openDay} />
    </Card>
  );
}

function AnniversariesCard({ site }: SiteCardProps): ReactNode {
  const { t, display } = useLocalization();
  const { isCompact } = useLayout();
  const today = useLocalDate(site);
  return (
    <Card title={t("useful.anyDay.earlierYears", { date: display.formatDate(today, "dayMonth") })}>
      <Grid columnCount={isCompact ? 2 : ANNIVERSARY_YEAR_COUNTS.length} gap={6}>
        {ANNIVERSARY_YEAR_COUNTS.map((yearCount) => (
          <AnniversaryTile key={yearCount} site={site} date={findEarlierOccurrence(today, yearCount)} />
        ))}
      </Grid>
    </Card>
  );
}

interface AnniversaryTileProps {
  site: Site;
  date: IsoDate;
}

function AnniversaryTile({ site, date }: AnniversaryTileProps): ReactNode {
  const day = useStoredDay(site, date);
  const openDay = useOpenDay();
  return <PastDayTile date={date} day={day} onPress={() => openDay(date)} />;
}
