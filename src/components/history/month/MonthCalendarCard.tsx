import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import {
  buildYearMonth,
  FIRST_HISTORY_DATE,
  getDayAnomaly,
  getMonthIndex,
  isRainyDay,
  type HistoryDay,
  type Normals,
} from "@/domain/climate";
import { capitalizeText } from "@/i18n";
import type { IsoDate } from "@/types";
import { getAnomalyColor, getYear, getYearMonth } from "@/utils";
import { AppText, Card } from "../../ui";
import { AnomalyLegend } from "../AnomalyLegend";
import { describeHistoryDay } from "../describeHistory";
import { MonthCalendar, type CalendarDay } from "../MonthCalendar";
import { PeriodStepper } from "../PeriodStepper";
import { DatePickerSheet } from "../pickers/DatePickerSheet";

/** Makes the card as high as the summary and the chart beside it. */
const TABLET_CALENDAR_HEIGHT = 378;

interface MonthCalendarCardProps {
  /** `YYYY-MM`. */
  yearMonth: string;
  lastDate: IsoDate;
  /** Null shows an empty calendar. */
  history: { days: HistoryDay[]; normals: Normals } | null;
  /** Shows only the month's name, so that the card below it is in view. */
  isCollapsed: boolean;
  onSelectMonth(yearMonth: string): void;
  onSelectDate(date: IsoDate): void;
}

/** Each day's high, and its low on a tablet, coloured by how its mean compared with normal. */
export function MonthCalendarCard({
  yearMonth,
  lastDate,
  history,
  isCollapsed,
  onSelectMonth,
  onSelectDate,
}: MonthCalendarCardProps): ReactNode {
  const localization = useLocalization();
  const { t, display } = localization;
  const { isTablet } = useLayout();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const firstDate = `${yearMonth}-01`;

  function moveMonth(monthCount: number): void {
    onSelectMonth(buildYearMonth(getYear(firstDate), getMonthIndex(yearMonth) + monthCount));
  }

  function getCalendarDay(date: IsoDate): CalendarDay | null {
    const day = history?.days.find((other) => other.date === date);
    if (!history || !day) return null;
    const anomalyC = getDayAnomaly(history.normals, day);
    return {
      spokenLabel: describeHistoryDay(day, history.normals, localization),
      valueText: display.formatTemperature(day.tMax),
      detailText: isTablet && day.tMin !== null ? display.formatTemperature(day.tMin) : undefined,
      color: anomalyC === null ? undefined : getAnomalyColor(anomalyC),
      isRainy: isRainyDay(day),
      isProvisional: day.isProvisional,
    };
  }

  return (
    <Card isStretched>
      <PeriodStepper
        title={capitalizeText(display.formatDate(firstDate, "monthYear"))}
        pickerLabel={t("history.picker.month")}
        onOpenPicker={() => setIsPickerOpen(true)}
        previous={{
          label: t("history.month.previous"),
          isDisabled: firstDate <= FIRST_HISTORY_DATE,
          onPress: () => moveMonth(-1),
        }}
        next={{
          label: t("history.month.next"),
          isDisabled: yearMonth >= getYearMonth(lastDate),
          onPress: () => moveMonth(1),
        }}
      />
      {!isCollapsed && (
        <MonthCalendar
          yearMonth={yearMonth}
          minHeight={isTablet ? TABLET_CALENDAR_HEIGHT : 0}
          getDay={getCalendarDay}
          onSelect={onSelectDate}
        />
      )}
      {!isCollapsed && <AnomalyLegend />}
      {history?.days.some((day) => day.isProvisional) && (
        <View className="-mt-1 flex-row items-center gap-2">
          <View className="h-3.5 w-3.5 rounded border border-dashed border-secondary" />
          <AppText variant="caption" className="flex-1">
            {t("history.month.provisionalNote")}
          </AppText>
        </View>
      )}
      {isPickerOpen && (
        <DatePickerSheet
          precision="month"
          lastDate={lastDate}
          selectedDate={firstDate}
          onSelect={(date) => onSelectMonth(getYearMonth(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
