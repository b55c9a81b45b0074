import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { AnnualAirChartCard, AnnualAirExtremes } from "@/components/air-quality";
import {
  AppText,
  Card,
  ChipGroup,
  CreditLink,
  Grid,
  ProgressBar,
  SkeletonCard,
  SpokenGroup,
} from "@/components/ui";
import { useLayout, useLocalization } from "@/contexts";
import { buildAnnualAirReport } from "@/domain/air-quality";
import { useAirStation, useAnnualAirQuality, type AnnualAirQuality } from "@/hooks/air-quality";
import { joinSentences } from "@/i18n";
import { colors } from "@/theme";
import type { Place } from "@/types";
import { ANNUAL_AIR_METRICS, type AnnualAirMetric } from "@/types/airQuality";
import { LoadFailureCard } from "../shared";
import { AirStationCard, AirStationCredit } from "./AirStationCard";
import { NoAirDataCard } from "./NoAirDataCard";

const MIN_CHART_HEIGHT = 220;

/** The title, caption, legend and padding around the chart. */
const CHART_CARD_INSET = 132;

interface AnnualAirQualityReportProps {
  place: Place;
}

/** A stack of cards for a scrolling screen. It downloads the missing years while it is mounted. */
export function AnnualAirQualityReport({ place }: AnnualAirQualityReportProps): ReactNode {
  const { t } = useLocalization();
  const { isTablet, windowHeight } = useLayout();
  const [metric, setMetric] = useState<AnnualAirMetric>("europeanIndex");
  const annual = useAnnualAirQuality(place.site);
  const stationState = useAirStation(place.site, metric);
  const { years, expectedYears, isLoading, error, retryDownload } = annual;
  const { station } = stationState;
  const report = buildAnnualAirReport(metric, { years, expectedYears, station });
  const hasValues = years.some((year) => ANNUAL_AIR_METRICS.some((candidate) => year[candidate] !== null));
  const chartHeight = Math.max(MIN_CHART_HEIGHT, isTablet ? Math.round(windowHeight / 3) : 0);
  const chartSkeleton = <SkeletonCard height={chartHeight + CHART_CARD_INSET} />;

  if (isLoading) return chartSkeleton;
  if (!hasValues && error) return <DownloadStatus annual={annual} />;
  if (!hasValues && report.isComplete) return <NoAirDataCard onRetry={retryDownload} />;

  return (
    <View className="gap-3">
      <ChipGroup<AnnualAirMetric>
        isScrollable={!isTablet}
        options={ANNUAL_AIR_METRICS.map((value) => ({ value, label: t(`airQuality.metrics.${value}`) }))}
        selectedValue={metric}
        onSelect={setMetric}
      />
      {hasValues ? (
        <AnnualAirChartCard report={report} station={station} chartHeight={chartHeight} />
      ) : (
        chartSkeleton
      )}
      <Grid columnCount={isTablet ? 2 : 1}>
        {!report.isComplete && <DownloadStatus annual={annual} />}
        {report.extremes && <AnnualAirExtremes metric={metric} extremes={report.extremes} />}
        <AirStationCard state={stationState} report={report} onSelectMetric={setMetric} />
      </Grid>
      <View>
        <CreditLink label={t("airQuality.credit")} />
        {station && <AirStationCredit station={station} />}
      </View>
    </View>
  );
}

interface DownloadStatusProps {
  annual: AnnualAirQuality;
}

function DownloadStatus({
  annual: { years, expectedYears, error, retryDownload },
}: DownloadStatusProps): ReactNode {
  const { t } = useLocalization();
  if (error)
    return <LoadFailureCard title={t("airQuality.annual.failed")} error={error} onRetry={retryDownload} />;
  const title = t("airQuality.annual.downloading");
  const progress = t("airQuality.annual.progress", {
    storedCount: years.length,
    totalCount: expectedYears.length,
  });
  return (
    <Card isStretched>
      <SpokenGroup label={joinSentences([title, progress])} aria-busy className="gap-2.5">
        <AppText variant="headline">{title}</AppText>
        <ProgressBar fraction={years.length / expectedYears.length} color={colors.violet} />
        <AppText variant="secondary">{progress}</AppText>
      </SpokenGroup>
    </Card>
  );
}
