import { getPresentWeather } from "@/domain/forecast";
import { buildForecast } from "../../../tests/support/buildForecast";
import { buildLocalization } from "../../../tests/support/localization";
import { buildRainChart, buildTemperatureChart } from "./buildDailyCharts";
import { buildHourlyChart } from "./buildHourlyChart";
import { describeComparisonPreview, describeTimeDifference } from "./describeDifference";

const NOW = Date.parse("2027-01-09T13:20:00Z");

function buildPlace(name, options) {
  const forecast = buildForecast(options);
  return { name, forecast, weather: getPresentWeather(forecast, NOW) };
}

test.each([
  { firstC: 17, secondC: 8, tempUnit: "C", expected: "9° warmer than Paris" },
  { firstC: 10, secondC: 15, tempUnit: "F", expected: "9° colder than Paris" },
  { firstC: 10.6, secondC: 10.4, tempUnit: "C", expected: "1° warmer than Paris" },
  { firstC: 0.4, secondC: -0.4, tempUnit: "C", expected: "As warm as Paris" },
  { firstC: 10, secondC: null, tempUnit: "C", expected: undefined },
])(
  "$firstC against $secondC °C, shown in °$tempUnit, reads: $expected",
  ({ firstC, secondC, tempUnit, expected }) => {
    const places = [
      buildPlace("Sevilla", { getHour: () => ({ tempC: firstC }) }),
      buildPlace("Paris", { getHour: () => ({ tempC: secondC }) }),
    ];

    expect(describeComparisonPreview(places, buildLocalization({ tempUnit }))?.text).toBe(expected);
  },
);

test.each(["Asia/Tokyo", "Asia/Kathmandu", "America/Los_Angeles"])(
  "the hourly chart aligns %s by local hour",
  (timezone) => {
    const getHour = (localHour) => ({ tempC: localHour });
    const places = [buildPlace("Sevilla", { getHour }), buildPlace("Other", { timezone, getHour })];

    const chart = buildHourlyChart(places, "tempC", { today: "2027-01-09", now: NOW }, buildLocalization());

    expect(chart.describePoint(15).text).toBe("Sat 15:00\nSevilla: 15°\nOther: 15°");
  },
);

test("the hour that a DST change skips is a gap, and the later hours stay aligned", () => {
  const options = { startDate: "2027-03-27", getHour: (localHour) => ({ tempC: localHour }) };
  const places = [buildPlace("Madrid", options), buildPlace("Tokyo", { ...options, timezone: "Asia/Tokyo" })];

  const { series } = buildHourlyChart(
    places,
    "tempC",
    { today: "2027-03-28", now: Date.parse("2027-03-28T10:00:00Z") },
    buildLocalization(),
  );

  expect(series.map(({ values }) => values.slice(1, 4))).toEqual([
    [1, null, 3],
    [1, 2, 3],
  ]);
});

test.each([
  ["Asia/Kathmandu", /^Other is 4 hours 45 minutes ahead/],
  ["America/New_York", /^Sevilla is 6 hours ahead/],
])("the note for %s names the place whose clock is ahead", (timezone, expected) => {
  const places = [buildPlace("Sevilla"), buildPlace("Other", { timezone })];

  expect(describeTimeDifference(places, NOW, buildLocalization()).spoken).toMatch(expected);
});

test("two zones with the same offset need no note", () => {
  const places = [buildPlace("Sevilla"), buildPlace("Paris", { timezone: "Europe/Paris" })];

  expect(describeTimeDifference(places, NOW, buildLocalization())).toBeNull();
});

test("the second place is dotted or hollow in every chart", () => {
  const places = [buildPlace("Sevilla"), buildPlace("Paris")];
  const localization = buildLocalization();
  const charts = [
    buildHourlyChart(places, "tempC", { today: "2027-01-09", now: NOW }, localization),
    buildTemperatureChart(places, "2027-01-09", localization).chart,
    buildRainChart(places, "2027-01-09", localization).chart,
  ];

  for (const { series } of charts) {
    const labelledSeries = series.filter(({ label }) => label);
    expect(labelledSeries.map((entry) => (entry.kind === "bars" ? entry.isHollow : entry.isDashed))).toEqual([
      false,
      true,
    ]);
  }
});

test("the rain totals count only the coming days that both places have", () => {
  const places = [
    buildPlace("Sevilla", { dayCount: 9, getDay: () => ({ precipMm: 1 }) }),
    buildPlace("Paris", { dayCount: 9, getDay: (date) => ({ precipMm: date > "2027-01-12" ? null : 2 }) }),
  ];

  const { outlook } = buildRainChart(places, "2027-01-09", buildLocalization());

  expect(outlook.spoken).toBe("The week ahead brings 3 millimetres to Sevilla and 6 millimetres to Paris.");
});

test("a Fahrenheit axis labels its ticks without converting them twice", () => {
  const chart = buildHourlyChart(
    [buildPlace("Sevilla"), buildPlace("Paris")],
    "tempC",
    { today: "2027-01-09", now: NOW },
    buildLocalization({ tempUnit: "F" }),
  );

  expect(chart.formatYTick(50)).toBe("50°");
});
