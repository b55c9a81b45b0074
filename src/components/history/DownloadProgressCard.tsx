import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import type { Phrase } from "@/i18n";
import { colors } from "@/theme";
import { AppText, Card, ProgressBar, SpokenGroup } from "../ui";

/** A download that has only just started still shows a bar. */
const MIN_VISIBLE_FRACTION = 0.03;

interface DownloadProgressCardProps {
  /** From 0 to 1. */
  fraction: number;
  isPaused?: boolean;
  message?: Phrase | string;
}

export function DownloadProgressCard({
  fraction,
  isPaused = false,
  message,
}: DownloadProgressCardProps): ReactNode {
  const { t, spoken } = useLocalization();
  return (
    <Card title={t(isPaused ? "history.download.pausedTitle" : "history.download.title")}>
      <SpokenGroup accessibilityRole="progressbar" label={spoken.formatPercent(fraction * 100)}>
        <ProgressBar
          fraction={Math.max(MIN_VISIBLE_FRACTION, fraction)}
          color={isPaused ? colors.caption : colors.amber}
        />
      </SpokenGroup>
      {message ? <AppText variant="secondary" phrase={message} /> : null}
    </Card>
  );
}
