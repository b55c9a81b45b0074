import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { ChartCard } from "@/components/charts";
import { buildHourlyChart, buildWindChart, HourList } from "@/components/forecast";
import { useBottomClearance } from "@/components/ui";
import { useLayout, useLocalization } from "@/contexts";
import { listFourDayHours } from "@/domain/forecast";
import type { TodayWeather } from "@/hooks/today";
import type { Place } from "@/types";
import { usePullToRefresh } from "../shared";

interface HourlySegmentProps {
  place: Place;
  weather: TodayWeather;
}

export function HourlySegment({ place, weather: { forecast, now } }: HourlySegmentProps): ReactNode {
  const localization = useLocalization();
  const { isTablet, isWide } = useLayout();
  const refreshControl = usePullToRefresh(place);
  const paddingBottom = useBottomClearance(true);
  const { t, buildPhrase } = localization;
  const series = { hours: listFourDayHours(forecast, now), now, timezone: forecast.timezone };
  const temperatureCard = (
    <ChartCard
      title={t("forecast.hourly.title")}
      chart={buildHourlyChart(series, "fourDays", localization)}
    />
  );

  if (!isWide) {
    return (
      <HourList {...series} isWide={isTablet} header={temperatureCard} refreshControl={refreshControl} />
    );
  }
  return (
    <View className="flex-1 flex-row gap-3">
      <ScrollView className="flex-1" showsVerticalScrollIndicator={false}>
        <View className="gap-3" style={{ paddingBottom }}>
          {temperatureCard}
          <ChartCard
            title={buildPhrase(({ formatUnit }) => t("forecast.wind.title", { unit: formatUnit("wind") }))}
            chart={buildWindChart(series, localization)}
          />
        </View>
      </ScrollView>
      <View className="w-2/5 min-w-96">
        <HourList {...series} isWide={false} header={null} refreshControl={refreshControl} />
      </View>
    </View>
  );
}
