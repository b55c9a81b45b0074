import { buildForecast } from "../../../tests/support/buildForecast";
import { findHour, listRemainingHoursOfDay, listUpcomingDays } from "./selectors";

test("an instant belongs to the hour that started before it, in a half-hour zone too", () => {
  const forecast = buildForecast({ timezone: "Asia/Kolkata" });
  expect(findHour(forecast, Date.parse("2027-01-09T14:59+05:30")).time).toBe(
    Date.parse("2027-01-09T14:00+05:30"),
  );
});

test("the remaining hours of the day include the current one", () => {
  const forecast = buildForecast({ getHour: (hour) => ({ tempC: hour }) });
  const hours = listRemainingHoursOfDay(forecast, Date.parse("2027-01-09T21:40+01:00"));
  expect(hours.map(({ tempC }) => tempC)).toEqual([21, 22, 23]);
});

test("upcoming days start at the place's date, not the UTC date", () => {
  const forecast = buildForecast({ timezone: "Asia/Tokyo" });
  expect(listUpcomingDays(forecast, Date.parse("2027-01-09T16:00Z"))[0].date).toBe("2027-01-10");
});

test("upcoming days leave out a day whose values are all null", () => {
  const emptyDay = { tMax: null, tMin: null, precipMm: null, weatherCode: null };
  const forecast = buildForecast({
    startDate: "2027-01-09",
    dayCount: 2,
    getDay: (date) => (date === "2027-01-10" ? emptyDay : {}),
  });
  expect(listUpcomingDays(forecast, Date.parse("2027-01-09T12:00Z")).map(({ date }) => date)).toEqual([
    "2027-01-09",
  ]);
});
