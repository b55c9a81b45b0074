import { convertQuantity, type QuantityKind } from "@/domain/units";
import type { DeviceLocale, Language, Measurement, Units } from "@/types";
import { createQuantityFormatter, type FormatMode, type QuantityFormatter } from "./quantityFormatter";
import { createTimeFormatter, type TimeFormatter } from "./timeFormatter";
import { createTranslate, type Translate } from "./translate";

export interface Formatter extends QuantityFormatter, TimeFormatter {
  /** Joins items as "a, b and c". */
  formatList(items: string[]): string;
}

/** One message in two forms: abbreviated for the eye, and in full for a screen reader. */
export interface Phrase {
  text: string;
  spoken: string;
}

export interface Localization {
  language: Language;
  units: Units;
  t: Translate;
  display: Formatter;
  spoken: Formatter;
  /** Calls `buildText` with each formatter, so that a message with values is written once. */
  buildPhrase(buildText: (formatter: Formatter) => string): Phrase;
  /** Converts a stored value to the user's unit. Charts plot these, so that their ticks are round. */
  convertValue<Value extends Measurement>(
    kind: QuantityKind,
    value: Value,
  ): Value extends number ? number : null;
}

/** Each language under its own name. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  es: "Español",
  fr: "Français",
  de: "Deutsch",
  pt: "Português",
  it: "Italiano",
};

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the parts of a spoken label so that a screen reader pauses after each. Skips empty parts. */
export function joinSentences(sentences: (string | null | undefined | false)[]): string {
  return sentences
    .flatMap((sentence) => (sentence ? [/[.!?]$/.test(sentence) ? sentence : `${sentence}.`] : []))
    .join(" ");
}

export function convertToPhrase(content: Phrase | string): Phrase {
  return typeof content === "string" ? { text: content, spoken: content } : content;
}

export function createLocalization(
  { language, tempUnit, windUnit, rainUnit, pressureUnit }: Units & { language: Language },
  deviceLocale: Pick<DeviceLocale, "uses24HourClock" | "regionCode">,
): Localization {
  const units = { tempUnit, windUnit, rainUnit, pressureUnit };
  const t = createTranslate(language);

  function createFormatter(mode: FormatMode): Formatter {
    return {
      ...createQuantityFormatter(mode, language, units, t),
      ...createTimeFormatter(mode, language, deviceLocale, t),
      formatList: (items) =>
        items.length < 2
          ? items.join("")
          : t("format.list", { items: items.slice(0, -1).join(", "), last: items[items.length - 1] }),
    };
  }

  const display = createFormatter("display");
  const spoken = createFormatter("spoken");
  const convertValue = (kind: QuantityKind, value: Measurement): Measurement =>
    value === null ? null : convertQuantity(kind, value, units).value;
  return {
    language,
    units,
    t,
    display,
    spoken,
    buildPhrase: (buildText) => ({ text: buildText(display), spoken: buildText(spoken) }),
    convertValue: convertValue as Localization["convertValue"],
  };
}
