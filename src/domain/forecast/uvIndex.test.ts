import { getUvLevel } from "./uvIndex";

test.each([
  [2.4, "low"],
  [2.5, "moderate"],
  [5.5, "high"],
  [7.5, "veryHigh"],
  [10.5, "extreme"],
])("a UV index of %d is %s, like the whole number that is shown", (uvIndex, expectedLevel) => {
  expect(getUvLevel(uvIndex)).toBe(expectedLevel);
});
