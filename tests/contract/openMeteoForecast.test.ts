import { parseForecast, parseGeocodingResults } from "@/services/providers/open-meteo";
import { readSampleJson } from "./samples";

function parseForecastSample(name) {
  return parseForecast(readSampleJson(`open-meteo/${name}.json`), 0);
}

function parseGeocodingSample(name) {
  return parseGeocodingResults(readSampleJson(`open-meteo/${name}.json`));
}

test("every hourly and daily field is read from a response with all variables", () => {
  const { hours, days } = parseForecastSample("forecast-all-variables");

  expect(
    [...Object.entries(hours[0]), ...Object.entries(days[0])].filter(([, value]) => value === null),
  ).toEqual([]);
});

test("the null 16th day stays null", () => {
  expect(parseForecastSample("forecast-16-day-trailing-nulls").days).toMatchObject([
    { date: "2026-10-17", tMax: 18.3 },
    { date: "2026-10-18", tMax: null },
  ]);
});

test("Unix times with a negative offset give the local dates and exact instants", () => {
  const { current, days } = parseForecastSample("forecast-unixtime");

  expect(current).toMatchObject({ time: 1791214200_000, tempC: 11.8, isDay: true });
  expect(days[0]).toMatchObject({ date: "2026-10-05", tMax: 17.3, sunrise: 1791209651_000 });
});

test("an error body is not accepted as a forecast", () => {
  expect(() => parseForecastSample("error-400-invalid-latitude")).toThrow("latitude");
});

test("geocoding results have rounded coordinates, a time zone and a country", () => {
  const [{ name, latitude, timezone, country_code }] = readSampleJson(
    "open-meteo/geocoding-results.json",
  ).results;

  expect(parseGeocodingSample("geocoding-results")[0]).toMatchObject({
    name,
    lat: Number(latitude.toFixed(2)),
    timezone,
    countryCode: country_code,
  });
});

test("a geocoding response without a results key is an empty list", () => {
  expect(parseGeocodingSample("geocoding-no-results")).toEqual([]);
});

test("omitted geocoding fields are null", () => {
  expect(parseGeocodingSample("geocoding-missing-fields").slice(0, 3)).toMatchObject([
    { name: "Antarctica", countryCode: null, elevationM: 3199 },
    { name: "Île MacMurdo", countryName: null },
    { name: "Atlantic Point", elevationM: null },
  ]);
});
