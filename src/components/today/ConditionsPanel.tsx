import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import type { PresentWeather } from "@/domain/forecast";
import { capitalizeText, describeSkyState, joinSentences, type Formatter } from "@/i18n";
import { colors } from "@/theme";
import type { ForecastDay, Instant } from "@/types";
import { getLocalDate } from "@/utils";
import { AppText, GlassPanel, SpokenGroup } from "../ui";

interface ConditionsPanelProps {
  present: PresentWeather;
  today: ForecastDay | null;
  now: Instant;
  timezone: string;
}

/** The glass card with the current temperature. It leaves room on its right for the Sun or the Moon. */
export function ConditionsPanel({ present, today, now, timezone }: ConditionsPanelProps): ReactNode {
  const { t, display, spoken } = useLocalization();
  const { isCompact } = useLayout();
  const separator = isCompact ? "\n" : " · ";
  const skyText = describeSkyState(present.skyState, present.isDay, t);

  const listDateParts = (formatter: Formatter): string[] => [
    capitalizeText(formatter.formatDate(getLocalDate(now, timezone), "weekdayDayMonth")),
    formatter.formatTime(now, timezone),
  ];
  const listDetails = ({ formatTemperature }: Formatter): string[] => [
    t("today.conditions.feelsLike", { temperature: formatTemperature(present.feelsLikeC) }),
    t("today.conditions.high", { temperature: formatTemperature(today?.tMax) }),
    t("today.conditions.low", { temperature: formatTemperature(today?.tMin) }),
  ];
  const spokenLabel = joinSentences([
    t("today.conditions.temperature", { temperature: spoken.formatTemperature(present.tempC) }),
    skyText,
    ...listDetails(spoken),
    listDateParts(spoken).join(", "),
  ]);

  return (
    <GlassPanel className={isCompact ? "" : "min-w-[72%] max-w-[80%] self-start"}>
      <SpokenGroup label={spokenLabel} className="px-[18px] py-4">
        <AppText variant="secondary" color={colors.primary}>
          {listDateParts(display).join(separator)}
        </AppText>
        <AppText variant="temperature" className="-mb-1 mt-0.5">
          {display.formatTemperature(present.tempC)}
        </AppText>
        <AppText variant="headline" className="mb-1">
          {skyText}
        </AppText>
        <AppText variant="secondary" color={colors.primary}>
          {listDetails(display).join(separator)}
        </AppText>
      </SpokenGroup>
    </GlassPanel>
  );
}

export function ConditionsSkeleton(): ReactNode {
  const { t } = useLocalization();
  return (
    <GlassPanel className="w-[72%]">
      <SpokenGroup label={t("common.loading")} aria-busy className="gap-4 p-5">
        <View className="h-3.5 w-3/4 rounded-full bg-line" />
        <View className="h-[74px] w-1/2 rounded-2xl bg-line" />
        <View className="h-4 w-2/5 rounded-full bg-line" />
        <View className="h-3.5 rounded-full bg-line" />
      </SpokenGroup>
    </GlassPanel>
  );
}
