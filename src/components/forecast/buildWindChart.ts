import { max } from "d3-array";
import { capitalizeText, type Localization } from "@/i18n";
import { colors } from "@/theme";
import type { ChartModel } from "../charts";
import { findNowIndex, listWeekdayTicks, type HourlySeries } from "./hourlyAxis";

export function buildWindChart(series: HourlySeries, localization: Localization): ChartModel {
  const { hours, now, timezone } = series;
  const { t, display, spoken, convertValue, buildPhrase } = localization;
  const nowIndex = findNowIndex(series);
  const comingHours = hours.slice(nowIndex);
  const speeds = hours.map((hour) => convertValue("wind", hour.windKmh));
  const gusts = hours.map((hour) => convertValue("wind", hour.gustKmh));
  return {
    summary: t("forecast.wind.summary", {
      speed: spoken.formatWind(max(comingHours, (hour) => hour.windKmh)),
      gust: spoken.formatWind(max(comingHours, (hour) => hour.gustKmh)),
    }),
    audioValues: speeds,
    series: [
      { kind: "line", color: colors.blue, hasFill: true, label: t("today.tiles.wind.title"), values: speeds },
      {
        kind: "line",
        color: colors.violet,
        isDashed: true,
        label: t("forecast.details.gusts"),
        values: gusts,
      },
    ],
    includedValues: [0],
    formatYTick: (value) => display.formatNumber(value),
    xTicks: listWeekdayTicks(series, display),
    marker: { index: nowIndex, value: speeds[nowIndex], label: t("forecast.hourly.nowShort") },
    describePoint: (index) =>
      buildPhrase(({ formatDayAndTime, formatWind }) =>
        t("forecast.wind.readout", {
          time: capitalizeText(formatDayAndTime(hours[index].time, now, timezone)),
          speed: formatWind(hours[index].windKmh),
          gust: formatWind(hours[index].gustKmh),
        }),
      ),
  };
}
