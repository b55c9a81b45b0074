import { buildForecast } from "../../../tests/support/buildForecast";
import { getPresentWeather, getSceneKindForAltitude } from "./currentConditions";

function parseTime(time) {
  return Date.parse(`2027-01-09T${time}+01:00`);
}

/** Each hour's temperature equals its hour of the day. */
function buildForecastWithCurrent(time, tempC) {
  const forecast = buildForecast({ getHour: (hour) => ({ tempC: hour }) });
  return { ...forecast, current: { ...forecast.hours[0], time, tempC } };
}

describe("getPresentWeather", () => {
  test("uses the provider's current value within an hour of its time", () => {
    expect(
      getPresentWeather(buildForecastWithCurrent(parseTime("14:15"), 30), parseTime("15:14")).tempC,
    ).toBe(30);
  });

  test("advances with the clock when the forecast is from the evening before", () => {
    const forecast = buildForecastWithCurrent(Date.parse("2027-01-08T23:00+01:00"), 30);
    expect(getPresentWeather(forecast, parseTime("07:00")).tempC).toBe(7);
  });

  test("fills a missing current value from the hour", () => {
    expect(
      getPresentWeather(buildForecastWithCurrent(parseTime("14:15"), null), parseTime("14:20")).tempC,
    ).toBe(14);
  });

  test("is night after a sunset within an hour that began in daylight", () => {
    const forecast = buildForecast({ getDay: (date) => ({ sunset: Date.parse(`${date}T17:05+01:00`) }) });
    expect(getPresentWeather(forecast, parseTime("17:50")).isDay).toBe(false);
  });

  test("is null after the last hour", () => {
    expect(
      getPresentWeather(buildForecast({ startDate: "2027-01-08", dayCount: 1 }), parseTime("00:00")),
    ).toBeNull();
  });

  test.each([
    ["17:19", "day"],
    ["17:20", "twilight"],
    ["18:41", "night"],
  ])("at %s, with sunset at 18:00, has the %s scene", (time, expectedKind) => {
    expect(getPresentWeather(buildForecast(), parseTime(time)).sceneKind).toBe(expectedKind);
  });
});

test.each([
  ["clear", 6.1, "day"],
  ["clear", -3, "twilight"],
  ["clear", -6.1, "night"],
  ["rain", 30, "overcast"],
  ["fog", 0, "overcast"],
  ["snow", 30, "snow"],
  ["snow", -30, "night"],
  ["thunderstorm", -30, "thunderstorm"],
])("%s with the Sun at %d° has the %s scene", (skyState, sunAltitudeDeg, expectedKind) => {
  expect(getSceneKindForAltitude(skyState, sunAltitudeDeg)).toBe(expectedKind);
});
