import { computeDownloadProgress, getRecordsOfDate } from "@/domain/climate";
import { DAY_MS } from "@/utils";
import { createEnvironmentAfter } from "../../../tests/support/climateEnvironment";
import {
  addPlace,
  createTestEnvironment,
  listRequests,
  restartServices,
} from "../../../tests/support/environment";
import { manifestTable } from "./tables";

function listStartYears(environment) {
  return listRequests(environment, "archive").map(({ query }) => Number(query.start_date.slice(0, 4)));
}

/** Calls `listener` before the archive answers its request number `requestCount`. */
function interceptArchiveRequest(environment, requestCount, listener) {
  const { handlers } = environment.mockServer;
  const handleArchive = handlers.archive;
  handlers.archive = async (request) => {
    const isIntercepted = listRequests(environment, "archive").length === requestCount;
    return (isIntercepted && (await listener())) || handleArchive(request);
  };
}

/** Runs `downloadHistory` until `requestCount` archive requests are answered and the phone goes offline. */
async function interruptDownload(environment, requestCount, downloadHistory) {
  interceptArchiveRequest(environment, requestCount, () =>
    environment.adapters.connectivity.setOnline(false),
  );
  await expect(downloadHistory()).rejects.toMatchObject({ kind: "offline" });
  environment.adapters.connectivity.setOnline(true);
}

/** Makes `providerId` report a high of `tMax` on `date`. */
function overrideHigh({ mockServer }, providerId, date, tMax) {
  const handleRequest = mockServer.handlers[providerId];
  mockServer.handlers[providerId] = async (request) => {
    const response = await handleRequest(request);
    const body = JSON.parse(response.body);
    body.daily.temperature_2m_max[body.daily.time.indexOf(date)] = tMax;
    return { ...response, body: JSON.stringify(body) };
  };
}

test("after a restart the download resumes with the next decade", async () => {
  const environment = await createEnvironmentAfter("refreshClimate");
  const downloadHistory = () => restartServices(environment).climate.downloadHistory(environment.site, {});

  await interruptDownload(environment, 2, downloadHistory);
  await interruptDownload(environment, 3, downloadHistory);

  expect(listStartYears(environment)).toEqual([1981, 1971, 1961]);
});

test("overlapping calls request each decade once", async () => {
  const environment = await createEnvironmentAfter("refreshClimate");
  const downloadHistory = (options) =>
    environment.services.climate.downloadHistory(environment.site, options);
  interceptArchiveRequest(environment, 2, () => environment.adapters.connectivity.setOnline(false));

  await Promise.allSettled([downloadHistory({}), downloadHistory({}), downloadHistory({ requirement: {} })]);

  expect(listStartYears(environment)).toEqual([1981, 1971]);
});

test("the decade that a screen requires is downloaded first", async () => {
  const environment = await createEnvironmentAfter("refreshClimate");
  const requirement = { startYear: 1953, endYear: 1953 };

  await interruptDownload(environment, 2, () =>
    environment.services.climate.downloadHistory(environment.site, { requirement }),
  );

  expect(listStartYears(environment)).toEqual([1951, 1981]);
});

test("a 429 with Retry-After 42 delays the same decade by 42 seconds", async () => {
  const environment = await createEnvironmentAfter("refreshClimate");
  interceptArchiveRequest(environment, 2, () => ({
    status: 429,
    headers: { "retry-after": "42" },
    body: "",
  }));

  await interruptDownload(environment, 3, () =>
    environment.services.climate.downloadHistory(environment.site, {}),
  );

  const [, rejected, repeated] = listRequests(environment, "archive");
  expect(listStartYears(environment)).toEqual([1981, 1971, 1971]);
  expect(repeated.now - rejected.now).toBe(42_000);
});

test("deleting the place ends its download", async () => {
  const environment = createTestEnvironment();
  const place = await addPlace(environment);
  interceptArchiveRequest(environment, 1, () => environment.services.places.deletePlace(place.id));

  await environment.services.climate.downloadHistory(place.site, {});

  expect(listStartYears(environment)).toEqual([1991]);
});

test("the summary has no records while one decade is missing", async () => {
  const environment = await createEnvironmentAfter("refreshClimate");
  const { services, site } = environment;

  await interruptDownload(environment, 4, () => services.climate.downloadHistory(site, {}));

  expect((await services.climate.getSummary(site.id)).records).toBeNull();
});

