import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import type { PresentWeather } from "@/domain/forecast";
import { capitalizeText, describeSkyState, joinSentences } from "@/i18n";
import { describeFeelsLike } from "@/i18n/describeForecast";
import { colors } from "@/theme";
import type { ForecastDay, Instant } from "@/types";
import { getLocalDate } from "@/utils";
import { AppText, GlassPanel, SpokenGroup } from "../ui";

/** Leaves room on the right for the Sun or the Moon. */
const PANEL_WIDTH_CLASS = "w-3/4";

interface ConditionsPanelProps {
  present: PresentWeather;
  today: ForecastDay | null;
  now: Instant;
  timezone: string;
}

/** The glass card with the current temperature. */
export function ConditionsPanel({ present, today, now, timezone }: ConditionsPanelProps): ReactNode {
  const localization = useLocalization();
  const { isCompact, isNarrow } = useLayout();
  const { t, display, spoken } = localization;
  const skyText = describeSkyState(present.skyState, present.isDay, t);
  const dateAndTime = [
    capitalizeText(display.formatDate(getLocalDate(now, timezone), "weekdayDayMonth")),
    display.formatTime(now, timezone),
  ];
  const feelsLike = describeFeelsLike(present, localization);
  const spokenLabel = joinSentences([
    t("today.conditions.temperature", { temperature: spoken.formatTemperature(present.tempC) }),
    skyText,
    feelsLike.spoken,
    t("today.conditions.high", { temperature: spoken.formatTemperature(today?.tMax) }),
    t("today.conditions.low", { temperature: spoken.formatTemperature(today?.tMin) }),
    dateAndTime.join(", "),
  ]);

  return (
    <GlassPanel className={isCompact ? "" : PANEL_WIDTH_CLASS}>
      <SpokenGroup label={spokenLabel} className="p-4">
        <AppText variant="secondary" color={colors.primary}>
          {dateAndTime.join(isNarrow ? "\n" : " · ")}
        </AppText>
        <AppText variant="temperature" numberOfLines={1} adjustsFontSizeToFit className="-mb-1 mt-0.5">
          {display.formatTemperature(present.tempC)}
        </AppText>
        <AppText variant="headline" className="mb-1">
          {skyText}
        </AppText>
        <View className="flex-row flex-wrap gap-x-3">
          <AppText variant="secondary" color={colors.primary}>
            {feelsLike.text}
          </AppText>
          <AppText variant="secondary" color={colors.primary}>
            {t("today.conditions.highAndLow", {
              high: display.formatTemperature(today?.tMax),
              low: display.formatTemperature(today?.tMin),
            })}
          </AppText>
        </View>
      </SpokenGroup>
    </GlassPanel>
  );
}

export function ConditionsSkeleton(): ReactNode {
  const { t } = useLocalization();
  const { isCompact } = useLayout();
  return (
    <GlassPanel className={isCompact ? "" : PANEL_WIDTH_CLASS}>
      <SpokenGroup label={t("common.loading")} aria-busy className="gap-4 px-4 py-5">
        <View className="h-3.5 w-3/4 rounded-full bg-line" />
        <View className="h-[74px] w-1/2 rounded-2xl bg-line" />
        <View className="h-4 w-2/5 rounded-full bg-line" />
        <View className="h-3.5 rounded-full bg-line" />
      </SpokenGroup>
    </GlassPanel>
  );
}
