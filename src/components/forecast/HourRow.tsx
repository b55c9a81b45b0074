import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import { getSkyState } from "@/domain/forecast";
import { joinSentences } from "@/i18n";
import { describeHour } from "@/i18n/describeForecast";
import { colors } from "@/theme";
import type { ForecastHour, Instant } from "@/types";
import { getTemperatureColor, HOUR_MS } from "@/utils";
import { AppText, SpokenGroup } from "../ui";
import { SkyAndRainChance } from "./SkyAndRainChance";
import type { TemperatureScale } from "./temperatureScale";
import { useIsRowStacked } from "./useIsRowStacked";
import { WindArrow } from "./WindArrow";

/** Widths at text size 1. */
const TIME_CHARACTER_WIDTH = 9;
const WIND_WIDTH = 70;

/** 22:00 UTC has the most characters in both the 12-hour and the 24-hour format. */
const WIDEST_TIME = 22 * HOUR_MS;

interface HourRowProps {
  hour: ForecastHour;
  now: Instant;
  timezone: string;
  scale: TemperatureScale;
}

/** One hour. Its temperature sits further right the warmer it is, so that the rows form a curve. */
export function HourRow({ hour, now, timezone, scale }: HourRowProps): ReactNode {
  const localization = useLocalization();
  const { textScale } = useLayout();
  const isStacked = useIsRowStacked();
  const { t, display, spoken } = localization;
  const isPast = hour.time + HOUR_MS <= now;
  const isCurrent = !isPast && hour.time <= now;
  const position = hour.tempC === null ? 0 : scale(hour.tempC);
  const fillColor = isPast || hour.tempC === null ? null : getTemperatureColor(hour.tempC);
  const timeWidth = display.formatTime(WIDEST_TIME, "UTC").length * TIME_CHARACTER_WIDTH * textScale;
  return (
    <SpokenGroup
      label={joinSentences([
        isCurrent && t("common.now"),
        spoken.formatDayAndTime(hour.time, now, timezone),
        describeHour(hour, localization),
      ])}
      className={`border-x border-line px-4 py-1.5 ${isCurrent ? "bg-raised" : "bg-card"} ${isStacked ? "gap-1 border-t" : "flex-row items-center"}`}
    >
      <View className="flex-row items-center justify-between gap-1">
        <AppText
          weight={isCurrent ? "semiBold" : "regular"}
          color={isCurrent ? colors.green : colors.primary}
          style={{ minWidth: timeWidth }}
        >
          {display.formatTime(hour.time, timezone)}
        </AppText>
        <SkyAndRainChance skyState={getSkyState(hour)} isDay={hour.isDay} precipProb={hour.precipProb} />
      </View>
      <View className={`flex-row items-center ${isStacked ? "" : "flex-1"}`}>
        <View className="h-px bg-line" style={{ flexGrow: position }} />
        <View
          className="min-w-10 items-center rounded-full px-2 py-0.5"
          style={{ backgroundColor: fillColor ?? colors.track }}
        >
          <AppText variant="secondary" weight="semiBold" color={fillColor ? colors.canvas : colors.secondary}>
            {display.formatTemperature(hour.tempC)}
          </AppText>
        </View>
        <View style={{ flexGrow: 100 - position }} />
        <View
          className="ml-2 flex-row items-center justify-between"
          style={{ minWidth: WIND_WIDTH * textScale }}
        >
          {hour.windDirectionDeg !== null && (
            <WindArrow windDirectionDeg={hour.windDirectionDeg} size={14} color={colors.caption} />
          )}
          <AppText variant="caption" color={colors.secondary}>
            {display.formatWind(hour.windKmh)}
          </AppText>
        </View>
      </View>
    </SpokenGroup>
  );
}
