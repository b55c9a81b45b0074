import { extent, max, range } from "d3-array";
import { scaleLinear } from "d3-scale";
import { View } from "react-native";
import { findPeakHour, getPeriodSkyState, isRainExpected, listTurningPoints } from "@/domain/forecast";
import { capitalizeText, joinSentences, type Localization } from "@/i18n";
import { describeHour } from "@/i18n/describeForecast";
import { colors } from "@/theme";
import type { ForecastHour } from "@/types";
import { applyOpacity, getLocalHour, getTemperatureColor } from "@/utils";
import type { ChartLabel, ChartModel } from "../charts";
import { WeatherIcon } from "../weather";
import { findNowIndex, listHourTicks, listWeekdayTicks, type HourlySeries } from "./hourlyAxis";

const CHART_HEIGHT = 212;
const UNLIKELY_RAIN_COLOR = applyOpacity(colors.cyan, 0.4);

/** An icon closer than this share of a step to an end of the chart would overlap its neighbour. */
const ICON_EDGE_SHARE = 0.3;

const SPAN_STYLES = {
  twoDays: { listTicks: listHourTicks, iconHourStep: 6 },
  fourDays: { listTicks: listWeekdayTicks, iconHourStep: 12 },
};

/** The temperature curve, grey in the past, above the chance of rain in the coming hours. */
export function buildHourlyChart(
  series: HourlySeries,
  span: keyof typeof SPAN_STYLES,
  localization: Localization,
): ChartModel {
  const { hours, now, timezone } = series;
  const { listTicks, iconHourStep } = SPAN_STYLES[span];
  const { t, display, spoken, convertValue } = localization;
  const nowIndex = findNowIndex(series);
  const values = hours.map((hour) => convertValue("temperature", hour.tempC));
  const convertToCelsius = scaleLinear(
    [convertValue("temperature", 0), convertValue("temperature", 1)],
    [0, 1],
  );
  return {
    height: CHART_HEIGHT,
    summary: summarizeHours(series, nowIndex, localization),
    audioValues: values,
    series: [
      {
        kind: "line",
        color: colors.caption,
        strokeWidth: 2,
        values: values.map((value, index) => (index <= nowIndex ? value : null)),
      },
      {
        kind: "line",
        color: getTemperatureColor(max(hours.slice(nowIndex), (hour) => hour.tempC) ?? 0),
        getColor: (value) => getTemperatureColor(convertToCelsius(value)),
        strokeWidth: 3,
        hasFill: true,
        values: values.map((value, index) => (index >= nowIndex ? value : null)),
      },
    ],
    lowerPanel: {
      minTopValue: 100,
      series: [
        {
          kind: "bars",
          color: colors.cyan,
          getColor: (_, index) => (isRainExpected(hours[index]) ? colors.cyan : UNLIKELY_RAIN_COLOR),
          values: hours.map((hour, index) => (index >= nowIndex ? hour.precipProb : null)),
        },
      ],
    },
    marker: { index: nowIndex, value: values[nowIndex], label: t("forecast.hourly.nowShort") },
    labels: listLabels(hours, nowIndex, localization),
    icons: listIcons(series, iconHourStep, nowIndex),
    xTicks: listTicks(series, display),
    describePoint: (index) => ({
      text: t("forecast.hourly.readout", {
        time: capitalizeText(display.formatDayAndTime(hours[index].time, now, timezone)),
        temperature: display.formatTemperature(hours[index].tempC),
        chance: display.formatPercent(hours[index].precipProb),
      }),
      spoken: joinSentences([
        capitalizeText(spoken.formatDayAndTime(hours[index].time, now, timezone)),
        describeHour(hours[index], localization),
      ]),
    }),
  };
}

function summarizeHours(
  { hours, now, timezone }: HourlySeries,
  nowIndex: number,
  { t, spoken }: Localization,
): string {
  const comingHours = hours.slice(nowIndex);
  const peakHour = findPeakHour(comingHours, "precipProb");

  function formatRange(rangeHours: ForecastHour[]): { low: string; high: string } {
    const [lowC, highC] = extent(rangeHours, (hour) => hour.tempC);
    return { low: spoken.formatTemperature(lowC), high: spoken.formatTemperature(highC) };
  }

  return joinSentences([
    t("forecast.hourly.summary.coming", formatRange(comingHours)),
    peakHour &&
      t("forecast.hourly.summary.rain", {
        chance: spoken.formatPercent(peakHour.precipProb),
        time: spoken.formatDayAndTime(peakHour.time, now, timezone),
      }),
    t("forecast.hourly.summary.past", formatRange(hours.slice(0, nowIndex))),
  ]);
}

function listLabels(
  hours: ForecastHour[],
  nowIndex: number,
  { display, convertValue }: Localization,
): ChartLabel[] {
  const labels: ChartLabel[] = listTurningPoints(hours).map(({ index, tempC, kind }) => ({
    index,
    value: convertValue("temperature", tempC),
    text: display.formatTemperature(tempC),
    color: index < nowIndex ? colors.caption : colors.primary,
    isBelow: kind === "low",
  }));
  const peakHour = findPeakHour(hours.slice(nowIndex), "precipProb");
  if (peakHour?.precipProb) {
    labels.push({
      index: hours.indexOf(peakHour),
      value: peakHour.precipProb,
      text: display.formatPercent(peakHour.precipProb),
      color: colors.cyan,
      isOnLowerPanel: true,
    });
  }
  return labels;
}

/** Each icon summarises the hours around it, so that rain between two steps still shows. */
function listIcons(
  { hours, timezone }: HourlySeries,
  hourStep: number,
  nowIndex: number,
): ChartModel["icons"] {
  return range(hours.length)
    .filter((index) => getLocalHour(hours[index].time, timezone) % hourStep === 0)
    .filter((index) => Math.min(index, hours.length - 1 - index) >= hourStep * ICON_EDGE_SHARE)
    .map((index) => {
      const nearbyHours = hours.slice(Math.max(0, index - hourStep / 2), index + hourStep / 2);
      const node = (
        <View className={index < nowIndex ? "opacity-50" : ""}>
          <WeatherIcon skyState={getPeriodSkyState(nearbyHours)} isDay={hours[index].isDay} size={32} />
        </View>
      );
      return { index, node };
    });
}
