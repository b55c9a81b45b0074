import { buildForecast } from "../../../tests/support/buildForecast";
import { computeClothingAdvice } from "./advice";
import { listUpcomingPeriods } from "./periods";

function parseTime(time) {
  return Date.parse(`2027-01-09T${time}+01:00`);
}

function computeAdvice(time, periodName, getHour, comfortOffsetC = 0) {
  const forecast = buildForecast({ getHour });
  const period = listUpcomingPeriods(parseTime(time), forecast.timezone).find(
    ({ name }) => name === periodName,
  );
  return computeClothingAdvice(forecast, period, comfortOffsetC);
}

describe("outfit", () => {
  test("is for the coldest hour of the next three", () => {
    expect(computeAdvice("14:00", "now", (hour) => ({ feelsLikeC: hour === 16 ? 10 : 20 })).band).toBe(
      "cool",
    );
  });

  test("ignores a cold hour after the next three", () => {
    expect(computeAdvice("14:00", "now", (hour) => ({ feelsLikeC: hour === 17 ? 10 : 20 })).band).toBe(
      "warm",
    );
  });

  test("ignores a cold hour of the period that has passed", () => {
    expect(computeAdvice("07:30", "morning", (hour) => ({ feelsLikeC: hour === 6 ? 2 : 8 })).band).toBe(
      "cool",
    );
  });

  test("for now starts from the current conditions, not from the start of the hour", () => {
    const forecast = buildForecast({ getHour: (hour) => ({ feelsLikeC: hour === 7 ? 3 : 8 }) });
    forecast.current = { time: parseTime("07:45"), feelsLikeC: 6 };
    const [nowPeriod] = listUpcomingPeriods(parseTime("07:50"), forecast.timezone);

    expect(computeClothingAdvice(forecast, nowPeriod, 0).feelsLike).toEqual({ minC: 6, maxC: 8 });
  });

  test("treats 0 °C as a temperature", () => {
    expect(computeAdvice("14:00", "now", () => ({ feelsLikeC: 0 })).band).toBe("cold");
  });

  test("is null without any feels-like temperature", () => {
    expect(computeAdvice("14:00", "now", () => ({ feelsLikeC: null }))).toBeNull();
  });
});

describe("later change", () => {
  test.each([
    [14.9, undefined],
    [15, "rising"],
    [5, "falling"],
  ])("from 10 °C now to %d °C in the evening is %s", (eveningC, expectedDirection) => {
    const advice = computeAdvice("07:00", "now", (hour) => ({ feelsLikeC: hour === 20 ? eveningC : 10 }));
    expect(advice.laterChange?.direction).toBe(expectedDirection);
  });

  test("is left out late at night", () => {
    const advice = computeAdvice("00:10", "now", (hour) => ({ feelsLikeC: hour === 15 ? 20 : 10 }));
    expect(advice.laterChange).toBeNull();
  });
});

describe("rain gear", () => {
  test.each([
    [{ precipProb: 39 }, undefined],
    [{ precipProb: 40 }, "umbrella"],
    [{ precipProb: 0, precipMm: 0.9 }, undefined],
    [{ precipProb: 0, precipMm: 1 }, "umbrella"],
    [{ precipProb: null, precipMm: 1 }, "umbrella"],
    [{ precipProb: 80, gustKmh: 49 }, "umbrella"],
    [{ precipProb: 80, gustKmh: 50 }, "raincoat"],
    [{ precipProb: 80, weatherCode: 73 }, "boots"],
    [{ precipProb: 45, weatherCode: 3, tempC: -5 }, "boots"],
    [{ precipProb: 45, weatherCode: 3, tempC: 1 }, "umbrella"],
  ])("for %j is %s", (conditions, expectedGear) => {
    expect(computeAdvice("14:00", "now", () => conditions).rain?.gear).toBe(expectedGear);
  });

  test("stays an umbrella when only the dry hours have gusts", () => {
    const advice = computeAdvice("14:00", "now", (hour) =>
      hour === 15 ? { precipProb: 80 } : { gustKmh: 70 },
    );
    expect(advice.garments).toContain("umbrella");
  });

  test("for now counts the current gust, which the wind tile shows", () => {
    const forecast = buildForecast({ getHour: () => ({ precipProb: 80, gustKmh: 45 }) });
    forecast.current = { time: parseTime("14:15"), gustKmh: 56 };
    const [nowPeriod] = listUpcomingPeriods(parseTime("14:20"), forecast.timezone);

    expect(computeClothingAdvice(forecast, nowPeriod, 0).rain).toMatchObject({
      gear: "raincoat",
      maxGustKmh: 56,
    });
  });

  test("for now includes rain later today", () => {
    const advice = computeAdvice("09:00", "now", (hour) => ({
      precipProb: hour === 20 || hour === 21 ? 70 : 0,
    }));
    expect(advice.rain.wetRanges).toEqual([{ start: parseTime("20:00"), end: parseTime("22:00") }]);
  });

  test("for now looks past midnight late in the evening", () => {
    expect(computeAdvice("23:00", "now", (hour) => ({ precipProb: hour === 1 ? 70 : 0 })).rain.gear).toBe(
      "umbrella",
    );
  });

  test.each([
    ["00:10", 2, "umbrella"],
    ["00:10", 20, null],
    ["03:59", 20, null],
    ["04:00", 20, "umbrella"],
  ])("at %s for rain at %d:00 is %s", (time, wetHour, expectedGear) => {
    const advice = computeAdvice(time, "now", (hour) => ({ precipProb: hour === wetHour ? 70 : 0 }));
    expect(advice.rain.gear).toBe(expectedGear);
  });

  test("for the afternoon ignores rain in the evening", () => {
    expect(
      computeAdvice("09:00", "afternoon", (hour) => ({ precipProb: hour >= 18 ? 70 : 0 })).rain,
    ).toBeNull();
  });
});

describe("notes", () => {
  test.each([
    [{ uvIndex: 2.4 }, []],
    [{ uvIndex: 2.5 }, ["uv"]],
    [{ feelsLikeC: -9.9 }, []],
    [{ feelsLikeC: -10 }, ["hardFrost"]],
    [{ feelsLikeC: 34.9 }, []],
    [{ feelsLikeC: 35 }, ["extremeHeat"]],
    [{ weatherCode: 95, precipMm: 3 }, ["thunderstorm"]],
  ])("for %j are %j", (conditions, expectedNotes) => {
    expect(computeAdvice("14:00", "now", () => conditions).notes).toEqual(expectedNotes);
  });

  test("warn of extreme heat whatever the comfort offset", () => {
    expect(computeAdvice("14:00", "now", () => ({ feelsLikeC: 35 }), 4).notes).toEqual(["extremeHeat"]);
  });
});
