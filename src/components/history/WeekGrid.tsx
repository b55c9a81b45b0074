import { range } from "d3-array";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import { getWeekdayIndex } from "@/domain/climate";
import type { IsoDate } from "@/types";
import { AppText, Grid } from "../ui";

export const WEEK_GRID_GAP = 3;

interface WeekGridProps {
  startDate: IsoDate;
  /** One cell per day from `startDate`. */
  children: ReactNode;
}

/** Lays days out in weeks from Monday, under the initials of the weekdays. */
export function WeekGrid({ startDate, children }: WeekGridProps): ReactNode {
  const { t } = useLocalization();
  return (
    <View className="gap-1">
      <View aria-hidden>
        <Grid columnCount={7} gap={WEEK_GRID_GAP}>
          {[...t("history.weekdayInitials")].map((initial, index) => (
            <AppText key={index} variant="caption" className="text-center">
              {initial}
            </AppText>
          ))}
        </Grid>
      </View>
      <Grid columnCount={7} gap={WEEK_GRID_GAP}>
        {range(getWeekdayIndex(startDate)).map((index) => (
          <View key={index} />
        ))}
        {children}
      </Grid>
    </View>
  );
}
