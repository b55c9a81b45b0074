import { FIRST_HISTORY_YEAR, getRecordsOfDate } from "@/domain/climate";
import { joinSentences } from "@/i18n";
import { describeRecords } from "@/i18n/describeRecords";
import type { WidgetViewModel } from "@/types/widgetViewModels";
import { getLocalDate, getYear } from "@/utils";
import { buildDownloading } from "./buildMessages";
import { buildClimateHeader, buildDefaults, type ViewModelContext } from "./sharedParts";

export function buildOnThisDay(context: ViewModelContext): WidgetViewModel | null {
  const { localization, now } = context;
  const { t, display, spoken } = localization;
  const { place, summary } = context.data;
  if (!summary?.records) return buildDownloading(context, {});

  const today = getLocalDate(now, place.site.timezone);
  const descriptions = describeRecords(getRecordsOfDate(summary.records, today), localization);
  if (descriptions.length === 0) return null;
  const records = descriptions.map(({ label, value, color, date }) => ({
    label,
    value,
    color,
    year: String(getYear(date)),
  }));
  const shortDate = display.formatDate(today, "dayMonthShort");

  return {
    ...buildDefaults(context),
    spokenLabel: joinSentences([
      place.name,
      t("history.records.title", { date: spoken.formatDate(today, "dayMonth"), year: FIRST_HISTORY_YEAR }),
      ...descriptions.map((description) => description.spokenLabel),
    ]),
    headers: {
      small: buildClimateHeader(shortDate, context),
      medium: buildClimateHeader(display.formatDate(today, "dayMonth"), context),
    },
    content: { type: "onThisDay", records },
    lockScreen: {
      title: `${shortDate} · ${place.name}`,
      lines: records.slice(0, 2).map(({ label, value, year }) => `${label} ${value} · ${year}`),
    },
  };
}
