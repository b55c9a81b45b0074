import type { ReactNode } from "react";
import { useRuleValues } from "@/components/reliability";
import { useLocalization } from "@/contexts";
import { PlaceScreenLayout } from "../shared";
import { ReliabilityContent } from "./ReliabilityContent";

export function ReliabilityScreen(): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const formatRuleValues = useRuleValues();
  return (
    <PlaceScreenLayout
      title={t("reliability.title")}
      help={buildPhrase((formatter) => t("reliability.help", formatRuleValues(formatter)))}
    >
      {(place) => <ReliabilityContent site={place.site} />}
    </PlaceScreenLayout>
  );
}
