import { max } from "d3-array";
import { computeAnnualNormal, FIRST_HISTORY_YEAR, type MetricYear } from "@/domain/climate";
import type { Formatter, Localization, Phrase } from "@/i18n";
import { colors } from "@/theme";
import { applyOpacity, HOUR_MS } from "@/utils";
import { getMeasureStyle, type CountMeasure } from "./countMeasures";
import type { YearTableModel } from "./yearTableModel";

/** White text keeps a contrast of 4.5 on every measure's colour up to the upper opacity. */
const MIN_CELL_OPACITY = 0.1;
const MAX_CELL_OPACITY = 0.5;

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
  const maxMonthValue = max(years, ({ months }) => max(months, (value) => value)) ?? 0;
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
    totalLength: 4,
    formatCell,
    describeMonth: describeValue,
    describeYear: describeValue,
    getColor: (value) =>
      value === 0
        ? colors.raised
        : applyOpacity(
            color,
            MIN_CELL_OPACITY + ((MAX_CELL_OPACITY - MIN_CELL_OPACITY) * value) / maxMonthValue,
          ),
    footnote:
      sourceStartYear > FIRST_HISTORY_YEAR && years[0].year === sourceStartYear
        ? t("history.countTable.noEarlierData", { year: sourceStartYear })
        : undefined,
  };
}
