import { describeCountry } from "./describeCountry";

test.each([
  ["en", "Norway"],
  ["es", "Noruega"],
  ["fr", "Norvège"],
  ["de", "Norwegen"],
  ["pt", "Noruega"],
  ["it", "Norvegia"],
] as const)("the code NO in language %s is %s", (language, expected) => {
  expect(describeCountry("NO", language)).toBe(expected);
});

test("a country with several names gets its main one", () => {
  expect(describeCountry("GB", "en")).toBe("United Kingdom");
});

test("an everyday name replaces the formal one", () => {
  expect(describeCountry("LA", "en")).toBe("Laos");
});

test.each([null, "ZZ"])("the code %s has no name", (countryCode) => {
  expect(describeCountry(countryCode, "en")).toBeUndefined();
});
