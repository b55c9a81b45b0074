import { useState, type ReactNode } from "react";
import { StatusRow } from "@/components/alerts";
import { CollectingProgress, MethodSteps } from "@/components/reliability";
import { Card, ChipGroup, SkeletonCard, TwoPaneLayout } from "@/components/ui";
import { useLocalization, useNow } from "@/contexts";
import { getRecentPeriod, RECENT_DAY_COUNT } from "@/domain/reliability";
import { useIsOnline } from "@/hooks";
import { useBackfillStatus, useReliabilityReport } from "@/hooks/reliability";
import { colors } from "@/theme";
import type { Site } from "@/types";
import { getLocalDate } from "@/utils";
import { LoadFailureCard } from "../shared";
import { ReportCards } from "./ReportCards";

const PERIOD_OPTIONS = [RECENT_DAY_COUNT, 90, "all"] as const;

interface ReliabilityContentProps {
  site: Site;
}

/** The period chips, and the report of the chosen period in its current state. */
export function ReliabilityContent({ site }: ReliabilityContentProps): ReactNode {
  const { t } = useLocalization();
  const today = getLocalDate(useNow(), site.timezone);
  const [periodOption, setPeriodOption] = useState<(typeof PERIOD_OPTIONS)[number]>(RECENT_DAY_COUNT);
  const period = periodOption === "all" ? undefined : getRecentPeriod(today, periodOption);
  const { data: report, error, refetch } = useReliabilityReport(site.id, period);
  const { message, hasFailed, retryBackfill } = useBackfillStatus(site);
  const isOnline = useIsOnline();

  function renderReport(): ReactNode {
    if (error)
      return (
        <LoadFailureCard title={t("reliability.loadFailed")} error={error} onRetry={() => void refetch()} />
      );
    if (!report)
      return (
        <TwoPaneLayout
          primary={
            <>
              <SkeletonCard height={182} />
              <SkeletonCard height={290} />
            </>
          }
          secondary={<SkeletonCard height={420} />}
        />
      );
    if (!report.verdict) {
      return (
        <TwoPaneLayout
          primary={
            <CollectingProgress
              variant="card"
              leads={report.leads.map((lead) => lead.score)}
              statusMessage={message}
              onRetry={hasFailed ? retryBackfill : undefined}
            />
          }
          secondary={
            <Card>
              <MethodSteps hasSubtitles />
            </Card>
          }
        />
      );
    }
    return (
      <>
        {hasFailed && isOnline && message !== null && (
          <StatusRow
            icon="cloud-alert-outline"
            iconColor={colors.amber}
            title={message}
            actionLabel={t("common.retry")}
            onPress={retryBackfill}
          />
        )}
        <ReportCards siteId={site.id} report={report} verdict={report.verdict} today={today} />
      </>
    );
  }

  return (
    <>
      <ChipGroup
        options={PERIOD_OPTIONS.map((value) => ({
          value,
          label: value === "all" ? t("reliability.all") : t("reliability.days", { count: value }),
        }))}
        selectedValue={periodOption}
        onSelect={(value) => setPeriodOption(value)}
      />
      {renderReport()}
    </>
  );
}
