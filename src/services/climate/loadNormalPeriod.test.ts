import { computeWeekNormal } from "@/domain/climate";
import { createEnvironmentAfter } from "../../../tests/support/climateEnvironment";
import { addPlace, createTestEnvironment, listRequests } from "../../../tests/support/environment";
import { createRateLimiter } from "../providers/open-meteo/rateLimiter";

const SYDNEY = { lat: -33.87, lon: 151.21, elevationM: 58, timezone: "Australia/Sydney" };

test("a searched location gets its week normals and leaves no site in storage", async () => {
  const { services } = createTestEnvironment();

  const series = await services.climate.loadNormalPeriod(SYDNEY);

  expect(computeWeekNormal(series, 2).tMax).toBeGreaterThan(computeWeekNormal(series, 28).tMax);
  expect((await services.store.listKeys()).filter(({ siteId }) => siteId)).toEqual([]);
});

test("a saved place needs no request", async () => {
  const { services, site, mockServer } = await createEnvironmentAfter("refreshClimate");

  const series = await services.climate.loadNormalPeriod(site);

  expect(series.startYear).toBe(1991);
  expect(mockServer.requests).toEqual([]);
});

test("a saved place whose normals are still downloading shares that download", async () => {
  const environment = createTestEnvironment();
  const { climate } = environment.services;
  const { site } = await addPlace(environment);

  await Promise.all([climate.refreshClimate(site, {}), climate.loadNormalPeriod(site)]);

  const startDates = listRequests(environment, "archive").map(({ query }) => query.start_date);
  expect(startDates).toEqual(["1991-01-01", "2001-01-01", "2011-01-01", "2021-01-01"]);
});

test("the normals still load after other downloads have spent the history quota of the hour", async () => {
  const { services, clock, mockServer } = createTestEnvironment();
  mockServer.controls.isQuotaEnforced = true;
  const rateLimiter = createRateLimiter(services.store, clock);
  for (let minute = 0; minute < 10; minute++) {
    await rateLimiter.reserveQuota(400, "history");
    clock.advanceTime(60_000);
  }

  await expect(services.climate.loadNormalPeriod(SYDNEY)).resolves.toMatchObject({ startYear: 1990 });
});
