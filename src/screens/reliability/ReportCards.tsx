import { useState, type ReactNode } from "react";
import {
  BiasCard,
  CalibrationCard,
  ComparisonCard,
  describeVerdict,
  LeadTableCard,
  RainCard,
  SampleNote,
  VerdictSummary,
} from "@/components/reliability";
import { Card, CreditLink, TwoPaneLayout } from "@/components/ui";
import { useLayout, useLocalization } from "@/contexts";
import { useForecast } from "@/hooks";
import { useReliabilitySummary } from "@/hooks/reliability";
import type { ReliabilityReport } from "@/services/reliability";
import type { IsoDate } from "@/types";
import type { ReliabilityVerdict } from "@/types/reliability";

interface ReportCardsProps {
  siteId: string;
  report: ReliabilityReport;
  verdict: ReliabilityVerdict;
  today: IsoDate;
}

/** The chart's lead chips also select the lead of the bias and rain cards. */
export function ReportCards({
  siteId,
  report: { station, leads, counts },
  verdict,
  today,
}: ReportCardsProps): ReactNode {
  const { t } = useLocalization();
  const { isTablet } = useLayout();
  const summary = useReliabilitySummary(siteId);
  const forecast = useForecast(siteId) ?? null;
  const [leadDays, setLeadDays] = useState(verdict.leadDays);
  const selectedLead = leads[leadDays - 1];
  const calibrationCard = summary && (
    <CalibrationCard
      calibration={summary.calibration}
      station={summary.station}
      forecast={forecast}
      today={today}
    />
  );
  return (
    <>
      <TwoPaneLayout
        primary={
          <>
            <Card>
              <VerdictSummary title={describeVerdict(verdict, t)} verdict={verdict} isEstimated={!station} />
            </Card>
            <LeadTableCard leads={leads.map((lead) => lead.score)} />
            {isTablet && calibrationCard}
          </>
        }
        secondary={
          <>
            <ComparisonCard lead={selectedLead} station={station} onSelectLead={setLeadDays} />
            <BiasCard score={selectedLead.score} />
            <RainCard rain={selectedLead.rain} leadDays={leadDays} />
            {!isTablet && calibrationCard}
          </>
        }
      />
      <SampleNote counts={counts} station={station} />
      <CreditLink />
    </>
  );
}
