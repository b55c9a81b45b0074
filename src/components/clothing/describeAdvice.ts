import type { ClothingAdvice, RainAdvice, TimeRange } from "@/domain/clothing";
import type { Formatter, Localization, Phrase, Translate } from "@/i18n";
import type { Instant } from "@/types";

export function describeOutfit({ band, rain }: ClothingAdvice, t: Translate): string {
  const outfit = t(`clothing.outfits.${band}`);
  return rain ? t(`clothing.withGear.${rain.gear}`, { outfit }) : outfit;
}

/** Returns "from 17:00 to 21:00", or "until 21:00" once the range has begun. */
export function describeTimeRange(
  { start, end }: TimeRange,
  now: Instant,
  timezone: string,
  { t, display }: Localization,
): string {
  return t(start <= now ? "clothing.times.until" : "clothing.times.range", {
    start: display.formatTime(start, timezone),
    end: display.formatTime(end, timezone),
  });
}

/** Gives the reasons for the outfit: when it rains, and how warm it feels. */
export function describeReasons(
  advice: ClothingAdvice,
  now: Instant,
  timezone: string,
  localization: Localization,
): Phrase {
  const { t, buildPhrase } = localization;

  function describeRain(
    { gear, wetRanges, maxProbability, maxGustKmh }: RainAdvice,
    formatter: Formatter,
  ): string {
    const ranges = wetRanges.map((range) => describeTimeRange(range, now, timezone, localization));
    return t(`clothing.rain.${gear}`, {
      chance: formatter.formatPercent(maxProbability),
      times: formatter.formatList(ranges),
      gust: formatter.formatWind(maxGustKmh),
    });
  }

  function describeWarmth({ formatTemperature }: Formatter): string {
    const low = formatTemperature(advice.feelsLike.minC);
    const high = formatTemperature(advice.feelsLike.maxC);
    if (low === high) return t("clothing.feelsLike.single", { temperature: low });
    return t(advice.needsLayers ? "clothing.feelsLike.layers" : "clothing.feelsLike.range", { low, high });
  }

  return buildPhrase((formatter) =>
    advice.rain
      ? `${describeRain(advice.rain, formatter)} ${describeWarmth(formatter)}`
      : `${describeWarmth(formatter)} ${t(advice.isRainKnown ? "clothing.rain.none" : "clothing.rain.unknown")}`,
  );
}
