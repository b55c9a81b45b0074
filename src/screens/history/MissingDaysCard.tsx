import type { ReactNode } from "react";
import { IconBadge, StateCard } from "@/components/ui";
import { useLocalization } from "@/contexts";
import type { HistoryDownload } from "@/hooks/climate";
import { describeError } from "@/services";
import { colors } from "@/theme";

interface MissingDaysCardProps {
  download: HistoryDownload;
}

/** The state of a day or month that follows the last stored day, as after a time offline. */
export function MissingDaysCard({ download: { error, retryDownload } }: MissingDaysCardProps): ReactNode {
  const { t } = useLocalization();
  return (
    <StateCard
      illustration={<IconBadge name="calendar-blank-outline" color={colors.amber} />}
      title={t("history.missingDays.title")}
      message={error ? describeError(error, t) : t("history.missingDays.message")}
      action={error ? { label: t("common.retry"), onPress: retryDownload } : undefined}
    />
  );
}
