import { extent, maxIndex, sum } from "d3-array";
import type { DayOutlook } from "@/domain/forecast";
import { MAX_LEAD_DAYS } from "@/domain/reliability";
import { capitalizeText, joinSentences, type Localization } from "@/i18n";
import { describeDay } from "@/i18n/describeForecast";
import { colors } from "@/theme";
import type { Measurement } from "@/types";
import type { LeadScore, TemperatureVariable } from "@/types/reliability";
import { isPresent } from "@/utils";
import type { BandSeries, ChartLabel, ChartModel, LineSeries } from "../charts";
import { VARIABLE_STYLES } from "../reliability";

const CHART_HEIGHT = 216;

/** Later days are drawn dashed: the app does not score them, and they are only a tendency. */
const LAST_SOLID_LEAD = MAX_LEAD_DAYS;

export function findTypicalErrorC(
  leadScores: LeadScore[],
  day: DayOutlook,
  variable: TemperatureVariable,
): Measurement {
  return leadScores.find(({ leadDays }) => leadDays === day.leadDays)?.[variable]?.typicalErrorC ?? null;
}

/** Highs and lows within their typical error at this place, above the rain of each day. */
export function buildDaysChart(
  days: DayOutlook[],
  leadScores: LeadScore[],
  localization: Localization,
): ChartModel {
  const { t, display, convertValue } = localization;

  function buildLines(variable: TemperatureVariable): LineSeries[] {
    const { color, labelKey } = VARIABLE_STYLES[variable];
    const listValues = (isIncluded: (day: DayOutlook) => boolean): Measurement[] =>
      days.map((day) => (isIncluded(day) ? convertValue("temperature", day[variable]) : null));
    return [
      {
        kind: "line",
        color,
        label: t(labelKey),
        values: listValues((day) => day.leadDays <= LAST_SOLID_LEAD),
      },
      { kind: "line", color, isDashed: true, values: listValues((day) => day.leadDays >= LAST_SOLID_LEAD) },
    ];
  }

  function buildErrorBand(variable: TemperatureVariable): BandSeries {
    const listBounds = (sign: number): Measurement[] =>
      days.map((day) => {
        const valueC = day[variable];
        const errorC = day.leadDays === 0 ? 0 : findTypicalErrorC(leadScores, day, variable);
        return valueC === null || errorC === null
          ? null
          : convertValue("temperature", valueC + sign * errorC);
      });
    return {
      kind: "band",
      color: VARIABLE_STYLES[variable].color,
      values: listBounds(-1),
      upperValues: listBounds(1),
    };
  }

  const hasErrors = leadScores.some((score) => score.tMax);
  return {
    height: CHART_HEIGHT,
    summary: summarizeDays(days, localization),
    audioValues: days.map((day) => day.tMax),
    series: [
      ...buildLines("tMax"),
      ...buildLines("tMin"),
      { ...buildErrorBand("tMax"), label: hasErrors ? t("forecast.days.typicalError") : undefined },
      buildErrorBand("tMin"),
    ],
    lowerPanel: {
      minTopValue: convertValue("rain", 5),
      series: [
        {
          kind: "bars",
          color: colors.cyan,
          label: t("common.rain"),
          values: days.map((day) => convertValue("rain", day.precipMm)),
        },
      ],
    },
    labels: listRainLabels(days, localization),
    formatYTick: (value) => `${display.formatNumber(value)}°`,
    xTicks: days.map(({ date }, index) => ({ index, label: display.formatDate(date, "dayMonthShort") })),
    describePoint: (index) => ({
      text: [
        capitalizeText(display.formatDate(days[index].date, "weekdayAndDay")),
        `${display.formatTemperature(days[index].tMax)} / ${display.formatTemperature(days[index].tMin)}`,
        display.formatRain(days[index].precipMm),
      ].join(" · "),
      spoken: describeDay(days[index], localization),
    }),
  };
}

function summarizeDays(days: DayOutlook[], { t, spoken }: Localization): string {
  const [minHigh, maxHigh] = extent(days, (day) => day.tMax).map((valueC) =>
    spoken.formatTemperature(valueC),
  );
  const [minLow, maxLow] = extent(days, (day) => day.tMin).map((valueC) => spoken.formatTemperature(valueC));
  const amountsMm = days.map((day) => day.precipMm).filter(isPresent);
  return joinSentences([
    t("forecast.days.summary", { minHigh, maxHigh, minLow, maxLow }),
    amountsMm.length > 0 && t("forecast.spoken.rainAmount", { amount: spoken.formatRain(sum(amountsMm)) }),
  ]);
}

function listRainLabels(days: DayOutlook[], { display, convertValue }: Localization): ChartLabel[] {
  const index = maxIndex(days, (day) => day.precipMm);
  const amountMm = days[index]?.precipMm;
  if (!amountMm) return [];
  return [
    {
      index,
      value: convertValue("rain", amountMm),
      text: display.formatRain(amountMm),
      color: colors.cyan,
      isOnLowerPanel: true,
    },
  ];
}
