import { useState, type ReactNode } from "react";
import { HistoryCredit } from "@/components/history";
import { Sheet, SkeletonCard } from "@/components/ui";
import {
  ANNUAL_METRIC_STYLES,
  AnnualChartCard,
  AnnualExtremes,
  LandscapePanes,
  PortraitRow,
  StripesCard,
  StripesPoster,
  ThenAndNowCard,
} from "@/components/useful";
import { useLocalization } from "@/contexts";
import { getMetricDataset, hasNeverOccurred, type AnnualMetric } from "@/domain/climate";
import { useAnnualReports } from "@/hooks/useful";
import type { Place } from "@/types";
import { HistoryBoundary } from "../history";
import { ShareableImage } from "./ShareableImage";

const SKELETON = <SkeletonCard height={350} />;

interface AnnualClimateReportProps {
  place: Place;
  /** The metrics of one topic, which share a dataset. */
  metrics: readonly AnnualMetric[];
}

export function AnnualClimateReport({ place, metrics }: AnnualClimateReportProps): ReactNode {
  return (
    <HistoryBoundary
      site={place.site}
      requirement={{ dataset: getMetricDataset(metrics[0]) }}
      skeleton={SKELETON}
    >
      {() => <ReportCards place={place} metrics={metrics} />}
    </HistoryBoundary>
  );
}

function ReportCards({ place, metrics }: AnnualClimateReportProps): ReactNode {
  const { t } = useLocalization();
  const [metric, setMetric] = useState(metrics[0]);
  const [isSharing, setIsSharing] = useState(false);
  const report = useAnnualReports(place.site, metrics)?.[metrics.indexOf(metric)];
  if (!report) return SKELETON;

  const details = report.years.length > 0 && !hasNeverOccurred(report) && (
    <>
      <AnnualExtremes metric={metric} report={report} />
      <PortraitRow>
        {ANNUAL_METRIC_STYLES[metric].unit === "temperature" && (
          <StripesCard years={report.years} onShare={() => setIsSharing(true)} />
        )}
        <ThenAndNowCard metric={metric} report={report} />
      </PortraitRow>
    </>
  );
  return (
    <>
      <LandscapePanes
        primary={
          <AnnualChartCard metric={metric} metrics={metrics} report={report} onSelectMetric={setMetric} />
        }
        secondary={details}
      />
      <HistoryCredit />
      {isSharing && (
        <Sheet title={t("useful.stripes.share")} onClose={() => setIsSharing(false)}>
          <ShareableImage>
            <StripesPoster placeName={place.name} metric={metric} report={report} />
          </ShareableImage>
        </Sheet>
      )}
    </>
  );
}
