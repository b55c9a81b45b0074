import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization, useNow } from "@/contexts";
import type { ClothingAdvice, ClothingNote } from "@/domain/clothing";
import { colors } from "@/theme";
import { AppText, Icon, type IconName } from "../ui";
import { describeOutfit, describeRain, describeWarmth } from "./describeAdvice";
import { GarmentRow } from "./GarmentRow";

const NOTE_ICONS: Record<ClothingNote, { name: IconName; color: string }> = {
  thunderstorm: { name: "lightning-bolt", color: colors.violet },
  hardFrost: { name: "snowflake-alert", color: colors.blue },
  extremeHeat: { name: "thermometer-alert", color: colors.coral },
  uv: { name: "white-balance-sunny", color: colors.yellow },
};

interface AdviceSummaryProps {
  advice: ClothingAdvice | null;
  timezone: string;
}

/** The advice for one period: the answer, its reasons, the garments and any notes. */
export function AdviceSummary({ advice, timezone }: AdviceSummaryProps): ReactNode {
  const localization = useLocalization();
  const now = useNow();
  const { t } = localization;
  if (!advice) return <AppText variant="secondary">{t("clothing.unavailable")}</AppText>;
  return (
    <View className="gap-3">
      <View className="gap-0.5">
        <AppText variant="headline">{describeOutfit(advice, t)}</AppText>
        <AppText variant="secondary" phrase={describeWarmth(advice, timezone, localization)} />
        <AppText variant="secondary" phrase={describeRain(advice, now, timezone, localization)} />
      </View>
      <GarmentRow garments={advice.garments} />
      {advice.notes.map((note) => (
        <View key={note} className="flex-row items-center gap-2.5">
          <Icon {...NOTE_ICONS[note]} size={20} />
          <AppText variant="secondary" color={colors.primary} className="flex-1">
            {t(`clothing.notes.${note}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
