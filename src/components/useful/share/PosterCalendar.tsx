import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import { getDayAnomaly, isRainyDay, type HistoryDay, type Normals } from "@/domain/climate";
import { colors } from "@/theme";
import { getAnomalyColor } from "@/utils";
import { AnomalyLegend, WeekGrid } from "../../history";
import { AppText, Icon } from "../../ui";

interface PosterCalendarProps {
  /** Consecutive, and not empty. */
  days: HistoryDay[];
  normals: Normals;
}

/** Each day's high, coloured by its anomaly, in cells that are smaller than a touch target. */
export function PosterCalendar({ days, normals }: PosterCalendarProps): ReactNode {
  const { display } = useLocalization();
  return (
    <View className="gap-1.5 px-1">
      <WeekGrid startDate={days[0].date}>
        {days.map((day) => {
          const anomalyC = getDayAnomaly(normals, day);
          return (
            <View
              key={day.date}
              className="flex-row items-center justify-center rounded-md py-[3px]"
              style={{ backgroundColor: anomalyC === null ? colors.raised : getAnomalyColor(anomalyC) }}
            >
              <AppText variant="caption" weight="medium" color={colors.primary}>
                {display.formatTemperature(day.tMax)}
              </AppText>
              {isRainyDay(day) && <Icon name="water" size={9} color={colors.cyan} />}
            </View>
          );
        })}
      </WeekGrid>
      <AnomalyLegend />
    </View>
  );
}
