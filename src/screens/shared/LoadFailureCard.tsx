import type { ReactNode } from "react";
import { IconBadge, StateCard } from "@/components/ui";
import { WeatherIcon } from "@/components/weather";
import { useLocalization } from "@/contexts";
import { describeError } from "@/services";
import { isProviderError } from "@/services/http";
import { colors } from "@/theme";

interface LoadFailureCardProps {
  /** Names what did not load. An offline error has its own title. */
  title: string;
  error: unknown;
  onRetry(): void;
}

/** The offline or error state of content for which nothing is stored. */
export function LoadFailureCard({ title, error, onRetry }: LoadFailureCardProps): ReactNode {
  const { t } = useLocalization();
  const isOffline = isProviderError(error, "offline");
  return (
    <StateCard
      illustration={
        isOffline ? (
          <IconBadge name="cloud-off-outline" color={colors.amber} />
        ) : (
          <WeatherIcon skyState="overcast" size={64} />
        )
      }
      title={isOffline ? t("common.offlineTitle") : title}
      message={describeError(error, t)}
      action={{ label: t("common.retry"), onPress: onRetry }}
    />
  );
}
