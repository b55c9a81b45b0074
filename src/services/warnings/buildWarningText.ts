import { KEY_PROVIDERS } from "@/config/keyProviders";
import type { Localization } from "@/i18n";
import { describeWarning } from "@/i18n/describeWarning";
import { joinPhrases } from "@/i18n/joinPhrases";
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
  const { title, peakHours, otherPeriods } = describeWarning(localization, warning, place.site.timezone);
  const lines = [joinPhrases([place.name, peakHours, KEY_PROVIDERS[provider].name]), ...otherPeriods];
  return { title: title.text, body: lines.map(({ text }) => text).join("\n") };
}
