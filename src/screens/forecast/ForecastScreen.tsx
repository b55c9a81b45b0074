import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";
import { EmptyForecastCard } from "@/components/forecast";
import { ChipGroup, SkeletonCard, TwoPaneLayout } from "@/components/ui";
import { useLocalization } from "@/contexts";
import { useRefreshTask } from "@/hooks";
import { useTodayWeather } from "@/hooks/today";
import type { Place, TabParamList } from "@/types";
import { LoadFailureCard, PlaceScreenLayout } from "../shared";
import { ClothingSegment } from "./ClothingSegment";
import { DaysSegment } from "./DaysSegment";
import { HourlySegment } from "./HourlySegment";
import { SegmentScrollView } from "./SegmentScrollView";

const SEGMENT_NAMES = ["hourly", "days", "clothing"] as const;
const SEGMENTS = { hourly: HourlySegment, days: DaysSegment, clothing: ClothingSegment };
const SKELETON_HEIGHTS = [282, 420];

export function ForecastScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, "Forecast">): ReactNode {
  const { t } = useLocalization();
  const segmentName = route.params?.segment ?? "hourly";
  return (
    <PlaceScreenLayout isTab isScrollable={false} title={t("common.tabs.Forecast")} help={t("forecast.help")}>
      {(place) => (
        <View className="flex-1 gap-2 px-4">
          <ChipGroup
            isScrollable
            options={SEGMENT_NAMES.map((value) => ({ value, label: t(`forecast.segments.${value}`) }))}
            selectedValue={segmentName}
            onSelect={(segment) => navigation.setParams({ segment })}
          />
          <SegmentContent place={place} segmentName={segmentName} />
        </View>
      )}
    </PlaceScreenLayout>
  );
}

interface SegmentContentProps {
  place: Place;
  segmentName: keyof typeof SEGMENTS;
}

function SegmentContent({ place, segmentName }: SegmentContentProps): ReactNode {
  const { t } = useLocalization();
  const weather = useTodayWeather(place.siteId);
  const { error, retryTask } = useRefreshTask("forecast", place.site);
  const Segment = SEGMENTS[segmentName];
  if (weather?.isEmpty) {
    return (
      <SegmentScrollView place={place}>
        <EmptyForecastCard onRetry={retryTask} />
      </SegmentScrollView>
    );
  }
  if (weather) return <Segment place={place} weather={weather} />;

  const skeletons = SKELETON_HEIGHTS.map((height) => <SkeletonCard key={height} height={height} />);
  return (
    <SegmentScrollView place={place}>
      {error ? (
        <LoadFailureCard title={t("common.forecastFailed")} error={error} onRetry={retryTask} />
      ) : (
        <TwoPaneLayout primary={skeletons} secondary={skeletons} />
      )}
    </SegmentScrollView>
  );
}
