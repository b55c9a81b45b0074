import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import type { Formatter } from "@/i18n";
import { ANOMALY_THRESHOLD_RANGE_C } from "@/types";
import { AppText, RichText, ValueSlider } from "../ui";

interface ThresholdSliderProps {
  thresholdC: number;
  onChange(thresholdC: number): void;
}

export function ThresholdSlider({ thresholdC, onChange }: ThresholdSliderProps): ReactNode {
  const { t, units, display, spoken } = useLocalization();
  const [shownC, setShownC] = useState(thresholdC);
  const { min, max } = ANOMALY_THRESHOLD_RANGE_C;

  // A step is 1 °C, which is 1.8 °F.
  const formatThreshold = (formatter: Formatter, valueC: number): string =>
    formatter.formatTemperatureDifference(valueC, { decimalCount: units.tempUnit === "F" ? 1 : 0 });

  return (
    <View className="rounded-control bg-raised px-3.5 py-3">
      <RichText
        variant="secondary"
        textKey="alerts.settings.thresholdSummary"
        getValues={(formatter) => ({ threshold: formatThreshold(formatter, shownC) })}
      />
      <ValueSlider
        label={t("alerts.settings.threshold")}
        spokenValue={formatThreshold(spoken, shownC)}
        value={shownC}
        min={min}
        max={max}
        step={1}
        onChange={setShownC}
        onCommit={onChange}
      />
      <View aria-hidden className="flex-row justify-between gap-3">
        <AppText variant="caption" className="shrink">
          {t("alerts.settings.often", { threshold: formatThreshold(display, min) })}
        </AppText>
        <AppText variant="caption" className="shrink text-right">
          {t("alerts.settings.rarely", { threshold: formatThreshold(display, max) })}
        </AppText>
      </View>
    </View>
  );
}
