import fc from "fast-check";
import { buildAnnualReport } from "./annualReport";
import { computeTrend, getTrendValue } from "./trend";

function buildYears(values, startYear = 2001) {
  return values.map((value, index) => ({ year: startYear + index, value }));
}

test("the slope and its standard error are those of least squares", () => {
  const trend = computeTrend(buildYears([2, 4, 5, 4, 5]));

  expect(trend.slopePerDecade).toBeCloseTo(6);
  expect(trend.standardErrorPerDecade).toBeCloseTo(2.828, 3);
});

test.each([
  { values: [2, 4, 5, 4, 5], errorCount: 2.1, isClear: true },
  { values: [2, 4, 5, 4, 4.8], errorCount: 1.9, isClear: false },
  { values: [0, 0, 0, 0, 0], errorCount: 0, isClear: false },
])("a slope of $errorCount standard errors is clear: $isClear", ({ values, isClear }) => {
  expect(computeTrend(buildYears(values)).isClear).toBe(isClear);
});

test("two complete years give no trend", () => {
  expect(computeTrend(buildYears([1, null, 3]))).toBeNull();
});

test("the trend of values on a line is that line, whichever year is missing", () => {
  fc.assert(
    fc.property(fc.integer({ min: -50, max: 50 }), fc.nat(9), (slope, missingIndex) => {
      const values = Array.from({ length: 10 }, (_, index) =>
        index === missingIndex ? null : 7 + slope * index,
      );

      expect(getTrendValue(computeTrend(buildYears(values, 2001)), 2021)).toBeCloseTo(7 + slope * 20);
    }),
  );
});

test("an annual report ends with the last complete year and keeps earlier gaps", () => {
  expect(buildAnnualReport(buildYears([1, null, 3, null])).years).toEqual(buildYears([1, null, 3]));
});

test("the most recent of equal years is the highest or the lowest", () => {
  const { highest, lowest } = buildAnnualReport(buildYears([9, 0, 9, 0, 5], 2001));

  expect([highest.year, lowest.year]).toEqual([2003, 2004]);
});

test("years that cover only part of 1991 to 2020 have no normal", () => {
  expect(buildAnnualReport(buildYears(new Array(20).fill(5), 2001)).normal).toBeNull();
});
