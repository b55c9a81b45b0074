import { MAX_PLACE_NAME_LENGTH } from "@/config";

export type PlaceNameError = "emptyName" | "nameTooLong";

/** Composes accents, and trims and collapses white space, the zero-width kind from pasted text included. */
export function normalizeText(text: string): string {
  return text
    .normalize("NFC")
    .replace(/[\s\u200b]+/g, " ")
    .trim();
}

export function findPlaceNameError(name: string): PlaceNameError | null {
  const characterCount = [...normalizeText(name)].length;
  if (characterCount === 0) return "emptyName";
  return characterCount > MAX_PLACE_NAME_LENGTH ? "nameTooLong" : null;
}

/**
 * Returns `query` with the spaces and hyphens of its name part swapped, or null when it has neither.
 * The geocoder treats "Clermont Ferrand" and "Clermont-Ferrand" as different names.
 */
export function getAlternativeSpelling(query: string): string | null {
  const [rawName, ...qualifiers] = query.split(",");
  const name = rawName.trim();
  const alternativeName = name.includes(" ") ? name.replace(/[ -]+/g, "-") : name.replace(/-/g, " ");
  return alternativeName === name ? null : [alternativeName, ...qualifiers].join(",");
}
