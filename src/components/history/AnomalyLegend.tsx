import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import { anomalyStops } from "@/theme";
import { AppText, ScaleBar } from "../ui";

/** Hidden from screen readers, because each coloured cell says its own anomaly. */
export function AnomalyLegend(): ReactNode {
  const { t } = useLocalization();
  const isStacked = useLayout().isNarrow;
  const scale = <ScaleBar fraction={null} gradientColors={anomalyStops.colors} />;
  return (
    <View aria-hidden>
      {isStacked && scale}
      <View className="flex-row items-start justify-between gap-2">
        <AppText variant="caption">{t("history.legend.colder")}</AppText>
        {!isStacked && <View className="min-w-10 flex-1">{scale}</View>}
        <AppText variant="caption" className="shrink text-right">
          {t("history.legend.warmer")}
        </AppText>
      </View>
    </View>
  );
}
