import type { ReactNode } from "react";
import { View } from "react-native";
import { ChartCard } from "@/components/charts";
import { buildHourlyChart, HourList } from "@/components/forecast";
import { useLayout, useLocalization } from "@/contexts";
import { listFourDayHours } from "@/domain/forecast";
import type { TodayWeather } from "@/hooks/today";
import type { Place } from "@/types";
import { usePullToRefresh } from "../shared";
import { useIsWideWindow } from "./useIsWideWindow";

/** As a share of the window's width, so that the chart keeps its shape on every tablet. */
const TABLET_CHART_HEIGHT_SHARE = 0.36;

interface HourlySegmentProps {
  place: Place;
  weather: TodayWeather;
}

export function HourlySegment({ place, weather: { forecast, now } }: HourlySegmentProps): ReactNode {
  const localization = useLocalization();
  const { isTablet, windowWidth } = useLayout();
  const isWideWindow = useIsWideWindow();
  const refreshControl = usePullToRefresh(place);
  const series = { hours: listFourDayHours(forecast, now), now, timezone: forecast.timezone };
  const chart = buildHourlyChart({ ...series, hourStep: 12 }, localization);
  const chartCard = (
    <ChartCard
      title={localization.t("forecast.hourly.title")}
      chart={isTablet ? { ...chart, height: windowWidth * TABLET_CHART_HEIGHT_SHARE } : chart}
    />
  );

  if (!isWideWindow) {
    return <HourList {...series} header={chartCard} refreshControl={refreshControl} />;
  }
  return (
    <View className="flex-1 flex-row gap-3">
      <View className="flex-1">{chartCard}</View>
      <View className="w-2/5 min-w-96">
        <HourList {...series} header={null} refreshControl={refreshControl} />
      </View>
    </View>
  );
}
