import type { ReactNode } from "react";
import { View } from "react-native";
import {
  AirForecastCard,
  AirHistoryCard,
  AirOverviewCard,
  PollenCard,
  PollutantsCard,
} from "@/components/air-quality";
import { AppText, CreditLink, Grid, SkeletonCard, TwoPaneLayout } from "@/components/ui";
import { useLayout, useLocalization, useNow } from "@/contexts";
import { buildAirOutlook, getIndexScale, isInEuropeanDomain } from "@/domain/air-quality";
import { useRecord } from "@/hooks";
import { useAirQuality } from "@/hooks/air-quality";
import { airQualityHistoryTable } from "@/services/air-quality";
import type { Site } from "@/types";
import { LoadFailureCard, PlaceScreenLayout } from "../shared";
import { NoAirDataCard } from "./NoAirDataCard";

const CARD_HEIGHTS = { overview: 315, pollutants: 530, forecast: 466, pollen: 379, history: 366 };

export function AirQualityScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <PlaceScreenLayout title={t("airQuality.title")} help={t("airQuality.help")}>
      {(place) => <AirQualityContent site={place.site} />}
    </PlaceScreenLayout>
  );
}

interface AirQualityContentProps {
  site: Site;
}

function AirQualityContent({ site }: AirQualityContentProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const { isTablet } = useLayout();
  const now = useNow();
  const { airQuality, isLoading, error, retryTask } = useAirQuality(site);
  const history = useRecord(airQualityHistoryTable.getRef({ siteId: site.id }));

  if (isLoading) return <AirQualitySkeleton />;
  if (!airQuality && error)
    return <LoadFailureCard title={t("airQuality.failed")} error={error} onRetry={retryTask} />;
  if (!airQuality) return <NoAirDataCard onRetry={retryTask} />;

  const { conditions, pollen, hours, fetchedAt } = airQuality;
  const historyCard =
    history === undefined ? (
      <SkeletonCard height={CARD_HEIGHTS.history} />
    ) : (
      <AirHistoryCard days={history ?? []} scale={getIndexScale(site)} />
    );
  return (
    <>
      <Grid columnCount={isTablet ? 2 : 1}>
        <View className="grow gap-3">
          <AirOverviewCard conditions={conditions} />
          <PollutantsCard conditions={conditions} />
        </View>
        <View className="grow gap-3">
          <AirForecastCard outlook={buildAirOutlook(hours, site, now)} timezone={site.timezone} />
          <PollenCard pollen={pollen} isInEurope={isInEuropeanDomain(site)} />
          {/* Without pollen tiles, a tablet has room for the history in this column. */}
          {!pollen && historyCard}
        </View>
      </Grid>
      {pollen && historyCard}
      <AppText
        variant="caption"
        className="-mb-3 text-center"
        phrase={buildPhrase((formatter) =>
          t("airQuality.updated", { time: formatter.formatDayAndTime(fetchedAt, now, site.timezone) }),
        )}
      />
      <CreditLink label={t("airQuality.credit")} />
    </>
  );
}

function AirQualitySkeleton(): ReactNode {
  return (
    <TwoPaneLayout
      primary={
        <>
          <SkeletonCard height={CARD_HEIGHTS.overview} />
          <SkeletonCard height={CARD_HEIGHTS.pollutants} />
        </>
      }
      secondary={
        <>
          <SkeletonCard height={CARD_HEIGHTS.forecast} />
          <SkeletonCard height={CARD_HEIGHTS.pollen} />
        </>
      }
    />
  );
}
