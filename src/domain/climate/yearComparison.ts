import type { IsoDate, Measurement } from "@/types";
import { getYear, roundTo } from "@/utils";
import { listCalendarIndexes } from "./calendar";
import { trimMissingDays, type HistoryDay } from "./dailySeries";
import { getDayAnomaly, type Normals } from "./normals";

/** A year against normal. Each array holds one running value per day from 1 January. */
export interface YearComparison {
  year: number;
  /** The last day included, which is at the last index of `precipMm` and `anomalyC`. */
  endDate: IsoDate;
  /** The rain so far. */
  precipMm: Measurement[];
  /** The normal rain so far. It continues to 31 December. */
  normalPrecipMm: Measurement[];
  /** The mean temperature so far minus its normal. */
  anomalyC: Measurement[];
}

/**
 * `yearDays` is not empty and starts on 1 January. The comparison ends with the last day that has values.
 * A missing day before it is left out of the year and its normal alike.
 */
export function compareYearWithNormal(yearDays: HistoryDay[], normals: Normals): YearComparison {
  const days = trimMissingDays(yearDays);
  const endDate = days[days.length - 1].date;
  const year = getYear(endDate);
  const comparison: YearComparison = { year, endDate, precipMm: [], normalPrecipMm: [], anomalyC: [] };
  let precipMm: Measurement = null;
  let normalPrecipMm = 0;
  let anomalyTotalC = 0;
  let anomalyDayCount = 0;

  listCalendarIndexes(year).forEach((calendarIndex, dayIndex) => {
    const day = days.at(dayIndex);
    if (day?.precipMm !== null) normalPrecipMm += normals.precipMm[calendarIndex] ?? 0;
    comparison.normalPrecipMm.push(roundTo(normalPrecipMm, 1));
    if (!day) return;

    if (day.precipMm !== null) precipMm = roundTo((precipMm ?? 0) + day.precipMm, 2);
    comparison.precipMm.push(precipMm);

    const anomalyC = getDayAnomaly(normals, day);
    if (anomalyC !== null) {
      anomalyTotalC += anomalyC;
      anomalyDayCount++;
    }
    comparison.anomalyC.push(anomalyDayCount > 0 ? roundTo(anomalyTotalC / anomalyDayCount, 2) : null);
  });
  return comparison;
}
