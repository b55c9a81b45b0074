import { buildHistoryDay, buildNormals } from "../../../tests/support/buildClimate";
import { summarizePeriod } from "./periodSummary";

test("a missing day is left out of a period and of its normal", () => {
  const days = [
    buildHistoryDay("2027-01-01", { tMax: 22, tMin: 12, precipMm: 5 }),
    buildHistoryDay("2027-01-02", {}),
    buildHistoryDay("2027-01-03", { tMax: 20, tMin: 10, precipMm: 0.5 }),
  ];

  const summary = summarizePeriod(days, buildNormals({ tMax: 20, tMin: 10, precipMm: 2 }));

  expect(summary).toMatchObject({
    meanC: 16,
    anomalyC: 1,
    precipMm: 5.5,
    normalPrecipMm: 4,
    rainyDayCount: 1,
  });
});

test("a period without values is missing, not dry", () => {
  const summary = summarizePeriod([buildHistoryDay("2027-01-01", {})], buildNormals());

  expect(summary).toMatchObject({
    anomalyC: null,
    precipMm: null,
    rainyDayCount: null,
    hottestDay: null,
    coldestDay: null,
  });
});
