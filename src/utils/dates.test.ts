import { assert, integer, property } from "fast-check";
import { addDays, countDaysBetween, isStale, listDates } from "./dates";

test("countDaysBetween inverts addDays", () => {
  assert(
    property(
      integer({ min: -32_000, max: 4_000 }),
      (dayCount) => countDaysBetween("2027-01-09", addDays("2027-01-09", dayCount)) === dayCount,
    ),
  );
});

test("listDates includes both ends and a leap day", () => {
  expect(listDates("2024-02-28", "2024-03-01")).toEqual(["2024-02-28", "2024-02-29", "2024-03-01"]);
});

test.each([
  [null, true],
  [900, true],
  [901, false],
  [1001, true],
])("at time 1000 with a maximum age of 100, isStale(%s) is %s", (fetchedAt, expected) => {
  expect(isStale(fetchedAt, 100, 1000)).toBe(expected);
});
