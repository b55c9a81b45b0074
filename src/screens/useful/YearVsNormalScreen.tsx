import { useState, type ReactNode } from "react";
import { HistoryCredit } from "@/components/history";
import { SkeletonCard, TwoPaneLayout } from "@/components/ui";
import { YearRainCard, YearStepperCard, YearTemperatureCard } from "@/components/useful";
import { useLocalization } from "@/contexts";
import { useLastHistoryDate, useYearComparison } from "@/hooks/climate";
import type { Site } from "@/types";
import { getYear } from "@/utils";
import { HistoryBoundary, useHistoryHelp } from "../history";
import { PlaceScreenLayout } from "../shared";

const SKELETON = (
  <TwoPaneLayout primary={<SkeletonCard height={345} />} secondary={<SkeletonCard height={345} />} />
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
  const lastDate = useLastHistoryDate(site);
  const [year, setYear] = useState(getYear(lastDate));
  const comparison = useYearComparison(site, year);
  const charts = comparison && (
    <>
      <TwoPaneLayout
        primary={<YearRainCard comparison={comparison} />}
        secondary={<YearTemperatureCard comparison={comparison} />}
      />
      <HistoryCredit />
    </>
  );
  return (
    <>
      <YearStepperCard year={year} lastDate={lastDate} onSelect={setYear} />
      <HistoryBoundary site={site} requirement={{ startYear: year, endYear: year }} skeleton={SKELETON}>
        {() => charts ?? SKELETON}
      </HistoryBoundary>
    </>
  );
}
