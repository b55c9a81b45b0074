import type { Phrase } from "./createLocalization";

/** Puts both forms of `phrase` into the same sentence. */
export function mapPhrase({ text, spoken }: Phrase, buildText: (part: string) => string): Phrase {
  return { text: buildText(text), spoken: buildText(spoken) };
}
