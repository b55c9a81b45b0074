import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout } from "@/contexts";
import { DAYS_PER_WEEK, getMonthRange, getWeekdayIndex } from "@/domain/climate";
import { colors, spacing } from "@/theme";
import type { IsoDate } from "@/types";
import { listDates } from "@/utils";
import { AppText, Icon, Touchable, useMeasuredWidth } from "../ui";
import { WEEK_GRID_GAP, WeekGrid } from "./WeekGrid";

/** The cell width at text size 1 below which only the day's number fits. */
const MIN_VALUE_CELL_WIDTH = 32;
const MIN_LARGE_VALUE_CELL_WIDTH = 40;
const MIN_CELL_HEIGHT = 48;

export interface CalendarDay {
  spokenLabel: string;
  /** Shown below the day's number. */
  valueText?: string;
  /** Shown below `valueText`. */
  detailText?: string;
  color?: string;
  isRainy?: boolean;
  isProvisional?: boolean;
  isSelected?: boolean;
}

interface MonthCalendarProps {
  /** `YYYY-MM`. */
  yearMonth: string;
  /** The height that the weeks share, however many they are. */
  minHeight?: number;
  /** Returns null for a day that cannot be selected. */
  getDay(date: IsoDate): CalendarDay | null;
  onSelect(date: IsoDate): void;
}

/** The days of a month in weeks from Monday. */
export function MonthCalendar({ yearMonth, minHeight = 0, getDay, onSelect }: MonthCalendarProps): ReactNode {
  const { windowWidth, textScale } = useLayout();
  const [width, handleLayout] = useMeasuredWidth(windowWidth - 4 * spacing.page);
  const scaledCellWidth = (width - 6 * WEEK_GRID_GAP) / 7 / textScale;
  const { startDate, endDate } = getMonthRange(yearMonth);
  const dates = listDates(startDate, endDate);
  const weekCount = Math.ceil((getWeekdayIndex(startDate) + dates.length) / DAYS_PER_WEEK);
  const cellHeight = Math.max(MIN_CELL_HEIGHT, minHeight / weekCount - WEEK_GRID_GAP);
  return (
    <View onLayout={handleLayout}>
      <WeekGrid startDate={startDate}>
        {dates.map((date, index) => (
          <DayCell
            key={date}
            dayNumber={index + 1}
            day={getDay(date)}
            scaledWidth={scaledCellWidth}
            minHeight={cellHeight}
            onPress={() => onSelect(date)}
          />
        ))}
      </WeekGrid>
    </View>
  );
}

interface DayCellProps {
  dayNumber: number;
  day: CalendarDay | null;
  /** The cell's width divided by the text size. */
  scaledWidth: number;
  minHeight: number;
  onPress(): void;
}

function DayCell({ dayNumber, day, scaledWidth, minHeight, onPress }: DayCellProps): ReactNode {
  if (!day) {
    return (
      <View
        aria-hidden
        className="items-center justify-center rounded-[10px] border border-raised"
        style={{ minHeight }}
      >
        <AppText variant="caption">{dayNumber}</AppText>
      </View>
    );
  }
  const hasValue = day.valueText !== undefined && scaledWidth >= MIN_VALUE_CELL_WIDTH;
  const rainIcon = day.isRainy && <Icon name="water" size={12} color={colors.cyan} />;
  return (
    <Touchable
      accessibilityLabel={day.spokenLabel}
      aria-selected={day.isSelected}
      onPress={() => onPress()}
      className={`rounded-[10px] border ${day.isProvisional ? "border-dashed border-secondary" : "border-transparent"}`}
      style={{ minHeight, backgroundColor: day.isSelected ? colors.selected : (day.color ?? colors.raised) }}
    >
      {hasValue ? (
        <View className="grow py-0.5">
          <View className="flex-row items-center justify-between pl-1 pr-0.5">
            <AppText variant="caption" color={colors.primary}>
              {dayNumber}
            </AppText>
            {rainIcon}
          </View>
          <View className="grow items-center justify-center">
            <AppText
              variant={scaledWidth >= MIN_LARGE_VALUE_CELL_WIDTH ? "body" : "label"}
              weight="semiBold"
              color={colors.primary}
            >
              {day.valueText}
            </AppText>
            {day.detailText !== undefined && (
              <AppText variant="caption" color={colors.primary} className="-mt-1">
                {day.detailText}
              </AppText>
            )}
          </View>
        </View>
      ) : (
        <View className="grow items-center justify-center">
          <AppText variant="secondary" color={day.isSelected ? colors.canvas : colors.primary}>
            {dayNumber}
          </AppText>
          <View className="absolute bottom-0">{rainIcon}</View>
        </View>
      )}
    </Touchable>
  );
}
