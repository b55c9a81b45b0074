import { summarizeWeek } from "./weekSummary";

/** Builds 16 dry days with a high of 18 °C, with overrides by lead. */
function buildDays(overridesByLead) {
  return Array.from({ length: 16 }, (_, leadDays) => ({
    leadDays,
    tMax: 18,
    precipMm: 0,
    skyState: "clear",
    ...overridesByLead[leadDays],
  }));
}

test("finds the first wet day", () => {
  expect(
    summarizeWeek(buildDays({ 3: { skyState: "snow" }, 5: { skyState: "rain" } })).firstWetDay.leadDays,
  ).toBe(3);
});

test("rain on the eighth day leaves the week dry", () => {
  expect(summarizeWeek(buildDays({ 7: { skyState: "rain" } })).isDry).toBe(true);
});

test("a week with a missing rain amount is not called dry", () => {
  expect(summarizeWeek(buildDays({ 4: { precipMm: null } })).isDry).toBe(false);
});

test.each([
  [21, "rising", 4],
  [15, "falling", 4],
  [20.9, "steady", 0],
])("a high of %d four days after 18 is %s and names lead %d", (tMax, direction, leadDays) => {
  expect(summarizeWeek(buildDays({ 4: { tMax } })).trend).toMatchObject({ direction, day: { leadDays } });
});

test("no days give no claims", () => {
  expect(summarizeWeek([])).toEqual({ firstWetDay: null, wettestDay: null, isDry: false, trend: null });
});
