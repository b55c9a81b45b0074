import { getTrustLevel, MAX_LEAD_DAYS } from "@/domain/reliability";
import type { Translate } from "@/i18n";
import type { ReliabilityVerdict } from "@/types/reliability";

/** Returns a short sentence such as "Good for 5 days ahead", or "Collecting data" without a verdict. */
export function describeVerdict(verdict: ReliabilityVerdict | null | undefined, t: Translate): string {
  if (!verdict) return t("reliability.collecting.title");
  const count = verdict.goodLeadDays;
  if (count === 0)
    return t(
      getTrustLevel(verdict) === "high" ? "reliability.verdict.highsOnly" : "reliability.verdict.poor",
    );
  const isPartial = verdict.isLowerBound && count < MAX_LEAD_DAYS;
  return t(isPartial ? "reliability.verdict.goodAtLeast" : "reliability.verdict.good", { count });
}
