import { range } from "d3-array";
import { useState, type ReactNode } from "react";
import { useLayout, useLocalization } from "@/contexts";
import { buildYearMonth, getCalendarIndex, getMonthRange } from "@/domain/climate";
import { capitalizeText } from "@/i18n";
import type { IsoDate } from "@/types";
import { getYear, getYearMonth, listDates } from "@/utils";
import { PickerTile } from "../../history";
import { Divider, Grid, Sheet } from "../../ui";

interface CalendarDaySheetProps {
  /** A date of a leap year, so that 29 February can be selected. */
  selectedDate: IsoDate;
  onSelect(calendarIndex: number): void;
  /** Also called after a selection. */
  onClose(): void;
}

export function CalendarDaySheet({ selectedDate, onSelect, onClose }: CalendarDaySheetProps): ReactNode {
  const { t, spoken, buildPhrase } = useLocalization();
  const { isCompact } = useLayout();
  const [yearMonth, setYearMonth] = useState(getYearMonth(selectedDate));
  const { startDate, endDate } = getMonthRange(yearMonth);
  const yearMonths = range(12).map((monthIndex) => buildYearMonth(getYear(selectedDate), monthIndex));

  function selectDate(date: IsoDate): void {
    onClose();
    onSelect(getCalendarIndex(date));
  }

  return (
    <Sheet title={t("history.picker.day")} onClose={onClose}>
      <Grid columnCount={isCompact ? 3 : 4} gap={4}>
        {yearMonths.map((month) => (
          <PickerTile
            key={month}
            label={buildPhrase(({ formatDate }) => capitalizeText(formatDate(`${month}-01`, "monthShort")))}
            isSelected={month === yearMonth}
            onPress={() => setYearMonth(month)}
          />
        ))}
      </Grid>
      <Divider />
      <Grid columnCount={isCompact ? 5 : 7} gap={4}>
        {listDates(startDate, endDate).map((date, index) => (
          <PickerTile
            key={date}
            label={{ text: String(index + 1), spoken: spoken.formatDate(date, "dayMonth") }}
            isSelected={date === selectedDate}
            onPress={() => selectDate(date)}
          />
        ))}
      </Grid>
    </Sheet>
  );
}
