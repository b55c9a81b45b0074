import { buildForecast } from "../../../tests/support/buildForecast";
import { summarizeTodayPrecipitation } from "./todayPrecipitation";

const NOW = Date.parse("2027-01-09T14:20+01:00");

function summarizeRain(amountsByHourMm) {
  const forecast = buildForecast({ getHour: (hour) => ({ precipMm: amountsByHourMm[hour] ?? 0 }) });
  return summarizeTodayPrecipitation(forecast, NOW);
}

test("the remaining amount starts with the current hour", () => {
  expect(summarizeRain({ 13: 4, 14: 2, 23: 1 })).toMatchObject({ totalAmount: 7, remainingAmount: 3 });
});

test("the peak is the wettest hour of the day", () => {
  expect(summarizeRain({ 9: 1, 19: 3 }).peakTime).toBe(Date.parse("2027-01-09T19:00+01:00"));
});

test.each([9, 14])("at 14:20, a wettest hour of %d:00 leaves no peak ahead", (wettestHour) => {
  expect(summarizeRain({ [wettestHour]: 3, 19: 1 }).peakTime).toBeNull();
});

test("a day of snow is measured as snowfall", () => {
  const forecast = buildForecast({
    getHour: (hour) => (hour === 9 || hour === 19 ? { weatherCode: 73, precipMm: 5 } : {}),
    getDay: () => ({ snowfallCm: 7 }),
  });

  expect(summarizeTodayPrecipitation(forecast, NOW)).toMatchObject({
    kind: "snow",
    totalAmount: 7,
    remainingAmount: 3.5,
  });
});

test("a missing hour makes the amounts missing, not 0", () => {
  const forecast = buildForecast({ getHour: (hour) => ({ precipMm: hour === 19 ? null : 0 }) });

  expect(summarizeTodayPrecipitation(forecast, NOW)).toMatchObject({
    totalAmount: null,
    remainingAmount: null,
  });
});
