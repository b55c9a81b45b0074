import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import { getHistorySkyState, type HistoryDay, type Normals } from "@/domain/climate";
import { capitalizeText } from "@/i18n";
import { colors } from "@/theme";
import type { IsoDate } from "@/types";
import { createTemperatureScale } from "../../forecast/temperatureScale";
import { AppText, Card, RowList, Touchable } from "../../ui";
import { WeatherIcon } from "../../weather";
import { describeHistoryDay } from "../describeHistory";
import { TemperatureRow } from "../TemperatureRow";

interface HistoryDayListProps {
  days: HistoryDay[];
  normals: Normals;
  onSelect(date: IsoDate): void;
}

export const HistoryDayList = memo(function HistoryDayList({
  days,
  normals,
  onSelect,
}: HistoryDayListProps): ReactNode {
  const localization = useLocalization();
  const { t, display } = localization;
  const scale = createTemperatureScale(days.flatMap((day) => [day.tMin, day.tMax]));
  return (
    <Card title={t("history.month.dayList")}>
      <RowList>
        {days.map((day) => {
          const skyState = getHistorySkyState(day);
          return (
            <Touchable
              key={day.date}
              accessibilityLabel={describeHistoryDay(day, normals, localization)}
              onPress={() => onSelect(day.date)}
              className="justify-center"
            >
              <TemperatureRow values={day} scale={scale}>
                <View className="flex-row items-center justify-between">
                  <AppText variant="secondary" weight="medium" color={colors.primary} className="shrink">
                    {capitalizeText(display.formatDate(day.date, "weekdayAndDay"))}
                  </AppText>
                  {skyState && <WeatherIcon skyState={skyState} size={30} />}
                </View>
              </TemperatureRow>
            </Touchable>
          );
        })}
      </RowList>
    </Card>
  );
});
