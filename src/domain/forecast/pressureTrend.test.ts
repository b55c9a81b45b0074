import { buildForecast } from "../../../tests/support/buildForecast";
import { computePressureTrend } from "./pressureTrend";

test.each([
  [1014, { direction: "rising", changeHPa: 1 }],
  [1014.1, { direction: "steady", changeHPa: 0.9 }],
  [1017, { direction: "falling", changeHPa: 2 }],
  [null, null],
])("%s hPa at 11:00 and 1015 hPa at 14:00 give %j", (earlierHPa, expectedTrend) => {
  const forecast = buildForecast({ getHour: (hour) => ({ pressureHPa: hour === 11 ? earlierHPa : 1015 }) });
  expect(computePressureTrend(forecast, Date.parse("2027-01-09T14:20+01:00"))).toEqual(expectedTrend);
});
