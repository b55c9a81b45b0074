import { sum } from "d3-array";
import type { ReactNode } from "react";
import { useLayout, useLocalization } from "@/contexts";
import { joinSentences } from "@/i18n";
import { describeByteCount, roundUpToKilobyte } from "@/i18n/describeByteCount";
import type { Usage } from "@/services/user-data";
import { AppText, Grid, SpokenGroup } from "../ui";
import { USAGE_SEGMENTS, UsageBar } from "./UsageBar";

interface UsageSummaryProps {
  usage: Usage;
}

/** The total size, split into the user's own data and what can be downloaded again. */
export function UsageSummary({ usage }: UsageSummaryProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { isCompact } = useLayout();
  // The sum of the rounded parts, so that the figures shown add up.
  const totalByteCount = sum(USAGE_SEGMENTS, ({ field }) => roundUpToKilobyte(usage[field]));
  const total = describeByteCount(totalByteCount, localization);
  return (
    <>
      <SpokenGroup label={`${total.spoken} ${t("settings.storage.total")}`}>
        <AppText variant="display" phrase={total} />
        <AppText variant="secondary">{t("settings.storage.total")}</AppText>
      </SpokenGroup>
      <UsageBar usage={usage} maxByteCount={usage.totalByteCount} height={12} />
      <Grid columnCount={isCompact ? 1 : 2}>
        {USAGE_SEGMENTS.map(({ name, field, color }) => {
          const size = describeByteCount(usage[field], localization);
          const title = t(`settings.storage.${name}.title`);
          const description = t(`settings.storage.${name}.description`);
          return (
            <SpokenGroup key={name} label={joinSentences([title, size.spoken, description])}>
              <AppText variant="valueSmall" color={color} phrase={size} />
              <AppText weight="medium">{title}</AppText>
              <AppText variant="label">{description}</AppText>
            </SpokenGroup>
          );
        })}
      </Grid>
    </>
  );
}
