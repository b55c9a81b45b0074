import {
  CALENDAR_DAY_COUNT,
  getHistoryDay,
  type DailySeries,
  type DailyVariable,
  type DayNormal,
  type HistoryDay,
  type Normals,
} from "@/domain/climate";
import type { IsoDate, Measurement } from "@/types";
import { countDaysBetween, listDates } from "@/utils";

type DayValues = Partial<Record<DailyVariable, Measurement>>;

interface SeriesOptions {
  startYear?: number;
  endDate?: IsoDate;
  everyDay: DayValues;
  /** The days that differ from `everyDay`, by date. */
  days?: Record<IsoDate, DayValues>;
}

export function buildSeries({
  startYear = 1991,
  endDate = "2020-12-31",
  everyDay,
  days = {},
}: SeriesOptions): DailySeries {
  const getIndex = (date: IsoDate): number => countDaysBetween(`${startYear}-01-01`, date);
  const columns = (Object.keys(everyDay) as DailyVariable[]).map((variable) => {
    const column = new Array(getIndex(endDate) + 1).fill(everyDay[variable]);
    for (const [date, values] of Object.entries(days)) {
      if (variable in values) column[getIndex(date)] = values[variable];
    }
    return [variable, column];
  });
  return { startYear, columns: Object.fromEntries(columns) };
}

/** Builds the `days` of `buildSeries` for a run of equal days. */
export function buildRun(
  startDate: IsoDate,
  endDate: IsoDate,
  values: DayValues,
): Record<IsoDate, DayValues> {
  return Object.fromEntries(listDates(startDate, endDate).map((date) => [date, values]));
}

/** Builds normals that are the same on every calendar day. */
export function buildNormals({ tMax = 20, tMin = 10, precipMm = 2 }: Partial<DayNormal> = {}): Normals {
  const buildColumn = (value: Measurement): Measurement[] => new Array(CALENDAR_DAY_COUNT).fill(value);
  return { tMax: buildColumn(tMax), tMin: buildColumn(tMin), precipMm: buildColumn(precipMm) };
}

export function buildHistoryDay(date: IsoDate, values: DayValues): HistoryDay {
  return { ...getHistoryDay({ startYear: 1940, columns: {} }, date), ...values };
}
