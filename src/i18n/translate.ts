// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { createInstance } from "i18next";
import type { Language } from "@/types";
import { CATALOGUES } from "./catalogues";

type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${"zero" | "one" | "other"}` ? Base : Key;

type LeafPaths<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string
    ? WithoutPluralSuffix<Key>
    : `${Key}.${LeafPaths<Node[Key]>}`;
}[keyof Node & string];

export type TranslationKey = LeafPaths<typeof CATALOGUES.en>;

/** A `count` value selects the plural form. */
export type TranslationValues = Record<string, string | number>;

export type Translate = (key: TranslationKey, values?: TranslationValues) => string;

export const i18next = createInstance();

void i18next.init({
  resources: Object.fromEntries(
    Object.entries(CATALOGUES).map(([language, translation]) => [language, { translation }]),
  ),
  lng: "en",
  fallbackLng: false,
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function createTranslate(language: Language): Translate {
  return (key, values) =>
    i18next.t(key, { lng: language, replace: values, count: values?.count as number | undefined });
}
