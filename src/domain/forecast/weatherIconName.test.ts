import { getWeatherIconName } from "./weatherIconName";

test.each([
  ["clear", true, "clear"],
  ["clear", false, "clearNight"],
  ["rain", false, "rain"],
  [null, false, "unknown"],
])("%s with isDay %s has the icon %s", (skyState, isDay, expectedName) => {
  expect(getWeatherIconName(skyState, isDay)).toBe(expectedName);
});
