import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View, type AccessibilityProps } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import { findToday, getPresentWeather } from "@/domain/forecast";
import { describeSkyState, joinSentences } from "@/i18n";
import { describeCountry } from "@/i18n/describeCountry";
import { colors, scenePalettes } from "@/theme";
import type { Forecast, Instant, Place } from "@/types";
import { applyOpacity } from "@/utils";
import { AppText, Icon, Touchable } from "../ui";
import { WeatherIcon } from "../weather";
import { NextDaysStrip } from "./NextDaysStrip";

/** Darkens the sky colour enough for white captions to keep a contrast of 4.5:1. */
const GRADIENT_END_OPACITY = 0.82;

/** The window width, in units of scaled text, below which a row with controls has room only for a small icon. */
const NARROW_WIDTH = 360;

export interface PlaceRowProps extends Pick<
  AccessibilityProps,
  "accessibilityActions" | "onAccessibilityAction"
> {
  place: Place;
  forecast: Forecast | null;
  /** Whether weather that is missing is still expected. */
  isLoading: boolean;
  now: Instant;
  onPress(): void;
  isSelected?: boolean;
  hasNextDays?: boolean;
  /** Controls outside the pressable area, such as a drag handle and a menu button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A place with its local time and weather, on the colours of its sky. */
export function PlaceRow({
  place,
  forecast,
  isLoading,
  now,
  onPress,
  isSelected = false,
  hasNextDays = false,
  leading,
  trailing,
  ...accessibilityProps
}: PlaceRowProps): ReactNode {
  const { t, language, display, spoken } = useLocalization();
  const { isCompact, windowWidth, textScale } = useLayout();
  const isNarrow = !isCompact && leading && windowWidth / textScale < NARROW_WIDTH;
  const { timezone } = place.site;
  const weather = forecast && getPresentWeather(forecast, now);
  const today = forecast && findToday(forecast, now);
  const [skyTop, skyMiddle] = weather ? scenePalettes[weather.sceneKind].sky : [colors.card, colors.raised];
  const countryName = describeCountry(place.site.countryCode, language) ?? place.countryName;
  const origin = place.isCurrentLocation ? t("places.myLocation") : countryName;

  const spokenLabel = joinSentences([
    place.name,
    origin,
    t("places.row.localTime", { time: spoken.formatTime(now, timezone) }),
    weather &&
      t("places.row.weather", {
        sky: describeSkyState(weather.skyState, weather.isDay, t),
        temperature: spoken.formatTemperature(weather.tempC),
        high: spoken.formatTemperature(today?.tMax),
        low: spoken.formatTemperature(today?.tMin),
      }),
  ]);

  const weatherSummary = weather && (
    <View className={`flex-row items-center ${isNarrow ? "" : "gap-2"}`}>
      <WeatherIcon skyState={weather.skyState} isDay={weather.isDay} size={isNarrow ? 28 : 44} />
      <View className={isCompact ? "" : "min-w-14 items-end"}>
        <AppText variant="value" weight="light">
          {display.formatTemperature(weather.tempC)}
        </AppText>
        <AppText variant="caption" color={colors.selected}>
          {`${display.formatTemperature(today?.tMax)} / ${display.formatTemperature(today?.tMin)}`}
        </AppText>
      </View>
    </View>
  );

  const placeholder = (
    <View aria-hidden className="h-14 w-11 items-center justify-center">
      {isLoading ? (
        <ActivityIndicator color={colors.secondary} />
      ) : (
        <Icon name="cloud-off-outline" color={colors.caption} />
      )}
    </View>
  );

  return (
    <View
      className={`overflow-hidden rounded-card border bg-canvas ${isSelected ? "border-selected" : "border-outline"}`}
    >
      <LinearGradient
        colors={[skyTop, applyOpacity(skyMiddle, GRADIENT_END_OPACITY)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-row items-center">
        {leading}
        <Touchable
          {...accessibilityProps}
          accessibilityLabel={spokenLabel}
          aria-selected={isSelected}
          onPress={onPress}
          className={`flex-1 py-3.5 ${leading ? "" : "pl-4"} ${trailing ? "" : "pr-4"} ${isCompact ? "" : "flex-row items-center"}`}
        >
          <View className={isCompact ? "" : "flex-1"}>
            <View className="flex-row items-center gap-1.5">
              {place.isCurrentLocation && !leading && <Icon name="navigation-variant" size={16} />}
              <AppText variant="headline" numberOfLines={2} className="shrink">
                {place.name}
              </AppText>
              {isSelected && <Icon name="check-circle" size={18} />}
            </View>
            <AppText variant="caption" color={colors.selected}>
              {[display.formatTime(now, timezone), origin].filter(Boolean).join(" · ")}
            </AppText>
          </View>
          {weatherSummary ?? placeholder}
        </Touchable>
        {trailing}
      </View>
      {hasNextDays && (
        <Touchable accessible={false} focusable={false} accessibilityRole="none" onPress={onPress}>
          <NextDaysStrip forecast={forecast} now={now} />
        </Touchable>
      )}
    </View>
  );
}
