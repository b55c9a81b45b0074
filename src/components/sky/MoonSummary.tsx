import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization } from "@/contexts";
import type { MoonPhase } from "@/domain/sky";
import { joinSentences } from "@/i18n";
import { AppText, SpokenGroup } from "../ui";
import { MoonDisc } from "./MoonDisc";

interface MoonSummaryProps {
  phase: MoonPhase;
  discSize: number;
  /** Replaces the sentence about how much of the Moon is lit. */
  detail?: string;
}

export function MoonSummary({ phase, discSize, detail }: MoonSummaryProps): ReactNode {
  const { t, buildPhrase } = useLocalization();
  const { isCompact } = useLayout();
  const name = t(`sky.moon.phases.${phase.name}`);
  const detailPhrase = buildPhrase(
    ({ formatPercent }) =>
      detail ?? t("sky.moon.illuminated", { percent: formatPercent(100 * phase.illuminatedFraction) }),
  );
  return (
    <SpokenGroup
      label={joinSentences([name, detailPhrase.spoken])}
      className={isCompact ? "gap-2" : "flex-row items-center gap-4"}
    >
      <MoonDisc phase={phase} size={discSize} />
      <View className={isCompact ? undefined : "flex-1"}>
        <AppText variant="headline">{name}</AppText>
        <AppText variant="secondary" phrase={detailPhrase} />
      </View>
    </SpokenGroup>
  );
}
