import { getHistoryDay } from "@/domain/climate";
import { parseDailySeries } from "./dailyHistory";

function buildBody(daily) {
  return { latitude: 37.4, longitude: -6, utc_offset_seconds: 3600, timezone: "Etc/GMT-1", daily };
}

test("sunshine becomes hours and soil moisture a percentage", () => {
  const body = buildBody({
    time: ["2026-03-01"],
    sunshine_duration: [27_000],
    soil_moisture_0_to_7cm_mean: [0.284],
  });

  const series = parseDailySeries(body, ["sunshineHours", "soilMoisturePercent"]);

  expect(getHistoryDay(series, "2026-03-01")).toMatchObject({
    sunshineHours: 7.5,
    soilMoisturePercent: 28.4,
  });
});

test("a variable that the response lacks is null", () => {
  const series = parseDailySeries(buildBody({ time: ["2026-01-01"], temperature_2m_max: [12] }), [
    "tMax",
    "sunshineHours",
  ]);

  expect(series.columns).toEqual({ tMax: [12], sunshineHours: [null] });
});

test("a response that skips a date is refused, because its values would shift", () => {
  const body = buildBody({ time: ["2026-01-01", "2026-01-03"], temperature_2m_max: [12, 13] });

  expect(() => parseDailySeries(body, ["tMax"])).toThrow("daily.time must hold consecutive dates");
});
