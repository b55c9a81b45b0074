import { range } from "d3-array";
import { buildYearMonth, getMonthIndex, getPeriodRange, type YearComparison } from "@/domain/climate";
import type { Localization } from "@/i18n";
import { colors } from "@/theme";
import type { IsoDate } from "@/types";
import { addDays, countDaysBetween } from "@/utils";
import type { ChartModel, ChartTick, LineSeries } from "../../charts";
import { buildMonthTick, formatTick } from "../chartAxes";

/** A chart without its summary, which repeats the sentences of its card. */
type YearChart = Omit<ChartModel, "summary">;

function getDate({ year }: YearComparison, dayIndex: number): IsoDate {
  return addDays(`${year}-01-01`, dayIndex);
}

/** A running year is drawn to the end of its latest month, so that its first weeks are not a sliver. */
function listDayIndexes({ year, endDate }: YearComparison): number[] {
  return range(countDaysBetween(`${year}-01-01`, getPeriodRange("month", endDate).endDate) + 1);
}

function listTicks(comparison: YearComparison, { display }: Localization): ChartTick[] {
  const monthCount = getMonthIndex(comparison.endDate) + 1;
  if (monthCount === 1) {
    return range(0, 31, 7).map((index) => ({
      index,
      label: display.formatDate(getDate(comparison, index), "dayMonthShort"),
    }));
  }
  return range(monthCount).map((monthIndex) => {
    const date = `${buildYearMonth(comparison.year, monthIndex)}-15`;
    return buildMonthTick(countDaysBetween(getDate(comparison, 0), date), date, display);
  });
}

/** Marks where a running year ends. */
function buildLatestMarker({ precipMm }: YearComparison, values: LineSeries["values"]): ChartModel["marker"] {
  const index = precipMm.length - 1;
  return index < values.length - 1 ? { index, value: values[index] } : undefined;
}

function buildNormalLine(values: LineSeries["values"], { t }: Localization): LineSeries {
  return { kind: "line", color: colors.secondary, isDashed: true, label: t("history.normal"), values };
}

export function buildAccumulatedRainChart(comparison: YearComparison, localization: Localization): YearChart {
  const { t, display, buildPhrase, convertValue } = localization;
  const { year, precipMm, normalPrecipMm } = comparison;
  const dayIndexes = listDayIndexes(comparison);
  const values = dayIndexes.map((index) => convertValue("rain", precipMm[index] ?? null));
  return {
    series: [
      buildNormalLine(
        dayIndexes.map((index) => convertValue("rain", normalPrecipMm[index])),
        localization,
      ),
      { kind: "line", color: colors.cyan, hasFill: true, label: String(year), values },
    ],
    includedValues: [0],
    marker: buildLatestMarker(comparison, values),
    audioValues: precipMm,
    xTicks: listTicks(comparison, localization),
    formatYTick: (value) => `${formatTick(value, display)} ${display.formatUnit("rain")}`,
    describePoint: (index) =>
      buildPhrase(({ formatDate, formatRain }) =>
        t(index < precipMm.length ? "useful.year.rain.point" : "useful.year.rain.futurePoint", {
          date: formatDate(getDate(comparison, index), "dayMonthShort"),
          amount: formatRain(precipMm[index]),
          normal: formatRain(normalPrecipMm[index]),
        }),
      ),
  };
}

export function buildRunningAnomalyChart(comparison: YearComparison, localization: Localization): YearChart {
  const { t, display, buildPhrase, convertValue } = localization;
  const { year, anomalyC } = comparison;
  const dayIndexes = listDayIndexes(comparison);
  const values = dayIndexes.map((index) => convertValue("temperatureDifference", anomalyC[index] ?? null));
  const zeros = dayIndexes.map(() => 0);
  const limitValues = (limit: typeof Math.max): LineSeries["values"] =>
    values.map((value) => (value === null ? null : limit(0, value)));
  return {
    series: [
      { kind: "band", color: colors.coral, values: zeros, upperValues: limitValues(Math.max) },
      { kind: "band", color: colors.blue, values: limitValues(Math.min), upperValues: zeros },
      buildNormalLine(zeros, localization),
      { kind: "line", color: colors.primary, label: String(year), values },
    ],
    marker: buildLatestMarker(comparison, values),
    audioValues: anomalyC,
    xTicks: listTicks(comparison, localization),
    formatYTick: (value) => `${formatTick(value, display, true)}°`,
    describePoint: (index) =>
      buildPhrase(({ formatDate, formatTemperatureDifference }) =>
        t("useful.point", {
          name: formatDate(getDate(comparison, index), "dayMonthShort"),
          value: formatTemperatureDifference(anomalyC[index], { decimalCount: 1, isSigned: true }),
        }),
      ),
  };
}
