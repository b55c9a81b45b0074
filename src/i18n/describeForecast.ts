import { getSkyState, type DayOutlook } from "@/domain/forecast";
import type { ForecastHour } from "@/types";
import { capitalizeText, joinSentences, type Localization, type Phrase } from "./createLocalization";
import { describeSkyState } from "./describeSkyState";

function describeRain(
  { precipProb, precipMm }: Pick<ForecastHour, "precipProb" | "precipMm">,
  { t, spoken }: Localization,
): string {
  return joinSentences([
    t("forecast.spoken.rainChance", { chance: spoken.formatPercent(precipProb) }),
    Boolean(precipMm) && t("forecast.spoken.rainAmount", { amount: spoken.formatRain(precipMm) }),
  ]);
}

export function describeFeelsLike({ feelsLikeC }: ForecastHour, { t, buildPhrase }: Localization): Phrase {
  return buildPhrase(({ formatTemperature }) =>
    t("today.conditions.feelsLike", { temperature: formatTemperature(feelsLikeC) }),
  );
}

/** Returns what a screen reader says about `hour`, after the caller has said its time. */
export function describeHour(hour: ForecastHour, localization: Localization): string {
  const { t, spoken } = localization;
  return joinSentences([
    spoken.formatTemperature(hour.tempC),
    describeSkyState(getSkyState(hour), hour.isDay, t),
    describeRain(hour, localization),
    t("forecast.spoken.wind", {
      speed: spoken.formatWind(hour.windKmh),
      direction: spoken.formatDirection(hour.windDirectionDeg),
    }),
  ]);
}

/** Returns what a screen reader says about `day`. */
export function describeDay(day: DayOutlook, localization: Localization): string {
  const { t, spoken } = localization;
  return joinSentences([
    capitalizeText(day.leadDays === 0 ? t("format.today") : spoken.formatDate(day.date, "weekdayDayMonth")),
    describeSkyState(day.skyState, day.hasDaylight, t),
    t("forecast.spoken.highAndLow", {
      high: spoken.formatTemperature(day.tMax),
      low: spoken.formatTemperature(day.tMin),
    }),
    describeRain(day, localization),
  ]);
}
