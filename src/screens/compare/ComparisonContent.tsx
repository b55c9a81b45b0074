import { useState, type ReactNode } from "react";
import {
  ConditionsCard,
  DailyComparisonCards,
  HourlyComparisonCard,
  PlacePairPicker,
} from "@/components/compare";
import { Banner, CreditLink, SkeletonCard, TwoPaneLayout } from "@/components/ui";
import { FORECAST_MAX_AGE_MS } from "@/config";
import { useLocalization, useNow, useServices } from "@/contexts";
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
        <TwoPaneLayout primary={<SkeletonCard height={540} />} secondary={<SkeletonCard height={340} />} />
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
        <TwoPaneLayout
          primary={
            <>
              <ConditionsCard places={orderedPlaces} now={now} />
              <HourlyComparisonCard places={orderedPlaces} today={today} now={now} />
            </>
          }
          secondary={<DailyComparisonCards places={orderedPlaces} today={today} />}
        />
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
