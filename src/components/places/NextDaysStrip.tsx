import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import { listDayOutlooks } from "@/domain/forecast";
import { capitalizeText } from "@/i18n";
import { describeDay } from "@/i18n/describeForecast";
import { colors } from "@/theme";
import type { Forecast, Instant } from "@/types";
import { AppText, SpokenGroup } from "../ui";
import { WeatherIcon } from "../weather";

const DAY_COUNT = 5;

interface NextDaysStripProps {
  /** Without one the strip keeps its height, so that nothing jumps when it arrives. */
  forecast: Forecast | null;
  now: Instant;
}

/** The sky, high and low of the days after today. */
export function NextDaysStrip({ forecast, now }: NextDaysStripProps): ReactNode {
  const localization = useLocalization();
  const { display } = localization;
  const days = forecast ? listDayOutlooks(forecast, now).filter((day) => day.leadDays > 0) : [];
  return (
    <View className="min-h-28 flex-row items-center bg-canvas/25 px-2 py-2">
      {days.slice(0, DAY_COUNT).map((day) => (
        <SpokenGroup key={day.date} label={describeDay(day, localization)} className="flex-1 items-center">
          <AppText variant="caption" color={colors.selected}>
            {capitalizeText(display.formatDate(day.date, "weekdayShort"))}
          </AppText>
          <WeatherIcon skyState={day.skyState} isDay={day.hasDaylight} size={36} />
          <AppText variant="label" color={colors.primary} weight="semiBold">
            {display.formatTemperature(day.tMax)}
          </AppText>
          <AppText variant="label" color={colors.selected} weight="light">
            {display.formatTemperature(day.tMin)}
          </AppText>
        </SpokenGroup>
      ))}
    </View>
  );
}
