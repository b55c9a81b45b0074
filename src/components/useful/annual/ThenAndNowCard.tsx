import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import { listReferencePeriods, type AnnualMetric, type AnnualReport } from "@/domain/climate";
import { joinSentences } from "@/i18n";
import { AppText, Card, RowList, SpokenGroup } from "../../ui";
import { ANNUAL_METRIC_STYLES } from "./annualMetrics";
import { describeAnnualValue } from "./annualUnits";

interface ThenAndNowCardProps {
  metric: AnnualMetric;
  report: AnnualReport;
}

export function ThenAndNowCard({ metric, report }: ThenAndNowCardProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { isCompact } = useLayout();
  return (
    <Card title={t("useful.annual.periods.title")}>
      <RowList>
        {listReferencePeriods(report).map(({ name, startYear, endYear, value }) => {
          const label = t(`useful.annual.periods.${name}`);
          const years = startYear === endYear ? String(endYear) : `${startYear}–${endYear}`;
          const { text, spoken } = describeAnnualValue(
            ANNUAL_METRIC_STYLES[metric].unit,
            value,
            localization,
          );
          return (
            <SpokenGroup
              key={name}
              label={joinSentences([label, years, spoken])}
              className={isCompact ? "py-2" : "flex-row items-center gap-3 py-2"}
            >
              <View className={isCompact ? undefined : "flex-1"}>
                <AppText>{label}</AppText>
                <AppText variant="caption">{years}</AppText>
              </View>
              <AppText variant="headline">{text}</AppText>
            </SpokenGroup>
          );
        })}
      </RowList>
    </Card>
  );
}
