import { spacing } from "@/theme";
import type { YearTableModel } from "./yearTableModel";

export const TABLE_PADDING = 10;
export const CELL_GAP = 2;

/** Sizes at text size 1. */
const CHARACTER_WIDTH = 7.5;
const YEAR_WIDTH = 40;
const MONTH_NAME_WIDTH = 40;
const LINE_HEIGHT = 21;

export interface TableLayout {
  /** The year and its total are on a line above the months. */
  isStacked: boolean;
  hasCellText: boolean;
  /** The header has room for more than the initials. */
  hasMonthNames: boolean;
  yearWidth: number;
  totalWidth: number;
  rowHeight: number;
  headerHeight: number;
}

/** Stacks the rows when that makes room for the values, or when the months would be too narrow to label. */
export function computeTableLayout(
  { cellLength, totalLength }: Pick<YearTableModel, "cellLength" | "totalLength">,
  tableWidth: number,
  textScale: number,
): TableLayout {
  const characterWidth = CHARACTER_WIDTH * textScale;
  const yearWidth = YEAR_WIDTH * textScale;
  const totalWidth = (totalLength + 0.7) * characterWidth;
  const stackedCellWidth = (tableWidth - 2 * TABLE_PADDING) / 12 - CELL_GAP;
  const inlineCellWidth = stackedCellWidth - (yearWidth + totalWidth) / 12;
  const textWidth = cellLength * characterWidth + 2;

  const isStacked =
    inlineCellWidth < 1.5 * characterWidth || (inlineCellWidth < textWidth && stackedCellWidth >= textWidth);
  const lineHeight = Math.ceil(LINE_HEIGHT * textScale);
  const inlineHeight = Math.max(spacing.touchTarget, lineHeight);
  return {
    isStacked,
    hasCellText: (isStacked ? stackedCellWidth : inlineCellWidth) >= textWidth,
    hasMonthNames: inlineCellWidth >= MONTH_NAME_WIDTH * textScale,
    yearWidth,
    totalWidth,
    rowHeight: isStacked ? lineHeight + 42 : inlineHeight,
    headerHeight: inlineHeight + (isStacked ? lineHeight + 8 : 0),
  };
}
