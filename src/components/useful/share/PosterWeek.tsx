import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import { getHistorySkyState, type HistoryDay } from "@/domain/climate";
import { capitalizeText } from "@/i18n";
import { colors } from "@/theme";
import { getTemperatureColor } from "@/utils";
import { createTemperatureScale, type TemperatureScale } from "../../forecast/temperatureScale";
import { AppText } from "../../ui";
import { WeatherIcon } from "../../weather";

const ICON_SIZE = 34;
const BAR_WIDTH = 8;

/** The height of one percent of the temperature scale. */
const POINTS_PER_PERCENT = 0.56;

interface PosterWeekProps {
  days: HistoryDay[];
}

/** A column per day, with its low and high on a shared scale. */
export function PosterWeek({ days }: PosterWeekProps): ReactNode {
  const { display } = useLocalization();
  const scale = createTemperatureScale(days.flatMap(({ tMin, tMax }) => [tMin, tMax]));
  return (
    <View className="flex-row py-1">
      {days.map((day) => {
        const skyState = getHistorySkyState(day);
        return (
          <View key={day.date} className="flex-1 items-center">
            <AppText variant="caption" color={colors.primary}>
              {capitalizeText(display.formatDate(day.date, "weekdayShort"))}
            </AppText>
            <View style={{ height: ICON_SIZE }}>
              {skyState && <WeatherIcon skyState={skyState} size={ICON_SIZE} />}
            </View>
            <TemperatureBar day={day} scale={scale} />
          </View>
        );
      })}
    </View>
  );
}

interface TemperatureBarProps {
  day: HistoryDay;
  scale: TemperatureScale;
}

function TemperatureBar({ day: { tMax, tMin }, scale }: TemperatureBarProps): ReactNode {
  const { display } = useLocalization();
  if (tMax === null || tMin === null)
    return <AppText variant="label">{display.formatTemperature(null)}</AppText>;
  return (
    <View className="items-center gap-0.5" style={{ marginTop: (100 - scale(tMax)) * POINTS_PER_PERCENT }}>
      <AppText variant="label" weight="semiBold" color={colors.primary}>
        {display.formatTemperature(tMax)}
      </AppText>
      <LinearGradient
        colors={[getTemperatureColor(tMax), getTemperatureColor(tMin)]}
        style={{
          width: BAR_WIDTH,
          height: Math.max(BAR_WIDTH, (scale(tMax) - scale(tMin)) * POINTS_PER_PERCENT),
          borderRadius: BAR_WIDTH / 2,
        }}
      />
      <AppText variant="label">{display.formatTemperature(tMin)}</AppText>
    </View>
  );
}
