import type { Site } from "@/types";
import { DAY_MS, HOUR_MS, MINUTE_MS, yieldToEventLoop } from "@/utils";
import { buildJsonResponse } from "../../../dev/mock-server/types";
import {
  addPlace,
  createTestEnvironment,
  listRequests,
  restartServices,
  type TestEnvironment,
} from "../../../tests/support/environment";
import { buildSnapshot } from "../../../tests/support/trackRecord";
import { fetchModelForecasts } from "../providers/open-meteo/modelForecasts";
import {
  loadReliabilityReport,
  modelForecastTable,
  observationTable,
  readRows,
  reliabilitySummaryTable,
  saveRows,
  snapshotTable,
} from ".";

let environment: TestEnvironment;
let site: Site;

async function selectCity(cityName: string) {
  ({ site } = await addPlace(environment, cityName));
}

const refreshForecast = () => environment.services.refresh.refreshSiteForecast(site);
const refreshReliability = () => environment.services.refresh.runTask("reliability", site);
const readSummary = () =>
  environment.services.store.read(reliabilitySummaryTable.getRef({ siteId: site.id }));
const readSnapshots = () => readRows(environment.services.store, snapshotTable, site.id);

/** Makes the airport search find `icaoId` at the site itself, nearer than Sevilla Airport. */
function addNearerAirport(icaoId: string) {
  const { handlers } = environment.mockServer;
  const handleMetar = handlers.metar;
  handlers.metar = async (request) => {
    const response = await handleMetar(request);
    if (!request.query.bbox) return response;
    const rows = JSON.parse(response.body as string);
    return buildJsonResponse([...rows, { ...rows[0], icaoId, lat: site.lat, lon: site.lon }]);
  };
}

beforeEach(async () => {
  environment = createTestEnvironment({ time: "2027-01-09T13:20:00Z" });
  await selectCity("Sevilla");
});

describe("snapshots", () => {
  test("a forecast download saves leads 0 to 7", async () => {
    await refreshForecast();

    const snapshots = await readSnapshots();
    expect(snapshots.map((row) => row.leadDays)).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
    expect(snapshots[7]).toMatchObject({ targetDate: "2027-01-16", isBackfilled: false });
  });

  test("a second download on the same date changes nothing", async () => {
    await refreshForecast();
    const expected = await readSnapshots();
    environment.mockServer.controls.temperatureOffsetC = 5;
    environment.clock.advanceTime(HOUR_MS);

    await refreshForecast();

    expect(await readSnapshots()).toEqual(expected);
  });

  test("a forecast from 8 January at 23:00 issues no snapshot offline on 9 January", async () => {
    environment.clock.setTime("2027-01-08T23:00+01:00");
    await refreshForecast();
    environment.clock.setTime("2027-01-09T07:00+01:00");
    environment.adapters.connectivity.setOnline(false);

    await refreshForecast();

    expect((await readSnapshots()).filter((row) => row.leadDays === 0)).toMatchObject([
      { targetDate: "2027-01-08" },
    ]);
  });

  test("the issue date is the place's date, not the UTC date", async () => {
    environment.clock.setTime("2027-01-09T20:00Z");
    await selectCity("Tokyo");

    await refreshForecast();

    expect((await readSnapshots())[0]).toMatchObject({ targetDate: "2027-01-10", leadDays: 0 });
  });

  test("after a download of only nulls, the next download is the day's snapshot", async () => {
    environment.mockServer.controls.hasOnlyNulls = true;
    await refreshForecast();
    environment.mockServer.controls.hasOnlyNulls = false;
    environment.clock.advanceTime(HOUR_MS);

    await refreshForecast();

    expect((await readSnapshots())[0].tMax).toEqual(expect.any(Number));
  });
});

