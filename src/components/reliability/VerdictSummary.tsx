import type { ReactNode } from "react";
import { View } from "react-native";
import { useLocalization } from "@/contexts";
import { getTrustLevel, SETTLED_SAMPLE_COUNT } from "@/domain/reliability";
import { colors } from "@/theme";
import type { ReliabilityVerdict } from "@/types/reliability";
import { ProgressRing } from "../ui";
import { RingSummary } from "./RingSummary";
import { Tag } from "./Tag";
import { useRuleValues } from "./useRuleValues";

const TRUST_COLORS = { high: colors.green, medium: colors.amber, low: colors.coral };

interface VerdictSummaryProps {
  title: string;
  verdict: ReliabilityVerdict;
  /** The forecasts were scored against ERA5 instead of a station. */
  isEstimated: boolean;
}

/** The share of highs that were within the tolerance. */
export function VerdictSummary({ title, verdict, isEstimated }: VerdictSummaryProps): ReactNode {
  const { t, display, buildPhrase } = useLocalization();
  const formatRuleValues = useRuleValues();
  const { leadDays, hitCount, sampleCount } = verdict;
  const hitShare = hitCount / sampleCount;
  const isEarly = sampleCount < SETTLED_SAMPLE_COUNT;
  return (
    <RingSummary
      ring={
        <ProgressRing
          fraction={hitShare}
          color={TRUST_COLORS[getTrustLevel(verdict)]}
          label={display.formatPercent(100 * hitShare)}
        />
      }
      title={title}
      message={buildPhrase((formatter) =>
        t("reliability.verdict.hits", {
          ...formatRuleValues(formatter),
          count: leadDays,
          hitCount,
          sampleCount,
        }),
      )}
    >
      {(isEarly || isEstimated) && (
        <View className="mt-1.5 flex-row flex-wrap gap-1.5">
          {isEarly && <Tag label={t("reliability.verdict.early")} color={colors.amber} />}
          {isEstimated && <Tag label={t("reliability.verdict.estimated")} color={colors.violet} />}
        </View>
      )}
    </RingSummary>
  );
}
