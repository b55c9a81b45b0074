import { range } from "d3-array";
import {
  alignHoursByWallClock,
  getWallClockTime,
  listWallClockHours,
  mapPair,
  type Pair,
} from "@/domain/compare";
import type { QuantityKind } from "@/domain/units";
import { capitalizeText, joinSentences, type Localization } from "@/i18n";
import type { Instant, IsoDate } from "@/types";
import { getUtcDate, HOUR_MS } from "@/utils";
import type { ChartModel } from "../charts";
import {
  describeChartPoint,
  describeRanges,
  formatAxisValue,
  joinAudioSeries,
  labelExtreme,
} from "./chartParts";
import { SERIES_STYLES, type ComparedPlace } from "./comparedPlace";

export const HOURLY_METRICS = ["tempC", "precipProb", "windKmh", "humidityPercent"] as const;

export type HourlyMetric = (typeof HOURLY_METRICS)[number];

const METRIC_AXES: Record<HourlyMetric, { kind: QuantityKind; includedValues: number[] }> = {
  tempC: { kind: "temperature", includedValues: [] },
  precipProb: { kind: "percent", includedValues: [0, 100] },
  windKmh: { kind: "wind", includedValues: [0] },
  humidityPercent: { kind: "percent", includedValues: [100] },
};

const TICK_INTERVAL_HOURS = 6;

/** Overlays `today` and tomorrow in both places, aligned by local hour. */
export function buildHourlyChart(
  places: Pair<ComparedPlace>,
  metric: HourlyMetric,
  { today, now }: { today: IsoDate; now: Instant },
  localization: Localization,
): ChartModel {
  const { t, display, convertValue } = localization;
  const { kind, includedValues } = METRIC_AXES[metric];
  const hours = listWallClockHours(today);
  const metricSeries = mapPair(places, ({ forecast }) =>
    alignHoursByWallClock(forecast, today).map((hour) => hour?.[metric] ?? null),
  );
  const userSeries = mapPair(metricSeries, (values) => values.map((value) => convertValue(kind, value)));
  const [firstClock, secondClock] = mapPair(places, ({ forecast }) =>
    getWallClockTime(now, forecast.timezone),
  );

  return {
    summary: joinSentences([
      t("compare.hourly.summary", { metric: t(`compare.hourly.metrics.${metric}`) }),
      ...describeRanges(places, metricSeries, kind, localization),
    ]),
    series: userSeries.map((values, index) => ({
      ...SERIES_STYLES[index],
      kind: "line",
      values,
      label: places[index].name,
      hasFill: index === 0,
    })),
    describePoint: (index) =>
      describeChartPoint(
        places,
        ({ formatDate, formatTime }) =>
          `${formatDate(getUtcDate(hours[index]), "weekdayShort")} ${formatTime(hours[index], "UTC")}`,
        ({ formatQuantity }, placeIndex) => formatQuantity(kind, metricSeries[placeIndex][index]),
        localization,
      ),
    audioValues: joinAudioSeries(userSeries),
    xTicks: range(0, hours.length, TICK_INTERVAL_HOURS).map((index) => {
      const isMidnight = index % 24 === 0;
      const label = isMidnight
        ? capitalizeText(display.formatDate(getUtcDate(hours[index]), "weekdayShort"))
        : display.formatHour(hours[index], "UTC");
      return { index, label, isEmphasized: isMidnight };
    }),
    formatYTick: (value) => formatAxisValue(kind, value, localization),
    includedValues,
    labels: labelExtreme("highest", metricSeries, kind, localization),
    // With two clocks, the present is not one point of the chart.
    marker: firstClock === secondClock ? { index: (firstClock - hours[0]) / HOUR_MS } : undefined,
  };
}
