import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import { FIRST_HISTORY_YEAR } from "@/domain/climate";
import { capitalizeText } from "@/i18n";
import { colors } from "@/theme";
import type { IsoDate } from "@/types";
import { getYear } from "@/utils";
import { AppText, Icon, Touchable } from "../../ui";
import { MonthCalendar } from "../MonthCalendar";
import { MonthPicker } from "./MonthPicker";
import { YearPicker } from "./YearPicker";

export interface DatePickerProps {
  /** The last step. `onSelect` receives the first date of a year or a month. */
  precision: "year" | "month" | "day";
  startYear?: number;
  lastDate: IsoDate;
  selectedDate?: IsoDate;
  onSelect(date: IsoDate): void;
}

/** Asks for the year, then the month, then the day, so that any date is three taps away. */
export function DatePicker({
  precision,
  startYear = FIRST_HISTORY_YEAR,
  lastDate,
  selectedDate,
  onSelect,
}: DatePickerProps): ReactNode {
  const { t, display, spoken } = useLocalization();
  const [year, setYear] = useState<number | null>(null);
  const [yearMonth, setYearMonth] = useState<string | null>(null);

  if (year === null) {
    return (
      <View className="gap-3">
        {precision !== "year" && (
          <AppText variant="secondary" className="-mt-2" phrase={t("history.picker.yearFirst")} />
        )}
        <YearPicker
          startYear={startYear}
          endYear={getYear(lastDate)}
          selectedYear={selectedDate ? getYear(selectedDate) : undefined}
          onSelect={precision === "year" ? (selected) => onSelect(`${selected}-01-01`) : setYear}
        />
      </View>
    );
  }
  if (yearMonth === null) {
    return (
      <PickerStep title={String(year)} backLabel={t("history.picker.year")} onBack={() => setYear(null)}>
        <MonthPicker
          year={year}
          lastDate={lastDate}
          getAppearance={(month) => ({ isSelected: selectedDate?.startsWith(month) })}
          onSelect={precision === "month" ? (selected) => onSelect(`${selected}-01`) : setYearMonth}
        />
      </PickerStep>
    );
  }
  return (
    <PickerStep
      title={capitalizeText(display.formatDate(`${yearMonth}-01`, "monthYear"))}
      backLabel={t("history.picker.month")}
      onBack={() => setYearMonth(null)}
    >
      <MonthCalendar
        yearMonth={yearMonth}
        getDay={(date) =>
          date > lastDate
            ? null
            : { spokenLabel: spoken.formatDate(date, "date"), isSelected: date === selectedDate }
        }
        onSelect={onSelect}
      />
    </PickerStep>
  );
}

interface PickerStepProps {
  /** What the earlier steps selected. */
  title: string;
  backLabel: string;
  onBack(): void;
  children: ReactNode;
}

function PickerStep({ title, backLabel, onBack, children }: PickerStepProps): ReactNode {
  return (
    <View className="gap-1">
      <Touchable
        accessibilityLabel={`${title}, ${backLabel}`}
        onPress={() => onBack()}
        className="-ml-1.5 -mt-2 flex-row items-center gap-1"
      >
        <Icon name="chevron-left" color={colors.amber} />
        <AppText variant="cardTitle" color={colors.amber} className="shrink">
          {title}
        </AppText>
      </Touchable>
      {children}
    </View>
  );
}
