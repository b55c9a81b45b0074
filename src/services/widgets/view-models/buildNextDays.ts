import { getWeatherIconName, listDayOutlooks, listUpcomingDays } from "@/domain/forecast";
import { capitalizeText, joinSentences } from "@/i18n";
import { describeDay } from "@/i18n/describeForecast";
import type { WidgetViewModel } from "@/types/widgetViewModels";
import { buildUpdateTimeHeaders, describeAge } from "./forecastParts";
import { buildDefaults, type ViewModelContext } from "./sharedParts";

const DAY_COUNT = 6;

export function buildNextDays(context: ViewModelContext): WidgetViewModel | null {
  const { localization, now } = context;
  const { t, display } = localization;
  const { place, forecast } = context.data;
  if (!forecast) return null;
  const outlooks = listDayOutlooks(
    { ...forecast, days: listUpcomingDays(forecast, now).slice(0, DAY_COUNT) },
    now,
  );
  if (outlooks.length === 0) return null;

  const days = outlooks.map((day) => ({
    name:
      day.leadDays === 0
        ? t("widgets.todayShort")
        : capitalizeText(display.formatDate(day.date, "weekdayShort")),
    iconName: getWeatherIconName(day.skyState, day.hasDaylight),
    high: display.formatTemperature(day.tMax),
    low: display.formatTemperature(day.tMin),
  }));
  const dayLines = days.map(({ name, high, low }) => `${name} ${high} / ${low}`);
  const age = describeAge(forecast, context);

  return {
    ...buildDefaults(context),
    spokenLabel: joinSentences([
      place.name,
      age?.spoken,
      ...outlooks.map((day) => describeDay(day, localization)),
    ]),
    headers: buildUpdateTimeHeaders(forecast, context),
    content: { type: "nextDays", days },
    lockScreen: { title: place.name, lines: age ? [dayLines[0], age.text] : dayLines.slice(0, 2) },
  };
}
