/** A Météo-France key lists its subscriptions, so it can have several thousand characters. */
export const MAX_API_KEY_LENGTH = 10_000;

export type KeyTextError = "empty" | "tooLong" | "invalidCharacters";

/** Removes what pasting adds: white space, line breaks inside a wrapped key, and surrounding quotes. */
export function normalizeKeyText(text: string): string {
  return text.replace(/[\s\u00ad\u200b-\u200f\u2060]/g, "").replace(/^["'“‘«]|["'”’»]$/g, "");
}

export function findKeyTextError(key: string): KeyTextError | null {
  if (key === "") return "empty";
  if (key.length > MAX_API_KEY_LENGTH) return "tooLong";
  return /^[\w.+/=-]+$/.test(key) ? null : "invalidCharacters";
}
