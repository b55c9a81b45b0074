import type { DayOutlook, WeekSummary } from "@/domain/forecast";
import { joinSentences, type Localization, type Phrase } from "@/i18n";

/** Names the first wet day, or the dry week. `isTomorrowAmbiguous` replaces "tomorrow" with its weekday. */
export function describeWeekRain(
  { firstWetDay, isDry }: WeekSummary,
  isTomorrowAmbiguous: boolean,
  { t, display }: Localization,
): string {
  if (!firstWetDay) return t(isDry ? "forecast.days.dryWeek" : "today.nextDays.title");
  return t(`forecast.days.wet.${getDayReference(firstWetDay, isTomorrowAmbiguous)}`, {
    precipitation: t(firstWetDay.skyState === "snow" ? "common.sky.snow" : "common.sky.rain"),
    weekday: display.formatDate(firstWetDay.date, "weekday"),
  });
}

function getDayReference(
  { leadDays }: DayOutlook,
  isTomorrowAmbiguous: boolean,
): "today" | "tomorrow" | "weekday" {
  if (leadDays === 0) return "today";
  return leadDays === 1 && !isTomorrowAmbiguous ? "tomorrow" : "weekday";
}

/** Describes a wetter day after the first wet one, and the trend of the highs. */
export function describeWeekDetails(
  { firstWetDay, wettestDay, trend }: WeekSummary,
  { t, buildPhrase }: Localization,
): Phrase {
  return buildPhrase(({ formatDate, formatRain, formatTemperature }) =>
    joinSentences([
      wettestDay &&
        wettestDay !== firstWetDay &&
        t("forecast.days.wettest", {
          weekday: formatDate(wettestDay.date, "weekday"),
          amount: formatRain(wettestDay.precipMm),
        }),
      trend &&
        t(`forecast.days.trend.${trend.direction}`, {
          temperature: formatTemperature(trend.day.tMax),
          weekday: formatDate(trend.day.date, "weekday"),
        }),
    ]),
  );
}
