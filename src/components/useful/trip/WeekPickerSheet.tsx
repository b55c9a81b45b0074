import { groups } from "d3-array";
import { useRef, type ReactNode } from "react";
import { View, type LayoutChangeEvent, type ScrollView } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import type { TripWeek } from "@/domain/trip-planner";
import { capitalizeText } from "@/i18n";
import { getYearMonth } from "@/utils";
import { PickerTile } from "../../history";
import { AppText, Grid, Sheet } from "../../ui";
import { describeDateRange } from "../describeDateRange";

interface WeekPickerSheetProps {
  weeks: TripWeek[];
  selectedWeek: TripWeek;
  onSelect(week: number): void;
  /** Also called after a selection. */
  onClose(): void;
}

/** Every week with its dates, under the month in which it starts. */
export function WeekPickerSheet({ weeks, selectedWeek, onSelect, onClose }: WeekPickerSheetProps): ReactNode {
  const localization = useLocalization();
  const { t, display } = localization;
  const { isCompact, isTablet } = useLayout();
  const phoneColumnCount = isCompact ? 1 : 2;
  const scrollViewRef = useRef<ScrollView>(null);
  const selectedMonth = getYearMonth(selectedWeek.startDate);

  function scrollToMonth({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  function selectWeek({ week }: TripWeek): void {
    onClose();
    onSelect(week);
  }

  return (
    <Sheet title={t("useful.week.choose")} onClose={onClose} scrollViewRef={scrollViewRef}>
      {groups(weeks, ({ startDate }) => getYearMonth(startDate)).map(([yearMonth, monthWeeks]) => (
        <View
          key={yearMonth}
          className="gap-1.5"
          onLayout={yearMonth === selectedMonth ? scrollToMonth : undefined}
        >
          <AppText variant="secondary" weight="medium" accessibilityRole="header">
            {capitalizeText(display.formatDate(`${yearMonth}-01`, "monthYear"))}
          </AppText>
          <Grid columnCount={isTablet ? 4 : phoneColumnCount} gap={6}>
            {monthWeeks.map((tripWeek) => (
              <PickerTile
                key={tripWeek.week}
                label={t("useful.trip.week", { week: tripWeek.week })}
                value={describeDateRange(tripWeek, localization)}
                isSelected={tripWeek.week === selectedWeek.week}
                onPress={() => selectWeek(tripWeek)}
              />
            ))}
          </Grid>
        </View>
      ))}
    </Sheet>
  );
}
