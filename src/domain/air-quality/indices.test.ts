import fc from "fast-check";
import { EUROPEAN_POLLUTANTS } from "@/types/airQuality";
import { computeEuropeanAqi, rateAqi } from "./indices";

test.each([
  [8, "fair"],
  [30, "moderate"],
])("an hourly PM2.5 of %d µg/m³ is %s on the revised European scale", (concentration, category) => {
  expect(rateAqi("europeanIndex", computeEuropeanAqi("pm25", concentration)).category).toBe(category);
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

test("the European index never falls when a concentration rises", () => {
  const concentration = fc.double({ min: 0, max: 2000, noNaN: true });
  fc.assert(
    fc.property(
      fc.constantFrom(...EUROPEAN_POLLUTANTS),
      concentration,
      concentration,
      (pollutant, value, increase) =>
        computeEuropeanAqi(pollutant, value + increase) >= computeEuropeanAqi(pollutant, value),
    ),
  );
});
