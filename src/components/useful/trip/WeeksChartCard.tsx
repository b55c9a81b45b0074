import { maxIndex, minIndex } from "d3-array";
import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { DAYS_PER_WEEK, type WeekNormal } from "@/domain/climate";
import type { TripWeek } from "@/domain/trip-planner";
import { joinSentences, type Localization, type Phrase } from "@/i18n";
import { colors } from "@/theme";
import { isPresent } from "@/utils";
import { ChartCard, type ChartLabel, type ChartModel, type ChartTick } from "../../charts";
import { buildMonthTick } from "../chartAxes";
import { describeDateRange } from "../describeDateRange";
import { useChartHeight } from "../useChartHeight";

const MIN_WET_DAY_SCALE_PERCENT = 50;
const MIDDLE_DAY_OF_MONTH = 15;
const EXTREMES = [
  { variable: "tMax", kind: "temperature", findIndex: maxIndex, color: colors.coral },
  { variable: "tMin", kind: "temperature", findIndex: minIndex, color: colors.blue, isBelow: true },
  {
    variable: "wetDayPercent",
    kind: "percent",
    findIndex: maxIndex,
    color: colors.cyan,
    isOnLowerPanel: true,
  },
] as const;

interface WeeksChartCardProps {
  weeks: TripWeek[];
  /** One of `weeks`. */
  selectedWeek: TripWeek;
  /** From week 1 to week 53. */
  normals: WeekNormal[];
}

/** The coming twelve months, to compare the selected week with the others. */
export function WeeksChartCard(props: WeeksChartCardProps): ReactNode {
  const localization = useLocalization();
  const height = useChartHeight();
  return (
    <ChartCard
      title={localization.t("useful.trip.chart.title")}
      chart={{ ...buildChart(props, localization), height }}
    />
  );
}

function buildChart(
  { weeks, selectedWeek, normals }: WeeksChartCardProps,
  localization: Localization,
): ChartModel {
  const { t, display, spoken, convertValue } = localization;
  const rows = weeks.map(({ week }) => normals[week - 1]);
  const highs = rows.map(({ tMax }) => convertValue("temperature", tMax));
  const lows = rows.map(({ tMin }) => convertValue("temperature", tMin));
  const selectedIndex = weeks.indexOf(selectedWeek);

  function describePoint(index: number): Phrase {
    const { tMax, tMin, wetDayPercent } = rows[index];
    const dates = describeDateRange(weeks[index], localization);
    const temperatures = `${display.formatTemperature(tMax)} / ${display.formatTemperature(tMin)}`;
    return {
      text: [dates.text, temperatures, display.formatPercent(wetDayPercent)].join(" · "),
      spoken: t("useful.trip.chart.spokenWeek", {
        dates: dates.spoken,
        high: spoken.formatTemperature(tMax),
        low: spoken.formatTemperature(tMin),
        chance: spoken.formatPercent(wetDayPercent),
      }),
    };
  }

  const describeExtreme = (name: "warmest" | "coldest", index: number): string | false =>
    index >= 0 && t(`useful.trip.chart.${name}`, { week: describePoint(index).spoken });

  return {
    summary: joinSentences([
      describeExtreme("warmest", maxIndex(highs)),
      describeExtreme("coldest", minIndex(lows)),
    ]),
    series: [
      { kind: "band", color: colors.caption, values: lows, upperValues: highs },
      { kind: "line", color: colors.coral, label: t("common.high"), values: highs },
      { kind: "line", color: colors.blue, label: t("common.low"), values: lows },
    ],
    lowerPanel: {
      minTopValue: MIN_WET_DAY_SCALE_PERCENT,
      series: [
        {
          kind: "bars",
          color: colors.cyan,
          label: t("useful.trip.wetDayChance"),
          values: rows.map(({ wetDayPercent }) => wetDayPercent),
        },
      ],
    },
    marker: { index: selectedIndex, value: highs[selectedIndex] },
    labels: listExtremeLabels(rows, localization),
    audioValues: highs,
    describePoint,
    formatYTick: (value) => `${display.formatNumber(value)}°`,
    xTicks: listMonthTicks(weeks, localization),
  };
}

/** Labels the highest high, the lowest low and the highest chance of a wet day. */
function listExtremeLabels(rows: WeekNormal[], { display, convertValue }: Localization): ChartLabel[] {
  return EXTREMES.flatMap(({ variable, kind, findIndex, ...style }) => {
    const index = findIndex(rows, (row) => row[variable]);
    const value = rows[index]?.[variable];
    if (!isPresent(value)) return [];
    return { ...style, index, value: convertValue(kind, value), text: display.formatQuantity(kind, value) };
  });
}

/** Labels the middle of each month, at a fractional index, so that months of four and five weeks are evenly spaced. */
function listMonthTicks(weeks: TripWeek[], { display }: Localization): ChartTick[] {
  return weeks.flatMap(({ startDate }, weekIndex) => {
    const dayOffset = MIDDLE_DAY_OF_MONTH - Number(startDate.slice(8));
    if (dayOffset < 0 || dayOffset >= DAYS_PER_WEEK) return [];
    return buildMonthTick(weekIndex - 0.5 + dayOffset / DAYS_PER_WEEK, startDate, display);
  });
}
