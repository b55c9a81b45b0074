import { useState, type ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { FIRST_HISTORY_YEAR } from "@/domain/climate";
import type { IsoDate } from "@/types";
import { getYear } from "@/utils";
import { DatePickerSheet, PeriodStepper } from "../../history";
import { Card } from "../../ui";

interface YearStepperCardProps {
  year: number;
  lastDate: IsoDate;
  onSelect(year: number): void;
}

export function YearStepperCard({ year, lastDate, onSelect }: YearStepperCardProps): ReactNode {
  const { t } = useLocalization();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Card>
      <PeriodStepper
        title={`${year}-12-31` > lastDate ? t("useful.year.soFar", { year }) : String(year)}
        pickerLabel={t("history.picker.year")}
        onOpenPicker={() => setIsPickerOpen(true)}
        previous={{
          label: t("useful.year.previous"),
          isDisabled: year <= FIRST_HISTORY_YEAR,
          onPress: () => onSelect(year - 1),
        }}
        next={{
          label: t("useful.year.next"),
          isDisabled: year >= getYear(lastDate),
          onPress: () => onSelect(year + 1),
        }}
      />
      {isPickerOpen && (
        <DatePickerSheet
          precision="year"
          lastDate={lastDate}
          selectedDate={`${year}-01-01`}
          onSelect={(date) => onSelect(getYear(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
