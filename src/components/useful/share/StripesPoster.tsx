import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import type { AnnualMetric, AnnualReport } from "@/domain/climate";
import { convertToPhrase } from "@/i18n";
import { AppText } from "../../ui";
import { ANNUAL_METRIC_STYLES } from "../annual/annualMetrics";
import { describeTemperatureChange } from "../annual/describeTrend";
import { WarmingStripes } from "../annual/WarmingStripes";
import { PosterFrame } from "./PosterFrame";

interface StripesPosterProps {
  placeName: string;
  /** A temperature metric. */
  metric: AnnualMetric;
  report: AnnualReport;
}

export function StripesPoster({ placeName, metric, report }: StripesPosterProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const caption = t("useful.stripes.caption");
  return (
    <PosterFrame
      sceneKind="night"
      placeName={placeName}
      subject={convertToPhrase(t(ANNUAL_METRIC_STYLES[metric].definitionKey))}
      headline={describeTemperatureChange(report, localization)}
      spokenDetails={caption}
    >
      <WarmingStripes years={report.years} minHeight={130} hasYearLabels />
      <AppText variant="label" className="text-center">
        {caption}
      </AppText>
    </PosterFrame>
  );
}
