import { buildHistoryDay } from "../../../tests/support/buildClimate";
import { getHistorySkyState } from "./historySkyState";

test.each([
  [{ precipMm: 0.4, cloudCoverPercent: 10, weatherCode: 45 }, "clear"],
  [{ precipMm: 0, cloudCoverPercent: 80 }, "overcast"],
  [{ precipMm: 1 }, "rain"],
  [{ precipMm: 20 }, "heavyRain"],
  [{ precipMm: 3, snowfallCm: 2 }, "snow"],
  [{ precipMm: 1.2, snowfallCm: 0.8, tMax: -4 }, "snow"],
  [{ precipMm: 3, weatherCode: 95 }, "thunderstorm"],
  [{ precipMm: 0 }, null],
])("a day with %j is %s", (values, expectedState) => {
  expect(getHistorySkyState(buildHistoryDay("2026-03-01", values))).toBe(expectedState);
});
