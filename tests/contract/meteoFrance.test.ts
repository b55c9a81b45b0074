import { dsvFormat } from "d3-dsv";
import { mergeNotices } from "@/domain/warnings";
import {
  listDepartmentNotices,
  parseMeteoFranceReading,
  parseMeteoFranceStations,
  parseVigilanceMap,
} from "@/services/providers/meteo-france";
import { readSampleBytes, readSampleJson } from "./samples";

const MAP_TIME = Date.parse("2026-10-04T08:00:12Z");

function listWarnings(departmentCode: string) {
  const map = parseVigilanceMap(readSampleJson("meteo-france/vigilance-map-2026-10-04-excerpt.json"));
  return mergeNotices(listDepartmentNotices(map, departmentCode, MAP_TIME), [], () => "id");
}

test("département 66 has orange rain until 14:00 UTC, then yellow", () => {
  expect(listWarnings("66")[0]).toMatchObject({
    phenomenon: "rainFlood",
    issuedAt: MAP_TIME,
    periods: [
      { level: "orange", start: Date.parse("2026-10-04T08:00Z"), end: Date.parse("2026-10-04T14:00Z") },
      { level: "yellow", end: Date.parse("2026-10-04T16:00Z") },
    ],
  });
});

test("the river flood in département 66 lasts both days", () => {
  expect(listWarnings("66").find(({ phenomenon }) => phenomenon === "flood")?.periods).toEqual([
    { level: "yellow", start: Date.parse("2026-10-04T08:00Z"), end: Date.parse("2026-10-05T22:00Z") },
  ]);
});

test("the storm warning of département 30 continues past midnight", () => {
  const [{ phenomenon, periods }] = listWarnings("30");

  expect({ phenomenon, periods }).toMatchObject({
    phenomenon: "storm",
    periods: [{ level: "yellow", start: Date.parse("2026-10-04T17:00Z") }],
  });
  expect(periods[0].end).toBeGreaterThan(Date.parse("2026-10-04T22:00Z"));
});

test("Corse-du-Sud has a warning for tomorrow only", () => {
  expect(listWarnings("2A")).toMatchObject([
    { phenomenon: "storm", periods: [{ start: Date.parse("2026-10-05T14:00Z") }] },
  ]);
});

test("Paris, which is green, has no warning", () => {
  expect(listWarnings("75")).toEqual([]);
});

test("a département that the excerpt leaves out is an error, not an all-clear", () => {
  expect(() => listWarnings("13")).toThrow('kind "invalidResponse"');
});

test("the 6-minute reading has a temperature and no wind or pressure", () => {
  expect(parseMeteoFranceReading(readSampleJson("meteo-france/observation-6-minute-v2.json"))).toEqual({
    time: Date.parse("2026-11-04T13:18Z"),
    tempC: 4.7,
    windKmh: null,
    pressureHPa: null,
  });
});

test("kelvin, metres per second and pascals are converted", () => {
  // The app requests JSON, which has the same fields as this CSV recording.
  const rows = dsvFormat(";").parse(
    readSampleBytes("meteo-france/observations-hourly-v1.csv").toString(),
    (row) => ({
      validity_time: row.validity_time,
      t: Number(row.t),
      ff: Number(row.ff),
      pmer: Number(row.pmer),
    }),
  );

  expect(parseMeteoFranceReading(rows)).toEqual({
    time: Date.parse("2026-05-08T15:00Z"),
    tempC: 24.3,
    windKmh: 12.6,
    pressureHPa: 1013.6,
  });
});

test("the station list keeps the leading zero of an id", async () => {
  const stations = await parseMeteoFranceStations(
    readSampleBytes("meteo-france/station-list-excerpt.csv").toString(),
  );

  expect(stations).toHaveLength(7);
  expect(stations[0]).toEqual({
    stationId: "01014002",
    name: "Arbent",
    lat: 46.278167,
    lon: 5.669,
    elevationM: 534,
  });
});
