import de from "i18n-iso-countries/langs/de.json";
import en from "i18n-iso-countries/langs/en.json";
import es from "i18n-iso-countries/langs/es.json";
import fr from "i18n-iso-countries/langs/fr.json";
import it from "i18n-iso-countries/langs/it.json";
import pt from "i18n-iso-countries/langs/pt.json";
import type { Language } from "@/types";

/** By ISO 3166 code. The overrides replace the library's formal names with everyday ones, and correct its errors. */
const COUNTRY_NAMES: Record<Language, Partial<Record<string, string | string[]>>> = {
  en: {
    ...en.countries,
    CN: "China",
    FM: "Micronesia",
    GM: "The Gambia",
    IR: "Iran",
    LA: "Laos",
    MD: "Moldova",
    MK: "North Macedonia",
    RU: "Russia",
    SY: "Syria",
    TW: "Taiwan",
    TZ: "Tanzania",
    US: "United States",
    VA: "Vatican City",
  },
  es: { ...es.countries, KP: "Corea del Norte", KR: "Corea del Sur", LA: "Laos", SY: "Siria" },
  fr: { ...fr.countries, AE: "Émirats arabes unis", SZ: "Eswatini", TZ: "Tanzanie", US: "États-Unis" },
  de: { ...de.countries, RU: "Russland", SY: "Syrien", TZ: "Tansania", US: "Vereinigte Staaten" },
  pt: { ...pt.countries, CD: "República Democrática do Congo", CG: "República do Congo" },
  it: { ...it.countries, MM: "Myanmar", TW: "Taiwan", US: "Stati Uniti" },
};

/** Returns undefined for a missing or unknown `countryCode`. Hermes has no `Intl.DisplayNames`. */
export function describeCountry(countryCode: string | null, language: Language): string | undefined {
  const names = countryCode ? COUNTRY_NAMES[language][countryCode] : undefined;
  return Array.isArray(names) ? names[0] : names;
}
