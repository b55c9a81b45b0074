import type { YearComparison } from "@/domain/climate";
import { convertQuantity } from "@/domain/units";
import type { Localization, Phrase } from "@/i18n";
import { isPresent, roundTo } from "@/utils";

/** Returns "12 mm wetter than normal". The figure is the difference of the two totals as they are displayed. */
export function describeRainDifference(
  sentence: "title" | "preview",
  { year, precipMm, normalPrecipMm }: YearComparison,
  { t, units, buildPhrase, convertValue }: Localization,
): Phrase | null {
  const totalMm = precipMm.at(-1);
  const normalMm = normalPrecipMm[precipMm.length - 1];
  if (!isPresent(totalMm) || !isPresent(normalMm)) return null;

  function roundAsDisplayed(amountMm: number): number {
    const { value, decimalCount } = convertQuantity("rain", amountMm, units);
    return roundTo(value, decimalCount);
  }

  const differenceMm = (roundAsDisplayed(totalMm) - roundAsDisplayed(normalMm)) / convertValue("rain", 1);
  const relation = (["drier", "same", "wetter"] as const)[Math.sign(differenceMm) + 1];
  return buildPhrase((formatter) =>
    t(`useful.year.rain.${sentence}.${relation}`, {
      year,
      amount: formatter.formatRain(Math.abs(differenceMm)),
    }),
  );
}
