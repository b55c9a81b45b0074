import { getIndexScale, listAirQualityYears } from "./coverage";

const SEVILLA = { lat: 37.38, lon: -5.97, elevationM: null, timezone: "Europe/Madrid" };
const NEW_YORK = { lat: 40.71, lon: -74.01, elevationM: null, timezone: "America/New_York" };

test.each([
  ["Madeira", "europeanIndex", 32.67, -16.93],
  ["Tunis", "europeanIndex", 36.81, 10.18],
  ["Gran Canaria", "usIndex", 28.1, -15.42],
  ["Svalbard", "usIndex", 78.22, 15.65],
])("%s uses %s, whatever its country", (_, scale, lat, lon) => {
  expect(getIndexScale({ lat, lon })).toBe(scale);
});

test("European years run from 2013 to last year", () => {
  const years = listAirQualityYears(SEVILLA, Date.parse("2027-01-09T12:00Z"));
  expect([years[0], years.at(-1)]).toEqual([2013, 2026]);
});

test("a year is not complete until it has ended in the place's time zone", () => {
  expect(listAirQualityYears(NEW_YORK, Date.parse("2027-01-01T02:00Z"))).toEqual([2023, 2024, 2025]);
});
