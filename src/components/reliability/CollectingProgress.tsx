import { max } from "d3-array";
import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { MIN_SAMPLE_COUNT } from "@/domain/reliability";
import { joinSentences } from "@/i18n";
import { colors } from "@/theme";
import type { LeadScore } from "@/types/reliability";
import { ProgressRing, StateCard } from "../ui";
import { RingSummary } from "./RingSummary";

interface CollectingProgressProps {
  /** `card` is a screen's whole state; `inline` goes inside another card. */
  variant: "card" | "inline";
  leads: LeadScore[];
  /** Replaces the sentence about the remaining days. */
  statusMessage: string | null;
  onRetry?(): void;
}

/** The state before any lead has enough samples. */
export function CollectingProgress({
  variant,
  leads,
  statusMessage,
  onRetry,
}: CollectingProgressProps): ReactNode {
  const { t } = useLocalization();
  const sampleCount = max(leads, (lead) => lead.sampleCount) ?? 0;
  const title = t("reliability.collecting.title");
  const text =
    statusMessage ?? t("reliability.collecting.remaining", { count: MIN_SAMPLE_COUNT - sampleCount });
  const progress = t("reliability.collecting.progress", { sampleCount, minDayCount: MIN_SAMPLE_COUNT });
  const message = { text, spoken: joinSentences([progress, text]) };
  const ring = (
    <ProgressRing
      fraction={sampleCount / MIN_SAMPLE_COUNT}
      color={colors.blue}
      label={`${sampleCount}/${MIN_SAMPLE_COUNT}`}
    />
  );

  if (variant === "inline") return <RingSummary ring={ring} title={title} message={message} />;
  return (
    <StateCard
      illustration={ring}
      title={title}
      message={message}
      action={onRetry && { label: t("common.retry"), onPress: onRetry }}
    />
  );
}
