import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import type { AirConditions, PollenSummary } from "@/domain/air-quality";
import { joinSentences } from "@/i18n";
import { AppText, ScaleBar, SpokenGroup } from "../ui";
import { BAND_COLORS } from "./bandColors";
import { describeOverallRating, formatCategory } from "./formatRating";

interface AirQualitySummaryProps {
  conditions: AirConditions;
  pollen: PollenSummary | null;
}

/** The content of the card on Today. */
export function AirQualitySummary({
  conditions: { overall, advice },
  pollen,
}: AirQualitySummaryProps): ReactNode {
  const { t } = useLocalization();
  const message = joinSentences([
    t(`airQuality.advice.${advice}.general`),
    pollen && t(`airQuality.pollen.sentences.${pollen.highestLevel}`),
  ]);
  return (
    <SpokenGroup
      label={joinSentences([describeOverallRating(overall, t), message, t("airQuality.source")])}
      className="gap-2.5"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="headline" className="shrink">
          {formatCategory(overall, t)}
        </AppText>
        <AppText variant="caption" className="shrink">
          {t("airQuality.source")}
        </AppText>
      </View>
      <ScaleBar fraction={overall.fraction} gradientColors={BAND_COLORS[overall.scale]} />
      <AppText variant="secondary">{message}</AppText>
    </SpokenGroup>
  );
}
