import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import type { Pair } from "@/domain/compare";
import { colors } from "@/theme";
import type { Instant, IsoDate } from "@/types";
import { ChartCard } from "../charts";
import { AppText, ChipGroup, Icon } from "../ui";
import { buildHourlyChart, HOURLY_METRICS, type HourlyMetric } from "./buildHourlyChart";
import type { ComparedPlace } from "./comparedPlace";
import { describeTimeDifference } from "./describeDifference";

interface HourlyComparisonCardProps {
  places: Pair<ComparedPlace>;
  today: IsoDate;
  now: Instant;
}

export function HourlyComparisonCard({ places, today, now }: HourlyComparisonCardProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const [metric, setMetric] = useState<HourlyMetric>("tempC");
  const timeDifference = describeTimeDifference(places, now, localization);
  const options = HOURLY_METRICS.map((value) => ({
    value,
    label: t(value === "precipProb" ? "common.rain" : `compare.hourly.metrics.${value}`),
  }));
  return (
    <ChartCard
      isStretched
      title={t("compare.hourly.title")}
      chart={buildHourlyChart(places, metric, { today, now }, localization)}
      header={<ChipGroup<HourlyMetric> options={options} selectedValue={metric} onSelect={setMetric} />}
    >
      {timeDifference && (
        <View className="flex-row items-center gap-2.5 rounded-control bg-raised px-3 py-2.5">
          <Icon name="clock-outline" size={20} color={colors.secondary} />
          <AppText variant="label" phrase={timeDifference} className="flex-1" />
        </View>
      )}
    </ChartCard>
  );
}
