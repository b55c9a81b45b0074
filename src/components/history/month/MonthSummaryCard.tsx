import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import type { PeriodSummary } from "@/domain/climate";
import { colors } from "@/theme";
import { AppText, Card, IconButton, Statistic } from "../../ui";
import { formatAnomaly } from "../describeHistory";

interface MonthSummaryCardProps {
  summary: PeriodSummary;
  /** False while the month is still running or lacks a day. */
  isComplete: boolean;
  onShare(): void;
}

export function MonthSummaryCard({ summary, isComplete, onShare }: MonthSummaryCardProps): ReactNode {
  const localization = useLocalization();
  const { isCompact } = useLayout();
  const { t, buildPhrase } = localization;
  const { anomalyC, precipMm, normalPrecipMm, rainyDayCount } = summary;
  return (
    <Card
      isStretched
      title={t(isComplete ? "history.month.summary" : "history.month.summarySoFar")}
      accessory={
        <IconButton
          icon="share-variant-outline"
          variant="plain"
          color={colors.secondary}
          label={t("history.month.share")}
          onPress={onShare}
        />
      }
    >
      <View className={isCompact ? "gap-2" : "max-w-md flex-row flex-wrap justify-between gap-x-3 gap-y-2"}>
        <Statistic value={formatAnomaly(anomalyC, localization)} caption={t("history.month.againstNormal")} />
        <Statistic
          value={buildPhrase((formatter) => formatter.formatRain(precipMm))}
          caption={t("history.month.ofRain")}
        />
        <Statistic
          value={buildPhrase((formatter) => formatter.formatNumber(rainyDayCount))}
          caption={t("history.month.rainyDays", { count: rainyDayCount ?? 0 })}
        />
      </View>
      {normalPrecipMm !== null && (
        <AppText
          variant="secondary"
          phrase={buildPhrase((formatter) =>
            t("history.month.normalRain", { amount: formatter.formatRain(normalPrecipMm) }),
          )}
        />
      )}
    </Card>
  );
}
