import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import { getHistorySkyState, type HistoryDay } from "@/domain/climate";
import { joinSentences } from "@/i18n";
import { colors } from "@/theme";
import type { IsoDate } from "@/types";
import { getYear } from "@/utils";
import { describeDayValues } from "../history";
import { AppText, Icon, Touchable } from "../ui";
import { WeatherIcon } from "../weather";

interface PastDayTileProps {
  date: IsoDate;
  /** Undefined while the day is not stored. */
  day: HistoryDay | undefined;
  onPress(): void;
}

export function PastDayTile({ date, day, onPress }: PastDayTileProps): ReactNode {
  const localization = useLocalization();
  const { display, spoken } = localization;
  const skyState = day && getHistorySkyState(day);
  return (
    <Touchable
      accessibilityLabel={joinSentences([
        spoken.formatDate(date, "date"),
        day && describeDayValues(day, localization),
      ])}
      onPress={() => onPress()}
      className="grow items-center rounded-xl bg-raised py-2.5"
    >
      <AppText variant="label">{getYear(date)}</AppText>
      <View className="h-10 justify-center">
        {skyState ? (
          <WeatherIcon skyState={skyState} size={40} />
        ) : (
          <Icon name={day ? "thermometer" : "calendar-blank-outline"} color={colors.caption} />
        )}
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-1.5">
        <AppText variant="label" weight="semiBold" color={colors.primary}>
          {display.formatTemperature(day?.tMax)}
        </AppText>
        {day && <AppText variant="label">{display.formatTemperature(day.tMin)}</AppText>}
      </View>
    </Touchable>
  );
}
