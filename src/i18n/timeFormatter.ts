import moment from "moment";
import "moment/locale/de";
import "moment/locale/es";
import "moment/locale/fr";
import "moment/locale/it";
import "moment/locale/pt";
import type { DeviceLocale, Instant, IsoDate, Language } from "@/types";
import { countDaysBetween, DAY_MS, getLocalDate, getUtcOffsetMs, HOUR_MS, MINUTE_MS } from "@/utils";
import type { FormatMode } from "./quantityFormatter";
import type { Translate } from "./translate";

/** Maps each date style to the one that is spoken for it. The examples are 2027-01-09 in English. */
const SPOKEN_DATE_STYLES = {
  weekdayShort: "weekday", // Sat
  weekday: "weekday", // Saturday
  weekdayAndDay: "weekdayDayMonth", // Sat 9
  dayMonthShort: "dayMonth", // 9 Jan
  dayMonth: "dayMonth", // 9 January
  weekdayDayMonth: "weekdayDayMonth", // Saturday 9 January
  dateShort: "date", // 9 Jan 2027
  date: "date", // 9 January 2027
  monthShort: "month", // Jan
  month: "month", // January
  monthYear: "monthYear", // January 2027
} as const;

type DateStyle = keyof typeof SPOKEN_DATE_STYLES;

const RELATIVE_DAY_KEYS = ["format.yesterday", "format.today", "format.tomorrow"] as const;

/** Results are cased for the middle of a sentence. Use `capitalizeText` at the start of one. */
export interface TimeFormatter {
  formatDate(date: IsoDate, style: DateStyle): string;
  /** Returns "yesterday", "today" or "tomorrow", and any other date in `style`. */
  formatRelativeDate(date: IsoDate, today: IsoDate, style?: DateStyle): string;
  formatTime(instant: Instant | null | undefined, timezone: string): string;
  /** A compact axis label: "06" or "6 AM". */
  formatHour(instant: Instant, timezone: string): string;
  /** Returns the time, preceded by the day when that is not today. */
  formatDayAndTime(instant: Instant, now: Instant, timezone: string): string;
  /** Formats hours and minutes: "9 h 46 min". */
  formatDuration(durationMs: number): string;
  /** Formats elapsed time in its largest unit: "20 min ago". */
  formatAge(ageMs: number): string;
}

export function createTimeFormatter(
  mode: FormatMode,
  language: Language,
  { uses24HourClock, regionCode }: Pick<DeviceLocale, "uses24HourClock" | "regionCode">,
  t: Translate,
): TimeFormatter {
  function formatWallClock(instant: Instant, timezone: string, pattern: string): string {
    return moment
      .utc(instant + getUtcOffsetMs(instant, timezone))
      .locale("en")
      .format(pattern);
  }

  const formatter: TimeFormatter = {
    formatDate(date, style) {
      const pattern = t(`format.datePatterns.${mode === "spoken" ? SPOKEN_DATE_STYLES[style] : style}`);
      const isMonthFirst = language === "en" && regionCode === "US";
      const text = moment
        .utc(Date.parse(date))
        .locale(language)
        .format(isMonthFirst ? moveMonthFirst(pattern) : pattern);
      // Moment capitalises Portuguese weekdays, which are lower case in a sentence.
      return language === "pt" ? text.toLowerCase() : text;
    },

    formatRelativeDate(date, today, style = "weekday") {
      const dayOffset = countDaysBetween(today, date);
      return Math.abs(dayOffset) <= 1
        ? t(RELATIVE_DAY_KEYS[dayOffset + 1])
        : formatter.formatDate(date, style);
    },

    formatTime: (instant, timezone) =>
      instant == null
        ? t(`format.${mode}.missing`)
        : formatWallClock(instant, timezone, uses24HourClock ? "HH:mm" : "h:mm\u00a0A"),

    formatHour: (instant, timezone) =>
      mode === "spoken"
        ? formatter.formatTime(instant, timezone)
        : formatWallClock(instant, timezone, uses24HourClock ? "HH" : "h\u00a0A"),

    formatDayAndTime(instant, now, timezone) {
      const date = getLocalDate(instant, timezone);
      const today = getLocalDate(now, timezone);
      const time = formatter.formatTime(instant, timezone);
      return date === today ? time : `${formatter.formatRelativeDate(date, today, "dayMonthShort")} ${time}`;
    },

    formatDuration(durationMs) {
      const minuteCount = Math.round(durationMs / MINUTE_MS);
      const hours = t(`format.${mode}.hours`, { count: Math.floor(minuteCount / 60) });
      const minutes = t(`format.${mode}.minutes`, { count: minuteCount % 60 });
      if (minuteCount % 60 === 0) return hours;
      return minuteCount < 60 ? minutes : `${hours} ${minutes}`;
    },

    formatAge(ageMs) {
      if (ageMs < MINUTE_MS) return t("format.justNow");
      if (ageMs >= DAY_MS) return t("format.daysAgo", { count: Math.floor(ageMs / DAY_MS) });
      const unitMs = ageMs < HOUR_MS ? MINUTE_MS : HOUR_MS;
      return t("format.ago", { duration: formatter.formatDuration(ageMs - (ageMs % unitMs)) });
    },
  };
  return formatter;
}

/** Rewrites a day-first English pattern in the US order: "dddd D MMMM" becomes "dddd, MMMM D". */
function moveMonthFirst(pattern: string): string {
  return pattern
    .replace(/D (M+)/, "$1 D")
    .replace("D YYYY", "D, YYYY")
    .replace("dddd ", "dddd, ");
}
