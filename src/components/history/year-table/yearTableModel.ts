import type { MetricYear } from "@/domain/climate";
import type { Phrase } from "@/i18n";

/** A table of years by months, as data. */
export interface YearTableModel {
  title: Phrase | string;
  /** What the table shows, with its threshold. */
  description: Phrase | string;
  /** Oldest first. */
  years: MetricYear[];
  /** The most characters that `formatCell` returns for a month and for a year. */
  cellLength: number;
  totalLength: number;
  /** Formats a value for a narrow cell. */
  formatCell(value: number): string;
  describeYear(value: number): Phrase;
  /** A value with its unit, short enough for a tile. */
  describeValue(value: number): Phrase;
  getCellColors(monthValue: number): { color: string; textColor: string };
  hasAnomalyLegend?: boolean;
  /** Says why the table has no earlier years. */
  footnote?: string;
}
