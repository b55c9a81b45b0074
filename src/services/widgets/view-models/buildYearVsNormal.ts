import { range } from "d3-array";
import { NORMAL_PERIOD, type YearComparison } from "@/domain/climate";
import { joinSentences, type Formatter, type Localization } from "@/i18n";
import { colors } from "@/theme";
import type { Measurement } from "@/types";
import type {
  PlotPoint,
  WidgetStatistic,
  WidgetViewModel,
  YearVsNormalContent,
} from "@/types/widgetViewModels";
import { addDays, clampValue, getLocalDate, getYear } from "@/utils";
import { buildDownloading } from "./buildMessages";
import { buildClimateHeader, buildDefaults, roundCoordinate, type ViewModelContext } from "./sharedParts";

const PLOT_POINT_COUNT = 30;

/** The plot runs this far past the days so far, so that January is as readable as December. */
const PLOT_LENGTH_RATIO = 1.2;
const MIN_PLOT_DAY_COUNT = 14;

export function buildYearVsNormal(context: ViewModelContext): WidgetViewModel {
  const { localization, now } = context;
  const { t, display, spoken } = localization;
  const { place, currentYear } = context.data;
  if (!currentYear) return buildDownloading(context, { startYear: NORMAL_PERIOD.startYear });

  const { year, endDate } = currentYear;
  const today = getLocalDate(now, place.site.timezone);
  // The totals end with yesterday, so they are stale only once a whole day is missing.
  const staleTitle =
    endDate < addDays(today, -1)
      ? t("widgets.year.until", { date: display.formatDate(endDate, "dayMonthShort") })
      : null;
  const shortTitle = staleTitle ?? String(year);
  const title = staleTitle || year !== getYear(today) ? shortTitle : t("widgets.year.title");
  const statistics = buildStatistics(currentYear, localization, display);
  const [rain, temperature] = statistics;
  const [spokenRain, spokenTemperature] = buildStatistics(currentYear, localization, spoken);

  return {
    ...buildDefaults(context),
    spokenLabel: joinSentences([
      place.name,
      t("widgets.year.spokenPeriod", { date: spoken.formatDate(endDate, "date") }),
      joinStatistic(spokenRain),
      joinStatistic(spokenTemperature),
    ]),
    headers: { small: buildClimateHeader(shortTitle, context), medium: buildClimateHeader(title, context) },
    content: { type: "yearVsNormal", statistics, ...buildRainPlot(currentYear) },
    lockScreen: {
      title: `${shortTitle} · ${place.name}`,
      lines: [joinStatistic(rain), joinStatistic(temperature)],
    },
  };
}

function joinStatistic({ value, label }: WidgetStatistic): string {
  return `${value} ${label}`;
}

function buildStatistics(
  { precipMm, normalPrecipMm, anomalyC }: YearComparison,
  { t }: Localization,
  formatter: Formatter,
): [rain: WidgetStatistic, temperature: WidgetStatistic] {
  const lastDayIndex = precipMm.length - 1;
  const totalMm = precipMm[lastDayIndex];
  const normalMm = normalPrecipMm[lastDayIndex];
  const meanAnomalyC = anomalyC[lastDayIndex];
  // In a dry season the normal can be 0, of which there is no percentage.
  const rain =
    totalMm !== null && normalMm
      ? { value: formatter.formatPercent((totalMm / normalMm) * 100), label: t("widgets.year.ofNormalRain") }
      : { value: formatter.formatRain(totalMm), label: t("history.month.ofRain") };
  const temperature = {
    value: formatter.formatTemperatureDifference(meanAnomalyC, { decimalCount: 1, isSigned: true }),
    label: t("history.month.againstNormal"),
    color: (meanAnomalyC ?? 0) < 0 ? colors.blue : colors.coral,
  };
  return [{ ...rain, color: colors.cyan }, temperature];
}

function buildRainPlot({
  precipMm,
  normalPrecipMm,
}: YearComparison): Pick<YearVsNormalContent, "rainPoints" | "normalRainPoints"> {
  const dayCount = clampValue(
    Math.ceil(precipMm.length * PLOT_LENGTH_RATIO),
    MIN_PLOT_DAY_COUNT,
    normalPrecipMm.length,
  );
  const topMm = Math.max(1, precipMm.at(-1) ?? 0, normalPrecipMm[dayCount - 1] ?? 0);

  function listPoints(totalsMm: Measurement[]): PlotPoint[] {
    const elapsedDayCounts = [
      ...range(0, totalsMm.length, Math.ceil(dayCount / PLOT_POINT_COUNT)),
      totalsMm.length,
    ];
    return elapsedDayCounts.map((elapsedDayCount) => ({
      x: roundCoordinate(elapsedDayCount / dayCount),
      y: roundCoordinate((totalsMm[elapsedDayCount - 1] ?? 0) / topMm),
    }));
  }

  return {
    rainPoints: listPoints(precipMm),
    normalRainPoints: listPoints(normalPrecipMm.slice(0, dayCount)),
  };
}
