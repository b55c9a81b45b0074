import { buildNormals, buildRun, buildSeries } from "../../../tests/support/buildClimate";
import { computeYearTotals, getMetricDataset, getMetricYear, listDatasetMetrics } from "./metrics";
import { computeMonthlyAnomalies } from "./monthlyAnomalies";

function computeMetricYear(metric, { year = 2025, endDate = `${year}-12-31`, everyDay, days = {} }) {
  const series = buildSeries({ startYear: year, endDate, everyDay, days });
  const [totals] = computeYearTotals(series, listDatasetMetrics(getMetricDataset(metric)));
  return getMetricYear(totals, metric);
}

test.each([
  ["rainyDays", "precipMm", 1, 0.9],
  ["heavyRainDays", "precipMm", 20, 19.9],
  ["snowDays", "snowfallCm", 1, 0.98],
  ["frostDays", "tMin", -0.1, 0],
  ["hotDays", "tMax", 30, 29.9],
  ["tropicalNights", "tMin", 20, 19.9],
  ["strongWindDays", "gustMaxKmh", 60, 59.9],
  ["stormDays", "weatherCode", 95, 86],
  ["fogDays", "visibilityMinM", 980, 1000],
])("%s counts a %s of %d, but not of %d", (metric, variable, countedValue, otherValue) => {
  const days = { "2025-03-31": { [variable]: countedValue } };

  const { months, value } = computeMetricYear(metric, { everyDay: { [variable]: otherValue }, days });

  expect({ months, value }).toEqual({ months: [0, 0, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0], value: 1 });
});

test("sunshine is a total, which includes 29 February", () => {
  expect(computeMetricYear("sunshine", { year: 2024, everyDay: { sunshineHours: 10 } }).months[1]).toBe(290);
});

test("an annual mean weights each day equally, not each month", () => {
  const days = buildRun("2025-02-01", "2025-02-28", { tMax: 730 });

  expect(computeMetricYear("meanTemperature", { everyDay: { tMax: 0, tMin: 0 }, days }).value).toBe(28);
});

test("a missing day leaves its month and its year without a value", () => {
  const { months, value } = computeMetricYear("rain", {
    everyDay: { precipMm: 1 },
    days: { "2025-01-15": { precipMm: null } },
  });

  expect([months[0], months[1], value]).toEqual([null, 28, null]);
});

test("the running month and year have no value", () => {
  const { months, value } = computeMetricYear("frostDays", { endDate: "2025-02-10", everyDay: { tMin: -1 } });

  expect([months[0], months[1], months[2], value]).toEqual([31, null, null, null]);
});

test("1940 is complete without the rain of 1 January, which the reanalysis never has", () => {
  const days = { "1940-01-01": { precipMm: null } };

  expect(computeMetricYear("rain", { year: 1940, everyDay: { precipMm: 1 }, days }).value).toBe(365);
});

test("a month's anomaly is its mean minus the mean of its daily normals", () => {
  const days = buildRun("2025-02-01", "2025-02-28", { tMax: 24 });
  const year = computeMetricYear("meanTemperature", { everyDay: { tMax: 20, tMin: 10 }, days });

  const [{ months }] = computeMonthlyAnomalies([year], buildNormals({ tMax: 20, tMin: 10 }));

  expect(months.slice(0, 3)).toEqual([0, 2, 0]);
});
