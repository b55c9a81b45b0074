import { buildClimateReport } from "./buildClimateReport";

test("the figures of a variable that the response lacks are null, not zero", () => {
  const daily = {
    time: ["2000-07-01", "2000-07-02"],
    temperature_2m_max: [30, 32],
    temperature_2m_min: [18, 20],
  };

  const report = buildClimateReport({
    latitude: 0,
    longitude: 0,
    utc_offset_seconds: 0,
    timezone: "GMT",
    daily,
  });

  expect(report).toMatchObject({
    normals: { "07-01": { tMax: 31, tMin: 19, precipMm: null } },
    allTimeRecords: { hottest: { date: "2000-07-02", value: 32 }, wettest: null },
    drySpellCount: null,
  });
});
