import fc from "fast-check";
import { EUROPEAN_POLLUTANTS } from "@/types/airQuality";
import { computeEuropeanAqi, computeUsAqi, rateAqi } from "./indices";

test.each([
  [8, "fair"],
  [30, "moderate"],
])("an hourly PM2.5 of %d µg/m³ is %s on the revised European scale", (concentration, category) => {
  expect(rateAqi("europeanIndex", computeEuropeanAqi("pm25", concentration)).category).toBe(category);
});

test.each([
  [9.0, 50, "good"],
  [9.1, 51, "moderate"],
  [35.5, 101, "unhealthyForSensitive"],
  [225.5, 301, "hazardous"],
])("a 24-hour PM2.5 of %d µg/m³ is %d, %s, on the US scale", (concentration, aqi, category) => {
  expect(rateAqi("usIndex", computeUsAqi("pm25", concentration))).toMatchObject({ aqi, category });
});

test("an 8-hour ozone of 400 µg/m³, which is 200 ppb, is 300 on the US scale", () => {
  expect(computeUsAqi("o3", 400)).toBe(300);
});

test.each([
  [0, "good"],
  [20, "good"],
  [21, "fair"],
  [60, "moderate"],
  [61, "poor"],
  [101, "extremelyPoor"],
])("a European index of %d is %s", (aqi, category) => {
  expect(rateAqi("europeanIndex", aqi).category).toBe(category);
});

test("a value beyond the last band stays at the end of the gauge", () => {
  expect(rateAqi("usIndex", 900)).toMatchObject({ category: "hazardous", fraction: 1 });
});

test("bands of different ranges are equally wide on the gauge", () => {
  expect(rateAqi("usIndex", 250).fraction).toBe(4.5 / 6);
});

test.each([
  ["European", computeEuropeanAqi],
  ["US", computeUsAqi],
])("the %s index never falls when a concentration rises", (_, computeAqi) => {
  const concentration = fc.double({ min: 0, max: 2000, noNaN: true });
  fc.assert(
    fc.property(
      fc.constantFrom(...EUROPEAN_POLLUTANTS),
      concentration,
      concentration,
      (pollutant, value, increase) => computeAqi(pollutant, value + increase) >= computeAqi(pollutant, value),
    ),
  );
});
