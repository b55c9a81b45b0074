import { buildHistoryDay, buildNormals } from "../../../tests/support/buildClimate";
import { compareYearWithNormal } from "./yearComparison";

test("rain accumulates, and a missing day adds nothing to the normal either", () => {
  const days = [
    buildHistoryDay("2027-01-01", { precipMm: 5 }),
    buildHistoryDay("2027-01-02", { precipMm: null }),
    buildHistoryDay("2027-01-03", { precipMm: 1 }),
  ];

  const { precipMm, normalPrecipMm } = compareYearWithNormal(days, buildNormals({ precipMm: 2 }));

  expect([precipMm, normalPrecipMm.slice(0, 3)]).toEqual([
    [5, 5, 6],
    [2, 2, 4],
  ]);
});

test("the normal rain continues to 31 December", () => {
  const days = [buildHistoryDay("2027-01-01", { precipMm: 0 })];

  expect(compareYearWithNormal(days, buildNormals({ precipMm: 2 })).normalPrecipMm.at(-1)).toBe(730);
});

test("the temperature anomaly is a running mean", () => {
  const days = [
    buildHistoryDay("2027-01-01", { tMax: 24, tMin: 14 }),
    buildHistoryDay("2027-01-02", { tMax: 18, tMin: 8 }),
  ];

  expect(compareYearWithNormal(days, buildNormals({ tMax: 20, tMin: 10 })).anomalyC).toEqual([4, 1]);
});

test("days that are not downloaded yet stay in the normal of the whole year", () => {
  const days = [buildHistoryDay("2027-01-01", { precipMm: 0 }), buildHistoryDay("2027-01-02", {})];

  expect(compareYearWithNormal(days, buildNormals({ precipMm: 2 })).normalPrecipMm.at(-1)).toBe(730);
});

test("the year ends with its last downloaded day", () => {
  const days = [buildHistoryDay("2027-01-01", { precipMm: 0 }), buildHistoryDay("2027-01-02", {})];

  expect(compareYearWithNormal(days, buildNormals()).endDate).toBe("2027-01-01");
});
