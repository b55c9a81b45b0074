import { useState, type ReactNode } from "react";
import { ChipGroup } from "@/components/ui";
import { useLocalization } from "@/contexts";
import { ANNUAL_METRICS_BY_TOPIC, type AnnualTopic } from "@/domain/climate";
import { AnnualAirQualityReport, useAnnualAirQualityHelp } from "../air-quality";
import { useHistoryHelp } from "../history";
import { PlaceScreenLayout } from "../shared";
import { AnnualClimateReport } from "./AnnualClimateReport";

type Topic = AnnualTopic | "airQuality";

const CLIMATE_TOPICS = Object.keys(ANNUAL_METRICS_BY_TOPIC) as AnnualTopic[];

export function AnnualReportsScreen(): ReactNode {
  const { t } = useLocalization();
  const [topic, setTopic] = useState<Topic>("temperature");
  const climateHelp = useHistoryHelp("useful.annual.help");
  const airQualityHelp = useAnnualAirQualityHelp();
  return (
    <PlaceScreenLayout
      title={t("useful.entries.AnnualReports.title")}
      help={topic === "airQuality" ? airQualityHelp : climateHelp}
    >
      {(place) => (
        <>
          <ChipGroup<Topic>
            isScrollable
            options={[
              ...CLIMATE_TOPICS.map((value) => ({ value, label: t(`useful.annual.topics.${value}`) })),
              { value: "airQuality", label: t("airQuality.title") },
            ]}
            selectedValue={topic}
            onSelect={setTopic}
          />
          {topic === "airQuality" ? (
            <AnnualAirQualityReport place={place} />
          ) : (
            <AnnualClimateReport key={topic} place={place} metrics={ANNUAL_METRICS_BY_TOPIC[topic]} />
          )}
        </>
      )}
    </PlaceScreenLayout>
  );
}
