import { buildRun, buildSeries } from "../../../tests/support/buildClimate";
import { getCalendarIndex } from "./calendar";
import { computeNormals, computePercentiles, getDayNormal } from "./normals";

function getNormalHigh(series, date) {
  return getDayNormal(computeNormals(series), date).tMax;
}

test("a day enters the normals of the 7 calendar days on each side of it", () => {
  const series = buildSeries({ everyDay: { tMax: 0 }, days: { "2005-07-15": { tMax: 450 } } });

  const highs = ["2027-07-07", "2027-07-08", "2027-07-22", "2027-07-23"].map((date) =>
    getNormalHigh(series, date),
  );

  expect(highs).toEqual([0, 1, 1, 0]);
});

test("the window wraps around the end of the year", () => {
  const series = buildSeries({ everyDay: { tMax: 0 }, days: { "2020-12-31": { tMax: 450 } } });

  expect(getNormalHigh(series, "2027-01-07")).toBe(1);
});

test("29 February adds its 8 leap years to the 420 other days of its window", () => {
  const series = buildSeries({ everyDay: { tMax: 0 }, days: { "2000-02-29": { tMax: 428 } } });

  expect(getNormalHigh(series, "2028-02-29")).toBe(1);
});

test("years outside 1991 to 2020 do not count", () => {
  const days = { "1990-12-31": { tMax: 99 }, "2021-01-01": { tMax: 99 } };
  const series = buildSeries({ startYear: 1990, endDate: "2021-12-31", everyDay: { tMax: 5 }, days });

  expect(getNormalHigh(series, "2027-01-01")).toBe(5);
});

test("a missing day does not count as zero", () => {
  const series = buildSeries({
    everyDay: { tMax: 20 },
    days: buildRun("2005-07-01", "2005-07-31", { tMax: null }),
  });

  expect(getNormalHigh(series, "2027-07-15")).toBe(20);
});

test("a variable that the series lacks has no normal", () => {
  const normals = computeNormals(buildSeries({ everyDay: { tMax: 20 } }));

  expect(getDayNormal(normals, "2027-07-15").precipMm).toBeNull();
});

test("the 90th percentile interpolates between the 405th and the 406th of 450 values", () => {
  const days = buildRun("1991-01-01", "1993-12-31", { tMax: 30 });
  const series = buildSeries({ everyDay: { tMax: 20 }, days });

  expect(computePercentiles(series, "tMax", 0.9)[getCalendarIndex("2027-07-15")]).toBeCloseTo(21);
});
