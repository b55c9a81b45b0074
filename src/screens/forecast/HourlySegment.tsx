import type { ReactNode } from "react";
import { View } from "react-native";
import { ChartCard } from "@/components/charts";
import { buildHourlyChart, HourList } from "@/components/forecast";
import { useLayout, useLocalization } from "@/contexts";
import { listFourDayHours } from "@/domain/forecast";
import type { TodayWeather } from "@/hooks/today";
import type { Place } from "@/types";
import { usePullToRefresh } from "../shared";

/** As a share of the window's width, so that the chart keeps its shape in both orientations. */
const TABLET_CHART_HEIGHT_SHARE = 0.36;

interface HourlySegmentProps {
  place: Place;
  weather: TodayWeather;
}

export function HourlySegment({ place, weather: { forecast, now } }: HourlySegmentProps): ReactNode {
  const localization = useLocalization();
  const { isTablet, windowWidth } = useLayout();
  const refreshControl = usePullToRefresh(place);
  const series = { hours: listFourDayHours(forecast, now), now, timezone: forecast.timezone };
  const title = localization.t("forecast.hourly.title");
  const chart = buildHourlyChart({ ...series, hourStep: 12 }, localization);

  if (!isTablet) {
    return (
      <HourList
        {...series}
        header={<ChartCard title={title} chart={chart} />}
        refreshControl={refreshControl}
      />
    );
  }
  return (
    <View className="flex-1 flex-row gap-3">
      <View className="flex-1">
        <ChartCard title={title} chart={{ ...chart, height: windowWidth * TABLET_CHART_HEIGHT_SHARE }} />
      </View>
      <View className="w-2/5 min-w-96">
        <HourList {...series} header={null} refreshControl={refreshControl} />
      </View>
    </View>
  );
}
