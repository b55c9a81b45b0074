import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { HistoryCredit } from "@/components/history";
import { AppText, Card, Grid, type IconName } from "@/components/ui";
import { describeTemperatureChange, EntryTile, WarmingStripes } from "@/components/useful";
import { useLayout, useLocalization } from "@/contexts";
import { buildAnnualReport, FIRST_HISTORY_YEAR, NORMAL_PERIOD } from "@/domain/climate";
import { useHistoryDownload, useMetricYears } from "@/hooks/climate";
import { useEntryPreviews, type EntryRoute } from "@/hooks/useful";
import { colors } from "@/theme";
import type { Place } from "@/types";
import { HistoryDownloadCard, useHistoryHelp } from "../history";
import { PlaceScreenLayout } from "../shared";

const ENTRIES: { route: EntryRoute; icon: IconName; color: string }[] = [
  { route: "Reliability", icon: "bullseye", color: colors.green },
  { route: "Records", icon: "trophy-outline", color: colors.amber },
  { route: "YearVsNormal", icon: "chart-bell-curve-cumulative", color: colors.cyan },
  { route: "Waves", icon: "waves", color: colors.coral },
  { route: "Compare", icon: "compare-horizontal", color: colors.blue },
  { route: "TripPlanner", icon: "bag-suitcase-outline", color: colors.violet },
  { route: "AnyDay", icon: "calendar-search", color: colors.amber },
  { route: "ShareSummary", icon: "share-variant-outline", color: colors.green },
];

export function UsefulThingsScreen(): ReactNode {
  const { t } = useLocalization();
  const help = useHistoryHelp("useful.help");
  return (
    <PlaceScreenLayout isTab title={t("useful.title")} help={help}>
      {(place) => (
        <>
          <AnnualReportsEntry place={place} />
          <EntryGrid place={place} />
          <HistoryCredit />
        </>
      )}
    </PlaceScreenLayout>
  );
}

interface EntryProps {
  place: Place;
}

/** Shows the years that are stored. It requires only the normals, so that a brief visit downloads no earlier years. */
function AnnualReportsEntry({ place: { site } }: EntryProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { isTablet, windowHeight } = useLayout();
  const navigation = useNavigation();
  const download = useHistoryDownload(site, NORMAL_PERIOD);
  const years = useMetricYears(site, "meanTemperature");
  const report = buildAnnualReport((download.status === "ready" && years) || []);
  const isPartial = report.years.length > 0 && report.years[0].year > FIRST_HISTORY_YEAR;
  return (
    <>
      <HistoryDownloadCard site={site} download={download} />
      <Card
        title={t("useful.entries.AnnualReports.title")}
        onOpen={() => navigation.navigate("AnnualReports")}
      >
        {download.status !== "downloading" && (
          <WarmingStripes
            years={report.years}
            minHeight={isTablet ? windowHeight / 5 : 56}
            hasYearLabels={isTablet}
          />
        )}
        <AppText
          variant="secondary"
          phrase={
            describeTemperatureChange(report, localization) ?? t("useful.entries.AnnualReports.description")
          }
        />
        {isPartial && (
          <AppText variant="caption" className="-mt-3">
            {t("useful.previews.partialHistory")}
          </AppText>
        )}
      </Card>
    </>
  );
}

function EntryGrid({ place }: EntryProps): ReactNode {
  const { t } = useLocalization();
  const { isCompact } = useLayout();
  const isLandscape = useLayout().tabletOrientation === "landscape";
  const navigation = useNavigation();
  const previews = useEntryPreviews(place);
  const portraitColumnCount = isCompact ? 1 : 2;
  return (
    <Grid columnCount={isLandscape ? 4 : portraitColumnCount}>
      {ENTRIES.map(({ route, ...appearance }) => (
        <EntryTile
          key={route}
          title={t(`useful.entries.${route}.title`)}
          preview={previews[route] ?? t(`useful.entries.${route}.description`)}
          onPress={() => navigation.navigate(route)}
          {...appearance}
        />
      ))}
    </Grid>
  );
}
