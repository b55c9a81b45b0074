import { buildForecast } from "../../../tests/support/buildForecast";
import { findToday, listDayOutlooks } from "./dayOutlook";

const NOW = Date.parse("2027-01-09T14:20+01:00");

test.each([
  [18.6, { tMax: 18.6, tMin: 12 }],
  [11.4, { tMax: 18, tMin: 11.4 }],
  [15, { tMax: 18, tMin: 12 }],
])("a current temperature of %d makes a day of 12 to 18 %j", (tempC, expectedRange) => {
  const forecast = buildForecast({ getHour: () => ({ tempC }), getDay: () => ({ tMax: 18, tMin: 12 }) });
  expect(findToday(forecast, NOW)).toMatchObject(expectedRange);
});

test("the current temperature does not replace a missing high", () => {
  expect(findToday(buildForecast({ getDay: () => ({ tMax: null }) }), NOW).tMax).toBeNull();
});

test("only today's row is widened to the current temperature", () => {
  const forecast = buildForecast({ getHour: () => ({ tempC: 19 }), getDay: () => ({ tMax: 18 }) });
  expect(listDayOutlooks(forecast, NOW).slice(0, 2)).toMatchObject([
    { leadDays: 0, tMax: 19 },
    { leadDays: 1, tMax: 18 },
  ]);
});

test("a day of polar night has no daylight", () => {
  const forecast = buildForecast({ getDay: (date) => (date === "2027-01-09" ? { daylightSeconds: 0 } : {}) });
  expect(listDayOutlooks(forecast, NOW).slice(0, 2)).toMatchObject([
    { hasDaylight: false },
    { hasDaylight: true },
  ]);
});

test("today's row leaves out rain that has passed", () => {
  const forecast = buildForecast({
    getHour: (hour) => (hour < 5 ? { weatherCode: 63, precipMm: 2, precipProb: 90 } : { precipProb: 10 }),
    getDay: () => ({ precipMm: 10, precipProb: 90 }),
  });
  expect(listDayOutlooks(forecast, NOW).slice(0, 2)).toMatchObject([
    { skyState: "clear", precipMm: 0, precipProb: 10 },
    { skyState: "rain", precipMm: 10, precipProb: 90 },
  ]);
});

test("today has no daylight left at 23:30", () => {
  const [today] = listDayOutlooks(buildForecast(), Date.parse("2027-01-09T23:30+01:00"));
  expect(today.hasDaylight).toBe(false);
});
