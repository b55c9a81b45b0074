import { useState, type ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { CALENDAR_DAY_COUNT, getCalendarDate, getDayNormal, type Normals } from "@/domain/climate";
import { PeriodStepper } from "../../history";
import { Card, RichText } from "../../ui";
import { CalendarDaySheet } from "./CalendarDaySheet";

interface CalendarDayCardProps {
  calendarIndex: number;
  normals: Normals;
  onSelect(calendarIndex: number): void;
}

/** Selects a month and day without a year, and gives its normal. */
export function CalendarDayCard({ calendarIndex, normals, onSelect }: CalendarDayCardProps): ReactNode {
  const { t, display } = useLocalization();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = getCalendarDate(calendarIndex);
  const normal = getDayNormal(normals, date);

  function moveDay(dayCount: number): void {
    onSelect((calendarIndex + dayCount + CALENDAR_DAY_COUNT) % CALENDAR_DAY_COUNT);
  }

  return (
    <Card>
      <PeriodStepper
        title={display.formatDate(date, "dayMonth")}
        pickerLabel={t("history.picker.day")}
        onOpenPicker={() => setIsPickerOpen(true)}
        previous={{ label: t("history.day.previous"), onPress: () => moveDay(-1) }}
        next={{ label: t("history.day.next"), onPress: () => moveDay(1) }}
      />
      <RichText
        variant="secondary"
        className="text-center"
        textKey="useful.records.normal"
        getValues={({ formatTemperature }) => ({
          high: formatTemperature(normal.tMax),
          low: formatTemperature(normal.tMin),
        })}
      />
      {isPickerOpen && (
        <CalendarDaySheet selectedDate={date} onSelect={onSelect} onClose={() => setIsPickerOpen(false)} />
      )}
    </Card>
  );
}
