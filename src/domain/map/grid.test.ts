import fc from "fast-check";
import { roundTo } from "@/utils";
import { buildGrid, buildViewport, GRID_TIME, SEVILLA } from "../../../tests/support/buildGrid";
import {
  cropCoveredRows,
  listGridCoordinates,
  listInnerPositions,
  readGridValues,
  selectGridWindow,
} from "./grid";
import { computeViewport, listVisibleTiles } from "./mercator";

const viewportArbitrary = fc
  .tuple(
    fc.record({
      lat: fc.double({ min: -89, max: 89, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
    }),
    fc.double({ min: 3, max: 10, noNaN: true }),
    fc.record({ width: fc.integer({ min: 320, max: 1400 }), height: fc.integer({ min: 280, max: 1400 }) }),
  )
  .map(([center, zoom, size]) => buildViewport(center, zoom, size));

test("no view needs more than 100 points", () => {
  fc.assert(
    fc.property(
      viewportArbitrary,
      (viewport) => listGridCoordinates(selectGridWindow(viewport)).length <= 100,
    ),
  );
});

test("every view has points on screen to summarise", () => {
  fc.assert(
    fc.property(viewportArbitrary, (viewport) => listInnerPositions(selectGridWindow(viewport)).length > 0),
  );
});

test("every requested coordinate is valid and has at most two decimals", () => {
  const isValid = (value, limit) => Math.abs(value) <= limit && value === roundTo(value, 2);
  fc.assert(
    fc.property(viewportArbitrary, (viewport) =>
      listGridCoordinates(selectGridWindow(viewport)).every(
        ({ lat, lon }) => isValid(lat, 90) && isValid(lon, 180),
      ),
    ),
  );
});

test("a pan within one cell keeps the same window", () => {
  const pannedViewport = buildViewport({ lat: SEVILLA.lat, lon: SEVILLA.lon + 0.1 });

  expect(selectGridWindow(pannedViewport)).toEqual(selectGridWindow(buildViewport(SEVILLA)));
});

test("a window across ±180° continues from eastern to western longitudes", () => {
  const gridWindow = selectGridWindow(buildViewport({ lat: -17, lon: 179.5 }));

  const firstRow = listGridCoordinates(gridWindow).slice(0, gridWindow.columnCount);

  expect(firstRow.map(({ lon }) => Math.round(lon))).toEqual([174, 176, 178, -180, -178, -176, -174]);
});

test("a point has the same coordinates from either side of ±180°", () => {
  const [fromEast, fromWest] = [179.99, -179.99].map((lon) =>
    listGridCoordinates(selectGridWindow(buildViewport({ lat: -17, lon }))),
  );

  expect(fromEast).toEqual(fromWest);
});

test("controls over the lower half of the map leave only points north of its middle to summarise", () => {
  const viewport = computeViewport(
    { center: SEVILLA, zoom: 6 },
    { width: 390, height: 760 },
    { top: 380, bottom: 380 },
  );

  const grid = cropCoveredRows(
    buildGrid(() => ({}), viewport),
    viewport,
  );

  const latitudes = listInnerPositions(grid).map(({ index }) => listGridCoordinates(grid)[index].lat);
  expect(Math.min(...latitudes)).toBeGreaterThan(SEVILLA.lat);
});

test("one missing value leaves the whole variable without values", () => {
  const grid = buildGrid(({ lat, lon }) => ({ tempC: lat > 40 && lon > -2 ? null : 15 }));

  expect(readGridValues(grid, "tempC", GRID_TIME)).toBeNull();
});

test("at zoom 10 a source that ends at zoom 7 supplies its zoom-7 tiles", () => {
  const tiles = listVisibleTiles(buildViewport(SEVILLA, 10), 7);

  expect(tiles).toEqual([{ z: 7, x: 61, y: 49 }]);
});
