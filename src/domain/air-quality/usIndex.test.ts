import fc from "fast-check";
import { POLLUTANTS } from "@/types/airQuality";
import { rateAqi } from "./indices";
import { computeUsAqi } from "./usIndex";

test.each([
  [9.0, 50, "good"],
  [9.1, 51, "moderate"],
  [35.5, 101, "unhealthyForSensitive"],
  [225.5, 301, "hazardous"],
])("a 24-hour PM2.5 of %d µg/m³ is %d, %s, on the US scale", (concentration, expectedAqi, category) => {
  const aqi = computeUsAqi("pm25", () => concentration);
  expect(rateAqi("usIndex", aqi)).toMatchObject({ aqi: expectedAqi, category });
});

test.each([
  ["o3", 139, "71 ppb"],
  ["no2", 190, "101 ppb"],
  ["so2", 199, "76 ppb"],
  ["co", 10_925, "9.5 ppm"],
] as const)("%s at %d µg/m³, which is %s at 25 °C, is 101", (pollutant, concentration, _) => {
  expect(computeUsAqi(pollutant, () => concentration)).toBe(101);
});

test("an hourly ozone of 165 ppb is 151 although the 8-hour mean is good", () => {
  expect(computeUsAqi("o3", (hourCount) => (hourCount === 1 ? 165 * 1.96 : 100))).toBe(151);
});

test("an hourly ozone of 124 ppb does not count", () => {
  expect(computeUsAqi("o3", (hourCount) => (hourCount === 1 ? 124 * 1.96 : 0))).toBe(0);
});

test("an 8-hour ozone alone gives at most 300", () => {
  expect(computeUsAqi("o3", (hourCount) => (hourCount === 8 ? 700 : 0))).toBe(300);
});

test("an hourly sulphur dioxide alone gives at most 200", () => {
  expect(computeUsAqi("so2", (hourCount) => (hourCount === 1 ? 2000 : 100))).toBe(200);
});

test("a 24-hour sulphur dioxide of 605 ppb is 301", () => {
  expect(computeUsAqi("so2", (hourCount) => (hourCount === 24 ? 605 * 2.62 : 0))).toBe(301);
});

test("the index continues above 500", () => {
  expect(computeUsAqi("pm10", () => 783)).toBe(699);
});

test("the US index never falls when a concentration rises", () => {
  const concentration = fc.double({ min: 0, max: 2000, noNaN: true });
  fc.assert(
    fc.property(
      fc.constantFrom(...POLLUTANTS),
      concentration,
      concentration,
      (pollutant, value, increase) =>
        computeUsAqi(pollutant, () => value + increase) >= computeUsAqi(pollutant, () => value),
    ),
  );
});
