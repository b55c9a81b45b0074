import { range } from "d3-array";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/utils";
import { buildJsonResponse } from "../../../../dev/mock-server/types";
import { createTestEnvironment, listRequests } from "../../../../tests/support/environment";
import { createMetarHistoryClient, fetchLatestAirportReports, parseReportPage } from ".";

const ROW = {
  icaoId: "LEZL",
  name: "Sevilla Arpt, AN, ES",
  lat: 37.42,
  lon: -5.89,
  obsTime: 100,
  temp: 12,
  rawOb: "METAR LEZL",
};
const SEVILLA = { lat: 37.38, lon: -5.97 };

describe("parseReportPage", () => {
  test.each([
    ["Sevilla Arpt, AN, ES", "Sevilla Airport"],
    ["Singapore/Changi Intl, 4, SG", "Singapore Changi Airport"],
    ["Ames Muni Arpt, IA, US", "Ames Airport"],
    ["Ramstein AB, RP, DE", "Ramstein Air Base"],
    [null, "LEZL"],
  ])("the name %s reads %s", (name, expected) => {
    expect(parseReportPage([{ ...ROW, name }]).reports[0].name).toBe(expected);
  });

  test("10 knots of variable wind are 18.5 km/h without a direction", () => {
    expect(parseReportPage([{ ...ROW, wspd: 10, wdir: "VRB" }]).reports).toMatchObject([
      { windKmh: 18.5, windDirectionDeg: null },
    ]);
  });

  test("omitted and null fields are both missing", () => {
    expect(parseReportPage([{ ...ROW, temp: null }]).reports).toMatchObject([
      { tempC: null, pressureHPa: null },
    ]);
  });

  test("a station at -99.99 is left out", () => {
    expect(parseReportPage([{ ...ROW, lat: -99.99, lon: -99.99 }])).toEqual({ reports: [], rowCount: 1 });
  });
});

describe("fetchLatestAirportReports", () => {
  test("each airport gives its newest report that has a temperature, nearest first", async () => {
    const { services, mockServer } = createTestEnvironment();
    mockServer.handlers.metar = () =>
      buildJsonResponse([
        { ...ROW, icaoId: "LEMO", lat: 37.17, temp: 9 },
        { ...ROW, obsTime: 300, temp: null },
        { ...ROW, obsTime: 100, temp: 11 },
        { ...ROW, obsTime: 200, temp: 0 },
      ]);

    expect(await fetchLatestAirportReports(services.http, SEVILLA)).toMatchObject([
      { stationId: "LEZL", tempC: 0 },
      { stationId: "LEMO", tempC: 9 },
    ]);
  });

  test("the search widens after a 204", async () => {
    const environment = createTestEnvironment();

    const reports = await fetchLatestAirportReports(environment.services.http, { lat: 38.2, lon: -5.9 });

    expect(listRequests(environment, "metar").map((request) => request.status)).toEqual([204, 200]);
    expect(reports[0].name).toBe("Sevilla Airport");
  });

  test("a box that crosses longitude 180 is split", async () => {
    const environment = createTestEnvironment();

    await fetchLatestAirportReports(environment.services.http, { lat: 0, lon: 179.9 });

    const boxes = listRequests(environment, "metar").map((request) => request.query.bbox);
    expect(boxes.slice(0, 2)).toEqual(["-0.45,-180,0.45,-179.65", "-0.45,179.45,0.45,180"]);
  });

  test("the box at the pole is valid", async () => {
    expect(
      await fetchLatestAirportReports(createTestEnvironment().services.http, { lat: -90, lon: 0 }),
    ).toEqual([]);
  });
});

describe("fetchHistory", () => {
  test("720 reports arrive once each although a response holds 400", async () => {
    const { services, mockServer, clock } = createTestEnvironment();
    mockServer.handlers.metar = ({ query }) => {
      const end = Date.parse(query.date!);
      const times = range(end, end - Number(query.hours) * HOUR_MS - 1, -10 * MINUTE_MS);
      return buildJsonResponse(times.slice(0, 400).map((time) => ({ ...ROW, obsTime: time / 1000 })));
    };
    const query = { stationId: "LEZL", start: clock.now() - 5 * DAY_MS, end: clock.now() };

    const reports = await createMetarHistoryClient(services.http, clock).fetchHistory(query);

    expect(reports.map((report) => report.time).sort()).toEqual(
      range(query.start, query.end, 10 * MINUTE_MS),
    );
  });

  test("a request does not reach back beyond the 30 days that the provider retains", async () => {
    const environment = createTestEnvironment({ time: "2027-01-31T13:20Z" });
    const { fetchHistory } = createMetarHistoryClient(environment.services.http, environment.clock);

    await fetchHistory({ stationId: "LEZL", start: Date.parse("2027-01-01"), end: Date.parse("2027-01-02") });

    expect(listRequests(environment, "metar")[0].query.hours).toBe("10");
  });

  test("the 41st request of a minute is not sent", async () => {
    const environment = createTestEnvironment();
    const { services, clock } = environment;
    const { fetchHistory } = createMetarHistoryClient(services.http, clock);
    const query = { stationId: "LEZL", start: clock.now() - HOUR_MS, end: clock.now() };
    await Promise.all(range(40).map(() => fetchHistory(query)));

    await expect(fetchHistory(query)).rejects.toMatchObject({
      kind: "rateLimited",
      retryAt: clock.now() + MINUTE_MS,
    });
    expect(listRequests(environment, "metar")).toHaveLength(40);
  });
});