test.each([
  { visitDayCount: 2, requirement: undefined, expectedYear: 2021 },
  { visitDayCount: 3, requirement: undefined, expectedYear: 1981 },
  { visitDayCount: 1, requirement: {}, expectedYear: 1981 },
])(
  "the current location on day $visitDayCount with requirement $requirement continues with $expectedYear",
  async ({ visitDayCount, requirement, expectedYear }) => {
    const environment = await createEnvironmentAfter("refreshClimate");
    const { places, currentLocation, climate } = environment.services;
    const [favourite] = await places.listPlaces();
    await currentLocation.enableCurrentLocation();
    await places.deletePlace(favourite.id);

    await interruptDownload(environment, 1, () =>
      climate.downloadHistory({ ...environment.site, visitDayCount }, { requirement }),
    );

    expect(listStartYears(environment)).toEqual([expectedYear]);
  },
);

describe("with the complete history", () => {
  test("another call on the same day sends nothing", async () => {
    const { services, site, mockServer } = await createEnvironmentAfter("downloadHistory");

    await services.climate.downloadHistory(site, {});

    expect(mockServer.requests).toEqual([]);
  });

  test("opening a month reads one decade", async () => {
    const { services, site, adapters } = await createEnvironmentAfter("downloadHistory");

    await services.climate.listDays(site.id, { startDate: "1953-02-01", endDate: "1953-02-28" });

    const recordIds = adapters.keyValueStore.reads.map(({ key }) => key.split("/").at(-1));
    expect(recordIds).toEqual(["core-1951", "extended-1951", "provisionalDays"]);
  });

  test("storm days start in 2022", async () => {
    const { services, site } = await createEnvironmentAfter("downloadHistory");

    const [firstYear] = await services.climate.listMetricYears(site, "stormDays");

    expect(firstYear).toMatchObject({ year: 2022, value: expect.any(Number) });
  });

  test.each([
    ["archive", true],
    ["forecast", false],
  ])("a new day of 40 °C from the %s sets a record: %s", async (providerId, isRecord) => {
    const environment = await createEnvironmentAfter("downloadHistory");
    const { services, site, clock } = environment;
    overrideHigh(environment, providerId, "2027-01-06", 40);
    clock.advanceTime(DAY_MS);

    await services.climate.refreshClimate(site, {});

    const { records } = await services.climate.getSummary(site.id);
    expect(getRecordsOfDate(records, "2027-01-06").hottest.date === "2027-01-06").toBe(isRecord);
  });

  test("stored spells are read without the archive", async () => {
    const environment = await createEnvironmentAfter("downloadHistory");
    const computed = await environment.services.climate.refreshSpells(environment.site);
    const { reads } = environment.adapters.keyValueStore;
    reads.length = 0;

    const stored = await restartServices(environment).climate.refreshSpells(environment.site);

    expect(stored).toEqual(computed);
    expect(reads.filter(({ key }) => key.includes("/archive/"))).toEqual([]);
  });

  test("the spells include days that arrive later", async () => {
    const { services, site, clock } = await createEnvironmentAfter("downloadHistory");
    await services.climate.refreshSpells(site);
    clock.setTime("2027-10-01T12:00:00Z");
    await services.climate.refreshClimate(site, {});

    const { drySpell } = await services.climate.refreshSpells(site);

    expect(drySpell.at(-1).startDate).toMatch(/^2027/);
  });
});

describe.each(["2028-01-02", "2031-01-02"])("before any request on %s", (today) => {
  async function createEnvironment() {
    const environment = await createEnvironmentAfter("downloadHistory");
    environment.clock.setTime(`${today}T12:00:00Z`);
    return environment;
  }

  test.each(["core", "extended", "stormsAndFog"])("the stored %s dataset is ready", async (dataset) => {
    const { services, site } = await createEnvironment();

    const { chunks } = await services.store.read(manifestTable.getRef({ siteId: site.id }));

    expect(computeDownloadProgress(chunks, { dataset }, today).fraction).toBe(1);
  });

  test("the stored years from 1940 to 2027 are listed", async () => {
    const { services, site } = await createEnvironment();

    expect(await services.climate.listMetricYears(site, "rain")).toHaveLength(88);
  });

  test("1 June is listed for the stored years from 1940 to 2026", async () => {
    const { services, site } = await createEnvironment();

    expect(await services.climate.listDateAcrossYears(site, "2000-06-01")).toHaveLength(87);
  });

  test("the spells are computed from the stored years", async () => {
    const { services, site } = await createEnvironment();

    const spells = await services.climate.refreshSpells(site);

    expect(spells?.drySpell[0].startDate).toMatch(/^1940/);
  });
});
