import { findEarlierOccurrence, getLastWeekRange, getPeriodRange, subtractYears } from "./periods";

test("the week of 1 January 2027 starts in 2026", () => {
  expect(getPeriodRange("week", "2027-01-01")).toEqual({ startDate: "2026-12-28", endDate: "2027-01-03" });
});

test("week 53 of a leap year can start on 27 December", () => {
  expect(getPeriodRange("week", "2004-12-27")).toEqual({ startDate: "2004-12-27", endDate: "2005-01-02" });
});

test("February of a leap year has 29 days", () => {
  expect(getPeriodRange("month", "2024-02-10")).toEqual({ startDate: "2024-02-01", endDate: "2024-02-29" });
});

test.each([
  ["Sunday", "2027-01-10", "2027-01-03"],
  ["Monday", "2027-01-11", "2027-01-10"],
])("on %s %s last week ended on %s", (_, today, expectedEndDate) => {
  expect(getLastWeekRange(today).endDate).toBe(expectedEndDate);
});

test.each([
  [1, "2027-02-28"],
  [4, "2024-02-29"],
])("%i years before 29 February 2028 is %s", (yearCount, expectedDate) => {
  expect(subtractYears("2028-02-29", yearCount)).toBe(expectedDate);
});

test("29 February in other years is never 28 February", () => {
  expect(findEarlierOccurrence("2028-02-29", 10)).toBe("2016-02-29");
});
