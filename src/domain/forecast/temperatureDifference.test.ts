import fc from "fast-check";
import { createLocalization } from "@/i18n";
import { getDifferenceDirection, subtractDisplayedTemperatures } from "./temperatureDifference";

function buildUnits(tempUnit) {
  return { tempUnit, windUnit: "kmh", rainUnit: "mm", pressureUnit: "hPa" };
}

test("18.4 and 15.6 differ by 2, like the 18° and 16° that are shown", () => {
  expect(subtractDisplayedTemperatures(18.4, 15.6, buildUnits("C"))).toBe(2);
});

test("the difference from a missing temperature is null", () => {
  expect(subtractDisplayedTemperatures(18, null, buildUnits("C"))).toBeNull();
});

test.each(["C", "F"])("in °%s the shown difference equals the difference of the shown values", (tempUnit) => {
  const units = buildUnits(tempUnit);
  const { display } = createLocalization(
    { language: "en", ...units },
    { uses24HourClock: true, regionCode: "GB" },
  );
  const readShownValue = (kind, valueC) => Number(display.formatMagnitude(kind, valueC).replace("−", "-"));
  const temperatureC = fc.integer({ min: -400, max: 450 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(temperatureC, temperatureC, (firstC, secondC) => {
      const differenceC = subtractDisplayedTemperatures(firstC, secondC, units);
      expect(readShownValue("temperatureDifference", differenceC)).toBe(
        readShownValue("temperature", firstC) - readShownValue("temperature", secondC),
      );
    }),
  );
});

test.each([
  [0.4, "C", "same"],
  [0.4, "F", "warmer"],
  [-0.5, "C", "cooler"],
])("a difference of %d °C shown in °%s is %s", (differenceC, tempUnit, expectedDirection) => {
  expect(getDifferenceDirection(differenceC, buildUnits(tempUnit))).toBe(expectedDirection);
});
