import { useState, type ReactNode } from "react";
import {
  ConditionsCard,
  DailyComparisonCards,
  HourlyComparisonCard,
  PlacePairPicker,
} from "@/components/compare";
import { Banner, CreditLink, Grid, SkeletonCard } from "@/components/ui";
import { FORECAST_MAX_AGE_MS } from "@/config";
import { useLayout, useLocalization, useNow, useServices } from "@/contexts";
import type { Pair } from "@/domain/compare";
import { useAction } from "@/hooks";
import { useComparisonRefresh, type Comparison } from "@/hooks/compare";
import type { Place } from "@/types";
import { getLocalDate } from "@/utils";
import { LoadFailureCard, PlaceSwitcherSheet } from "../shared";

interface ComparisonContentProps {
  place: Place;
  comparison: Comparison;
  onChangeLocation(): void;
}

export function ComparisonContent({
  place,
  comparison: { location, isSwapped, places },
  onChangeLocation,
}: ComparisonContentProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const { isTablet } = useLayout();
  const columnCount = isTablet ? 2 : 1;
  const now = useNow();
  const today = getLocalDate(now, place.site.timezone);
  const { error, retryRefresh } = useComparisonRefresh(place.site, location);
  const { runAction: swapLocations } = useAction(useServices().compare.swapLocations);
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);

  function orderPair<T>([own, other]: Pair<T>): Pair<T> {
    return isSwapped ? [other, own] : [own, other];
  }

  function renderWeather(): ReactNode {
    if (!places && error)
      return <LoadFailureCard title={t("compare.failed")} error={error} onRetry={retryRefresh} />;
    if (!places)
      return (
        <Grid columnCount={columnCount}>
          <SkeletonCard height={516} />
          <SkeletonCard height={isTablet ? 516 : 346} />
        </Grid>
      );

    const orderedPlaces = orderPair(places);
    const [ownFetchedAt, otherFetchedAt] = places.map(({ forecast }) => forecast.fetchedAt);
    // The screen's own banner gives the age of the user's place.
    const isOtherOutdated = error !== null && ownFetchedAt - otherFetchedAt >= FORECAST_MAX_AGE_MS;
    const lastUpdated = buildPhrase(({ formatDayAndTime }) =>
      t("compare.lastUpdated", {
        name: location.name,
        time: formatDayAndTime(otherFetchedAt, now, place.site.timezone),
      }),
    );
    return (
      <>
        {isOtherOutdated && <Banner icon="cloud-alert-outline" message={lastUpdated} />}
        <Grid columnCount={columnCount}>
          <ConditionsCard places={orderedPlaces} now={now} />
          <HourlyComparisonCard places={orderedPlaces} today={today} now={now} />
        </Grid>
        <DailyComparisonCards places={orderedPlaces} today={today} />
        <CreditLink />
      </>
    );
  }

  return (
    <>
      <PlacePairPicker
        options={orderPair([
          { name: place.name, onPress: () => setIsSwitcherOpen(true) },
          { name: location.name, onPress: onChangeLocation },
        ])}
        onSwap={() => swapLocations()}
      />
      {renderWeather()}
      {isSwitcherOpen && <PlaceSwitcherSheet onClose={() => setIsSwitcherOpen(false)} />}
    </>
  );
}
