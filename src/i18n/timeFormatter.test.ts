import { HOUR_MS, MINUTE_MS } from "@/utils";
import { buildLocalization } from "../../tests/support/localization";

const { display, spoken } = buildLocalization();

test("a date keeps its weekday on a device west of UTC", () => {
  expect(display.formatDate("2027-01-09", "weekday")).toBe("Saturday");
});

test.each([
  ["es", "sábado, 9 de enero"],
  ["fr", "samedi 9 janvier"],
  ["de", "Samstag, 9. Januar"],
  ["pt", "sábado, 9 de janeiro"],
  ["it", "sabato 9 gennaio"],
])("a date in %s reads %s", (language, expected) => {
  expect(buildLocalization({ language }).display.formatDate("2027-01-09", "weekdayDayMonth")).toBe(expected);
});

test("French writes the first day of a month as an ordinal", () => {
  expect(buildLocalization({ language: "fr" }).display.formatDate("1953-02-01", "date")).toBe(
    "1er février 1953",
  );
});

test("English in the United States puts the month first", () => {
  expect(buildLocalization({}, { regionCode: "US" }).display.formatDate("1953-01-31", "date")).toBe(
    "January 31, 1953",
  );
});

test("an abbreviated date is spoken in full", () => {
  expect(spoken.formatDate("2027-01-09", "dayMonthShort")).toBe("9 January");
});

test("a time after a DST change is shown on the place's wall clock", () => {
  expect(display.formatTime(Date.parse("2027-03-29T11:00Z"), "Europe/Madrid")).toBe("13:00");
});

test("a device with a 12-hour clock gets AM and PM", () => {
  const { formatTime } = buildLocalization({}, { uses24HourClock: false }).display;

  expect(formatTime(Date.parse("2027-01-09T13:20Z"), "Europe/Madrid")).toBe("2:20\u00a0PM");
});

test.each([
  ["2027-01-09T05:00Z", "06:00"],
  ["2027-01-08T22:00Z", "yesterday 23:00"],
  ["2027-01-05T22:00Z", "5 Jan 23:00"],
])("on 9 January in Madrid, %s is described as %s", (isoTime, expected) => {
  expect(
    display.formatDayAndTime(Date.parse(isoTime), Date.parse("2027-01-09T06:00Z"), "Europe/Madrid"),
  ).toBe(expected);
});

test("a duration is spoken in hours and minutes", () => {
  expect(spoken.formatDuration(HOUR_MS + 46 * MINUTE_MS)).toBe("1 hour 46 minutes");
});

test.each([
  [0.5, "just now"],
  [20, "20 minutes ago"],
  [190, "3 hours ago"],
  [3000, "2 days ago"],
])("an age of %d minutes is spoken as %s", (minuteCount, expected) => {
  expect(spoken.formatAge(minuteCount * MINUTE_MS)).toBe(expected);
});
