import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import { getSunCycle, getUvLevel, type DayOutlook } from "@/domain/forecast";
import { describeSkyState, type Formatter, type TranslationKey } from "@/i18n";
import { colors } from "@/theme";
import { AppText, Grid, Icon, SpokenGroup, type IconName } from "../ui";

interface DayDetailsProps {
  day: DayOutlook;
  timezone: string;
  columnCount: number;
}

export function DayDetails({ day, timezone, columnCount }: DayDetailsProps): ReactNode {
  const { t } = useLocalization();
  const sunCycle = getSunCycle(day);
  const uvLevelText =
    day.uvIndexMax === null ? "" : ` (${t(`today.tiles.uv.levels.${getUvLevel(day.uvIndexMax)}`)})`;
  return (
    <View className="mb-3 mt-1 gap-3 rounded-control bg-raised p-3">
      <AppText weight="medium">{describeSkyState(day.skyState, day.hasDaylight, t)}</AppText>
      <Grid columnCount={columnCount}>
        <Detail
          icon="weather-pouring"
          labelKey={day.leadDays === 0 ? "forecast.details.remainingRain" : "common.rain"}
          formatValue={({ formatRain }) => formatRain(day.precipMm)}
        />
        <Detail
          icon="umbrella-outline"
          labelKey="forecast.details.rainChance"
          formatValue={({ formatPercent }) => formatPercent(day.precipProb)}
        />
        <Detail
          icon="weather-windy"
          labelKey="today.tiles.wind.title"
          formatValue={({ formatWind, formatDirection }) =>
            `${formatWind(day.windMaxKmh)} ${formatDirection(day.windDirectionDeg)}`
          }
        />
        <Detail
          icon="windsock"
          labelKey="forecast.details.gusts"
          formatValue={({ formatWind }) => formatWind(day.gustMaxKmh)}
        />
        {sunCycle?.kind === "regular" && (
          <Detail
            icon="weather-sunset-up"
            labelKey="today.tiles.sun.sunrise"
            formatValue={({ formatTime }) => formatTime(sunCycle.sunrise, timezone)}
          />
        )}
        {sunCycle?.kind === "regular" && (
          <Detail
            icon="weather-sunset-down"
            labelKey="today.tiles.sun.sunset"
            formatValue={({ formatTime }) => formatTime(sunCycle.sunset, timezone)}
          />
        )}
        {sunCycle && (
          <Detail
            icon="sun-clock-outline"
            labelKey="forecast.details.daylight"
            formatValue={({ formatDuration }) => formatDuration(sunCycle.daylightMs)}
          />
        )}
        <Detail
          icon="white-balance-sunny"
          labelKey="today.tiles.uv.title"
          formatValue={({ formatNumber }) => formatNumber(day.uvIndexMax) + uvLevelText}
        />
        {Boolean(day.snowfallCm) && (
          <Detail
            icon="snowflake"
            labelKey="common.sky.snow"
            formatValue={({ formatQuantity }) => formatQuantity("snow", day.snowfallCm)}
          />
        )}
      </Grid>
    </View>
  );
}

interface DetailProps {
  icon: IconName;
  labelKey: TranslationKey;
  formatValue(formatter: Formatter): string;
}

function Detail({ icon, labelKey, formatValue }: DetailProps): ReactNode {
  const { t, display, spoken } = useLocalization();
  return (
    <SpokenGroup label={`${t(labelKey)}: ${formatValue(spoken)}`} className="flex-row items-center gap-2">
      <Icon name={icon} size={20} color={colors.secondary} />
      <View className="flex-1">
        <AppText variant="caption">{t(labelKey)}</AppText>
        <AppText variant="secondary" weight="medium" color={colors.primary}>
          {formatValue(display)}
        </AppText>
      </View>
    </SpokenGroup>
  );
}
