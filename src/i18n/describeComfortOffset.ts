import type { Localization, Phrase } from "./createLocalization";

/** Says what the clothing feedback has taught the app. */
export function describeComfortOffset(offsetC: number, { t, buildPhrase }: Localization): Phrase {
  return buildPhrase((formatter) =>
    offsetC === 0
      ? t("clothing.comfort.neutral")
      : t(offsetC > 0 ? "clothing.comfort.runsCold" : "clothing.comfort.runsWarm", {
          difference: formatter.formatTemperatureDifference(Math.abs(offsetC), { decimalCount: 1 }),
        }),
  );
}
