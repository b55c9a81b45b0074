import { cross, range } from "d3-array";
import { polygonContains } from "d3-polygon";
import fc from "fast-check";
import { computeBands, computeIsolines, traceContours } from "./contours";
import { interpolateField } from "./field";
import { projectCoordinates } from "./mercator";

const GRID_WINDOW = { cellsPerWorld: 192, firstColumn: 90, firstRow: 70, columnCount: 9, rowCount: 9 };

function buildField(getValue) {
  const values = cross(range(9), range(9), (row, column) => getValue(column, row));
  return interpolateField(GRID_WINDOW, values, 6);
}

const traceBands = (field, thresholds) => computeBands(traceContours(field, thresholds));
const traceIsolines = (field, thresholds) => computeIsolines(traceContours(field, thresholds));

function getGridPosition(coordinates) {
  const { x, y } = projectCoordinates(coordinates);
  return [x * 192 - 90, y * 192 - 70];
}

function getRadius(coordinates) {
  const [column, row] = getGridPosition(coordinates);
  return Math.hypot(column - 4, row - 4);
}

function isInBand({ rings }, position) {
  const [isInExterior, ...isInHoles] = rings.map((ring) =>
    polygonContains(ring.map(getGridPosition), position),
  );
  return isInExterior && !isInHoles.includes(true);
}

const paraboloid = buildField((column, row) => (column - 4) ** 2 + (row - 4) ** 2);

test.each([1.5, 2, 2.75])("the isoline of a paraboloid at r² is a circle of radius r = %d", (radius) => {
  const isolines = traceIsolines(paraboloid, [radius ** 2]);

  expect(isolines).toHaveLength(1);
  for (const point of isolines[0].points) expect(getRadius(point)).toBeCloseTo(radius, 2);
});

test("an isoline that leaves the grid ends at its border instead of following it", () => {
  const [{ points }] = traceIsolines(
    buildField((column) => column),
    [2.25],
  );

  const positions = points.map(getGridPosition);
  for (const [column] of positions) expect(column).toBeCloseTo(2.25);
  expect(Math.abs(positions.at(-1)[1] - positions[0][1])).toBeCloseTo(8);
});

test("a circle that the border cuts becomes one arc in each corner", () => {
  expect(traceIsolines(paraboloid, [4.5 ** 2])).toHaveLength(4);
});

test("the band of a paraboloid between 1.5² and 2.5² is an annulus with those radii", () => {
  const [{ rings }] = traceBands(paraboloid, [1.5 ** 2, 2.5 ** 2]);

  expect(rings).toHaveLength(2);
  for (const point of rings[0]) expect(getRadius(point)).toBeCloseTo(2.5, 2);
  for (const point of rings[1]) expect(getRadius(point)).toBeCloseTo(1.5, 2);
});

test("each sample of any field lies in the band of its value and in no other", () => {
  const valuesArbitrary = fc.array(fc.integer({ min: 0, max: 9 }), { minLength: 81, maxLength: 81 });
  const sampleIndex = fc.integer({ min: 1, max: 47 });
  const thresholds = [-0.001, 1.999, 3.999, 5.999, 7.999];
  fc.assert(
    fc.property(valuesArbitrary, sampleIndex, sampleIndex, (values, x, y) => {
      const field = interpolateField(GRID_WINDOW, values, 6);

      const bands = traceBands(field, thresholds).filter((band) => isInBand(band, [x / 6, y / 6]));

      const expected = thresholds.findLast((threshold) => threshold <= field.samples[y * field.width + x]);
      expect(bands.map(({ value }) => value)).toEqual([expected]);
    }),
    { numRuns: 40 },
  );
});

test("a peak that equals a threshold has a contour without a straight side", () => {
  const field = buildField((column, row) => -((column - 4.5) ** 2 + (row - 4.5) ** 2));

  const [{ points }] = traceIsolines(field, [field.max - 0.001]);

  const radii = points.map(getGridPosition).map(([column, row]) => Math.hypot(column - 4.5, row - 4.5));
  for (const radius of radii) expect(radius).toBeCloseTo(Math.SQRT1_2, 1);
});

test("interpolation invents no band above the highest value", () => {
  const field = buildField((column) => (column >= 4 ? 4.9 : 0));

  expect(traceBands(field, [1, 5]).map(({ value }) => value)).toEqual([1]);
});

test("interpolation invents no rain away from a single wet point", () => {
  const field = buildField((column, row) => (column === 4 && row === 4 ? 50 : 0));

  expect(traceBands(field, [0.1])).toHaveLength(1);
});

test("a field from 25 to 33 is traced only at the thresholds of the bands that it reaches", () => {
  const field = buildField((column) => 25 + column);

  const { levels } = traceContours(field, [10, 20, 30, 40]);

  expect(levels.map(({ value }) => value)).toEqual([20, 30]);
});
