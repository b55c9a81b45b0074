import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import type { DayNormal } from "@/domain/climate";
import { colors } from "@/theme";
import { RangeBar } from "../forecast/RangeBar";
import type { TemperatureScale } from "../forecast/temperatureScale";
import { AppText } from "../ui";

/** Column widths at text size 1. */
const LABEL_WIDTH = 92;
const RAIN_WIDTH = 52;
const TEMPERATURE_WIDTH = 32;
const DECIMAL_WIDTH = 12;

interface TemperatureRowProps {
  values: DayNormal;
  scale: TemperatureScale;
  /** Shows tenths of a degree, with the label on a line of its own. */
  isDetailed?: boolean;
  /** The row's label. */
  children: ReactNode;
}

/** A low and a high on a shared scale, with the rain. Its parent gives it a spoken label. */
export function TemperatureRow({
  values,
  scale,
  isDetailed = false,
  children,
}: TemperatureRowProps): ReactNode {
  const { display } = useLocalization();
  const { textScale } = useLayout();
  const isStacked = useLayout().isNarrow || isDetailed;
  const decimalCount = Number(isDetailed);
  const temperatureStyle = { minWidth: (TEMPERATURE_WIDTH + decimalCount * DECIMAL_WIDTH) * textScale };

  const rain = (
    <AppText
      variant="caption"
      color={values.precipMm ? colors.cyan : colors.caption}
      className="text-right"
      style={{ minWidth: RAIN_WIDTH * textScale }}
    >
      {display.formatRain(values.precipMm)}
    </AppText>
  );
  // Yoga measures a row with a growing child at the full width, so this one must be able to shrink.
  const temperatures = (
    <View className="shrink grow flex-row items-center gap-2">
      <AppText color={colors.secondary} className="text-right" style={temperatureStyle}>
        {display.formatTemperature(values.tMin, { decimalCount })}
      </AppText>
      <RangeBar lowC={values.tMin} highC={values.tMax} currentC={null} scale={scale} />
      <AppText weight="semiBold" style={temperatureStyle}>
        {display.formatTemperature(values.tMax, { decimalCount })}
      </AppText>
    </View>
  );

  if (isStacked) {
    return (
      <View className="gap-0.5 py-1">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">{children}</View>
          {rain}
        </View>
        {temperatures}
      </View>
    );
  }
  return (
    <View className="flex-row items-center py-1">
      <View style={{ width: LABEL_WIDTH * textScale }}>{children}</View>
      {temperatures}
      {rain}
    </View>
  );
}
