import { useState, type ReactNode } from "react";
import { CollectingProgress } from "@/components/reliability";
import { Banner, ChipGroup, SkeletonCard, TwoPaneLayout } from "@/components/ui";
import { useLocalization, useNow } from "@/contexts";
import { getRecentPeriod, RECENT_DAY_COUNT } from "@/domain/reliability";
import { useIsOnline } from "@/hooks";
import { useBackfillStatus, useReliabilityReport } from "@/hooks/reliability";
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
        <TwoPaneLayout primary={<SkeletonCard height={110} />} secondary={<SkeletonCard height={290} />} />
      );
    if (!report.verdict) {
      return (
        <CollectingProgress
          variant="card"
          leads={report.leads.map((lead) => lead.score)}
          statusMessage={message}
          onRetry={hasFailed ? retryBackfill : undefined}
        />
      );
    }
    return (
      <>
        {hasFailed && isOnline && message !== null && (
          <Banner icon="alert-circle-outline" message={message} />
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
