import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { AdviceSummary, FeedbackPanel } from "@/components/clothing";
import { Card, ChipGroup, Divider } from "@/components/ui";
import { useLocalization, useSettings } from "@/contexts";
import {
  computeClothingAdvice,
  listUpcomingPeriods,
  type ClothingPeriod,
  type PeriodName,
} from "@/domain/clothing";
import { isLateNight } from "@/domain/forecast";
import { useClothingFeedback } from "@/hooks/clothing";
import type { TodayWeather } from "@/hooks/today";
import { capitalizeText } from "@/i18n";
import { getLocalDate } from "@/utils";

interface ClothingCardProps {
  weather: TodayWeather;
}

export function ClothingCard({ weather: { forecast, now } }: ClothingCardProps): ReactNode {
  const { t, display } = useLocalization();
  const { comfortOffsetC } = useSettings();
  const [selectedName, setSelectedName] = useState<PeriodName>("now");
  const periods = listUpcomingPeriods(now, forecast.timezone);
  // The selected period leaves the list when it is nearly over.
  const period = periods.find(({ name }) => name === selectedName) ?? periods[0];
  const advice = computeClothingAdvice(forecast, period, comfortOffsetC);

  function describePeriod({ name, start }: ClothingPeriod): string {
    return name === "tomorrow" && isLateNight(now, forecast.timezone)
      ? capitalizeText(display.formatDate(getLocalDate(start, forecast.timezone), "weekday"))
      : t(`clothing.periods.${name}`);
  }

  return (
    <Card title={t("clothing.title")}>
      <View className="-my-1">
        <ChipGroup<PeriodName>
          isScrollable
          options={periods.map((option) => ({ value: option.name, label: describePeriod(option) }))}
          selectedValue={period.name}
          onSelect={setSelectedName}
        />
      </View>
      <AdviceSummary advice={advice} timezone={forecast.timezone} />
      {advice && period.name === "now" && (
        <Feedback timezone={forecast.timezone} feltC={advice.feelsLike.minC} />
      )}
    </Card>
  );
}

interface FeedbackProps {
  timezone: string;
  feltC: number;
}

function Feedback({ timezone, feltC }: FeedbackProps): ReactNode {
  const { comfortOffsetC } = useSettings();
  const { verdict, submitVerdict, undoVerdict } = useClothingFeedback(timezone, feltC);
  return (
    <>
      <Divider />
      <FeedbackPanel
        selectedVerdict={verdict}
        comfortOffsetC={comfortOffsetC}
        onSelect={submitVerdict}
        onUndo={undoVerdict}
      />
    </>
  );
}
