import type { ReactNode } from "react";
import { useLayout, useLocalization } from "@/contexts";
import type { PeriodSummary } from "@/domain/climate";
import { colors } from "@/theme";
import { AppText, Card, Grid, IconButton, Statistic } from "../../ui";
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
      <Grid columnCount={isCompact ? 1 : 3} gap={6}>
        <Statistic value={formatAnomaly(anomalyC, localization)} caption={t("history.month.againstNormal")} />
        <Statistic
          value={buildPhrase((formatter) => formatter.formatRain(precipMm))}
          caption={t("history.month.ofRain")}
        />
        <Statistic
          value={buildPhrase((formatter) => formatter.formatNumber(rainyDayCount))}
          caption={t("history.month.rainyDays", { count: rainyDayCount ?? 0 })}
        />
      </Grid>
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
