import type { ReactNode } from "react";
import { IconBadge, StateCard } from "@/components/ui";
import { useLocalization } from "@/contexts";
import { colors } from "@/theme";

interface NoAirDataCardProps {
  onRetry(): void;
}

/** The provider answered, but only with nulls. */
export function NoAirDataCard({ onRetry }: NoAirDataCardProps): ReactNode {
  const { t } = useLocalization();
  return (
    <StateCard
      illustration={<IconBadge name="air-filter" color={colors.green} />}
      title={t("common.noData")}
      message={t("airQuality.empty")}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}
