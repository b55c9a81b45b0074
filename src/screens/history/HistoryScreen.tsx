import { useState, type ReactNode } from "react";
import { ChipGroup } from "@/components/ui";
import { useLocalization } from "@/contexts";
import { FIRST_HISTORY_YEAR } from "@/domain/climate";
import type { Place } from "@/types";
import { PlaceScreenLayout } from "../shared";
import { AnomalySegment } from "./AnomalySegment";
import { CountSegment } from "./CountSegment";
import { MonthSegment } from "./MonthSegment";
import { useHistoryHelp } from "./useHistoryHelp";

const SEGMENTS = ["month", "anomalies", "counts"] as const;

type Segment = (typeof SEGMENTS)[number];

export function HistoryScreen(): ReactNode {
  const { t } = useLocalization();
  const help = useHistoryHelp("history.help");
  const [segment, setSegment] = useState<Segment>("month");
  const [selectedMonth, setSelectedMonth] = useState<string | null>(null);

  function openMonth(yearMonth: string): void {
    setSelectedMonth(yearMonth);
    setSegment("month");
  }

  function renderSegment({ site }: Place): ReactNode {
    const chips = (
      <ChipGroup<Segment>
        options={SEGMENTS.map((value) => ({
          value,
          label: t(`history.segments.${value}`, { year: FIRST_HISTORY_YEAR }),
        }))}
        selectedValue={segment}
        onSelect={setSegment}
      />
    );
    if (segment === "anomalies")
      return <AnomalySegment site={site} chips={chips} onSelectMonth={openMonth} />;
    if (segment === "counts") return <CountSegment site={site} chips={chips} onSelectMonth={openMonth} />;
    return (
      <>
        {chips}
        <MonthSegment site={site} selectedMonth={selectedMonth} onSelectMonth={setSelectedMonth} />
      </>
    );
  }

  return (
    <PlaceScreenLayout isTab title={t("common.tabs.History")} help={help} isScrollable={segment === "month"}>
      {renderSegment}
    </PlaceScreenLayout>
  );
}
