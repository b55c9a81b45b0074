import { findNationalProvider } from "./coverage";

test.each([
  ["Ajaccio", "france", "FR", 41.92, 8.74],
  ["Las Palmas", "spain", "ES", 28.1, -15.42],
  ["Réunion", null, "FR", -20.88, 55.45],
  ["Saint-Pierre", null, "FR", 46.78, -56.18],
  ["Brussels", null, "BE", 50.85, 4.35],
])("the national provider of %s is %s", (_name, expected, countryCode, lat, lon) => {
  expect(findNationalProvider({ countryCode, timezone: "UTC", lat, lon })).toBe(expected);
});

test.each([
  ["Europe/Madrid", "spain", 40.42, -3.7],
  ["Atlantic/Canary", "spain", 28.1, -15.42],
  ["Europe/Paris", "france", 48.85, 2.35],
  ["Europe/Brussels", null, 50.85, 4.35],
])("without a country, the national provider in time zone %s is %s", (timezone, expected, lat, lon) => {
  expect(findNationalProvider({ countryCode: null, timezone, lat, lon })).toBe(expected);
});
