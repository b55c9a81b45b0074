import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import { FIRST_HISTORY_DATE, getHistorySkyState, type HistoryDay } from "@/domain/climate";
import { capitalizeText, describeSkyState, joinSentences } from "@/i18n";
import { colors } from "@/theme";
import type { IsoDate } from "@/types";
import { addDays } from "@/utils";
import { AppText, Card, SpokenGroup } from "../../ui";
import { WeatherIcon } from "../../weather";
import { describeDayValues } from "../describeHistory";
import { PeriodStepper } from "../PeriodStepper";
import { DatePickerSheet } from "../pickers/DatePickerSheet";

interface DayOverviewCardProps {
  date: IsoDate;
  lastDate: IsoDate;
  /** Undefined shows only the date. */
  day: HistoryDay | undefined;
  onSelectDate(date: IsoDate): void;
}

export function DayOverviewCard({ date, lastDate, day, onSelectDate }: DayOverviewCardProps): ReactNode {
  const { t, display } = useLocalization();
  const { isCompact } = useLayout();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Card isStretched>
      <PeriodStepper
        title={display.formatDate(date, isCompact ? "dateShort" : "date")}
        pickerLabel={t("history.picker.day")}
        onOpenPicker={() => setIsPickerOpen(true)}
        previous={{
          label: t("history.day.previous"),
          isDisabled: date <= FIRST_HISTORY_DATE,
          onPress: () => onSelectDate(addDays(date, -1)),
        }}
        next={{
          label: t("history.day.next"),
          isDisabled: date >= lastDate,
          onPress: () => onSelectDate(addDays(date, 1)),
        }}
      />
      {day && day.tMax !== null && <DayWeather day={day} />}
      {isPickerOpen && (
        <DatePickerSheet
          precision="day"
          lastDate={lastDate}
          selectedDate={date}
          onSelect={onSelectDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

interface DayWeatherProps {
  day: HistoryDay;
}

function DayWeather({ day }: DayWeatherProps): ReactNode {
  const localization = useLocalization();
  const { t, display } = localization;
  const { isCompact } = useLayout();
  const skyState = getHistorySkyState(day);
  const captionParts = [
    capitalizeText(display.formatDate(day.date, "weekday")),
    skyState && describeSkyState(skyState, true, t),
  ];
  return (
    <>
      <SpokenGroup
        label={joinSentences([...captionParts, describeDayValues(day, localization)])}
        className={`min-h-[88px] items-center justify-center ${isCompact ? "" : "flex-row gap-4"}`}
      >
        {skyState && <WeatherIcon skyState={skyState} size={88} />}
        <View className={`shrink ${isCompact ? "items-center" : ""}`}>
          <View className="flex-row items-baseline gap-2.5">
            <AppText variant="display">{display.formatTemperature(day.tMax)}</AppText>
            <AppText variant="value" weight="light" color={colors.secondary}>
              {display.formatTemperature(day.tMin)}
            </AppText>
          </View>
          <AppText variant="secondary" className={isCompact ? "text-center" : ""}>
            {captionParts.filter(Boolean).join(" · ")}
          </AppText>
        </View>
      </SpokenGroup>
      <AppText variant="caption" className="text-center">
        {t(day.isProvisional ? "history.day.provisionalNote" : "history.day.estimatedNote")}
      </AppText>
    </>
  );
}
