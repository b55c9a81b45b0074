import { extent } from "d3-array";
import { scaleQuantize } from "d3-scale";
import { computeAnnualNormal, FIRST_HISTORY_YEAR, type MetricYear } from "@/domain/climate";
import type { Formatter, Localization, Phrase } from "@/i18n";
import { colors } from "@/theme";
import { applyOpacity, HOUR_MS, isPresent } from "@/utils";
import { getMeasureStyle, type CountMeasure } from "./countMeasures";
import type { YearTableModel } from "./yearTableModel";

/** From the lowest values to the highest. Between opacities 0.5 and 0.8, no text colour has a contrast of 4.5 on every measure. */
const CELL_STEPS = [
  { opacity: 0.16, textColor: colors.primary },
  { opacity: 0.32, textColor: colors.primary },
  { opacity: 0.5, textColor: colors.primary },
  { opacity: 0.8, textColor: colors.canvas },
  { opacity: 1, textColor: colors.canvas },
];

interface CountTableInput {
  measure: CountMeasure;
  /** Not empty. */
  years: MetricYear[];
  /** The first year that the measure's source covers. */
  sourceStartYear: number;
}

export function buildCountTable(
  { measure, years, sourceStartYear }: CountTableInput,
  { t, display, buildPhrase }: Localization,
): YearTableModel {
  const { color, unit, threshold } = getMeasureStyle(measure);
  const normal = computeAnnualNormal(years);
  const [minMonthValue = 0, maxMonthValue = 0] = extent(
    years.flatMap(({ months }) => months).filter(isPresent),
  );
  const getCellStep = scaleQuantize([minMonthValue, maxMonthValue], CELL_STEPS);
  const formatCell = (value: number): string => display.formatNumber(value);

  function formatValue(formatter: Formatter, value: number): string {
    if (unit === "percent") return formatter.formatPercent(value);
    const count = Math.round(value);
    return unit === "hours" ? formatter.formatDuration(count * HOUR_MS) : t("history.dayCount", { count });
  }

  const describeValue = (value: number): Phrase => buildPhrase((formatter) => formatValue(formatter, value));

  return {
    title:
      normal === null
        ? t("history.table.title", { year: years[0].year })
        : buildPhrase((formatter) =>
            t("history.countTable.normal", { value: formatValue(formatter, normal) }),
          ),
    description: buildPhrase((formatter) =>
      t(
        `history.measures.${measure}.definition`,
        threshold && { threshold: formatter.formatQuantity(...threshold) },
      ),
    ),
    years,
    cellLength: formatCell(maxMonthValue).length,
    totalLength: unit === "hours" ? 5 : 4,
    formatCell,
    describeValue,
    describeYear: describeValue,
    getCellColors(value) {
      if (value === 0) return { color: colors.raised, textColor: colors.caption };
      const { opacity, textColor } = getCellStep(value);
      return { color: applyOpacity(color, opacity), textColor };
    },
    footnote:
      sourceStartYear > FIRST_HISTORY_YEAR && years[0].year === sourceStartYear
        ? t("history.countTable.noEarlierData", { year: sourceStartYear })
        : undefined,
  };
}
