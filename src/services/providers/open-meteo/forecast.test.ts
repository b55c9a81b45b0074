import { parseForecast } from "./forecast";

function parseBody(overrides) {
  const envelope = { latitude: 40.4, longitude: -3.7, timezone: "Europe/Madrid", utc_offset_seconds: 3600 };
  return parseForecast({ ...envelope, daily: { time: ["2027-03-29"] }, ...overrides }, 0);
}

test("a label after a DST change uses the response's single offset", () => {
  const forecast = parseBody({ utc_offset_seconds: 3600, hourly: { time: ["2027-03-29T12:00"] } });

  expect(forecast.hours[0].time).toBe(Date.parse("2027-03-29T11:00Z"));
});

test("a daily Unix time after DST ends keeps its own date", () => {
  const forecast = parseBody({ utc_offset_seconds: 7200, daily: { time: [1792965600] } });

  expect(forecast.days[0].date).toBe("2026-10-26");
});

test("rain labelled 18:00 belongs to the hour that starts at 17:00", () => {
  const forecast = parseBody({
    hourly: { time: ["2027-03-29T17:00", "2027-03-29T18:00"], precipitation: [0, 2.5] },
  });

  expect(forecast.hours[0].precipMm).toBe(2.5);
});

test("a thunderstorm code stays in the hour of the rain that it is derived from", () => {
  const forecast = parseBody({
    hourly: { time: ["2027-03-29T17:00", "2027-03-29T18:00"], precipitation: [0, 8], weather_code: [2, 95] },
  });

  expect(forecast.hours[0]).toMatchObject({ precipMm: 8, weatherCode: 95 });
});

test("null values stay null", () => {
  const forecast = parseBody({
    daily: { time: ["2027-03-29", "2027-03-30"], temperature_2m_max: [10, null] },
  });

  expect(forecast.days.map((day) => day.tMax)).toEqual([10, null]);
});

test.each([
  [
    "a short column",
    { time: ["2027-03-29"], temperature_2m_max: [] },
    "columns must have the length of time",
  ],
  [
    "text in a numeric column",
    { time: ["2027-03-29"], temperature_2m_max: ["12"] },
    "must be a number or null",
  ],
  ["no days", undefined, "daily.time must not be empty"],
])("a body with %s is rejected", (_, daily, expectedMessage) => {
  expect(() => parseBody({ daily })).toThrow(expectedMessage);
});
