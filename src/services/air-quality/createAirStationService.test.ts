import { pairs } from "d3-array";
import { TEST_KEYS } from "../../../dev/testKeys";
import { addPlace, createTestEnvironment, listRequests } from "../../../tests/support/environment";
import { airStationTable } from "./tables";

async function arrangeCity(cityName: string) {
  const environment = createTestEnvironment({ time: "2027-01-09T13:20:00Z" });
  const { mockServer, services } = environment;
  const { site } = await addPlace(environment, cityName);
  await services.apiKeys.saveKey("openaq", TEST_KEYS.openaq);
  mockServer.requests.length = 0;
  return {
    ...environment,
    downloadStation: () => services.airQuality.downloadStation(site, {}),
    downloadBadAirDays: () => services.airQuality.downloadStationBadAirDays(site, {}),
    readStation: async () =>
      (await services.store.read(airStationTable.getRef({ siteId: site.id })))?.station,
    listOpenAqRequests: () => listRequests(environment, "openaq"),
    async spendQuota(requestCount: number) {
      for (let index = 0; index < requestCount; index++) {
        await mockServer.handleRequest("https://mock.test/openaq/v3/parameters/2", {
          "x-api-key": TEST_KEYS.openaq,
        });
      }
      mockServer.requests.length = 0;
    },
  };
}

test("without a key nothing is sent to OpenAQ", async () => {
  const { services, downloadStation, listOpenAqRequests } = await arrangeCity("Sydney");
  await services.apiKeys.deleteKey("openaq");
  await downloadStation();
  expect(listOpenAqRequests()).toEqual([]);
});

test("the search skips a nearer closed station and a nearer one with low coverage", async () => {
  const { downloadStation, readStation } = await arrangeCity("Sydney");
  await downloadStation();
  expect(await readStation()).toMatchObject({ name: "Sydney Park", distanceKm: expect.closeTo(4, 0) });
});

test("the partial, low-coverage and current years are left out", async () => {
  const { downloadStation, readStation } = await arrangeCity("Sevilla");
  await downloadStation();
  expect((await readStation())?.years.map(({ year }) => year)).toEqual([
    2017, 2018, 2019, 2021, 2022, 2023, 2024, 2025, 2026,
  ]);
});

test("ozone that is reported in ppm is stored in µg/m³", async () => {
  const { downloadStation, readStation } = await arrangeCity("Chicago");
  await downloadStation();
  const ozone = (await readStation())?.years[0].means.find(({ pollutant }) => pollutant === "o3");
  expect(ozone?.value).toBeGreaterThan(40);
  expect(ozone?.value).toBeLessThan(70);
});

test("a place without a station stores that result", async () => {
  const { downloadStation, readStation } = await arrangeCity("Ronda");
  await downloadStation();
  expect(await readStation()).toBeNull();
});

test("a stored station is not requested again in the same year", async () => {
  const { clock, mockServer, downloadStation, listOpenAqRequests } = await arrangeCity("Sydney");
  await downloadStation();
  mockServer.requests.length = 0;
  clock.setTime("2027-12-30T12:00Z");
  await downloadStation();
  expect(listOpenAqRequests()).toEqual([]);
});

test("every station year gets its count of bad-air days", async () => {
  const { downloadStation, downloadBadAirDays, readStation } = await arrangeCity("Delhi");
  await downloadStation();
  await downloadBadAirDays();
  const pollutedYears = (await readStation())?.years.filter(
    ({ badAirDayCount }) => (badAirDayCount ?? 0) > 100,
  );
  expect(pollutedYears).toHaveLength(4);
});

test("after a year ends, only its days are downloaded", async () => {
  const { clock, mockServer, downloadStation, downloadBadAirDays, listOpenAqRequests } =
    await arrangeCity("Sydney");
  await downloadStation();
  await downloadBadAirDays();
  clock.setTime("2028-01-05T12:00Z");
  await downloadStation();

  mockServer.requests.length = 0;
  await downloadBadAirDays();
  expect(new Set(listOpenAqRequests().map(({ query }) => query.date_from))).toEqual(new Set(["2027-01-01"]));
});

test("requests are two seconds apart", async () => {
  const { downloadStation, listOpenAqRequests } = await arrangeCity("Sydney");
  await downloadStation();
  expect(pairs(listOpenAqRequests(), (earlier, later) => later.now - earlier.now)).toEqual([
    2000, 2000, 2000, 2000, 2000,
  ]);
});

test("when the key's quota is nearly spent, the next request waits for the reset", async () => {
  const { spendQuota, downloadStation, listOpenAqRequests } = await arrangeCity("Sydney");
  await spendQuota(55);
  await downloadStation();
  const [first, second] = listOpenAqRequests();
  expect(second.now - first.now).toBe(60_000);
});

test("after a 429 nothing is sent before the reset", async () => {
  const { clock, spendQuota, downloadStation, listOpenAqRequests } = await arrangeCity("Sydney");
  await spendQuota(60);
  await expect(downloadStation()).rejects.toMatchObject({ kind: "rateLimited" });
  clock.advanceTime(59_000);
  await downloadStation();
  const [rejected, next] = listOpenAqRequests();
  expect(next.now - rejected.now).toBeGreaterThanOrEqual(60_000);
});

test("a banned key is sent only once", async () => {
  const { mockServer, downloadStation, listOpenAqRequests } = await arrangeCity("Sydney");
  mockServer.handlers.openaq = () => ({ status: 403, body: "" });
  await expect(downloadStation()).rejects.toMatchObject({ kind: "forbidden" });
  await downloadStation();
  expect(listOpenAqRequests()).toHaveLength(1);
});
