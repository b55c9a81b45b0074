import { isCoveredByMarker } from "./isCoveredByMarker";

const MADRID = { lat: 40.42, lon: -3.7 };
const TOLEDO = { lat: 39.86, lon: -4.02 };

test.each([
  [5, true],
  [8, false],
])("at zoom %d, Madrid's marker covers a label at Toledo: %s", (zoom, expected) => {
  expect(isCoveredByMarker(TOLEDO, MADRID, zoom)).toBe(expected);
});
