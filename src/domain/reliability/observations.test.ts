import { MINUTE_MS } from "@/utils";
import { buildStationObservations, isComparableStation } from "./observations";

function buildReports(startTime: string, count: number, intervalMinutes = 60) {
  return Array.from({ length: count }, (_, index) => ({
    stationId: "LEZL",
    time: Date.parse(startTime) + index * intervalMinutes * MINUTE_MS,
    tempC: index,
  }));
}

describe("buildStationObservations", () => {
  test("a day with reports in 20 hours gives its extremes and its station", () => {
    expect(buildStationObservations(buildReports("2027-01-08T00:00+01:00", 20), "Europe/Madrid")).toEqual([
      { date: "2027-01-08", source: "station", stationId: "LEZL", tMax: 19, tMin: 0, precipMm: null },
    ]);
  });

  test("38 reports in 19 hours give no day", () => {
    expect(buildStationObservations(buildReports("2027-01-08T00:00+01:00", 38, 30), "Europe/Madrid")).toEqual(
      [],
    );
  });

  test("a report without a temperature does not cover its hour", () => {
    const [first, ...others] = buildReports("2027-01-08T00:00+01:00", 20);

    expect(buildStationObservations([{ ...first, tempC: null }, ...others], "Europe/Madrid")).toEqual([]);
  });

  test("the day on which DST ends has 25 hours", () => {
    expect(
      buildStationObservations(buildReports("2026-10-25T00:00+02:00", 26), "Europe/Madrid"),
    ).toMatchObject([{ date: "2026-10-25", tMin: 0, tMax: 24 }]);
  });
});

test.each([
  ["24 km away and 150 m higher", { lat: 40.22, elevationM: 250 }, true],
  ["26 km away", { lat: 40.23, elevationM: 100 }, false],
  ["151 m lower", { lat: 40, elevationM: -51 }, false],
  ["at an unknown elevation", { lat: 40, elevationM: null }, false],
])("isComparableStation for a station %s", (_, station, expected) => {
  expect(isComparableStation({ lat: 40, lon: 0, elevationM: 100 }, { ...station, lon: 0 })).toBe(expected);
});
