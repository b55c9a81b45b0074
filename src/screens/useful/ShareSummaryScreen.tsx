import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { HistoryCredit } from "@/components/history";
import { ChipGroup, IconBadge, SkeletonCard, StateCard } from "@/components/ui";
import { SummaryPeriodStepper, SummaryPoster } from "@/components/useful";
import { useLocalization } from "@/contexts";
import {
  getLastWeekRange,
  getPeriodRange,
  limitRange,
  PERIOD_KINDS,
  type DateRange,
  type Normals,
  type PeriodKind,
} from "@/domain/climate";
import { useHistoryDays, useLastHistoryDate, useLocalDate } from "@/hooks/climate";
import { colors } from "@/theme";
import type { Place, RootScreenProps } from "@/types";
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
      {(place) => <SummaryContent key={month} place={place} initialMonth={month} />}
    </PlaceScreenLayout>
  );
}

interface SummaryContentProps {
  place: Place;
  /** `YYYY-MM`. Without it, the screen starts with last week. */
  initialMonth: string | undefined;
}

function SummaryContent({ place, initialMonth }: SummaryContentProps): ReactNode {
  const { t } = useLocalization();
  const today = useLocalDate(place.site);
  const lastDate = useLastHistoryDate(place.site);
  const [kind, setKind] = useState<PeriodKind>(initialMonth ? "month" : "week");
  const [date, setDate] = useState(initialMonth ? `${initialMonth}-01` : getLastWeekRange(today).startDate);
  const range = limitRange(getPeriodRange(kind, date > lastDate ? lastDate : date), lastDate);
  const years = { startYear: getYear(range.startDate), endYear: getYear(range.endDate) };
  return (
    <View className="w-full max-w-[420px] gap-3 self-center">
      <ChipGroup<PeriodKind>
        options={PERIOD_KINDS.map((value) => ({ value, label: t(`useful.share.${value}`) }))}
        selectedValue={kind}
        onSelect={setKind}
      />
      <SummaryPeriodStepper kind={kind} range={range} lastDate={lastDate} onSelect={setDate} />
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
    <>
      <ShareableImage>
        <SummaryPoster placeName={place.name} days={days} normals={normals} />
      </ShareableImage>
      <HistoryCredit />
    </>
  );
}
