import { mean, sum } from "d3-array";
import {
  COMPARED_DAY_RADIUS,
  listComparedDates,
  mapPair,
  selectSharedValues,
  type Pair,
} from "@/domain/compare";
import { findDay } from "@/domain/forecast";
import { capitalizeText, joinSentences, type Localization, type Phrase } from "@/i18n";
import type { IsoDate, Measurement } from "@/types";
import type { ChartModel, ChartSeries } from "../charts";
import {
  describeChartPoint,
  describeRanges,
  formatAxisValue,
  joinAudioSeries,
  labelExtreme,
} from "./chartParts";
import { SERIES_STYLES, type ComparedPlace } from "./comparedPlace";
import { describeTemperatureDifference } from "./describeDifference";

const TICK_INTERVAL_DAYS = 3;

/** The rain axis reaches at least this amount, so that drizzle does not fill the chart. */
const MIN_RAIN_AXIS_MM = 5;

interface DailyChart {
  /** The answer for the days after today, or null when the places share none. */
  outlook: Phrase | null;
  chart: ChartModel;
}

export function buildTemperatureChart(
  places: Pair<ComparedPlace>,
  today: IsoDate,
  localization: Localization,
): DailyChart {
  const { t, convertValue } = localization;
  const dates = listComparedDates(today);
  const highs = readSeries(places, dates, "tMax");
  const lows = readSeries(places, dates, "tMin");
  const [userHighs, userLows] = [highs, lows].map((series) =>
    mapPair(series, (values) => values.map((value) => convertValue("temperature", value))),
  );
  const meanHighs = mapPair(selectComingValues(highs), (values) => mean(values) ?? null);
  const outlook = describeTemperatureDifference("highs", places, meanHighs, localization);
  const extremes = mapPair(highs, (values, index) => [...values, ...lows[index]]);

  const chart: ChartModel = {
    ...buildDateAxis(dates, localization),
    summary: joinSentences([
      t("compare.daily.temperatureSummary", { dayCount: COMPARED_DAY_RADIUS }),
      ...describeRanges(places, extremes, "temperature", localization),
    ]),
    series: places.flatMap(({ name }, index): ChartSeries[] => [
      { ...SERIES_STYLES[index], kind: "band", values: userLows[index], upperValues: userHighs[index] },
      { ...SERIES_STYLES[index], kind: "line", values: userHighs[index], label: name },
      { ...SERIES_STYLES[index], kind: "line", values: userLows[index], strokeWidth: 1.5 },
    ]),
    describePoint: (index) =>
      describeChartPoint(
        places,
        ({ formatDate }) => formatDate(dates[index], "weekdayAndDay"),
        ({ formatTemperature }, placeIndex) =>
          t("compare.daily.lowToHigh", {
            low: formatTemperature(lows[placeIndex][index]),
            high: formatTemperature(highs[placeIndex][index]),
          }),
        localization,
      ),
    audioValues: joinAudioSeries(userHighs),
    formatYTick: (value) => formatAxisValue("temperature", value, localization),
    labels: [
      ...labelExtreme("highest", highs, "temperature", localization),
      ...labelExtreme("lowest", lows, "temperature", localization),
    ],
    height: 230,
  };
  return { outlook, chart };
}

export function buildRainChart(
  places: Pair<ComparedPlace>,
  today: IsoDate,
  localization: Localization,
): DailyChart {
  const { t, buildPhrase, convertValue } = localization;
  const dates = listComparedDates(today);
  const amounts = readSeries(places, dates, "precipMm");
  const userAmounts = mapPair(amounts, (values) => values.map((value) => convertValue("rain", value)));
  const [firstAmounts, secondAmounts] = selectComingValues(amounts);
  const outlook = buildPhrase(({ formatRain }) =>
    t("compare.daily.rainOutlook", {
      first: places[0].name,
      second: places[1].name,
      firstAmount: formatRain(sum(firstAmounts)),
      secondAmount: formatRain(sum(secondAmounts)),
    }),
  );

  const chart: ChartModel = {
    ...buildDateAxis(dates, localization),
    summary: joinSentences([
      t("compare.daily.rainSummary", { dayCount: COMPARED_DAY_RADIUS }),
      ...describeRanges(places, amounts, "rain", localization),
    ]),
    series: userAmounts.map((values, index) => ({
      ...SERIES_STYLES[index],
      kind: "bars",
      values,
      label: places[index].name,
    })),
    describePoint: (index) =>
      describeChartPoint(
        places,
        ({ formatDate }) => formatDate(dates[index], "weekdayAndDay"),
        ({ formatRain }, placeIndex) => formatRain(amounts[placeIndex][index]),
        localization,
      ),
    audioValues: joinAudioSeries(userAmounts),
    formatYTick: (value) => formatAxisValue("rain", value, localization),
    includedValues: [convertValue("rain", MIN_RAIN_AXIS_MM)],
    labels: labelExtreme("highest", amounts, "rain", localization),
    height: 170,
  };
  return { outlook: firstAmounts.length > 0 ? outlook : null, chart };
}

function readSeries(
  places: Pair<ComparedPlace>,
  dates: IsoDate[],
  field: "tMax" | "tMin" | "precipMm",
): Pair<Measurement[]> {
  return mapPair(places, ({ forecast }) => dates.map((date) => findDay(forecast, date)?.[field] ?? null));
}

function selectComingValues(series: Pair<Measurement[]>): Pair<number[]> {
  return selectSharedValues(mapPair(series, (values) => values.slice(-COMPARED_DAY_RADIUS)));
}

function buildDateAxis(dates: IsoDate[], { display }: Localization): Pick<ChartModel, "xTicks" | "marker"> {
  const todayIndex = COMPARED_DAY_RADIUS;
  return {
    marker: { index: todayIndex },
    xTicks: dates
      .map((date, index) => ({
        index,
        label: capitalizeText(display.formatRelativeDate(date, dates[todayIndex], "dayMonthShort")),
        isEmphasized: index === todayIndex,
      }))
      .filter(({ index }) => (index - todayIndex) % TICK_INTERVAL_DAYS === 0),
  };
}
