import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import { capitalizeText, describeSkyState, joinSentences } from "@/i18n";
import { colors, scenePalettes } from "@/theme";
import type { Instant } from "@/types";
import { applyOpacity, getLocalDate } from "@/utils";
import { AppText, SpokenGroup } from "../ui";
import { WeatherIcon } from "../weather";
import type { ComparedPlace } from "./comparedPlace";

/** Below this width, two tiles in a row have no room for a full-size temperature and icon. */
const NARROW_WINDOW_WIDTH = 375;

interface ConditionsTileProps {
  place: ComparedPlace;
  now: Instant;
}

/** One place's sky, temperature and local time. */
export function ConditionsTile({ place: { name, forecast, weather }, now }: ConditionsTileProps): ReactNode {
  const { t, display, spoken, buildPhrase } = useLocalization();
  const { windowWidth, isCompact } = useLayout();
  const isNarrow = windowWidth < NARROW_WINDOW_WIDTH && !isCompact;
  const [skyTop, skyMiddle] = scenePalettes[weather.sceneKind].sky;
  const skyText = describeSkyState(weather.skyState, weather.isDay, t);
  const localTime = buildPhrase(
    ({ formatDate, formatTime }) =>
      `${formatDate(getLocalDate(now, forecast.timezone), "weekdayShort")} ${formatTime(now, forecast.timezone)}`,
  );
  const spokenLabel = joinSentences([
    t("compare.value", { name, value: spoken.formatTemperature(weather.tempC) }),
    skyText,
    t("compare.localTime", { time: localTime.spoken }),
  ]);
  return (
    <SpokenGroup label={spokenLabel} className="grow overflow-hidden rounded-control border border-line p-3">
      <LinearGradient colors={[skyTop, applyOpacity(skyMiddle, 0.7)]} style={StyleSheet.absoluteFill} />
      <AppText weight="semiBold" phrase={name} />
      <AppText variant="label" color={colors.primary} phrase={capitalizeText(localTime.text)} />
      <View className="mt-2 grow flex-row flex-wrap content-end items-center justify-between">
        <AppText variant={isNarrow ? "value" : "display"} phrase={display.formatTemperature(weather.tempC)} />
        <WeatherIcon skyState={weather.skyState} isDay={weather.isDay} size={isNarrow ? 32 : 52} />
      </View>
      <AppText variant="label" color={colors.primary} phrase={skyText} />
    </SpokenGroup>
  );
}
