import type { ClothingAdvice, TimeRange } from "@/domain/clothing";
import { joinSentences, type Localization, type Phrase, type Translate } from "@/i18n";
import type { Instant } from "@/types";
import { getLocalHour } from "@/utils";

export function describeOutfit({ band, rain }: ClothingAdvice, t: Translate): string {
  const outfit = t(`clothing.outfits.${band}`);
  return rain ? t(`clothing.withGear.${rain.gear}`, { outfit }) : outfit;
}

export function describeWarmth(
  { feelsLike, needsLayers }: ClothingAdvice,
  { t, buildPhrase }: Localization,
): Phrase {
  return buildPhrase(({ formatTemperature }) => {
    const low = formatTemperature(feelsLike.minC);
    const high = formatTemperature(feelsLike.maxC);
    if (low === high) return t("clothing.feelsLike.single", { temperature: low });
    return t(needsLayers ? "clothing.feelsLike.layers" : "clothing.feelsLike.range", { low, high });
  });
}

export function describeRain(
  { rain, isRainKnown }: ClothingAdvice,
  now: Instant,
  timezone: string,
  localization: Localization,
): Phrase | string {
  const { t, buildPhrase } = localization;
  if (!rain) return t(isRainKnown ? "clothing.rain.none" : "clothing.rain.unknown");
  const ranges = rain.wetRanges.map((range) => describeTimeRange(range, now, timezone, localization));
  const precipitation = rain.gear === "boots" ? "snow" : "rain";
  return buildPhrase((formatter) =>
    joinSentences([
      t(`clothing.${precipitation}.${rain.maxProbability === null ? "possible" : "chance"}`, {
        chance: formatter.formatPercent(rain.maxProbability),
        times: formatter.formatList(ranges),
      }),
      rain.gear === "raincoat" && t("clothing.rain.gusts", { gust: formatter.formatWind(rain.maxGustKmh) }),
    ]),
  );
}

/** Returns "from 17:00 to 21:00", or "until 21:00" once the range has begun. */
export function describeTimeRange(
  { start, end }: TimeRange,
  now: Instant,
  timezone: string,
  { t, display }: Localization,
): string {
  const times = { start: display.formatTime(start, timezone), end: display.formatTime(end, timezone) };
  const endsAtMidnight = getLocalHour(end, timezone) === 0;
  if (start <= now) return t(endsAtMidnight ? "clothing.times.untilMidnight" : "clothing.times.until", times);
  return t(endsAtMidnight ? "clothing.times.rangeToMidnight" : "clothing.times.range", times);
}
