import fc from "fast-check";
import { buildRun, buildSeries } from "../../../tests/support/buildClimate";
import { computeWeekNormal, getIsoWeek, getIsoWeekRange, getWeekNormalRange } from "./isoWeeks";

test.each([
  ["2027-01-01", { weekYear: 2026, week: 53 }],
  ["2027-01-09", { weekYear: 2027, week: 1 }],
])("%s is in week %j", (date, expectedWeek) => {
  expect(getIsoWeek(date)).toEqual(expectedWeek);
});

test("both ends of a week's range are in that week", () => {
  fc.assert(
    fc.property(fc.integer({ min: 1940, max: 2100 }), fc.integer({ min: 1, max: 52 }), (weekYear, week) => {
      const { startDate, endDate } = getIsoWeekRange({ weekYear, week });

      expect([getIsoWeek(startDate), getIsoWeek(endDate)]).toEqual([
        { weekYear, week },
        { weekYear, week },
      ]);
    }),
  );
});

test("the week-years 1991 to 2020 reach beyond the calendar years", () => {
  expect(getWeekNormalRange()).toEqual({ startDate: "1990-12-31", endDate: "2021-01-03" });
});

test("week 53 uses 28 December to 3 January of a year with 52 weeks too", () => {
  const days = buildRun("2001-12-28", "2002-01-03", { tMax: 30 });

  expect(
    computeWeekNormal(buildSeries({ endDate: "2021-01-03", everyDay: { tMax: 0 }, days }), 53).tMax,
  ).toBe(1);
});

test("the chance of a wet day is the share of days with at least 1 mm", () => {
  const days = buildRun("1991-01-01", "1996-12-31", { precipMm: 1 });

  expect(computeWeekNormal(buildSeries({ everyDay: { precipMm: 0.9 }, days }), 27).wetDayPercent).toBe(20);
});

test("the usual range leaves out the rarest tenth at each end", () => {
  const days = {
    ...buildRun("1991-01-01", "1992-12-31", { tMax: 45 }),
    ...buildRun("1993-01-01", "2000-12-31", { tMax: 30 }),
  };

  expect(computeWeekNormal(buildSeries({ everyDay: { tMax: 20 }, days }), 27).tMaxRange).toEqual({
    low: 20,
    high: 30,
  });
});
