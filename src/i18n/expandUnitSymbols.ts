import type { Language } from "@/types";
import { createTranslate } from "./translate";

const UNIT_PATTERNS = [
  ["kmh", /(\d) ?km\/h\b/gi],
  ["mm", /(\d) ?mm\b/g],
  ["cm", /(\d) ?cm\b/g],
  ["m", /(\d) ?m(?=[\s.,;)]|$)/g],
  // AEMET types the ordinal sign for degrees.
  ["C", /(\d) ?[º°]C\b/g],
] as const;

/** Spells out the units in a provider's own `text` for screen readers. The values are not converted. */
export function expandUnitSymbols(text: string, language: Language): string {
  const t = createTranslate(language);
  return UNIT_PATTERNS.reduce(
    (result, [unit, pattern]) => result.replace(pattern, `$1 ${t(`format.units.${unit}.name`)}`),
    text,
  );
}
