import { useState, type ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { FIRST_HISTORY_DATE, type DateRange, type PeriodKind } from "@/domain/climate";
import { capitalizeText } from "@/i18n";
import type { IsoDate } from "@/types";
import { addDays } from "@/utils";
import { DatePickerSheet, PeriodStepper } from "../../history";
import { describeDateRange } from "../describeDateRange";

const LABEL_KEYS = {
  week: { picker: "useful.week.choose", previous: "useful.week.previous", next: "useful.week.next" },
  month: { picker: "history.picker.month", previous: "history.month.previous", next: "history.month.next" },
} as const;

interface SummaryPeriodStepperProps {
  kind: PeriodKind;
  range: DateRange;
  lastDate: IsoDate;
  /** Receives a date within the selected period. */
  onSelect(date: IsoDate): void;
}

export function SummaryPeriodStepper({
  kind,
  range,
  lastDate,
  onSelect,
}: SummaryPeriodStepperProps): ReactNode {
  const localization = useLocalization();
  const { t, display } = localization;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const labelKeys = LABEL_KEYS[kind];
  return (
    <>
      <PeriodStepper
        title={
          kind === "week"
            ? describeDateRange(range, localization)
            : capitalizeText(display.formatDate(range.startDate, "monthYear"))
        }
        pickerLabel={t(labelKeys.picker)}
        onOpenPicker={() => setIsPickerOpen(true)}
        previous={{
          label: t(labelKeys.previous),
          isDisabled: range.startDate <= FIRST_HISTORY_DATE,
          onPress: () => onSelect(addDays(range.startDate, -1)),
        }}
        next={{
          label: t(labelKeys.next),
          isDisabled: range.endDate >= lastDate,
          onPress: () => onSelect(addDays(range.endDate, 1)),
        }}
      />
      {isPickerOpen && (
        <DatePickerSheet
          precision={kind === "week" ? "day" : "month"}
          lastDate={lastDate}
          selectedDate={range.startDate}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
