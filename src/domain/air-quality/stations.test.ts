import type { AirStationListing, AirStationYear, SensorAggregate } from "@/types/airQuality";
import { buildStationYears, countStationBadAirDays, listCandidateStations } from "./stations";

const SITE = { lat: 0, lon: 0 };

function buildListing(fields: Partial<AirStationListing>): AirStationListing {
  return {
    ...SITE,
    id: 1,
    name: null,
    providerName: "EEA",
    firstDate: "2016-01-01",
    lastDate: "2027-01-09",
    sensorIds: [1],
    ...fields,
  };
}

function buildAggregate(fields: Partial<SensorAggregate>): SensorAggregate {
  return {
    sensorId: 1,
    pollutant: "pm25",
    date: "2025-01-01",
    mean: 10,
    max: 20,
    percentComplete: 100,
    ...fields,
  };
}

describe("listCandidateStations", () => {
  test("returns the three nearest stations in distance order", () => {
    const listings = [0.2, 0.05, 0.15, 0.1].map((lat) => buildListing({ lat }));
    expect(listCandidateStations(listings, SITE, [2025]).map(({ lat }) => lat)).toEqual([0.05, 0.1, 0.15]);
  });

  test.each([
    ["has never reported", { firstDate: null, lastDate: null }],
    ["closed before the first year", { lastDate: "2022-12-31" }],
    ["was open for no whole year", { firstDate: "2024-02-01", lastDate: "2025-11-30" }],
    ["measures none of the pollutants", { sensorIds: [] }],
  ])("leaves out a station that %s", (_, fields) => {
    expect(listCandidateStations([buildListing(fields)], SITE, [2024, 2025])).toEqual([]);
  });
});

describe("buildStationYears", () => {
  test.each([
    ["74% coverage", { percentComplete: 74 }],
    ["a null mean", { mean: null }],
    ["a negative mean", { mean: -999 }],
    ["a date outside the requested years", { date: "2027-01-01" }],
  ])("rejects a year with %s", (_, fields) => {
    expect(buildStationYears([buildAggregate(fields)], [2025])).toEqual([]);
  });

  test("accepts a mean of zero at 75% coverage", () => {
    expect(buildStationYears([buildAggregate({ mean: 0, percentComplete: 75 })], [2025])).toHaveLength(1);
  });

  test("uses the more complete of two sensors for one pollutant", () => {
    const aggregates = [
      buildAggregate({ sensorId: 1, mean: 10, percentComplete: 80 }),
      buildAggregate({ sensorId: 2, mean: 14, percentComplete: 95 }),
    ];
    expect(buildStationYears(aggregates, [2025])[0].means).toEqual([
      { pollutant: "pm25", sensorId: 2, value: 14 },
    ]);
  });
});

describe("countStationBadAirDays", () => {
  const stationYear: AirStationYear = {
    year: 2025,
    means: [
      { pollutant: "pm25", sensorId: 1, value: 10 },
      { pollutant: "no2", sensorId: 2, value: 20 },
    ],
  };

  test("counts a day once when two pollutants are high", () => {
    const days = [buildAggregate({ max: 60 }), buildAggregate({ sensorId: 2, pollutant: "no2", max: 70 })];
    expect(countStationBadAirDays(stationYear, days)).toBe(1);
  });

  test("ignores days of another year", () => {
    const days = [
      buildAggregate({ date: "2025-12-31", max: 20 }),
      buildAggregate({ date: "2026-01-01", max: 60 }),
    ];
    expect(countStationBadAirDays(stationYear, days)).toBe(0);
  });

  test("returns null instead of zero without daily maxima", () => {
    expect(countStationBadAirDays(stationYear, [buildAggregate({ max: null })])).toBeNull();
  });
});
