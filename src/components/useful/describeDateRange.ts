import type { DateRange } from "@/domain/climate";
import type { Formatter, Localization, Phrase } from "@/i18n";
import { getYear, getYearMonth } from "@/utils";

const NO_BREAK_SPACE = "\u00a0";

/** Returns "28 Dec – 3 Jan", or "24–30 May" within a month. The style `dateShort` adds each year once. */
export function describeDateRange(
  { startDate, endDate }: DateRange,
  { t, display, spoken, buildPhrase }: Localization,
  endStyle: "dayMonthShort" | "dateShort" = "dayMonthShort",
): Phrase {
  const startStyle = getYear(startDate) === getYear(endDate) ? "dayMonthShort" : endStyle;
  const formatStart = (formatter: Formatter): string => formatter.formatDate(startDate, startStyle);
  const formatEnd = (formatter: Formatter): string => formatter.formatDate(endDate, endStyle);
  if (startDate === endDate) return buildPhrase(formatEnd);

  const [start, end] = [formatStart(display), formatEnd(display)].map((date) =>
    date.replace(/ /g, NO_BREAK_SPACE),
  );
  const isWithinMonth = getYearMonth(startDate) === getYearMonth(endDate);
  return {
    text: isWithinMonth
      ? t("useful.rangeWithinMonth", { startDay: Number(startDate.slice(8)), end })
      : `${start} – ${end}`,
    spoken: t("useful.dateRange", { start: formatStart(spoken), end: formatEnd(spoken) }),
  };
}
