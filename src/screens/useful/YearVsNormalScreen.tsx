import { useState, type ReactNode } from "react";
import { HistoryCredit } from "@/components/history";
import { IconBadge, SkeletonCard, StateCard } from "@/components/ui";
import { LandscapePanes, YearRainCard, YearStepperCard, YearTemperatureCard } from "@/components/useful";
import { useLocalization } from "@/contexts";
import { FIRST_HISTORY_YEAR } from "@/domain/climate";
import { useLastHistoryDate, useYearComparison } from "@/hooks/climate";
import { colors } from "@/theme";
import type { Site } from "@/types";
import { getYear, isPresent } from "@/utils";
import { HistoryBoundary, useHistoryHelp } from "../history";
import { PlaceScreenLayout } from "../shared";

const SKELETON = (
  <LandscapePanes primary={<SkeletonCard height={345} />} secondary={<SkeletonCard height={345} />} />
);

export function YearVsNormalScreen(): ReactNode {
  const { t } = useLocalization();
  const help = useHistoryHelp("useful.year.help");
  return (
    <PlaceScreenLayout title={t("useful.entries.YearVsNormal.title")} help={help}>
      {({ site }) => <YearContent site={site} />}
    </PlaceScreenLayout>
  );
}

interface YearContentProps {
  site: Site;
}

function YearContent({ site }: YearContentProps): ReactNode {
  const { t } = useLocalization();
  const lastDate = useLastHistoryDate(site);
  const [year, setYear] = useState(getYear(lastDate));
  const comparison = useYearComparison(site, year);

  function renderCharts(): ReactNode {
    if (!comparison) return SKELETON;
    if (!comparison.precipMm.some(isPresent) && !comparison.anomalyC.some(isPresent)) {
      return (
        <StateCard
          illustration={<IconBadge name="calendar-blank-outline" color={colors.cyan} />}
          title={t("common.noData")}
          message={t("useful.year.empty", { year: comparison.year })}
          action={
            year > FIRST_HISTORY_YEAR
              ? { label: t("useful.year.show", { year: year - 1 }), onPress: () => setYear(year - 1) }
              : undefined
          }
        />
      );
    }
    return (
      <>
        <LandscapePanes
          primary={<YearRainCard comparison={comparison} />}
          secondary={<YearTemperatureCard comparison={comparison} />}
        />
        <HistoryCredit />
      </>
    );
  }

  return (
    <>
      <YearStepperCard year={year} lastDate={lastDate} onSelect={setYear} />
      <HistoryBoundary site={site} requirement={{ startYear: year, endYear: year }} skeleton={SKELETON}>
        {renderCharts}
      </HistoryBoundary>
    </>
  );
}
