import { computeEuropeanAqi, computeUsAqi } from "@/domain/air-quality";
import { parseOpenMeteoResponse } from "@/services/providers/open-meteo";
import { parseAirQualityHours, parseAnnualAirHours } from "@/services/providers/open-meteo/airQuality";
import { readSampleJson } from "./samples";

const europeSample = readSampleJson("open-meteo/air-quality-europe-all-variables.json");
const seattleSample = readSampleJson("open-meteo/air-quality-outside-europe.json");

function readCurrentValue(sample: unknown, variable: string) {
  return Number(parseOpenMeteoResponse(sample).current?.[variable]);
}

test("every hourly variable of the forecast is read from a recorded response", () => {
  const [firstHour] = parseAirQualityHours(europeSample);
  expect(firstHour).toMatchObject({
    time: Date.parse("2026-10-03T00:00+02:00"),
    pm25: 20.5,
    pm10: 25.1,
    no2: 20.7,
    co: 263,
  });
  expect(Object.values(firstHour)).not.toContain(null);
});

test("every hourly variable of a year is read from a recorded response", () => {
  expect(Object.values(parseAnnualAirHours(europeSample)).flat()).toEqual(
    Array(8 * 3).fill(expect.any(Number)),
  );
});

test.each([
  ["pm25", "pm2_5"],
  ["pm10", "pm10"],
  ["o3", "ozone"],
  ["no2", "nitrogen_dioxide"],
  ["so2", "sulphur_dioxide"],
] as const)("the European index of %s equals the provider's", (pollutant, variable) => {
  const aqi = computeEuropeanAqi(pollutant, readCurrentValue(europeSample, variable));
  expect(aqi).toBe(readCurrentValue(europeSample, `european_aqi_${variable}`));
});

test.each([
  ["no2", "nitrogen_dioxide"],
  ["so2", "sulphur_dioxide"],
] as const)("the US index of %s, which needs no past hours, equals the provider's", (pollutant, variable) => {
  const aqi = computeUsAqi(pollutant, () => readCurrentValue(europeSample, variable));
  expect(aqi).toBe(readCurrentValue(europeSample, `us_aqi_${variable}`));
});

test("the European index, which bad-air days need, exists outside Europe", () => {
  expect(readCurrentValue(seattleSample, "european_aqi")).toBe(43);
});

test("a response without hourly rows is rejected", () => {
  expect(() => parseAirQualityHours(seattleSample)).toThrow("hourly must have at least one row");
});
