import { convertToPhrase, joinSentences, type Phrase } from "./createLocalization";

/** Shows `parts` separated by dots, and speaks them as sentences. Skips empty parts. */
export function joinPhrases(parts: (Phrase | string | null | undefined | false)[]): Phrase {
  const phrases = parts.flatMap((part) => (part ? convertToPhrase(part) : []));
  return {
    text: phrases.map(({ text }) => text).join(" · "),
    spoken: joinSentences(phrases.map(({ spoken }) => spoken)),
  };
}
