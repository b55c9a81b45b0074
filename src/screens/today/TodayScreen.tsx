import type { ReactNode } from "react";
import { View } from "react-native";
import { ConditionsPanel, ConditionsSkeleton, TodayLayout } from "@/components/today";
import { SkeletonCard } from "@/components/ui";
import { useLocalization } from "@/contexts";
import { useRefreshTask, useSelectedPlace } from "@/hooks";
import { useSceneState, useTodayWeather } from "@/hooks/today";
import type { Place } from "@/types";
import { PossibleRecordBanner, WarningList } from "../alerts";
import { LoadFailureCard, NoPlaceCard, OfflineBanner, usePullToRefresh } from "../shared";
import { ClothingCard } from "./ClothingCard";
import { ComparisonChips } from "./ComparisonChips";
import { TodayDetails } from "./TodayDetails";
import { TodayHeader } from "./TodayHeader";

/** Shown while the weather is unknown. */
const DEFAULT_SCENE = { sceneKind: "day", skyState: "mostlyClear", sunAltitudeDeg: 30 } as const;

const CLOTHING_CARD_HEIGHT = 385;
const CHART_CARD_HEIGHT = 282;

export function TodayScreen(): ReactNode {
  const place = useSelectedPlace();
  if (place) return <PlaceWeather key={place.siteId} place={place} />;
  return (
    <TodayLayout scene={DEFAULT_SCENE} hero={<TodayHeader place={null} />}>
      <View className="w-full max-w-lg self-center">
        <NoPlaceCard />
      </View>
    </TodayLayout>
  );
}

interface PlaceWeatherProps {
  place: Place;
}

function PlaceWeather({ place }: PlaceWeatherProps): ReactNode {
  const { t } = useLocalization();
  const { site } = place;
  const weather = useTodayWeather(site.id);
  const scene = useSceneState(site, weather?.present.skyState ?? DEFAULT_SCENE.skyState);
  const { error, retryTask } = useRefreshTask("forecast", site);
  const refreshControl = usePullToRefresh(place);
  const isLoading = !weather && !error;
  return (
    <TodayLayout
      scene={scene}
      refreshControl={refreshControl}
      hero={
        <>
          <TodayHeader place={place} />
          {weather && (
            <>
              <OfflineBanner site={site} />
              <ConditionsPanel {...weather} timezone={site.timezone} />
              <ComparisonChips siteId={site.id} weather={weather} />
            </>
          )}
          {isLoading && <ConditionsSkeleton />}
          {!weather && error && (
            <LoadFailureCard title={t("common.forecastFailed")} error={error} onRetry={retryTask} />
          )}
        </>
      }
      renderDetails={(hasTwoColumns) => (
        <>
          {isLoading && <SkeletonCard height={CHART_CARD_HEIGHT} />}
          <TodayDetails place={place} weather={weather} hasTwoColumns={hasTwoColumns} />
        </>
      )}
    >
      <WarningList place={place} />
      <PossibleRecordBanner place={place} />
      {weather && <ClothingCard weather={weather} />}
      {isLoading && <SkeletonCard height={CLOTHING_CARD_HEIGHT} />}
    </TodayLayout>
  );
}
