import type { DateRange } from "@/domain/climate";
import type { Formatter, Localization, Phrase } from "@/i18n";

const NO_BREAK_SPACE = "\u00a0";

/** Returns "28 Dec – 3 Jan". The style `dateShort` adds the year to the last date. */
export function describeDateRange(
  { startDate, endDate }: DateRange,
  { t, display, spoken, buildPhrase }: Localization,
  endStyle: "dayMonthShort" | "dateShort" = "dayMonthShort",
): Phrase {
  const formatStart = (formatter: Formatter): string => formatter.formatDate(startDate, "dayMonthShort");
  const formatEnd = (formatter: Formatter): string => formatter.formatDate(endDate, endStyle);
  if (startDate === endDate) return buildPhrase(formatEnd);
  return {
    text: [formatStart(display), formatEnd(display)]
      .map((date) => date.replace(/ /g, NO_BREAK_SPACE))
      .join(" – "),
    spoken: t("useful.dateRange", { start: formatStart(spoken), end: formatEnd(spoken) }),
  };
}
