import { DAY_MS } from "@/utils";
import { createEnvironmentAfter } from "../../../tests/support/climateEnvironment";
import { addPlace, createTestEnvironment, listRequests } from "../../../tests/support/environment";
import { archiveTable, currentYearTable, manifestTable, summaryTable } from "./tables";

function listArchiveRanges(environment) {
  return listRequests(environment, "archive").map(({ query }) => [query.start_date, query.end_date]);
}

test("the first run requests the normal period and the years since, a decade at a time", async () => {
  const environment = createTestEnvironment();
  const { site } = await addPlace(environment);

  await environment.services.climate.refreshClimate(site, {});

  expect(listArchiveRanges(environment)).toEqual([
    ["1991-01-01", "2000-12-31"],
    ["2001-01-01", "2010-12-31"],
    ["2011-01-01", "2020-12-31"],
    ["2021-01-01", "2027-01-08"],
  ]);
});

test("a second run on the same day reads only the manifest and sends nothing", async () => {
  const { services, site, adapters, mockServer } = await createEnvironmentAfter("refreshClimate");

  await services.climate.refreshClimate(site, {});

  expect(adapters.keyValueStore.reads.map(({ key }) => key)).toEqual([
    manifestTable.getRef({ siteId: site.id }).key,
  ]);
  expect(mockServer.requests).toEqual([]);
});

test("the next day requests only the last two weeks", async () => {
  const environment = await createEnvironmentAfter("refreshClimate");
  environment.clock.advanceTime(DAY_MS);

  await environment.services.climate.refreshClimate(environment.site, {});

  expect(listArchiveRanges(environment)).toEqual([["2026-12-27", "2027-01-09"]]);
});

test("a run after a year of disuse fills the whole gap", async () => {
  const { services, site, clock } = await createEnvironmentAfter("refreshClimate");
  clock.setTime("2028-01-20T12:00:00Z");

  await services.climate.refreshClimate(site, {});

  const years = await services.climate.listMetricYears(site, "meanTemperature");
  expect(years.find(({ year }) => year === 2027).value).toEqual(expect.any(Number));
});

test("the days that the reanalysis lacks are provisional", async () => {
  const { services, site } = await createEnvironmentAfter("refreshClimate");

  const days = await services.climate.listDays(site.id, { startDate: "2027-01-03", endDate: "2027-01-04" });

  expect(days).toMatchObject([
    { isProvisional: false, tMax: expect.any(Number) },
    { isProvisional: true, tMax: expect.any(Number) },
  ]);
});

test("the reanalysis replaces a provisional day a week later", async () => {
  const { services, site, clock } = await createEnvironmentAfter("refreshClimate");
  clock.advanceTime(7 * DAY_MS);

  await services.climate.refreshClimate(site, {});

  const days = await services.climate.listDays(site.id, { startDate: "2027-01-08", endDate: "2027-01-08" });
  expect(days).toMatchObject([{ isProvisional: false, tMax: expect.any(Number) }]);
});

test("this year's accumulation reaches yesterday and is read without the archive", async () => {
  const { services, site, adapters } = await createEnvironmentAfter("refreshClimate");

  const currentYear = await services.climate.getCurrentYear(site.id);

  expect(currentYear).toMatchObject({ year: 2027, endDate: "2027-01-08" });
  expect(adapters.keyValueStore.reads.map(({ key }) => key)).toEqual([
    currentYearTable.getRef({ siteId: site.id }).key,
  ]);
});

test("a corrupt decade is downloaded again", async () => {
  const environment = await createEnvironmentAfter("refreshClimate");
  const { services, site, adapters } = environment;
  adapters.keyValueStore.entries.set(archiveTable.getRef({ siteId: site.id, id: "core-2001" }).key, "{");
  await services.climate.listDays(site.id, { startDate: "2005-03-01", endDate: "2005-03-31" });

  await services.climate.refreshClimate(site, {});

  expect(listArchiveRanges(environment)).toEqual([["2001-01-01", "2010-12-31"]]);
});

test("a corrupt summary is rebuilt from the stored archive", async () => {
  const environment = await createEnvironmentAfter("refreshClimate");
  const { services, site, adapters } = environment;
  adapters.keyValueStore.entries.set(summaryTable.getRef({ siteId: site.id }).key, "{");
  await services.climate.getSummary(site.id);

  await services.climate.refreshClimate(site, {});

  expect(await services.climate.getSummary(site.id)).not.toBeNull();
  expect(listArchiveRanges(environment)).toEqual([]);
});

test("a decade of nulls is a failure, and is not stored", async () => {
  const environment = createTestEnvironment();
  const { site } = await addPlace(environment);
  environment.mockServer.controls.hasOnlyNulls = true;

  await expect(environment.services.climate.refreshClimate(site, {})).rejects.toMatchObject({
    kind: "invalidResponse",
  });

  expect(await environment.services.store.readAll(archiveTable)).toEqual([]);
});

test.each([
  { today: "2027-01-12", yesterday: "2027-01-11" },
  { today: "2031-01-02", yesterday: "2031-01-01" },
])("$yesterday is provisional while the archive is down on $today", async ({ today, yesterday }) => {
  const { services, site, clock, mockServer } = await createEnvironmentAfter("refreshClimate");
  mockServer.controls.faults.archive = "500";
  clock.setTime(`${today}T12:00:00Z`);

  await expect(services.climate.refreshClimate(site, {})).rejects.toMatchObject({ providerId: "archive" });

  const days = await services.climate.listDays(site.id, { startDate: yesterday, endDate: yesterday });
  expect(days).toMatchObject([{ isProvisional: true, tMax: expect.any(Number) }]);
});

test.each([2028, 2031])("1 January %i is provisional on the day after it", async (year) => {
  const { services, site, clock } = await createEnvironmentAfter("refreshClimate");
  const date = `${year}-01-01`;
  clock.setTime(`${year}-01-02T12:00:00Z`);

  await services.climate.refreshClimate(site, {});

  const days = await services.climate.listDays(site.id, { startDate: date, endDate: date });
  expect(days).toMatchObject([{ isProvisional: true, tMax: expect.any(Number) }]);
});

test("this year's accumulation gains the days of an archive that recovers on the same day", async () => {
  const { services, site, clock, mockServer } = await createEnvironmentAfter("refreshClimate");
  clock.setTime("2027-06-01T12:00:00Z");
  mockServer.controls.faults.archive = "500";
  await Promise.allSettled([services.climate.refreshClimate(site, {})]);
  const duringOutage = await services.climate.getCurrentYear(site.id);
  mockServer.controls.faults.archive = undefined;

  await services.climate.refreshClimate(site, {});

  const afterOutage = await services.climate.getCurrentYear(site.id);
  expect(afterOutage.precipMm.at(-1)).toBeGreaterThan(duringOutage.precipMm.at(-1));
});
