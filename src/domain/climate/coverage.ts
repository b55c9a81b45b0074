import type { IsoDate, Measurement } from "@/types";
import {
  getColumn,
  getRowDate,
  getVariableDataset,
  listVariables,
  type DailySeries,
  type DailyVariable,
} from "./dailySeries";

/** The provider can publish one variable up to this many days after the others. */
export const MAX_VARIABLE_LAG_DAYS = 7;

export interface Coverage {
  /** The last day with a value, or the day before the series when it has none. */
  lastValueDate: IsoDate;
  /** A variable lacks values that the provider is expected to add later. */
  hasGaps: boolean;
}

function findLastValueIndex(column: Measurement[]): number {
  let index = column.length - 1;
  while (index >= 0 && column[index] === null) index--;
  return index;
}

function hasGap(series: DailySeries, variable: DailyVariable, seriesLastIndex: number): boolean {
  const column = getColumn(series, variable);
  const lastIndex = findLastValueIndex(column);
  // Every site has the core variables. Another can be absent for good, such as soil moisture at sea.
  if (lastIndex === -1 && getVariableDataset(variable) !== "core") return false;
  // The search skips the first row, whose sums are always null in 1940.
  const nullIndex = column.indexOf(null, 1);
  return nullIndex !== -1 && nullIndex < Math.max(lastIndex, seriesLastIndex - MAX_VARIABLE_LAG_DAYS);
}

export function measureCoverage(series: DailySeries): Coverage {
  const lastIndex = Math.max(...Object.values(series.columns).map(findLastValueIndex));
  return {
    lastValueDate: getRowDate(series, lastIndex),
    hasGaps: listVariables(series).some((variable) => hasGap(series, variable, lastIndex)),
  };
}
