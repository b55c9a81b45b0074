import { greatest, mean } from "d3-array";
import type { TemperatureSample } from "@/domain/reliability";
import { capitalizeText, joinSentences, type Localization } from "@/i18n";
import { colors } from "@/theme";
import type { ReferenceStation, TemperatureVariable } from "@/types/reliability";
import { addDays, listDates } from "@/utils";
import type { ChartModel } from "../charts";
import { formatErrorSize, getSourceKey, VARIABLE_STYLES } from "./presentation";

/** More dots than this merge into a line on a phone. */
const MAX_CHART_DAY_COUNT = 90;

interface Comparison {
  /** In date order. */
  samples: TemperatureSample[];
  variable: TemperatureVariable;
  leadDays: number;
  station: ReferenceStation | null;
}

/** Returns one entry per date up to the last sample. A date without a sample leaves a gap. */
function listChartDays(samples: TemperatureSample[]): { date: string; sample?: TemperatureSample }[] {
  const endDate = samples.at(-1)?.date;
  if (!endDate) return [];
  const earliestDate = addDays(endDate, 1 - MAX_CHART_DAY_COUNT);
  const shownSamples = samples.filter((sample) => sample.date >= earliestDate);
  const sampleByDate = new Map(shownSamples.map((sample) => [sample.date, sample]));
  return listDates(shownSamples[0].date, endDate).map((date) => ({ date, sample: sampleByDate.get(date) }));
}

export function buildComparisonChart(
  { samples, variable, leadDays, station }: Comparison,
  { t, display, spoken, buildPhrase, convertValue }: Localization,
): ChartModel {
  const source = getSourceKey(station);
  const days = listChartDays(samples);
  const observedValues = days.map(({ sample }) => convertValue("temperature", sample?.observedC ?? null));
  const forecastValues = days.map(({ sample }) => convertValue("temperature", sample?.forecastC ?? null));
  const errors = days.flatMap(({ date, sample }) =>
    sample ? { date, sizeC: Math.abs(sample.forecastC - sample.observedC) } : [],
  );
  const largestError = greatest(errors, (error) => error.sizeC);
  const observedLabel = t(`reliability.chart.${source}.${variable}`);
  const forecastLabel = t("reliability.lead", { count: leadDays });

  return {
    summary: joinSentences([
      observedLabel,
      forecastLabel,
      largestError &&
        t("reliability.chart.summary", {
          typical: formatErrorSize(
            spoken,
            mean(errors, (error) => error.sizeC),
          ),
          largest: formatErrorSize(spoken, largestError.sizeC),
          date: spoken.formatDate(largestError.date, "dayMonth"),
        }),
    ]),
    series: [
      { kind: "line", values: observedValues, color: colors.primary, strokeWidth: 2, label: observedLabel },
      {
        kind: "dots",
        values: forecastValues,
        stemValues: observedValues,
        color: VARIABLE_STYLES[variable].color,
        label: forecastLabel,
      },
    ],
    describePoint: (index) =>
      buildPhrase((formatter) => {
        const { date, sample } = days[index];
        return t(`reliability.chart.${source}.point`, {
          date: capitalizeText(formatter.formatDate(date, "dayMonthShort")),
          forecast: formatter.formatTemperature(sample?.forecastC),
          observed: formatter.formatTemperature(sample?.observedC),
        });
      }),
    audioValues: observedValues,
    xTicks: days
      .map(({ date }, index) => ({ date, index }))
      .filter(({ index }) => [0, Math.floor(days.length / 2), days.length - 1].includes(index))
      .map(({ date, index }) => ({ index, label: display.formatDate(date, "dayMonthShort") })),
    formatYTick: (value) => `${display.formatNumber(value)}°`,
    height: 170,
  };
}
