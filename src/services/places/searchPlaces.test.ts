import { createTestEnvironment, listRequests } from "../../../tests/support/environment";
import { searchPlaces } from "./searchPlaces";

async function runSearch(text) {
  const environment = createTestEnvironment();
  const results = await searchPlaces(environment.services.http, text, "en");
  return {
    names: results.map(({ name }) => name),
    queries: listRequests(environment, "geocoding").map(({ query }) => query.name),
  };
}

test.each([" São Paulo ", "São\u00a0 Paulo", "Sa\u0303o Paulo\n"])(
  "%j is sent once, as São Paulo",
  async (text) => {
    expect(await runSearch(text)).toEqual({ names: ["São Paulo"], queries: ["São Paulo"] });
  },
);

test("a name typed without its hyphen is found by one hyphenated retry", async () => {
  expect(await runSearch("Clermont Ferrand")).toEqual({
    names: ["Clermont-Ferrand"],
    queries: ["Clermont Ferrand", "Clermont-Ferrand"],
  });
});

test("a name typed with a hyphen instead of its space is found", async () => {
  expect((await runSearch("New-York")).names).toEqual(["New York"]);
});

test("a body without results is an empty list", async () => {
  expect((await runSearch("Atlantis")).names).toEqual([]);
});

test("a query of more than 100 characters is refused", async () => {
  await expect(runSearch("a".repeat(101))).rejects.toMatchObject({ kind: "queryTooLong" });
});
