import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import type { LeadReport } from "@/domain/reliability";
import type { ReferenceStation, TemperatureVariable } from "@/types/reliability";
import { ChartCard } from "../charts";
import { buildComparisonChart } from "./buildComparisonChart";
import { LeadPicker } from "./LeadPicker";
import { getSourceKey } from "./presentation";
import { VariableChips } from "./VariableChips";

interface ComparisonCardProps {
  lead: LeadReport;
  variable: TemperatureVariable;
  station: ReferenceStation | null;
  onSelectLead(leadDays: number): void;
  onSelectVariable(variable: TemperatureVariable): void;
}

/** Each day's forecast against its observation, for the chosen variable and lead. */
export function ComparisonCard({
  lead,
  variable,
  station,
  onSelectLead,
  onSelectVariable,
}: ComparisonCardProps): ReactNode {
  const localization = useLocalization();
  const { leadDays } = lead.score;
  return (
    <ChartCard
      title={localization.t(`reliability.chart.${getSourceKey(station)}.title`)}
      chart={buildComparisonChart(
        { samples: lead.samples[variable], variable, leadDays, station },
        localization,
      )}
      header={<VariableChips selectedVariable={variable} onSelect={onSelectVariable} />}
    >
      <LeadPicker selectedLeadDays={leadDays} onSelect={onSelectLead} />
    </ChartCard>
  );
}
