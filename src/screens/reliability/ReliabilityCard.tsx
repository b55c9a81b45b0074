import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import {
  CalibratedTomorrow,
  CollectingProgress,
  LatestHighRow,
  MethodSteps,
  VerdictSummary,
  WeekRatings,
} from "@/components/reliability";
import { Card, Divider, SkeletonCard } from "@/components/ui";
import { useLayout, useLocalization, useNow } from "@/contexts";
import { findDay } from "@/domain/forecast";
import { getTrustLevel } from "@/domain/reliability";
import { useForecast } from "@/hooks";
import { useBackfillStatus, useReliabilitySummary } from "@/hooks/reliability";
import type { Place } from "@/types";
import { addDays, getLocalDate } from "@/utils";

interface ReliabilityCardProps {
  place: Place;
}

/** Today's "Can you trust it?" card. It reads only the stored summary. */
export function ReliabilityCard({ place }: ReliabilityCardProps): ReactNode {
  const navigation = useNavigation();
  const { t } = useLocalization();
  const { isTablet } = useLayout();
  const today = getLocalDate(useNow(), place.site.timezone);
  const summary = useReliabilitySummary(place.siteId);
  const forecast = useForecast(place.siteId);
  const backfill = useBackfillStatus(place.site);
  if (summary === undefined) return <SkeletonCard height={340} />;

  const { verdict, latestHigh, calibration, leads = [], station = null } = summary ?? {};
  const tomorrow = calibration?.days.find((day) => day.date === addDays(today, 1));
  const calibratedTomorrow = station && calibration && tomorrow && (
    <CalibratedTomorrow
      calibration={calibration}
      day={tomorrow}
      providerDay={forecast ? findDay(forecast, tomorrow.date) : null}
      stationName={station.name}
    />
  );
  return (
    <Card isStretched title={t("reliability.card.title")} onOpen={() => navigation.navigate("Reliability")}>
      <View className="grow justify-between gap-3">
        {verdict ? (
          <VerdictSummary
            title={t(`reliability.card.${getTrustLevel(verdict)}`)}
            verdict={verdict}
            isEstimated={!station}
          />
        ) : (
          <CollectingProgress variant="inline" leads={leads} statusMessage={backfill.message} />
        )}
        {verdict && (isTablet || !calibratedTomorrow) && (
          <WeekRatings leads={leads} verdict={verdict} today={today} />
        )}
        {!verdict && isTablet && <MethodSteps />}
        {latestHigh && (
          <View className="gap-3">
            <Divider />
            <LatestHighRow latestHigh={latestHigh} station={station} today={today} />
          </View>
        )}
        {calibratedTomorrow}
      </View>
    </Card>
  );
}
