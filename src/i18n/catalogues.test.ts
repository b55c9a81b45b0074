import { LANGUAGES } from "@/types";
import { CATALOGUES } from "./catalogues";

function listEntries(node, path = []) {
  if (typeof node === "string") return [[path.join("."), node]];
  return Object.entries(node).flatMap(([key, child]) => listEntries(child, [...path, key]));
}

function listPlaceholders(text) {
  // A singular form can spell out its count, as in "one day".
  return [...new Set(text.match(/\{\{\w+\}\}|<\/?b>/g))].filter((name) => name !== "{{count}}").sort();
}

const englishTexts = new Map(listEntries(CATALOGUES.en));

describe.each(LANGUAGES)("the %s catalogue", (language) => {
  const entries = listEntries(CATALOGUES[language]);

  test("has exactly the English keys", () => {
    expect(entries.map(([key]) => key).sort()).toEqual([...englishTexts.keys()].sort());
  });

  test("has no empty text", () => {
    expect(entries.filter(([, text]) => text.trim() === "")).toEqual([]);
  });

  test("uses the placeholders of the English text", () => {
    const mismatches = entries.filter(
      ([key, text]) => listPlaceholders(text).join() !== listPlaceholders(englishTexts.get(key)).join(),
    );

    expect(mismatches).toEqual([]);
  });

  test("gives each help topic a heading and one paragraph", () => {
    const topics = entries
      .filter(([key]) => key.endsWith(".help") && key !== "common.help")
      .flatMap(([, text]) => text.split("\n\n"));

    expect(topics.filter((topic) => topic.split("\n").length !== 2)).toEqual([]);
  });
});
