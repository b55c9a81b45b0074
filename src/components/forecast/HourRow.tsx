import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import { getSkyState } from "@/domain/forecast";
import { describeSkyState, joinSentences } from "@/i18n";
import { describeFeelsLike, describeHour } from "@/i18n/describeForecast";
import { colors } from "@/theme";
import type { ForecastHour, Instant } from "@/types";
import { getTemperatureColor, HOUR_MS } from "@/utils";
import { AppText, SpokenGroup } from "../ui";
import { SkyAndRainChance } from "./SkyAndRainChance";
import type { TemperatureScale } from "./temperatureScale";
import { useTimeWidth } from "./useTimeWidth";
import { WindArrow } from "./WindArrow";

/** Widths at text size 1. */
const SKY_WIDTH = 160;
const FEELS_LIKE_WIDTH = 110;
const WIND_WIDTH = 70;
const ARROW_SIZE = 14;

interface HourRowProps {
  hour: ForecastHour;
  now: Instant;
  timezone: string;
  scale: TemperatureScale;
  /** Adds columns for the sky in words, the rain amount and the feels-like temperature. */
  isWide: boolean;
}

/** One hour. Its temperature sits further right the warmer it is, so that the rows form a curve. */
export function HourRow({ hour, now, timezone, scale, isWide }: HourRowProps): ReactNode {
  const localization = useLocalization();
  const { textScale, isCompact } = useLayout();
  const timeWidth = useTimeWidth();
  const { t, display, spoken } = localization;
  const isPast = hour.time + HOUR_MS <= now;
  const isCurrent = !isPast && hour.time <= now;
  const feelsLike = describeFeelsLike(hour, localization);
  const skyState = getSkyState(hour);
  const position = hour.tempC === null ? 0 : scale(hour.tempC);
  const fillColor = isPast || hour.tempC === null ? null : getTemperatureColor(hour.tempC);
  return (
    <SpokenGroup
      label={joinSentences([
        isCurrent && t("common.now"),
        spoken.formatDayAndTime(hour.time, now, timezone),
        describeHour(hour, localization),
        isWide && feelsLike.spoken,
      ])}
      className={`border-x border-line px-4 ${isCurrent ? "bg-raised" : "bg-card"} ${isCompact ? "border-t pb-3" : "flex-row items-center"}`}
    >
      <View className="flex-row items-center justify-between gap-1">
        <AppText
          weight={isCurrent ? "semiBold" : "regular"}
          color={isCurrent ? colors.green : colors.primary}
          style={{ minWidth: timeWidth }}
        >
          {display.formatTime(hour.time, timezone)}
        </AppText>
        <SkyAndRainChance
          skyState={skyState}
          isDay={hour.isDay}
          precipProb={isPast ? undefined : hour.precipProb}
        />
      </View>
      {isWide && (
        <View className="ml-2" style={{ width: SKY_WIDTH * textScale }}>
          <AppText variant="secondary">{describeSkyState(skyState, hour.isDay, t)}</AppText>
          {Boolean(hour.precipMm) && (
            <AppText variant="caption" color={colors.cyan}>
              {display.formatRain(hour.precipMm)}
            </AppText>
          )}
        </View>
      )}
      <View className={`flex-row items-center ${isCompact ? "" : "ml-2 flex-1"}`}>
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
        {isWide && (
          <AppText
            variant="caption"
            color={colors.secondary}
            className="ml-6"
            style={{ minWidth: FEELS_LIKE_WIDTH * textScale }}
          >
            {feelsLike.text}
          </AppText>
        )}
        <View
          className="ml-2 flex-row items-center justify-between"
          style={{ minWidth: WIND_WIDTH * textScale }}
        >
          {hour.windDirectionDeg !== null && (
            <WindArrow
              windDirectionDeg={hour.windDirectionDeg}
              size={ARROW_SIZE * textScale}
              color={colors.caption}
            />
          )}
          <AppText variant="caption" color={colors.secondary}>
            {display.formatWind(hour.windKmh)}
          </AppText>
        </View>
      </View>
    </SpokenGroup>
  );
}
