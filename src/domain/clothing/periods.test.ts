import { getFeedbackPeriodId, listDayParts, listUpcomingPeriods } from "./periods";

const TIMEZONE = "Europe/Madrid";

function parseTime(time) {
  return Date.parse(`2027-01-09T${time}+01:00`);
}

test.each([
  ["02:00", ["now", "morning", "afternoon", "evening", "tomorrow"]],
  ["14:00", ["now", "afternoon", "evening", "tomorrow"]],
  ["14:20", ["now", "evening", "tomorrow"]],
  ["22:00", ["now", "tomorrow"]],
])("at %s the periods are %j", (time, expectedNames) => {
  expect(listUpcomingPeriods(parseTime(time), TIMEZONE).map(({ name }) => name)).toEqual(expectedNames);
});

test("a part of the day that has begun keeps only its remaining time", () => {
  expect(listUpcomingPeriods(parseTime("07:30"), TIMEZONE)[1]).toEqual({
    name: "morning",
    start: parseTime("07:30"),
    end: parseTime("12:00"),
  });
});

test("the morning starts at 06:00 on the wall clock on the day that DST begins", () => {
  expect(listDayParts("2027-03-28", TIMEZONE)[0].start).toBe(Date.parse("2027-03-28T06:00+02:00"));
});

test.each([
  ["12:00", "17:59", true],
  ["17:59", "18:00", false],
  ["05:59", "06:00", false],
])("votes at %s and %s share a period: %s", (firstTime, secondTime, isShared) => {
  const [firstId, secondId] = [firstTime, secondTime].map((time) =>
    getFeedbackPeriodId(parseTime(time), TIMEZONE),
  );
  expect(firstId === secondId).toBe(isShared);
});
