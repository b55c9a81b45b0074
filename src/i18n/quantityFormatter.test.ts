import { assert, constantFrom, double, property } from "fast-check";
import { LANGUAGES, TEMPERATURE_UNITS } from "@/types";
import { buildLocalization } from "../../tests/support/localization";

const metric = buildLocalization();
const fahrenheit = buildLocalization({ tempUnit: "F" });

test.each([
  ["C", -0.4],
  ["C", 0.3],
  ["F", -17.9],
])("in %s, %d °C is shown as 0°", (tempUnit, valueC) => {
  expect(buildLocalization({ tempUnit }).display.formatTemperature(valueC)).toBe("0°");
});

test("a temperature that rounds to zero is spoken without a sign", () => {
  expect(metric.spoken.formatTemperature(-0.4)).toBe("0 degrees Celsius");
});

test("every temperature is a whole number with a true minus sign, and never minus zero", () => {
  assert(
    property(
      constantFrom(...LANGUAGES),
      constantFrom(...TEMPERATURE_UNITS),
      double({ min: -90, max: 60, noNaN: true }),
      (language, tempUnit, valueC) => {
        expect(buildLocalization({ language, tempUnit }).display.formatTemperature(valueC)).toMatch(
          /^(0|−?[1-9]\d*)°$/,
        );
      },
    ),
  );
});

test.each([null, undefined, Number.NaN])("%s is shown as a dash", (value) => {
  expect(metric.display.formatTemperature(value)).toBe("—");
});

test("a missing value is spoken as not available", () => {
  expect(metric.spoken.formatPercent(null)).toBe("not available");
});

test.each([
  [5, { isSigned: true }, "+9°"],
  [1.5, { decimalCount: 1 }, "2.7°"],
  [-2, { decimalCount: 1 }, "−3.6°"],
  [6, { decimalCount: 1 }, "10.8°"],
])("a difference of %d °C converts to Fahrenheit without adding 32", (differenceC, options, expected) => {
  expect(fahrenheit.display.formatTemperatureDifference(differenceC, options)).toBe(expected);
});

test.each([
  ["C", "minus 5 Grad Celsius"],
  ["F", "23 Grad Fahrenheit"],
])("−5 °C is spoken in German in unit %s", (tempUnit, expected) => {
  expect(buildLocalization({ language: "de", tempUnit }).spoken.formatTemperature(-5)).toBe(expected);
});

test.each([
  ["wind", 36, { windUnit: "ms" }, "10 metres per second"],
  ["wind", 100, { windUnit: "mph" }, "62 miles per hour"],
  ["wind", 1.852, { windUnit: "kn" }, "1 knot"],
  ["rain", 6.35, { rainUnit: "in" }, "0.25 inches"],
  ["snow", 5.08, { rainUnit: "in" }, "2 inches"],
  ["pressure", 1013.25, { pressureUnit: "hPa" }, "1013 hectopascals"],
  ["pressure", 1013.25, { pressureUnit: "inHg" }, "29.92 inches of mercury"],
  ["pressure", 1013.25, { pressureUnit: "mmHg" }, "760 millimetres of mercury"],
  ["distance", 16, { windUnit: "mph" }, "10 miles"],
])("%s of %d with %o is spoken as %s", (kind, value, units, expected) => {
  expect(buildLocalization(units).spoken.formatQuantity(kind, value)).toBe(expected);
});

test.each([
  ["rain", 0.1, "<0.01\u00a0in"],
  ["snow", 0.07, "<0.1\u00a0in"],
  ["rain", 0, "0\u00a0in"],
])("in inches, %s of %d is shown as %s", (kind, value, expected) => {
  expect(buildLocalization({ rainUnit: "in" }).display.formatQuantity(kind, value)).toBe(expected);
});

test("a trace of rain is spoken in words", () => {
  expect(buildLocalization({ rainUnit: "in" }).spoken.formatRain(0.1)).toBe("less than 0.01 inches");
});

test("French uses a decimal comma", () => {
  expect(buildLocalization({ language: "fr" }).display.formatRain(6.4)).toBe("6,4\u00a0mm");
});

test.each([
  [270, "west"],
  [359, "north"],
  [360, "north"],
  [225, "south-west"],
])("a direction of %d° is spoken as %s", (degrees, expected) => {
  expect(metric.spoken.formatDirection(degrees)).toBe(expected);
});
