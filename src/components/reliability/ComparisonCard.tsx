import { useState, type ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { SCORED_LEADS, TEMPERATURE_VARIABLES, type LeadReport } from "@/domain/reliability";
import type { ReferenceStation, TemperatureVariable } from "@/types/reliability";
import { ChartCard } from "../charts";
import { ChipGroup } from "../ui";
import { buildComparisonChart } from "./buildComparisonChart";
import { getSourceKey, VARIABLE_STYLES } from "./presentation";

interface ComparisonCardProps {
  lead: LeadReport;
  station: ReferenceStation | null;
  onSelectLead(leadDays: number): void;
}

/** Each day's forecast against its observation, for the chosen variable and lead. */
export function ComparisonCard({ lead, station, onSelectLead }: ComparisonCardProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const [variable, setVariable] = useState<TemperatureVariable>("tMax");
  const { leadDays } = lead.score;
  return (
    <ChartCard
      title={t(`reliability.chart.${getSourceKey(station)}.title`)}
      chart={buildComparisonChart(
        { samples: lead.samples[variable], variable, leadDays, station },
        localization,
      )}
      header={
        <ChipGroup
          options={TEMPERATURE_VARIABLES.map((value) => ({
            value,
            label: t(VARIABLE_STYLES[value].labelKey),
          }))}
          selectedValue={variable}
          onSelect={(value) => setVariable(value)}
        />
      }
    >
      <ChipGroup
        isScrollable
        options={SCORED_LEADS.map((count) => ({
          value: count,
          label: { text: t("reliability.days", { count }), spoken: t("reliability.lead", { count }) },
        }))}
        selectedValue={leadDays}
        onSelect={onSelectLead}
      />
    </ChartCard>
  );
}
