import { buildForecast } from "../../../tests/support/buildForecast";
import { getDaySkyState, getSkyState } from "./skyState";

function computeDayState(getHour, dailyCode = 0) {
  const forecast = buildForecast({ getHour, getDay: () => ({ weatherCode: dailyCode }) });
  return getDaySkyState(forecast, forecast.days[1]);
}

test.each([
  [0, "clear"],
  [48, "fog"],
  [67, "freezingRain"],
  [82, "heavyRain"],
  [86, "snow"],
  [42, null],
  [null, null],
])("weather code %s is %s", (weatherCode, expectedState) => {
  expect(getSkyState({ weatherCode, precipMm: 1 })).toBe(expectedState);
});

test("a thunderstorm code without precipitation is partly cloudy", () => {
  expect(getSkyState({ weatherCode: 95, precipMm: 0 })).toBe("partlyCloudy");
});

describe("getDaySkyState", () => {
  test("ignores brief fog at dawn, although the daily code reports it", () => {
    expect(computeDayState((hour) => ({ weatherCode: hour === 5 || hour === 6 ? 45 : 0 }), 45)).toBe("clear");
  });

  test("reports fog that lasts for most of the daylight", () => {
    expect(computeDayState((hour) => ({ weatherCode: hour < 15 ? 45 : 0 }))).toBe("fog");
  });

  test.each([
    [0.9, "clear"],
    [1, "rain"],
  ])("with one wet hour of %d mm is %s", (precipMm, expectedState) => {
    expect(computeDayState((hour) => (hour === 12 ? { weatherCode: 61, precipMm } : {}))).toBe(expectedState);
  });

  test("reports three hours of light drizzle", () => {
    expect(computeDayState((hour) => (hour < 3 ? { weatherCode: 51, precipMm: 0.1 } : {}))).toBe("drizzle");
  });

  test("uses the daily code when the hours have none", () => {
    expect(computeDayState(() => ({ weatherCode: null }), 3)).toBe("overcast");
  });
});
