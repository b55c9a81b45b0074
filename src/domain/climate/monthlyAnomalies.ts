import { mean, range } from "d3-array";
import type { Measurement } from "@/types";
import { subtractMeasurements } from "@/utils";
import { buildYearMonth, getCalendarIndex, getMonthRange, isLeapYear } from "./calendar";
import { getDailyMean } from "./dailySeries";
import type { MetricYear } from "./metrics";
import type { Normals } from "./normals";

const LEAP_YEAR = 2000;
const COMMON_YEAR = 2001;

/** Subtracts the daily normals from years of `meanTemperature`, so that a month agrees with its days. */
export function computeMonthlyAnomalies(years: MetricYear[], normals: Normals): MetricYear[] {
  const dailyMeans = normals.tMax.map((tMax, index) => getDailyMean({ tMax, tMin: normals.tMin[index] }));
  const listMonthNormals = (year: number): Measurement[] =>
    range(12).map((monthIndex) => {
      const { startDate, endDate } = getMonthRange(buildYearMonth(year, monthIndex));
      return mean(dailyMeans.slice(getCalendarIndex(startDate), getCalendarIndex(endDate) + 1)) ?? null;
    });
  const leapYearNormals = listMonthNormals(LEAP_YEAR);
  const commonYearNormals = listMonthNormals(COMMON_YEAR);
  const annualNormal = mean(dailyMeans);

  return years.map(({ year, months, value }) => {
    const monthNormals = isLeapYear(year) ? leapYearNormals : commonYearNormals;
    return {
      year,
      months: months.map((meanC, monthIndex) => subtractMeasurements(meanC, monthNormals[monthIndex])),
      value: subtractMeasurements(value, annualNormal),
    };
  });
}
