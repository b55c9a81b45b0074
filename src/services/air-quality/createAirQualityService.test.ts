import { DAY_MS, HOUR_MS } from "@/utils";
import { addPlace, createTestEnvironment, listRequests } from "../../../tests/support/environment";
import { airQualityHistoryTable, airQualityTable, airQualityYearsTable } from "./tables";

async function arrangeCity(cityName: string) {
  const environment = createTestEnvironment({ time: "2027-01-09T13:20:00Z" });
  const { site } = await addPlace(environment, cityName);
  const { airQuality, store } = environment.services;
  return {
    ...environment,
    store,
    address: { siteId: site.id },
    refreshAirQuality: (options = {}) => airQuality.refreshAirQuality(site, options),
    downloadYears: (options = {}) => airQuality.downloadModelYears(site, options),
    listQueryValues: (name: string) =>
      listRequests(environment, "airQuality").map(({ query }) => query[name]),
  };
}

describe("refreshAirQuality", () => {
  test("stores the peaks of the 30 days before today", async () => {
    const { store, address, refreshAirQuality } = await arrangeCity("Sevilla");
    await refreshAirQuality();
    const history = await store.read(airQualityHistoryTable.getRef(address));
    expect([history?.[0], history?.[29]]).toEqual([
      { date: "2026-12-10", peakAqi: expect.any(Number) },
      { date: "2027-01-08", peakAqi: expect.any(Number) },
    ]);
  });

  test("keeps the record that Today reads under 12 KB", async () => {
    const { adapters, address, refreshAirQuality } = await arrangeCity("Sevilla");
    await refreshAirQuality();
    const storedText = adapters.keyValueStore.entries.get(airQualityTable.getRef(address).key);
    expect(storedText?.length).toBeLessThan(12_000);
  });

  test("sends no request while the forecast is under three hours old", async () => {
    const { clock, refreshAirQuality, listQueryValues } = await arrangeCity("Sevilla");
    await refreshAirQuality();
    clock.advanceTime(3 * HOUR_MS - 1);
    await refreshAirQuality();
    expect(listQueryValues("past_days")).toHaveLength(1);
  });

  test("requests the 30 past days once per local date", async () => {
    const { clock, refreshAirQuality, listQueryValues } = await arrangeCity("Sevilla");
    for (const time of ["2027-01-09T14:20+01:00", "2027-01-09T23:30+01:00", "2027-01-10T00:05+01:00"]) {
      clock.setTime(time);
      await refreshAirQuality();
    }
    expect(listQueryValues("past_days")).toEqual(["30", "1", "30"]);
  });

  test("keeps the stored forecast when a response is truncated", async () => {
    const { mockServer, store, address, refreshAirQuality } = await arrangeCity("Sevilla");
    await refreshAirQuality();
    mockServer.controls.faults.airQuality = "truncated";
    await expect(refreshAirQuality({ isForced: true })).rejects.toMatchObject({ kind: "invalidResponse" });
    expect((await store.read(airQualityTable.getRef(address)))?.hours).toHaveLength(5 * 24);
  });
});

describe("downloadModelYears", () => {
  test("requests each year once, newest first, when two screens ask at the same time", async () => {
    const { clock, downloadYears, listQueryValues } = await arrangeCity("Sydney");
    clock.setTime("2025-06-01T00:00Z");
    await Promise.all([downloadYears(), downloadYears()]);
    expect(listQueryValues("start_date")).toEqual(["2024-01-01", "2023-01-01"]);
  });

  test("stores four years in under 1 KB", async () => {
    const { adapters, address, downloadYears } = await arrangeCity("Sydney");
    await downloadYears();
    const storedText = adapters.keyValueStore.entries.get(airQualityYearsTable.getRef(address).key);
    expect(storedText?.length).toBeLessThan(1000);
  });

  test("resumes at the year that failed", async () => {
    const { clock, mockServer, downloadYears, listQueryValues } = await arrangeCity("Sydney");
    clock.setTime("2026-06-01T00:00Z");
    const handleRequest = mockServer.handlers.airQuality;
    mockServer.handlers.airQuality = (request) =>
      request.query.start_date === "2024-01-01" ? { status: 500, body: "" } : handleRequest(request);
    await expect(downloadYears()).rejects.toMatchObject({ kind: "server" });

    mockServer.handlers.airQuality = handleRequest;
    mockServer.requests.length = 0;
    await downloadYears();
    expect(listQueryValues("start_date")).toEqual(["2024-01-01", "2023-01-01"]);
  });

  test.each([
    [6, 0],
    [7, 4],
  ])("%d days after four years came back null, requests %d of them again", async (dayCount, requestCount) => {
    const { clock, mockServer, downloadYears, listQueryValues } = await arrangeCity("Sydney");
    mockServer.controls.hasOnlyNulls = true;
    await downloadYears();

    mockServer.requests.length = 0;
    clock.advanceTime(dayCount * DAY_MS);
    await downloadYears();
    expect(listQueryValues("start_date")).toHaveLength(requestCount);
  });
});
