import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import type { DayOutlook } from "@/domain/forecast";
import { capitalizeText } from "@/i18n";
import { colors } from "@/theme";
import type { Measurement } from "@/types";
import { formatErrorSize } from "../reliability";
import { AppText, useScaledFont } from "../ui";
import { RangeBar } from "./RangeBar";
import { SkyAndRainChance } from "./SkyAndRainChance";
import type { TemperatureScale } from "./temperatureScale";

/** Column widths at text size 1. A temperature's column holds "−20°" and "104°". */
const NAME_WIDTH = 54;
const TEMPERATURE_WIDTH = 38;

interface DayRowProps {
  day: DayOutlook;
  scale: TemperatureScale;
  currentC: Measurement;
  /** The typical error of the high. */
  typicalErrorC: Measurement;
}

/** The drawing of a day. Its parent gives it a spoken label. */
export function DayRow({ day, scale, currentC, typicalErrorC }: DayRowProps): ReactNode {
  const { t, display } = useLocalization();
  const { textScale, isCompact } = useLayout();
  const isToday = day.leadDays === 0;
  const temperatureStyle = { minWidth: TEMPERATURE_WIDTH * textScale };
  const errorHeight = useScaledFont("caption").lineHeight;
  // Balances the error below the high, so that the high stays level with the bar.
  const highOffset = typicalErrorC === null || isCompact ? 0 : errorHeight;
  return (
    <View className={isCompact ? "pb-2.5 pt-1" : "min-h-14 flex-row items-center"}>
      <View className="flex-row items-center justify-between">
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
      <View className={`flex-row items-center gap-1 ${isCompact ? "" : "ml-1 flex-1"}`}>
        <AppText color={colors.secondary} className={isCompact ? "" : "text-center"} style={temperatureStyle}>
          {display.formatTemperature(day.tMin)}
        </AppText>
        <RangeBar lowC={day.tMin} highC={day.tMax} currentC={isToday ? currentC : null} scale={scale} />
        <View className="items-end" style={[temperatureStyle, { paddingTop: highOffset }]}>
          <AppText weight="semiBold">{display.formatTemperature(day.tMax)}</AppText>
          {typicalErrorC !== null && (
            <AppText variant="caption" className="-top-1">
              ±{formatErrorSize(display, typicalErrorC)}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}
