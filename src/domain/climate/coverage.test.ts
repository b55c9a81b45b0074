import { buildRun, buildSeries } from "../../../tests/support/buildClimate";
import { measureCoverage } from "./coverage";

test.each([
  ["1940-01-01", { hasGaps: false, lastValueDate: "1940-12-31" }],
  ["1940-06-01", { hasGaps: true, lastValueDate: "1940-12-31" }],
  ["1940-12-31", { hasGaps: false, lastValueDate: "1940-12-30" }],
])("a null on %s gives the coverage %j", (date, expectedCoverage) => {
  const series = buildSeries({
    startYear: 1940,
    endDate: "1940-12-31",
    everyDay: { precipMm: 0 },
    days: { [date]: { precipMm: null } },
  });

  expect(measureCoverage(series)).toEqual(expectedCoverage);
});

test.each([
  ["2020-12-01", true],
  ["2020-12-31", false],
])("rain that is missing from %s while the highs continue is a gap: %s", (startDate, hasGaps) => {
  const days = buildRun(startDate, "2020-12-31", { precipMm: null });
  const series = buildSeries({ startYear: 2020, everyDay: { tMax: 20, precipMm: 0 }, days });

  expect(measureCoverage(series).hasGaps).toBe(hasGaps);
});

test.each([
  [{ tMax: 20, precipMm: null }, true],
  [{ windMaxKmh: 20, soilMoisturePercent: null }, false],
])("a year in which every day is %j has gaps: %s", (everyDay, hasGaps) => {
  expect(measureCoverage(buildSeries({ startYear: 2020, everyDay })).hasGaps).toBe(hasGaps);
});
