import type { ReactNode } from "react";
import { View } from "react-native";
import { EmptyForecastCard } from "@/components/forecast";
import { ConditionsPanel, ConditionsSkeleton, TodayLayout } from "@/components/today";
import { SkeletonCard } from "@/components/ui";
import { useLayout, useLocalization } from "@/contexts";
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

/** The window height, in units of scaled text, at which a button below the scene clears the tab bar. */
const CARD_BELOW_SCENE_MIN_HEIGHT = 800;

export function TodayScreen(): ReactNode {
  const place = useSelectedPlace();
  return place ? <PlaceWeather key={place.siteId} place={place} /> : <NoPlaceState />;
}

function NoPlaceState(): ReactNode {
  const { windowHeight, textScale } = useLayout();
  const isCardOverSky = windowHeight / textScale < CARD_BELOW_SCENE_MIN_HEIGHT;
  const card = (
    <View className="w-full max-w-lg self-center">
      <NoPlaceCard />
    </View>
  );
  return (
    <TodayLayout
      scene={DEFAULT_SCENE}
      hero={
        <>
          <TodayHeader place={null} />
          {isCardOverSky && card}
        </>
      }
    >
      {!isCardOverSky && card}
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
        <TodayDetails place={place} weather={weather} isLoading={isLoading} hasTwoColumns={hasTwoColumns} />
      )}
    >
      <WarningList place={place} />
      <PossibleRecordBanner place={place} />
      {weather?.isEmpty && <EmptyForecastCard onRetry={retryTask} />}
      {weather && !weather.isEmpty && <ClothingCard weather={weather} />}
      {isLoading && <SkeletonCard height={CLOTHING_CARD_HEIGHT} />}
    </TodayLayout>
  );
}
