import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { HistoryCredit } from "@/components/history";
import { ChipGroup, Grid, IconBadge, SkeletonCard, StateCard } from "@/components/ui";
import { SummaryPeriodStepper, SummaryPoster } from "@/components/useful";
import { useLayout, useLocalization } from "@/contexts";
import {
  getLastWeekRange,
  getPeriodRange,
  limitRange,
  NORMAL_PERIOD,
  PERIOD_KINDS,
  trimMissingDays,
  type DateRange,
  type Normals,
  type PeriodKind,
} from "@/domain/climate";
import { useHistoryDays, useLastHistoryDate, useLocalDate } from "@/hooks/climate";
import { colors } from "@/theme";
import type { IsoDate, Place, RootScreenProps } from "@/types";
import { getYear } from "@/utils";
import { HistoryBoundary, useHistoryHelp } from "../history";
import { PlaceScreenLayout } from "../shared";
import { ShareableImage } from "./ShareableImage";

const SKELETON = <SkeletonCard height={480} />;

export function ShareSummaryScreen({ route }: RootScreenProps<"ShareSummary">): ReactNode {
  const { t } = useLocalization();
  const help = useHistoryHelp("useful.share.help");
  const month = route.params?.month;
  return (
    <PlaceScreenLayout title={t("useful.entries.ShareSummary.title")} help={help}>
      {(place) => (
        <HistoryBoundary site={place.site} requirement={NORMAL_PERIOD} skeleton={SKELETON}>
          {() => (
            <>
              <SummaryContent key={month} place={place} initialMonth={month} />
              <HistoryCredit />
            </>
          )}
        </HistoryBoundary>
      )}
    </PlaceScreenLayout>
  );
}

interface SummaryContentProps {
  place: Place;
  /** `YYYY-MM`. Without it, the screen starts with last week. */
  initialMonth: string | undefined;
}

/** A tablet shows the week and the month side by side. */
function SummaryContent({ place, initialMonth }: SummaryContentProps): ReactNode {
  const { t } = useLocalization();
  const { isTablet } = useLayout();
  const today = useLocalDate(place.site);
  const [selectedKind, setSelectedKind] = useState<PeriodKind>(initialMonth ? "month" : "week");
  const initialDate = initialMonth ? `${initialMonth}-01` : getLastWeekRange(today).startDate;
  const [dates, setDates] = useState({ week: initialDate, month: initialDate });

  function renderPane(kind: PeriodKind): ReactNode {
    return (
      <PeriodPane
        place={place}
        kind={kind}
        date={dates[kind]}
        onSelectDate={(date) => setDates({ ...dates, [kind]: date })}
      />
    );
  }

  if (isTablet) {
    return (
      <View className="w-full max-w-[760px] self-center pt-2">
        <Grid columnCount={2}>
          {renderPane("week")}
          {renderPane("month")}
        </Grid>
      </View>
    );
  }
  return (
    <>
      <ChipGroup<PeriodKind>
        options={PERIOD_KINDS.map((value) => ({ value, label: t(`useful.share.${value}`) }))}
        selectedValue={selectedKind}
        onSelect={setSelectedKind}
      />
      {renderPane(selectedKind)}
    </>
  );
}

interface PeriodPaneProps {
  place: Place;
  kind: PeriodKind;
  /** Any date within the period. */
  date: IsoDate;
  onSelectDate(date: IsoDate): void;
}

function PeriodPane({ place, kind, date, onSelectDate }: PeriodPaneProps): ReactNode {
  const lastDate = useLastHistoryDate(place.site);
  const range = limitRange(getPeriodRange(kind, date > lastDate ? lastDate : date), lastDate);
  const years = { startYear: getYear(range.startDate), endYear: getYear(range.endDate) };
  return (
    <View className="grow gap-3">
      <SummaryPeriodStepper kind={kind} range={range} lastDate={lastDate} onSelect={onSelectDate} />
      <HistoryBoundary site={place.site} requirement={years} skeleton={SKELETON}>
        {({ normals }) => <SummaryPreview place={place} range={range} normals={normals} />}
      </HistoryBoundary>
    </View>
  );
}

interface SummaryPreviewProps {
  place: Place;
  range: DateRange;
  normals: Normals;
}

function SummaryPreview({ place, range, normals }: SummaryPreviewProps): ReactNode {
  const { t } = useLocalization();
  const days = useHistoryDays(place.site, range);
  if (days === undefined) return SKELETON;
  if (!days?.some((day) => day.tMax !== null)) {
    return (
      <StateCard
        illustration={<IconBadge name="calendar-blank-outline" color={colors.green} />}
        title={t("common.noData")}
        message={t("useful.share.empty")}
      />
    );
  }
  return (
    <ShareableImage>
      <SummaryPoster placeName={place.name} days={trimMissingDays(days)} normals={normals} />
    </ShareableImage>
  );
}
