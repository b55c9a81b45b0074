import fc from "fast-check";
import { addDays } from "@/utils";
import { getTripWeek, listTripWeeks } from "./weeks";

test("on 1 January 2027 the first week is week 53 of 2026", () => {
  expect(listTripWeeks("2027-01-01").slice(0, 2)).toEqual([
    { week: 53, startDate: "2026-12-28", endDate: "2027-01-03" },
    { week: 1, startDate: "2027-01-04", endDate: "2027-01-10" },
  ]);
});

test("a week that has passed takes next year's dates", () => {
  expect(getTripWeek(10, "2027-06-15")).toEqual({ week: 10, startDate: "2028-03-06", endDate: "2028-03-12" });
});

test("without a chosen week the trip is in the current one", () => {
  expect(getTripWeek(null, "2027-01-09").week).toBe(1);
});

test("on any date each of the 53 weeks is offered once, and none is over", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 3650 }), (dayCount) => {
      const today = addDays("2026-01-01", dayCount);

      const upcomingWeeks = listTripWeeks(today).filter(({ endDate }) => endDate >= today);

      expect(new Set(upcomingWeeks.map(({ week }) => week)).size).toBe(53);
    }),
  );
});
