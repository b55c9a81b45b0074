import { buildSeries } from "../../../tests/support/buildClimate";
import { getHistoryDay, listDateAcrossYears, mergeSeries } from "./dailySeries";

test("a later part replaces and extends an earlier one, but its nulls erase nothing", () => {
  const stored = { startYear: 2027, columns: { tMax: [1, 2, null] } };
  const update = { startYear: 2027, columns: { tMax: [null, 0, 3, 4] } };

  expect(mergeSeries(2027, [stored, update]).columns.tMax).toEqual([1, 0, 3, 4]);
});

test("a part keeps its dates after a missing leap year", () => {
  const parts = [
    { startYear: 2023, columns: { tMax: [1] } },
    { startYear: 2025, columns: { tMax: [7, 8] } },
  ];

  expect(getHistoryDay(mergeSeries(2023, parts), "2025-01-02").tMax).toBe(8);
});

test("29 February occurs in 22 years from 1940 to 2026, the latest being 2024", () => {
  const series = buildSeries({ startYear: 1940, endDate: "2026-12-31", everyDay: { tMax: 15 } });

  const days = listDateAcrossYears(series, "2028-02-29");

  expect([days.length, days.at(-1).date]).toEqual([22, "2024-02-29"]);
});
