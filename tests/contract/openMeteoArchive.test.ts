import { computeYearTotals, DAILY_VARIABLES, getHistoryDay, getMetricYear } from "@/domain/climate";
import { parseDailySeries } from "@/services/providers/open-meteo/dailyHistory";
import { buildClimateReport } from "../../scripts/climate-report/buildClimateReport";
import { readSampleBytes, readSampleJson } from "./samples";

function readSampleSeries(relativePath) {
  return parseDailySeries(readSampleJson(relativePath), DAILY_VARIABLES);
}

test.each(["seville", "sydney", "madona"])(
  "the statistics of %s match an independent implementation",
  (name) => {
    const expectedText = readSampleBytes(`climate/${name}.expected.json`).toString();
    const expected = JSON.parse(expectedText, (_, value) =>
      typeof value === "number" ? expect.closeTo(value, 2) : value,
    );

    expect(buildClimateReport(readSampleJson(`climate/${name}.json`))).toMatchObject(expected);
  },
);

test("every year of a real archive is complete, although its first day lacks the daily sums", () => {
  const metrics = ["rain", "snowfall", "sunshine", "meanWind"];

  const years = computeYearTotals(readSampleSeries("climate/madona.json"), metrics);

  expect(years).toHaveLength(86);
  expect(
    years.flatMap((totals) => metrics.map((metric) => getMetricYear(totals, metric).value)),
  ).not.toContain(null);
});

test("a response that starts in December keeps its dates", () => {
  const day = getHistoryDay(readSampleSeries("open-meteo/archive-daily-weather-code.json"), "2025-12-20");

  expect(day).toMatchObject({ tMax: 24.3, tMin: 14.2, precipMm: 2.5, weatherCode: 53 });
});

test("the variables that a 1953 response lacks are null", () => {
  const day = getHistoryDay(
    readSampleSeries("open-meteo/archive-1953-request-time-offset.json"),
    "1953-01-31",
  );

  expect(day).toMatchObject({ gustMaxKmh: 89.6, precipMm: 11.9, tMax: null, sunshineHours: null });
});

test("the columns of another model are not taken for the requested one", () => {
  expect(
    getHistoryDay(readSampleSeries("open-meteo/archive-multi-model.json"), "2024-01-01").tMax,
  ).toBeNull();
});
