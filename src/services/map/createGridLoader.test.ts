import { range } from "d3-array";
import { listGridTimes, readGridValues, selectGridWindow } from "@/domain/map";
import { HOUR_MS, MINUTE_MS } from "@/utils";
import { buildViewport, SEVILLA } from "../../../tests/support/buildGrid";
import { createTestEnvironment, listRequests } from "../../../tests/support/environment";
import { readGridPoint } from "../providers/open-meteo/grid";

const GRID_WINDOW = { cellsPerWorld: 192, firstColumn: 90, firstRow: 70, columnCount: 3, rowCount: 3 };

function listRequestedPointCounts(environment) {
  return listRequests(environment, "forecast").map(({ query }) => query.latitude.split(",").length);
}

test("a pan by one column requests only that column, even while the first load is in flight", async () => {
  const environment = createTestEnvironment();
  const { map } = environment.services;

  await Promise.all([map.loadGrid(GRID_WINDOW), map.loadGrid({ ...GRID_WINDOW, firstColumn: 91 })]);

  expect(listRequestedPointCounts(environment)).toEqual([9, 3]);
});

test.each([
  { ageMs: HOUR_MS - 1, expected: [9] },
  { ageMs: HOUR_MS, expected: [9, 9] },
])("a second load after $ageMs ms gives requests of $expected points", async ({ ageMs, expected }) => {
  const environment = createTestEnvironment();
  await environment.services.map.loadGrid(GRID_WINDOW);

  environment.clock.advanceTime(ageMs);
  await environment.services.map.loadGrid(GRID_WINDOW);

  expect(listRequestedPointCounts(environment)).toEqual(expected);
});

test("a cached point still has rain for the timeline's last hour when that ends at UTC midnight", async () => {
  const { services, clock } = createTestEnvironment({ time: "2027-01-09T10:50:00Z" });
  await services.map.loadGrid(GRID_WINDOW);

  clock.advanceTime(30 * MINUTE_MS);
  const grid = await services.map.loadGrid(GRID_WINDOW);

  expect(readGridValues(grid, "precipMm", listGridTimes(clock.now()).at(-1))).toHaveLength(9);
});

test("a window that the user left before its turn is not requested", async () => {
  const environment = createTestEnvironment();

  const load = environment.services.map.loadGrid(GRID_WINDOW, AbortSignal.abort());

  await expect(load).rejects.toMatchObject({ kind: "cancelled" });
  expect(listRequestedPointCounts(environment)).toEqual([]);
});

test("a forecast still loads after the map has used all of its quota", async () => {
  const { services, mockServer } = createTestEnvironment();
  Object.assign(mockServer.controls, { isQuotaEnforced: true, hasOnlyNulls: true });
  const gridWindows = range(10).map((index) => selectGridWindow(buildViewport({ lat: 0, lon: 15 * index })));

  const results = await Promise.allSettled(
    gridWindows.map((gridWindow) => services.map.loadGrid(gridWindow)),
  );
  const forecast = await services.forecast.downloadForecast({ ...SEVILLA, timezone: "Europe/Madrid" });

  expect(results.at(-1).reason).toMatchObject({ kind: "rateLimited" });
  expect(forecast.days).toHaveLength(18);
});

test("rain that the provider labels 01:00 belongs to the hour that starts at 00:00", () => {
  const hourly = { time: ["2027-01-09T00:00", "2027-01-09T01:00"], precipitation: [0, 2] };

  expect(readGridPoint({ hourly, utc_offset_seconds: 0 }).hourlyValues.precipMm).toEqual([2]);
});
