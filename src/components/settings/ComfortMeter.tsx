import { range } from "d3-array";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import { COMFORT_STEP_C } from "@/domain/clothing";
import { colors } from "@/theme";
import { MAX_COMFORT_OFFSET_C } from "@/types";
import { AppText } from "../ui";

const TICK_VALUES_C = range(-MAX_COMFORT_OFFSET_C, MAX_COMFORT_OFFSET_C + COMFORT_STEP_C, COMFORT_STEP_C);

interface ComfortMeterProps {
  offsetC: number;
}

/** One tick per vote, lit from the standard advice in the middle to `offsetC`. Decorative. */
export function ComfortMeter({ offsetC }: ComfortMeterProps): ReactNode {
  const { t } = useLocalization();
  return (
    <View aria-hidden className="gap-1.5">
      <View className="flex-row items-center gap-1">
        {TICK_VALUES_C.map((tickC) => (
          <View
            key={tickC}
            className={tickC === 0 ? "h-6 w-1 rounded-full" : "h-3.5 flex-1 rounded"}
            style={{ backgroundColor: getTickColor(tickC, offsetC) }}
          />
        ))}
      </View>
      <View className="flex-row gap-3">
        <AppText variant="caption" className="flex-1">
          {t("settings.comfort.lighter")}
        </AppText>
        <AppText variant="caption" className="flex-1 text-right">
          {t("settings.comfort.warmer")}
        </AppText>
      </View>
    </View>
  );
}

function getTickColor(tickC: number, offsetC: number): string {
  if (tickC === 0) return colors.primary;
  if (tickC > 0) return tickC <= offsetC ? colors.coral : colors.track;
  return tickC >= offsetC ? colors.cyan : colors.track;
}
