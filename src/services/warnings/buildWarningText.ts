import { KEY_PROVIDERS } from "@/config/keyProviders";
import { getPeakPeriod } from "@/domain/warnings";
import type { Localization } from "@/i18n";
import { describeTimeWindow } from "@/i18n/describeTimeWindow";
import type { Place } from "@/types";
import type { NationalProvider } from "@/types/apiKeys";
import type { Warning } from "@/types/warnings";
import type { NotificationText } from "../alerts";

/** A notification can be read a day later, so it names weekdays instead of "today" and "tomorrow". */
export function buildWarningText(
  localization: Localization,
  place: Place,
  warning: Warning,
  provider: NationalProvider,
): NotificationText {
  const { t } = localization;
  const peak = getPeakPeriod(warning);
  const windowText = describeTimeWindow(localization, peak, place.site.timezone).text;
  return {
    title: [t(`alerts.levels.${peak.level}.name`), t(`alerts.phenomena.${warning.phenomenon}`)].join(" · "),
    body: [place.name, windowText, KEY_PROVIDERS[provider].name].join(" · "),
  };
}
