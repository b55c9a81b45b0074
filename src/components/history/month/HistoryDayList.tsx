import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import { getHistorySkyState, type HistoryDay, type Normals } from "@/domain/climate";
import { capitalizeText } from "@/i18n";
import { colors, spacing } from "@/theme";
import type { IsoDate } from "@/types";
import { createTemperatureScale } from "../../forecast/temperatureScale";
import { AppText, Card, Grid, RowList, Touchable } from "../../ui";
import { WeatherIcon } from "../../weather";
import { describeHistoryDay } from "../describeHistory";
import { TemperatureRow } from "../TemperatureRow";

/** Aligns a tablet's two columns with the contents of the two cards above them. */
const COLUMN_GAP = spacing.gap + 2 * spacing.page;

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
  const { isTablet } = useLayout();
  const isStacked = useLayout().isNarrow;
  const scale = createTemperatureScale(days.flatMap((day) => [day.tMin, day.tMax]));
  const middleIndex = Math.ceil(days.length / 2);
  const columns = isTablet ? [days.slice(0, middleIndex), days.slice(middleIndex)] : [days];

  function renderDay(day: HistoryDay): ReactNode {
    const skyState = getHistorySkyState(day);
    return (
      <Touchable
        key={day.date}
        accessibilityLabel={describeHistoryDay(day, normals, localization)}
        onPress={() => onSelect(day.date)}
        className="justify-center"
      >
        <TemperatureRow values={day} scale={scale}>
          <View
            className={`items-center ${isStacked ? "flex-row-reverse justify-end gap-2.5" : "flex-row justify-between"}`}
          >
            <AppText variant="secondary" weight="medium" color={colors.primary} className="shrink">
              {capitalizeText(display.formatDate(day.date, "weekdayAndDay"))}
            </AppText>
            {skyState && <WeatherIcon skyState={skyState} size={30} />}
          </View>
        </TemperatureRow>
      </Touchable>
    );
  }

  return (
    <Card title={t("history.month.dayList")}>
      <Grid columnCount={columns.length} gap={COLUMN_GAP}>
        {columns.map((columnDays, index) => (
          <RowList key={index}>{columnDays.map(renderDay)}</RowList>
        ))}
      </Grid>
    </Card>
  );
});
