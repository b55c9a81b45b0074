import type { ClothingAdvice, WetRange } from "@/domain/clothing";
import { joinSentences, type Formatter, type Localization, type Phrase, type Translate } from "@/i18n";
import type { Instant } from "@/types";
import { getLocalHour } from "@/utils";

/** More runs of rain than this are named as one, "on and off". */
const MAX_LISTED_RANGE_COUNT = 2;

export function describeOutfit({ band, rain }: ClothingAdvice, t: Translate): string {
  const outfit = t(`clothing.outfits.${band}`);
  if (rain?.gear) return t(`clothing.withGear.${rain.gear}`, { outfit });
  return band === "warm" ? t("clothing.tShirtOnly") : outfit;
}

export function describeWarmth(
  advice: ClothingAdvice,
  timezone: string,
  { t, buildPhrase }: Localization,
): Phrase {
  const { laterChange } = advice;
  return buildPhrase((formatter) =>
    joinSentences([
      describeFeelsLikeRange(advice, formatter, t),
      laterChange &&
        t(`clothing.later.${laterChange.direction}`, {
          temperature: formatter.formatTemperature(laterChange.feelsLikeC),
          time: formatter.formatTime(laterChange.time, timezone),
        }),
    ]),
  );
}

function describeFeelsLikeRange(
  { feelsLike, needsLayers }: ClothingAdvice,
  { formatTemperature }: Formatter,
  t: Translate,
): string {
  const low = formatTemperature(feelsLike.minC);
  const high = formatTemperature(feelsLike.maxC);
  if (low === high) return t("clothing.feelsLike.single", { temperature: low });
  return t(needsLayers ? "clothing.feelsLike.layers" : "clothing.feelsLike.range", { low, high });
}

export function describeRain(
  { rain, isRainKnown, hasPrecipitation }: ClothingAdvice,
  now: Instant,
  timezone: string,
  localization: Localization,
): Phrase | string {
  const { t, buildPhrase } = localization;
  if (!rain && !isRainKnown) return t("clothing.rain.unknown");
  if (!rain) return t(hasPrecipitation ? "clothing.rain.slight" : "clothing.rain.none");
  const times = describeWetRanges(rain.wetRanges, now, timezone, localization);
  return buildPhrase((formatter) =>
    joinSentences([
      rain.gear === null && t("clothing.rain.notYet"),
      t(`clothing.${rain.isSnow ? "snow" : "rain"}.${rain.maxProbability === null ? "possible" : "chance"}`, {
        chance: formatter.formatPercent(rain.maxProbability),
        times,
      }),
      rain.gear === "raincoat" && t("clothing.rain.gusts", { gust: formatter.formatWind(rain.maxGustKmh) }),
    ]),
  );
}

function describeWetRanges(
  ranges: WetRange[],
  now: Instant,
  timezone: string,
  localization: Localization,
): string {
  const { t, display } = localization;
  const describeRange = (range: WetRange): string => describeTimeRange(range, now, timezone, localization);
  if (ranges.length <= MAX_LISTED_RANGE_COUNT) return display.formatList(ranges.map(describeRange));
  const wholeRange = { start: ranges[0].start, end: ranges[ranges.length - 1].end };
  return t("clothing.times.intermittent", { times: describeRange(wholeRange) });
}

/** Returns "from 17:00 to 21:00", or "until 21:00" once the range has begun. */
export function describeTimeRange(
  { start, end }: { start: Instant; end: Instant | null },
  now: Instant,
  timezone: string,
  { t, display }: Localization,
): string {
  const times = { start: display.formatTime(start, timezone), end: display.formatTime(end, timezone) };
  const hasBegun = start <= now;
  if (end === null) return t(hasBegun ? "clothing.times.intoNight" : "clothing.times.onwards", times);
  if (getLocalHour(end, timezone) === 0)
    return t(hasBegun ? "clothing.times.untilMidnight" : "clothing.times.rangeToMidnight", times);
  return t(hasBegun ? "clothing.times.until" : "clothing.times.range", times);
}
