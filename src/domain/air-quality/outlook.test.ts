import { buildAirHours } from "../../../tests/support/buildAirQuality";
import { buildAirOutlook, summarizeAirHistory } from "./outlook";

const SEVILLA = { lat: 37.38, lon: -5.97, elevationM: null, timezone: "Europe/Madrid" };
const MIDNIGHT = "2027-01-09T00:00+01:00";
const NOW = Date.parse("2027-01-09T14:20+01:00");

function buildConstantDays(dailyValues: (number | null)[], startTime = MIDNIGHT) {
  return buildAirHours(
    startTime,
    dailyValues.flatMap((europeanIndex) => Array(24).fill({ europeanIndex })),
  );
}

function summarizePeaks(peaks: (number | null)[]) {
  const days = peaks.map((peakAqi, index) => ({ date: `2027-01-0${index + 1}`, peakAqi }));
  return summarizeAirHistory(days, "europeanIndex");
}

test.each([
  [[30, 45, 65, 62], { direction: "worse", date: "2027-01-11" }],
  [[45, 50, 30, 10], { direction: "better", date: "2027-01-11" }],
  [[45, 30, 30, 70], { direction: "worse", date: "2027-01-12" }],
  [[22, 38, 25, 40], null],
])("daily peaks of %j give the change %j", (dailyValues, change) => {
  expect(buildAirOutlook(buildConstantDays(dailyValues), SEVILLA, NOW).change).toEqual(change);
});

test("today's peak leaves out the hours that have passed", () => {
  const hours = buildAirHours("2027-01-09T13:00+01:00", [
    { europeanIndex: 90 },
    { europeanIndex: 35 },
    { europeanIndex: 30 },
  ]);
  expect(buildAirOutlook(hours, SEVILLA, NOW).days[0].aqi).toBe(35);
});

test("a day without values is left out", () => {
  const { days } = buildAirOutlook(buildConstantDays([30, 30, 30, null]), SEVILLA, NOW);
  expect(days.map(({ date }) => date)).toEqual(["2027-01-09", "2027-01-10", "2027-01-11"]);
});

test("four days across the start of DST have 95 hours", () => {
  const hours = buildConstantDays([30, 30, 30, 30], "2027-03-27T00:00+01:00");
  expect(buildAirOutlook(hours, SEVILLA, Date.parse("2027-03-27T12:00Z")).hours).toHaveLength(95);
});

test("the history names its most frequent category and its worst day", () => {
  expect(summarizePeaks([25, 70, null, 35])).toMatchObject({
    usualCategory: "fair",
    worstDay: { date: "2027-01-02", aqi: 70 },
  });
});

test("a category of only half of the days has no majority", () => {
  expect(summarizePeaks([25, 35, 50, 70])?.hasMajority).toBe(false);
});

test("of two equally frequent categories, the worse one is the usual one", () => {
  expect(summarizePeaks([25, 70])?.usualCategory).toBe("poor");
});

test("the history counts the days of each category, cleanest first", () => {
  expect(summarizePeaks([70, 25, 35])?.bands).toMatchObject([
    { rating: { category: "fair" }, dayCount: 2 },
    { rating: { category: "poor" }, dayCount: 1 },
  ]);
});
