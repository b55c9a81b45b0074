import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import type { DayOutlook } from "@/domain/forecast";
import { capitalizeText } from "@/i18n";
import { colors } from "@/theme";
import type { Measurement } from "@/types";
import { formatErrorSize } from "../reliability";
import { AppText } from "../ui";
import { RangeBar } from "./RangeBar";
import { SkyAndRainChance } from "./SkyAndRainChance";
import type { TemperatureScale } from "./temperatureScale";

/** Column widths at text size 1. */
const NAME_WIDTH = 52;
const TEMPERATURE_WIDTH = 34;
const ERROR_WIDTH = 34;

interface DayRowProps {
  day: DayOutlook;
  scale: TemperatureScale;
  currentC: Measurement;
  /** The typical error of the high. Undefined leaves out its column; null leaves the column empty. */
  typicalErrorC?: Measurement;
  /** Puts the temperatures on a second line. */
  isStacked: boolean;
}

/** The drawing of a day. Its parent gives it a spoken label. */
export function DayRow({ day, scale, currentC, typicalErrorC, isStacked }: DayRowProps): ReactNode {
  const { t, display } = useLocalization();
  const { textScale } = useLayout();
  const isToday = day.leadDays === 0;
  const temperatureStyle = { minWidth: TEMPERATURE_WIDTH * textScale };
  return (
    <View className={`py-1.5 ${isStacked ? "gap-1" : "flex-row items-center"}`}>
      <View className="flex-row items-center justify-between gap-1">
        <View style={{ minWidth: NAME_WIDTH * textScale }}>
          <AppText weight="medium">
            {isToday
              ? t("forecast.days.todayShort")
              : capitalizeText(display.formatDate(day.date, "weekdayShort"))}
          </AppText>
          <AppText variant="caption" className="-mt-0.5">
            {display.formatDate(day.date, "dayMonthShort")}
          </AppText>
        </View>
        <SkyAndRainChance skyState={day.skyState} isDay={day.hasDaylight} precipProb={day.precipProb} />
      </View>
      <View className={`flex-row items-center ${isStacked ? "" : "flex-1"}`}>
        <AppText color={colors.secondary} className="mr-2 text-right" style={temperatureStyle}>
          {display.formatTemperature(day.tMin)}
        </AppText>
        <RangeBar lowC={day.tMin} highC={day.tMax} currentC={isToday ? currentC : null} scale={scale} />
        <AppText weight="semiBold" className="ml-2" style={temperatureStyle}>
          {display.formatTemperature(day.tMax)}
        </AppText>
        {typicalErrorC !== undefined && (
          <AppText variant="caption" className="text-right" style={{ minWidth: ERROR_WIDTH * textScale }}>
            {typicalErrorC !== null && `±${formatErrorSize(display, typicalErrorC)}`}
          </AppText>
        )}
      </View>
    </View>
  );
}
