import { sum } from "d3-array";
import type { Measurement } from "@/types";

/** The standard error needs one degree of freedom. */
const MIN_TREND_YEAR_COUNT = 3;

export interface AnnualValue {
  year: number;
  value: Measurement;
}

export interface Trend {
  slopePerDecade: number;
  standardErrorPerDecade: number;
  /** The slope is more than two standard errors from zero. */
  isClear: boolean;
  /** The line's value at year 0. Use `getTrendValue`. */
  intercept: number;
}

/** Fits a least-squares line to the years that have a value. Returns null for fewer than three. */
export function computeTrend(annualValues: AnnualValue[]): Trend | null {
  const points = annualValues.flatMap(({ year, value }) => (value === null ? [] : { year, value }));
  if (points.length < MIN_TREND_YEAR_COUNT) return null;
  const meanYear = sum(points, ({ year }) => year) / points.length;
  const meanValue = sum(points, ({ value }) => value) / points.length;
  const yearSquares = sum(points, ({ year }) => (year - meanYear) ** 2);
  const slope = sum(points, ({ year, value }) => (year - meanYear) * (value - meanValue)) / yearSquares;
  const residualSquares = sum(
    points,
    ({ year, value }) => (value - meanValue - slope * (year - meanYear)) ** 2,
  );
  const standardError = Math.sqrt(residualSquares / (points.length - 2) / yearSquares);
  return {
    slopePerDecade: slope * 10,
    standardErrorPerDecade: standardError * 10,
    isClear: Math.abs(slope) > 2 * standardError,
    intercept: meanValue - slope * meanYear,
  };
}

export function getTrendValue(trend: Trend, year: number): number {
  return trend.intercept + (trend.slopePerDecade / 10) * year;
}
