import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { getDifferenceDirection, type DifferenceDirection } from "@/domain/forecast";
import { describeComparison } from "@/i18n/describeComparison";
import { colors } from "@/theme";
import { AppText, Icon, SpokenGroup, type IconName } from "../ui";

const DIRECTION_ICONS: Record<DifferenceDirection, { name: IconName; color: string }> = {
  warmer: { name: "arrow-up", color: colors.coral },
  cooler: { name: "arrow-down", color: colors.cyan },
  same: { name: "equal", color: colors.primary },
};

interface ComparisonChipProps {
  baseline: "normal" | "yesterday";
  /** Today minus the baseline. */
  differenceC: number;
}

export function ComparisonChip({ baseline, differenceC }: ComparisonChipProps): ReactNode {
  const localization = useLocalization();
  const direction = getDifferenceDirection(differenceC, localization.units);
  const { text, spoken } = describeComparison(baseline, differenceC, localization);
  return (
    <SpokenGroup
      label={spoken}
      className="max-w-full flex-row items-center gap-1 rounded-2xl border border-outline bg-glass py-[7px] pl-2 pr-3"
    >
      <Icon {...DIRECTION_ICONS[direction]} size={16} />
      <AppText variant="caption" color={colors.primary} className="shrink">
        {text}
      </AppText>
    </SpokenGroup>
  );
}
