import { getPeakPeriod } from "@/domain/warnings";
import type { IsoDate } from "@/types";
import type { Warning, WarningPeriod } from "@/types/warnings";
import type { Localization, Phrase } from "./createLocalization";
import { describeTimeWindow } from "./describeTimeWindow";
import { joinPhrases } from "./joinPhrases";

interface WarningSummary {
  /** The highest level and the phenomenon. */
  title: Phrase;
  /** The first hours at that level. */
  peakHours: Phrase;
  /** The level and the hours of each other period. */
  otherPeriods: Phrase[];
}

/** Without `today`, days are named by their weekday. */
export function describeWarning(
  localization: Localization,
  warning: Warning,
  timezone: string,
  today?: IsoDate,
): WarningSummary {
  const { t } = localization;
  const peak = getPeakPeriod(warning);
  const describeHours = (period: WarningPeriod): Phrase =>
    describeTimeWindow(localization, period, timezone, today);
  return {
    title: joinPhrases([t(`alerts.levels.${peak.level}.name`), t(`alerts.phenomena.${warning.phenomenon}`)]),
    peakHours: describeHours(peak),
    otherPeriods: warning.periods
      .filter((period) => period !== peak)
      .map((period) => joinPhrases([t(`alerts.levels.${period.level}.colour`), describeHours(period)])),
  };
}
