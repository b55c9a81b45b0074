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
  WeekRatings,
} from "@/components/reliability";
import { Card, CreditLink, TwoPaneLayout } from "@/components/ui";
import { useLayout, useLocalization } from "@/contexts";
import { useForecast } from "@/hooks";
import { useReliabilitySummary } from "@/hooks/reliability";
import type { ReliabilityReport } from "@/services/reliability";
import type { IsoDate } from "@/types";
import type { ReliabilityVerdict, TemperatureVariable } from "@/types/reliability";

interface ReportCardsProps {
  siteId: string;
  report: ReliabilityReport;
  verdict: ReliabilityVerdict;
  today: IsoDate;
}

/** The chart's lead and variable also apply to the bias and rain cards. */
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
  const [variable, setVariable] = useState<TemperatureVariable>("tMax");
  const scores = leads.map((lead) => lead.score);
  const selectedLead = leads[leadDays - 1];
  const calibrationCard = summary && (
    <CalibrationCard
      calibration={summary.calibration}
      station={summary.station}
      forecast={forecast}
      today={today}
    />
  );
  const sampleNote = <SampleNote counts={counts} station={station} />;
  // On a tablet the note ends the shorter pane.
  const isNoteInPrimaryPane = isTablet && !summary?.calibration;
  return (
    <>
      <TwoPaneLayout
        primary={
          <>
            <Card>
              <VerdictSummary title={describeVerdict(verdict, t)} verdict={verdict} isEstimated={!station} />
              <WeekRatings leads={scores} verdict={verdict} today={today} />
            </Card>
            <LeadTableCard leads={scores} />
            {isTablet && calibrationCard}
            {isNoteInPrimaryPane && sampleNote}
          </>
        }
        secondary={
          <>
            <ComparisonCard
              lead={selectedLead}
              variable={variable}
              station={station}
              onSelectLead={setLeadDays}
              onSelectVariable={setVariable}
            />
            <BiasCard score={selectedLead.score} titleVariable={variable} />
            <RainCard rain={selectedLead.rain} leadDays={leadDays} />
            {!isTablet && calibrationCard}
            {!isNoteInPrimaryPane && sampleNote}
          </>
        }
      />
      <CreditLink />
    </>
  );
}
