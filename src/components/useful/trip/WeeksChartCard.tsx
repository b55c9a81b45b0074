import { maxIndex, minIndex } from "d3-array";
import type { ReactNode } from "react";
import { useLocalization } from "@/contexts";
import { DAYS_PER_WEEK, getMonthIndex, type WeekNormal } from "@/domain/climate";
import type { TripWeek } from "@/domain/trip-planner";
import { capitalizeText, joinSentences, type Localization, type Phrase } from "@/i18n";
import { colors } from "@/theme";
import { ChartCard, type ChartModel, type ChartTick } from "../../charts";
import { describeDateRange } from "../describeDateRange";
import { useChartHeight } from "../useChartHeight";

const MIN_WET_DAY_SCALE_PERCENT = 50;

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
    audioValues: highs,
    describePoint,
    formatYTick: (value) => `${display.formatNumber(value)}°`,
    xTicks: listMonthTicks(weeks, localization),
  };
}

/** Labels every third month, because months of four and five weeks would drop labels unevenly. */
function listMonthTicks(weeks: TripWeek[], { display }: Localization): ChartTick[] {
  return weeks
    .map(({ startDate }, index) => ({ startDate, index }))
    .filter(
      ({ startDate }) => Number(startDate.slice(8)) <= DAYS_PER_WEEK && getMonthIndex(startDate) % 3 === 0,
    )
    .map(({ startDate, index }) => ({
      index,
      label: capitalizeText(display.formatDate(startDate, "monthShort")),
    }));
}
