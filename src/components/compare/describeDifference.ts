import { mapPair, type Pair } from "@/domain/compare";
import type { Localization, Phrase } from "@/i18n";
import type { Instant, Measurement } from "@/types";
import { getUtcOffsetMs, roundTo } from "@/utils";
import type { ComparedPlace } from "./comparedPlace";

/** Says how much warmer or colder the first place is. The figure is that of the two rounded temperatures. */
export function describeTemperatureDifference(
  sentence: "now" | "preview" | "highs",
  [first, second]: Pair<ComparedPlace>,
  [firstC, secondC]: Pair<Measurement>,
  { t, buildPhrase, convertValue }: Localization,
): Phrase | null {
  if (firstC === null || secondC === null) return null;
  const roundAsDisplayed = (valueC: number): number => roundTo(convertValue("temperature", valueC), 0);
  const differenceC =
    (roundAsDisplayed(firstC) - roundAsDisplayed(secondC)) / convertValue("temperatureDifference", 1);
  return buildPhrase(({ formatTemperatureDifference }) =>
    t(`compare.difference.${sentence}.${getRelation(differenceC)}`, {
      first: first.name,
      second: second.name,
      difference: formatTemperatureDifference(Math.abs(differenceC)),
    }),
  );
}

function getRelation(differenceC: number): "warmer" | "colder" | "same" {
  if (differenceC === 0) return "same";
  return differenceC > 0 ? "warmer" : "colder";
}

export function describeComparisonPreview(
  places: Pair<ComparedPlace>,
  localization: Localization,
): Phrase | null {
  const temperatures = mapPair(places, ({ weather }) => weather.tempC);
  return describeTemperatureDifference("preview", places, temperatures, localization);
}

/** Returns null when both clocks show the same time. */
export function describeTimeDifference(
  [first, second]: Pair<ComparedPlace>,
  now: Instant,
  { t, buildPhrase }: Localization,
): Phrase | null {
  const leadMs = getUtcOffsetMs(now, second.forecast.timezone) - getUtcOffsetMs(now, first.forecast.timezone);
  if (leadMs === 0) return null;
  return buildPhrase(({ formatDuration }) =>
    t("compare.hourly.timeDifference", {
      name: (leadMs > 0 ? second : first).name,
      duration: formatDuration(Math.abs(leadMs)),
    }),
  );
}
