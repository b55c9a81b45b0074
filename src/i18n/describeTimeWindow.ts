import type { TimeWindow } from "@/domain/warnings";
import type { IsoDate } from "@/types";
import { getLocalDate } from "@/utils";
import { capitalizeText, type Formatter, type Localization, type Phrase } from "./createLocalization";
import type { FormatMode } from "./quantityFormatter";

/** Describes a window as "Today 17:00–23:59". Without `today`, days are named by their weekday. */
export function describeTimeWindow(
  { t, display, spoken }: Localization,
  { start, end }: TimeWindow,
  timezone: string,
  today?: IsoDate,
): Phrase {
  const startDate = getLocalDate(start, timezone);
  const endDate = getLocalDate(end - 1, timezone);
  // An end at midnight reads as 23:59 of the day that it closes.
  const shownEnd = getLocalDate(end, timezone) === endDate ? end : end - 1;

  function buildText(mode: FormatMode, formatter: Formatter): string {
    const formatDay = (date: IsoDate): string =>
      today ? formatter.formatRelativeDate(date, today) : formatter.formatDate(date, "weekday");
    return capitalizeText(
      t(`alerts.window.${mode}.${startDate === endDate ? "oneDay" : "severalDays"}`, {
        startDay: formatDay(startDate),
        startTime: formatter.formatTime(start, timezone),
        endDay: formatDay(endDate),
        endTime: formatter.formatTime(shownEnd, timezone),
      }),
    );
  }

  return { text: buildText("display", display), spoken: buildText("spoken", spoken) };
}
