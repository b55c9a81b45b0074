import type { MetricYear } from "@/domain/climate";
import type { Localization } from "@/i18n";
import { colors } from "@/theme";
import { getAnomalyColor } from "@/utils";
import { describeAnomaly } from "../describeHistory";
import type { YearTableModel } from "./yearTableModel";

/** Months stray less from normal than days, so their anomalies are stretched to use the whole colour scale. */
const MONTHLY_COLOR_GAIN = 1.7;

/** `anomalies` is not empty. The title names its first year, so a partial download never claims 1940. */
export function buildAnomalyTable(anomalies: MetricYear[], localization: Localization): YearTableModel {
  const { t, display } = localization;
  const formatCell = (anomalyC: number): string =>
    display.formatTemperatureDifference(anomalyC, { decimalCount: 1, isSigned: true });
  return {
    title: t("history.table.title", { year: anomalies[0].year }),
    description: t("history.anomalyTable.description"),
    years: anomalies,
    cellLength: 5,
    totalLength: 5,
    formatCell,
    describeYear: (anomalyC) => describeAnomaly(anomalyC, localization),
    describeValue: (anomalyC) => ({ ...describeAnomaly(anomalyC, localization), text: formatCell(anomalyC) }),
    getCellColors: (anomalyC) => ({
      color: getAnomalyColor(anomalyC * MONTHLY_COLOR_GAIN),
      textColor: colors.primary,
    }),
    hasAnomalyLegend: true,
  };
}
