import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { AnnualAirQualityReport, useAnnualAirQualityHelp } from "../air-quality";
import { PlaceScreenLayout } from "../shared";

export function AnnualReportsScreen(): ReactNode {
  const { t } = useLocalization();
  const help = useAnnualAirQualityHelp();
  return (
    <PlaceScreenLayout title={t("airQuality.title")} help={help}>
      {(place) => <AnnualAirQualityReport place={place} />}
    </PlaceScreenLayout>
  );
}