describe("backfill", () => {
  test("a new place has 29 samples for each lead and a calibrated week", async () => {
    await refreshReliability();

    const summary = await readSummary();
    // The provider's 30 days of reports start in the afternoon of the 30th day.
    expect(summary?.leads.map((lead) => lead.sampleCount)).toEqual([29, 29, 29, 29, 29, 29, 29]);
    expect(summary?.station).toMatchObject({ id: "LEZL", name: "Sevilla Airport" });
    expect(summary?.calibration?.days).toHaveLength(7);
  });

  test("a saved snapshot is not replaced", async () => {
    const saved = buildSnapshot("2027-01-05", { tMax: 40 });
    await saveRows(environment.services.store, snapshotTable, site.id, [saved]);

    await refreshReliability();

    expect((await readSnapshots()).filter((row) => !row.isBackfilled)).toEqual([saved]);
  });

  test("after a restart on the same date nothing is requested", async () => {
    await refreshReliability();
    environment.mockServer.requests.length = 0;
    restartServices(environment);

    await refreshReliability();

    expect(environment.mockServer.requests).toEqual([]);
  });

  test("after 3 days of disuse the station is asked for those 72 hours only", async () => {
    await refreshReliability();
    environment.mockServer.requests.length = 0;
    environment.clock.advanceTime(3 * DAY_MS);

    await refreshReliability();

    expect(listRequests(environment, "metar").map((request) => request.query.hours)).toEqual(["72"]);
  });

  test("the other sources are stored when the previous runs fail", async () => {
    environment.mockServer.controls.faults.previousRuns = "500";

    await refreshReliability();

    const { store, refresh } = environment.services;
    const observations = await readRows(store, observationTable, site.id);
    expect(refresh.getTaskStatus("reliability", site.id).error).toMatchObject({ providerId: "previousRuns" });
    expect(new Set(observations.map((row) => row.source))).toEqual(new Set(["station", "reanalysis"]));
    expect(await readRows(store, modelForecastTable, site.id)).toHaveLength(7);
  });

  test("only the failed source is retried later", async () => {
    environment.mockServer.controls.faults.previousRuns = "500";
    await refreshReliability();
    environment.mockServer.controls.faults = {};
    environment.mockServer.requests.length = 0;
    environment.clock.advanceTime(5 * MINUTE_MS);

    await refreshReliability();

    expect(environment.mockServer.requests.map((request) => request.providerId)).toEqual([
      "previousRuns",
      "previousRuns",
    ]);
    expect((await readSummary())?.verdict?.sampleCount).toBe(29);
  });

  test("a hanging Previous Runs host does not delay a request to the forecast host", async () => {
    environment.mockServer.controls.faults = { previousRuns: "hang", archive: "hang" };
    void refreshReliability();
    await yieldToEventLoop();

    const rows = await fetchModelForecasts(environment.services.openMeteo, {
      location: site,
      issueDate: "2027-01-09",
    });

    expect(rows).toHaveLength(7);
    expect(listRequests(environment, "previousRuns")).toHaveLength(1);
  });

  test("the verdict does not wait for a hanging archive host", async () => {
    environment.mockServer.controls.faults.archive = "hang";
    const firstVerdict = new Promise((resolve) =>
      environment.services.store.subscribeToChanges(
        () => void readSummary().then((summary) => summary?.verdict && resolve(summary.station?.id)),
      ),
    );

    void refreshReliability();

    expect(await firstVerdict).toBe("LEZL");
  });
});

describe("reference station", () => {
  test("a place without an airport is scored against ERA5 and is not calibrated", async () => {
    await selectCity("Ronda");

    await refreshReliability();

    expect(await readSummary()).toMatchObject({
      station: null,
      calibration: null,
      verdict: { sampleCount: 25 },
    });
  });

  test("a nearer airport that closes overnight is passed over", async () => {
    addNearerAirport("LELC");

    await refreshReliability();

    expect((await readSummary())?.station?.id).toBe("LEZL");
  });

  test("the station is kept when a nearer one appears", async () => {
    await refreshReliability();
    addNearerAirport("LEMD");
    environment.clock.advanceTime(DAY_MS);

    await refreshReliability();

    expect((await readSummary())?.station?.id).toBe("LEZL");
  });

  test("a station without a report for 30 days gives way to ERA5", async () => {
    await refreshReliability();
    environment.mockServer.handlers.metar = () => ({ status: 204, body: "" });
    environment.clock.advanceTime(30 * DAY_MS);

    await refreshReliability();

    expect(await readSummary()).toMatchObject({ station: null, verdict: { sampleCount: 25 } });
  });

  test("a site without an elevation is compared at the forecast's", async () => {
    site = { ...site, elevationM: null };
    await refreshForecast();

    await refreshReliability();

    expect((await readSummary())?.station?.id).toBe("LEZL");
  });
});

test.each(["Sevilla", "Ronda"])(
  "the scores of %s are the same offline from user data alone",
  async (cityName) => {
    if (cityName !== site.name) await selectCity(cityName);
    const readScores = async () => [
      await readSummary(),
      await loadReliabilityReport(environment.services.store, site.id),
    ];
    await refreshReliability();
    const expected = await readScores();
    const { store } = environment.services;
    for (const key of await store.listKeys()) if (key.category !== "user") await store.remove(key);
    environment.adapters.connectivity.setOnline(false);
    restartServices(environment);

    await refreshReliability();

    expect(await readScores()).toEqual(expected);
  },
);
