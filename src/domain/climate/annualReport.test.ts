import { range } from "d3-array";
import { buildAnnualReport, computeTotalChange, listReferencePeriods } from "./annualReport";

function buildReport(getValue) {
  return buildAnnualReport(
    range(1940, 2028).map((year) => ({ year, value: year === 2027 ? null : getValue(year) })),
  );
}

test("the total change spans the 86 years from 1940 to the last complete year", () => {
  expect(computeTotalChange(buildReport((year) => year * 0.02))).toBeCloseTo(1.72);
});

test("the reference periods are the first 30 years, the normal period and the last complete year", () => {
  expect(listReferencePeriods(buildReport((year) => year))).toEqual([
    { name: "earliest", startYear: 1940, endYear: 1969, value: 1954.5 },
    { name: "normal", startYear: 1991, endYear: 2020, value: 2005.5 },
    { name: "latest", startYear: 2026, endYear: 2026, value: 2026 },
  ]);
});
