import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View, type AccessibilityProps } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import { findToday, getPresentWeather } from "@/domain/forecast";
import { describeSkyState, joinSentences } from "@/i18n";
import { describeCountry } from "@/i18n/describeCountry";
import { colors, scenePalettes } from "@/theme";
import type { Forecast, Instant, Place } from "@/types";
import { applyOpacity } from "@/utils";
import { AppText, Icon, Touchable } from "../ui";
import { WeatherIcon } from "../weather";

/** Darkens the sky colour enough for white captions to keep a contrast of 4.5:1. */
const GRADIENT_END_OPACITY = 0.82;

/** The window width, in units of scaled text, from which a row with controls has room for a name and an icon. */
const ICON_MIN_WIDTH = 360;

export interface PlaceRowProps extends Pick<
  AccessibilityProps,
  "accessibilityActions" | "onAccessibilityAction"
> {
  place: Place;
  forecast: Forecast | null;
  now: Instant;
  onPress(): void;
  isSelected?: boolean;
  /** Controls outside the pressable area, such as a drag handle and a menu button. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A place with its local time and weather, on the colours of its sky. */
export function PlaceRow({
  place,
  forecast,
  now,
  onPress,
  isSelected = false,
  leading,
  trailing,
  ...accessibilityProps
}: PlaceRowProps): ReactNode {
  const { t, language, display, spoken } = useLocalization();
  const { isCompact, windowWidth, textScale } = useLayout();
  const hasIcon = isCompact || !leading || windowWidth / textScale >= ICON_MIN_WIDTH;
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

  return (
    <View
      className={`flex-row items-center overflow-hidden rounded-card border bg-canvas ${isSelected ? "border-selected" : "border-outline"}`}
    >
      <LinearGradient
        colors={[skyTop, applyOpacity(skyMiddle, GRADIENT_END_OPACITY)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      {leading}
      <Touchable
        {...accessibilityProps}
        accessibilityLabel={spokenLabel}
        aria-selected={isSelected}
        onPress={onPress}
        className={`flex-1 gap-x-2 py-3.5 ${leading ? "" : "pl-4"} ${trailing ? "" : "pr-4"} ${isCompact ? "" : "flex-row items-center"}`}
      >
        <View className={isCompact ? "" : "flex-1"}>
          <View className="flex-row items-center gap-1.5">
            {place.isCurrentLocation && !leading && <Icon name="navigation-variant" size={16} />}
            <AppText variant="headline" numberOfLines={2} className="shrink">
              {place.name}
            </AppText>
          </View>
          <AppText variant="caption" color={colors.selected}>
            {[display.formatTime(now, timezone), origin].filter(Boolean).join(" · ")}
          </AppText>
        </View>
        <View className="flex-row items-center gap-2">
          {weather && hasIcon && <WeatherIcon skyState={weather.skyState} isDay={weather.isDay} size={44} />}
          <View className={isCompact ? "" : "min-w-16 items-end"}>
            <AppText variant="value" weight="light">
              {display.formatTemperature(weather?.tempC)}
            </AppText>
            <AppText variant="caption" color={colors.selected}>
              {`${display.formatTemperature(today?.tMax)} / ${display.formatTemperature(today?.tMin)}`}
            </AppText>
          </View>
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}
