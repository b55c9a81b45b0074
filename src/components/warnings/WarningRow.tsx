import type { ReactNode } from "react";
import { useLocalization, useNow } from "@/contexts";
import { getPeakPeriod } from "@/domain/warnings";
import { convertToPhrase, joinSentences, type Phrase } from "@/i18n";
import { describeTimeWindow } from "@/i18n/describeTimeWindow";
import type { Warning, WarningPeriod } from "@/types/warnings";
import { getLocalDate } from "@/utils";
import { AlertRow } from "../alerts";
import { LEVEL_COLORS } from "./appearance";

interface WarningRowProps {
  warning: Warning;
  sourceName: string;
  timezone: string;
  onPress(): void;
}

/** Leads with the hours of the highest level. Hours at another level get a line of their own. */
export function WarningRow({ warning, sourceName, timezone, onPress }: WarningRowProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const today = getLocalDate(useNow(), timezone);
  const peak = getPeakPeriod(warning);
  const describePeriod = (period: WarningPeriod): Phrase =>
    describeTimeWindow(localization, period, timezone, today);
  const otherLines = warning.periods
    .filter((period) => period !== peak)
    .map((period) => joinPhrases([t(`alerts.levels.${period.level}.colour`), describePeriod(period)]));

  return (
    <AlertRow
      icon="alert"
      color={LEVEL_COLORS[peak.level]}
      title={joinPhrases([
        t(`alerts.levels.${peak.level}.name`),
        t(`alerts.phenomena.${warning.phenomenon}`),
      ])}
      lines={[joinPhrases([describePeriod(peak), sourceName]), ...otherLines]}
      onPress={onPress}
    />
  );
}

function joinPhrases(parts: (Phrase | string)[]): Phrase {
  const phrases = parts.map(convertToPhrase);
  return {
    text: phrases.map(({ text }) => text).join(" · "),
    spoken: joinSentences(phrases.map(({ spoken }) => spoken)),
  };
}
