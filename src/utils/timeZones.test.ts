import { assert, constantFrom, integer, property } from "fast-check";
import { addDays, HOUR_MS } from "./dates";
import { getLocalDate, getLocalInstant, resolveTimeZone } from "./timeZones";

test("local midnight lies on its own date in every kind of zone", () => {
  const timezones = constantFrom(
    "Europe/Madrid",
    "Asia/Kathmandu",
    "Pacific/Kiritimati",
    "America/Santiago",
    "Etc/GMT+12",
  );
  assert(
    property(timezones, integer({ min: 0, max: 730 }), (timezone, dayOffset) => {
      const date = addDays("2027-01-01", dayOffset);
      return getLocalDate(getLocalInstant(date, 0, timezone), timezone) === date;
    }),
  );
});

test.each([
  ["2027-03-28", 23],
  ["2027-10-31", 25],
])("%s has %d hours in Madrid", (date, expectedHourCount) => {
  const durationMs = getLocalInstant(date, 24, "Europe/Madrid") - getLocalInstant(date, 0, "Europe/Madrid");

  expect(durationMs / HOUR_MS).toBe(expectedHourCount);
});

test("a missing time zone at 139° east resolves to UTC+9", () => {
  expect(resolveTimeZone(undefined, 139)).toBe("Etc/GMT-9");
});
