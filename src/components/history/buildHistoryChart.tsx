import { max, min } from "d3-array";
import {
  getDayNormal,
  getHistorySkyState,
  summarizePeriod,
  type HistoryDay,
  type Normals,
} from "@/domain/climate";
import { capitalizeText, joinSentences, type Localization } from "@/i18n";
import { colors } from "@/theme";
import type { IsoDate } from "@/types";
import { isPresent } from "@/utils";
import type { ChartLabel, ChartModel } from "../charts";
import { WeatherIcon } from "../weather";
import { describeHistoryDay, formatDayValues } from "./describeHistory";

const CHART_HEIGHT = 240;
const MAX_ICON_COUNT = 7;
const MIN_RAIN_SCALE_MM = 5;

interface HistoryChartInput {
  days: HistoryDay[];
  normals: Normals;
  /** Gets a marker. */
  selectedDate?: IsoDate;
}

/** Highs and lows over the band of their normals, above the rain of each day. */
export function buildHistoryChart(
  { days, normals, selectedDate }: HistoryChartInput,
  localization: Localization,
): ChartModel {
  const { t, display, convertValue } = localization;
  const dayNormals = days.map(({ date }) => getDayNormal(normals, date));
  const highs = days.map((day) => convertValue("temperature", day.tMax));
  const lows = days.map((day) => convertValue("temperature", day.tMin));
  const rain = days.map((day) => convertValue("rain", day.precipMm));
  const selectedIndex = days.findIndex(({ date }) => date === selectedDate);
  const rainPanel: ChartModel["lowerPanel"] = {
    minTopValue: convertValue("rain", MIN_RAIN_SCALE_MM),
    series: [{ kind: "bars", color: colors.cyan, label: t("common.rain"), values: rain }],
  };
  return {
    height: CHART_HEIGHT,
    summary: summarizeDays(days, normals, localization),
    audioValues: highs,
    series: [
      {
        kind: "band",
        color: colors.caption,
        label: t("history.normal"),
        values: dayNormals.map((normal) => convertValue("temperature", normal.tMin)),
        upperValues: dayNormals.map((normal) => convertValue("temperature", normal.tMax)),
      },
      { kind: "line", color: colors.coral, label: t("common.high"), values: highs },
      { kind: "line", color: colors.blue, label: t("common.low"), values: lows },
    ],
    lowerPanel: rain.some(Boolean) ? rainPanel : undefined,
    icons: days.length <= MAX_ICON_COUNT ? listIcons(days) : undefined,
    labels: listExtremeLabels(days, localization),
    marker: selectedIndex >= 0 ? { index: selectedIndex, value: highs[selectedIndex] } : undefined,
    formatYTick: (value) => `${display.formatNumber(value)}°`,
    xTicks: days.map(({ date }, index) => ({
      index,
      label: String(Number(date.slice(8))),
      isEmphasized: index === selectedIndex,
    })),
    describePoint(index) {
      const dateText = capitalizeText(display.formatDate(days[index].date, "weekdayAndDay"));
      return {
        text: `${dateText} · ${formatDayValues(days[index], localization)}`,
        spoken: describeHistoryDay(days[index], normals, localization),
      };
    },
  };
}

function listIcons(days: HistoryDay[]): ChartModel["icons"] {
  return days.flatMap((day, index) => {
    const skyState = getHistorySkyState(day);
    return skyState ? { index, node: <WeatherIcon skyState={skyState} size={32} /> } : [];
  });
}

function summarizeDays(days: HistoryDay[], normals: Normals, { t, spoken }: Localization): string {
  const { hottestDay, coldestDay, precipMm } = summarizePeriod(days, normals);
  return joinSentences([
    hottestDay &&
      t("history.chart.highest", {
        value: spoken.formatTemperature(hottestDay.tMax),
        date: spoken.formatDate(hottestDay.date, "dayMonth"),
      }),
    coldestDay &&
      t("history.chart.lowest", {
        value: spoken.formatTemperature(coldestDay.tMin),
        date: spoken.formatDate(coldestDay.date, "dayMonth"),
      }),
    t("history.chart.rain", { value: spoken.formatRain(precipMm) }),
  ]);
}

/** A tie goes to the most recent day, as it does for records. */
function listExtremeLabels(days: HistoryDay[], { display, convertValue }: Localization): ChartLabel[] {
  const extremes = [
    { variable: "tMax", kind: "temperature", findExtreme: max, style: { color: colors.coral } },
    {
      variable: "tMin",
      kind: "temperature",
      findExtreme: min,
      style: { color: colors.blue, isBelow: true },
    },
    {
      variable: "precipMm",
      kind: "rain",
      findExtreme: max,
      style: { color: colors.cyan, isOnLowerPanel: true },
    },
  ] as const;
  return extremes.flatMap(({ variable, kind, findExtreme, style }) => {
    const values = days.map((day) => day[variable]);
    const value = findExtreme(values.filter(isPresent));
    if (value === undefined || (kind === "rain" && value === 0)) return [];
    const index = values.lastIndexOf(value);
    return { index, value: convertValue(kind, value), text: display.formatQuantity(kind, value), ...style };
  });
}
