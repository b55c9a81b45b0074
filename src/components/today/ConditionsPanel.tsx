import type { ReactNode } from "react";
import { useLayout, useLocalization } from "@/contexts";
import type { PresentWeather } from "@/domain/forecast";
import { capitalizeText, describeSkyState, joinSentences, type Formatter } from "@/i18n";
import { colors } from "@/theme";
import type { ForecastDay, Instant } from "@/types";
import { getLocalDate } from "@/utils";
import { AppText, GlassPanel, SpokenGroup } from "../ui";

interface ConditionsPanelProps {
  weather: PresentWeather;
  today: ForecastDay | null;
  now: Instant;
  timezone: string;
}

/** The glass card with the current temperature. It leaves room on its right for the Sun or the Moon. */
export function ConditionsPanel({ weather, today, now, timezone }: ConditionsPanelProps): ReactNode {
  const { t, display, spoken } = useLocalization();
  const { isCompact } = useLayout();
  const skyText = describeSkyState(weather.skyState, weather.isDay, t);

  const listDateParts = (formatter: Formatter): string[] => [
    capitalizeText(formatter.formatDate(getLocalDate(now, timezone), "weekdayDayMonth")),
    formatter.formatTime(now, timezone),
  ];
  const listDetails = ({ formatTemperature }: Formatter): string[] => [
    t("today.conditions.feelsLike", { temperature: formatTemperature(weather.feelsLikeC) }),
    t("today.conditions.high", { temperature: formatTemperature(today?.tMax) }),
    t("today.conditions.low", { temperature: formatTemperature(today?.tMin) }),
  ];
  const spokenLabel = joinSentences([
    t("today.conditions.temperature", { temperature: spoken.formatTemperature(weather.tempC) }),
    skyText,
    ...listDetails(spoken),
    listDateParts(spoken).join(", "),
  ]);

  return (
    <GlassPanel className={isCompact ? "" : "min-w-[72%] max-w-[80%] self-start"}>
      <SpokenGroup label={spokenLabel} className="px-[18px] py-4">
        <AppText variant="secondary" color={colors.primary}>
          {listDateParts(display).join(" · ")}
        </AppText>
        <AppText variant="temperature" className="-mb-1 mt-0.5">
          {display.formatTemperature(weather.tempC)}
        </AppText>
        <AppText variant="headline" className="mb-1">
          {skyText}
        </AppText>
        <AppText variant="secondary" color={colors.primary}>
          {listDetails(display).join(isCompact ? "\n" : " · ")}
        </AppText>
      </SpokenGroup>
    </GlassPanel>
  );
}
