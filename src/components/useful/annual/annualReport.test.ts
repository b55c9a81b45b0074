import { range } from "d3-array";
import { buildAnnualReport } from "@/domain/climate";
import { buildLocalization } from "../../../../tests/support/localization";
import { ANNUAL_METRIC_STYLES } from "./annualMetrics";
import { describeAnnualValue } from "./annualUnits";
import { buildAnnualChart } from "./buildAnnualChart";
import { describeTemperatureChange, describeTrend } from "./describeTrend";

const metric = buildLocalization();
const imperial = buildLocalization({ tempUnit: "F", rainUnit: "in" });

/** `getValue` receives the number of years since `startYear`. */
function buildReport(getValue, startYear = 1940) {
  return buildAnnualReport(range(startYear, 2027).map((year, index) => ({ year, value: getValue(index) })));
}

test("a trend of 0.2 °C per decade is 0.36 °F, without the offset of 32", () => {
  const report = buildReport((index) => 15 + 0.02 * index);

  expect(describeTrend(report, "temperature", imperial)).toEqual({
    text: "0.36° warmer each decade",
    spoken: "0.36 degrees Fahrenheit warmer each decade",
  });
});

test("a slope within two standard errors is no clear trend", () => {
  const report = buildReport((index) => 500 + 0.1 * index + 200 * (index % 2));

  expect(describeTrend(report, "rain", metric).text).toBe("No clear trend");
});

test("a small clear trend keeps two significant digits", () => {
  const report = buildReport((index) => 5 - 0.0042 * index);

  expect(describeTrend(report, "days", metric).text).toBe("Down 0.042 days each decade");
});

test("a place without snow says so instead of naming a trend", () => {
  expect(
    describeTrend(
      buildReport(() => 0),
      "snow",
      metric,
    ).text,
  ).toBe("None since 1940");
});

test("a partial series is described from its own first year", () => {
  const report = buildReport((index) => 15 + 0.04 * index, 1991);

  expect(describeTemperatureChange(report, metric).text).toBe("1.4° warmer since 1991");
});

test("an average of 0.3 days does not read as none", () => {
  expect(describeAnnualValue("days", 0.3, metric).text).toBe("0.3 days");
});

test("temperature bars are differences from normal in the user's unit", () => {
  const report = buildReport((index) => (index === 0 ? 13 : 15));

  const [bars] = buildAnnualChart(report, ANNUAL_METRIC_STYLES.meanTemperature, imperial).series;

  expect(bars.values.slice(0, 2)).toEqual([-3.6, 0]);
});

test("an incomplete year is a gap that the cursor names", () => {
  const report = buildReport((index) => (index === 1 ? null : 500));

  const chart = buildAnnualChart(report, ANNUAL_METRIC_STYLES.rain, metric);

  expect([chart.series[0].values[1], chart.describePoint(1).text]).toEqual([null, "1941: incomplete year"]);
});

test("the warmest and the coldest year are labelled at the ends of their bars", () => {
  const report = buildReport((index) => ({ 8: 13, 82: 17 })[index] ?? 15);

  expect(buildAnnualChart(report, ANNUAL_METRIC_STYLES.meanTemperature, metric).labels).toMatchObject([
    { text: "2022", value: 2, isBelow: false },
    { text: "1948", value: -2, isBelow: true },
  ]);
});

test("the trend line of a count stops at zero", () => {
  const report = buildReport((index) => (index < 10 ? 30 : 0));

  const [, trendLine] = buildAnnualChart(report, ANNUAL_METRIC_STYLES.frostDays, metric).series;

  expect(trendLine.values.at(-1)).toBeNull();
});
