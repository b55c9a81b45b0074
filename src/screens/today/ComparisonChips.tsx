import type { ReactNode } from "react";
import { View } from "react-native";
import { ComparisonChip } from "@/components/today";
import { useLocalization } from "@/contexts";
import { compareWithNormal } from "@/domain/climate";
import { findDay, subtractDisplayedTemperatures } from "@/domain/forecast";
import { useClimateSummary } from "@/hooks/climate";
import type { TodayWeather } from "@/hooks/today";
import { addDays } from "@/utils";

interface ComparisonChipsProps {
  siteId: string;
  weather: TodayWeather;
}

export function ComparisonChips({ siteId, weather: { forecast, today } }: ComparisonChipsProps): ReactNode {
  const { units } = useLocalization();
  const climateSummary = useClimateSummary(siteId);
  // Waiting for the stored summary keeps the second chip from moving aside for the first.
  if (!today || climateSummary === undefined) return null;

  const comparison = climateSummary && compareWithNormal(climateSummary, today);
  const yesterday = findDay(forecast, addDays(today.date, -1));
  const highChangeC = subtractDisplayedTemperatures(today.tMax, yesterday?.tMax, units);
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {comparison && <ComparisonChip baseline="normal" differenceC={comparison.anomalyC} />}
      {highChangeC !== null && <ComparisonChip baseline="yesterday" differenceC={highChangeC} />}
    </View>
  );
}
