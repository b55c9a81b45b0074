import { addDays } from "@/utils";
import { buildForecast } from "../../../tests/support/buildForecast";
import { findCurrentSunCycle, getSunCycle } from "./sunCycle";

describe("getSunCycle", () => {
  test("reads sunrise and sunset at the same midnight as polar night", () => {
    const midnight = Date.parse("2027-01-09T00:00+01:00");
    expect(getSunCycle({ sunrise: midnight, sunset: midnight })).toMatchObject({
      kind: "polarNight",
      daylightMs: 0,
    });
  });

  test("reads a sunset 24 hours after sunrise as midnight sun", () => {
    const day = {
      sunrise: Date.parse("2027-06-21T00:00+02:00"),
      sunset: Date.parse("2027-06-22T00:00+02:00"),
    };
    expect(getSunCycle(day)).toMatchObject({ kind: "midnightSun", daylightMs: 24 * 3_600_000 });
  });

  test("gives 08:38 to 18:24 a length of 9 h 46 min whatever the seconds", () => {
    const day = { sunrise: Date.parse("2027-01-09T08:38:55Z"), sunset: Date.parse("2027-01-09T18:24:05Z") };
    expect(getSunCycle(day).daylightMs).toBe((9 * 60 + 46) * 60_000);
  });
});

describe("findCurrentSunCycle", () => {
  test("moves to tomorrow's sunrise after sunset", () => {
    const cycle = findCurrentSunCycle(buildForecast(), Date.parse("2027-01-09T18:00+01:00"));
    expect(cycle.sunrise).toBe(Date.parse("2027-01-10T08:00+01:00"));
  });

  test("keeps yesterday's cycle until a sunset after midnight", () => {
    const forecast = buildForecast({
      startDate: "2027-06-20",
      timezone: "Atlantic/Reykjavik",
      getDay: (date) => ({
        sunrise: Date.parse(`${date}T02:55Z`),
        sunset: Date.parse(`${addDays(date, 1)}T00:04Z`),
      }),
    });
    expect(findCurrentSunCycle(forecast, Date.parse("2027-06-22T00:02Z")).sunset).toBe(
      Date.parse("2027-06-22T00:04Z"),
    );
  });
});
