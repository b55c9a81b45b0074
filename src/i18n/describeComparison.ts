import { getDifferenceDirection } from "@/domain/forecast";
import type { Localization, Phrase } from "./createLocalization";

/** Describes `differenceC`, which is today minus `baseline`, as "3° above normal". */
export function describeComparison(
  baseline: "normal" | "yesterday",
  differenceC: number,
  { t, buildPhrase, units }: Localization,
): Phrase {
  return buildPhrase((formatter) =>
    t(`today.comparison.${baseline}.${getDifferenceDirection(differenceC, units)}`, {
      difference: formatter.formatTemperatureDifference(Math.abs(differenceC)),
    }),
  );
}
