import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { colors } from "@/theme";
import { IconBadge, StateCard } from "../ui";

interface EmptyForecastCardProps {
  onRetry(): void;
}

/** The state of a forecast that downloaded without any values, as in a model outage. */
export function EmptyForecastCard({ onRetry }: EmptyForecastCardProps): ReactNode {
  const { t } = useLocalization();
  return (
    <StateCard
      illustration={<IconBadge name="cloud-question" color={colors.amber} />}
      title={t("forecast.empty.title")}
      message={t("forecast.empty.message")}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}
