import { useState, type ReactNode } from "react";
import { useLocalization } from "@/contexts";
import type { TripWeek } from "@/domain/trip-planner";
import { PeriodStepper } from "../../history";
import { Card } from "../../ui";
import { describeDateRange } from "../describeDateRange";
import { WeekPickerSheet } from "./WeekPickerSheet";

interface TripWeekStepperProps {
  weeks: TripWeek[];
  /** One of `weeks`. */
  selectedWeek: TripWeek;
  onSelect(week: number): void;
}

export function TripWeekStepper({ weeks, selectedWeek, onSelect }: TripWeekStepperProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const index = weeks.indexOf(selectedWeek);
  const name = t("useful.trip.week", { week: selectedWeek.week });
  const dates = describeDateRange(selectedWeek, localization);
  return (
    <Card>
      <PeriodStepper
        title={{ text: `${name}\n${dates.text}`, spoken: t("useful.point", { name, value: dates.spoken }) }}
        pickerLabel={t("useful.week.choose")}
        onOpenPicker={() => setIsPickerOpen(true)}
        previous={{
          label: t("useful.week.previous"),
          isDisabled: index === 0,
          onPress: () => onSelect(weeks[index - 1].week),
        }}
        next={{
          label: t("useful.week.next"),
          isDisabled: index === weeks.length - 1,
          onPress: () => onSelect(weeks[index + 1].week),
        }}
      />
      {isPickerOpen && (
        <WeekPickerSheet
          weeks={weeks}
          selectedWeek={selectedWeek}
          onSelect={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
