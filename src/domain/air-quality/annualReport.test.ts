import type { AirQualityYear } from "@/types/airQuality";
import { buildAnnualAirReport } from "./annualReport";

const EXPECTED_YEARS = [2023, 2024, 2025, 2026];

function buildDayCountReport(dayCounts: (number | null)[]) {
  const years = dayCounts.map(
    (badAirDayCount, index) => ({ year: EXPECTED_YEARS[index], badAirDayCount }) as AirQualityYear,
  );
  return buildAnnualAirReport("badAirDayCount", { expectedYears: EXPECTED_YEARS, years });
}

test("the change runs from the first year that has a value", () => {
  expect(buildDayCountReport([null, 30, 20, 10]).change).toEqual({ sinceYear: 2024, amount: -20 });
});

test("scattered years claim no change", () => {
  expect(buildDayCountReport([10, 30, 8, 25]).change).toBeNull();
});

test("the trend line stops at zero", () => {
  expect(buildDayCountReport([60, 10, 0, 0]).rows[3].trendValue).toBe(0);
});

test("an unfinished download has no change and no extremes", () => {
  expect(buildDayCountReport([30, 20, 10])).toMatchObject({
    isComplete: false,
    change: null,
    extremes: null,
  });
});

test("a tie for an extreme goes to the most recent year", () => {
  expect(buildDayCountReport([0, 9, 0, 9]).extremes).toEqual({
    lowest: { year: 2025, value: 0 },
    highest: { year: 2026, value: 9 },
  });
});

test("equal years have no extremes", () => {
  expect(buildDayCountReport([0, 0, 0, 0]).extremes).toBeNull();
});
