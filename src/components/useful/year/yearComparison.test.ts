import { compareYearWithNormal } from "@/domain/climate";
import { listDates } from "@/utils";
import { buildHistoryDay, buildNormals } from "../../../../tests/support/buildClimate";
import { buildLocalization } from "../../../../tests/support/localization";
import { buildAccumulatedRainChart } from "./buildYearCharts";
import { describeRainDifference } from "./describeRainDifference";

test.each([
  [12.4, 15.6, "mm", "4 millimetres drier than normal"],
  [20.4, 19.6, "mm", "A normal amount of rain"],
  [254, 127, "in", "5 inches wetter than normal"],
])(
  "%d mm against %d mm is the difference of the totals displayed in %s",
  (totalMm, normalMm, rainUnit, expectedText) => {
    const comparison = { year: 2027, precipMm: [totalMm], normalPrecipMm: [normalMm, 600] };

    expect(describeRainDifference("title", comparison, buildLocalization({ rainUnit })).spoken).toBe(
      expectedText,
    );
  },
);

test("a year without rain values is not called dry", () => {
  const comparison = { year: 2027, precipMm: [null], normalPrecipMm: [2] };

  expect(describeRainDifference("title", comparison, buildLocalization())).toBeNull();
});

test("a running year stops on its last day while the normal continues to the end of that month", () => {
  const days = listDates("2027-01-01", "2027-02-10").map((date) => buildHistoryDay(date, { precipMm: 1 }));
  const comparison = compareYearWithNormal(days, buildNormals({ precipMm: 2 }));

  const [normal, year] = buildAccumulatedRainChart(comparison, buildLocalization()).series;

  expect(year.values.slice(40, 42)).toEqual([41, null]);
  expect(normal.values.at(-1)).toBe(2 * 59);
});

test("the readout of a day that is still to come gives only its normal", () => {
  const days = [buildHistoryDay("2027-01-01", { precipMm: 1 })];
  const comparison = compareYearWithNormal(days, buildNormals({ precipMm: 2 }));

  const readout = buildAccumulatedRainChart(comparison, buildLocalization()).describePoint(14);

  expect(readout.spoken).toBe("15 January: normally 30 millimetres");
});
