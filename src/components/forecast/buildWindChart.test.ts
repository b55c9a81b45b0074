import { listFourDayHours } from "@/domain/forecast";
import { buildForecast } from "../../../tests/support/buildForecast";
import { buildLocalization } from "../../../tests/support/localization";
import { buildWindChart } from "./buildWindChart";

const NOW = Date.parse("2027-01-09T14:20+01:00");

function buildChart(getHour, units) {
  const forecast = buildForecast({ getHour });
  const series = { hours: listFourDayHours(forecast, NOW), now: NOW, timezone: forecast.timezone };
  return buildWindChart(series, buildLocalization(units));
}

test("the summary leaves out yesterday's gale", () => {
  const chart = buildChart((_, date) =>
    date === "2027-01-08" ? { windKmh: 70, gustKmh: 110 } : { windKmh: 10, gustKmh: 15 },
  );
  expect(chart.summary).toMatch(/reaches 10 kilometres per hour, with gusts of up to 15 kilometres per hour/);
});

test("speeds are plotted in the user's unit", () => {
  const chart = buildChart(() => ({ windKmh: 36, gustKmh: 72 }), { windUnit: "ms" });
  expect(chart.series.map(({ values }) => values[0])).toEqual([10, 20]);
});

test("each of the four days is labelled at its noon", () => {
  expect(buildChart().xTicks).toEqual([
    { index: 12, label: "Fri" },
    { index: 36, label: "Sat" },
    { index: 60, label: "Sun" },
    { index: 84, label: "Mon" },
  ]);
});
