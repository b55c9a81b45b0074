import type { ReactNode } from "react";
import { useLocalization, useNow } from "@/contexts";
import { getPeakPeriod } from "@/domain/warnings";
import type { Phrase } from "@/i18n";
import { describeWarning } from "@/i18n/describeWarning";
import { joinPhrases } from "@/i18n/joinPhrases";
import type { Warning } from "@/types/warnings";
import { getLocalDate } from "@/utils";
import { AlertRow } from "../alerts";
import { LEVEL_COLORS } from "./appearance";

const WORD_JOINER = "\u2060";

interface WarningRowProps {
  warning: Warning;
  sourceName: string;
  timezone: string;
  onPress(): void;
}

export function WarningRow({ warning, sourceName, timezone, onPress }: WarningRowProps): ReactNode {
  const localization = useLocalization();
  const today = getLocalDate(useNow(), timezone);
  const { title, peakHours, otherPeriods } = describeWarning(localization, warning, timezone, today);
  return (
    <AlertRow
      icon="alert"
      color={LEVEL_COLORS[getPeakPeriod(warning).level]}
      title={title}
      lines={[joinPhrases([peakHours, sourceName]), ...otherPeriods].map(preventBreaksInRanges)}
      onPress={onPress}
    />
  );
}

function preventBreaksInRanges({ text, spoken }: Phrase): Phrase {
  return { text: text.replace("–", `–${WORD_JOINER}`), spoken };
}
