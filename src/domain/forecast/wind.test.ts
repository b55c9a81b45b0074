import { getDownwindBearing } from "./wind";

test.each([
  [270, 90],
  [359, 179],
  [360, 180],
])("the arrow for wind from %d° points to %d°", (windDirectionDeg, expectedBearing) => {
  expect(getDownwindBearing(windDirectionDeg)).toBe(expectedBearing);
});
