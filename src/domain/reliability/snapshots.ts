import type { ForecastDay, IsoDate } from "@/types";
import type { ForecastSnapshot, ModelForecast, Period } from "@/types/reliability";
import { addDays, countDaysBetween, isPresent, listDates } from "@/utils";
import { MAX_LEAD_DAYS, RECENT_DAY_COUNT, SCORED_LEADS } from "./constants";

type ForecastRow = ForecastSnapshot | ModelForecast;

/** Identifies a row, and sorts rows by target date and then by lead. */
export function buildForecastKey({
  targetDate,
  leadDays,
}: Pick<ForecastRow, "targetDate" | "leadDays">): string {
  return `${targetDate}/${leadDays}`;
}

/** A row without any temperature is not stored, so that a later backfill can supply it. */
export function hasTemperature({ tMax, tMin }: ForecastRow): boolean {
  return [tMax, tMin].flat().some(isPresent);
}

/** Returns leads 0 to 7 of a forecast that was downloaded on the local date `issueDate`. */
export function buildSnapshots(days: ForecastDay[], issueDate: IsoDate): ForecastSnapshot[] {
  return days
    .map(({ date, tMax, tMin, precipMm, precipProb }) => ({
      targetDate: date,
      leadDays: countDaysBetween(issueDate, date),
      isBackfilled: false,
      tMax,
      tMin,
      precipMm,
      precipProb,
    }))
    .filter((row) => row.leadDays >= 0 && row.leadDays <= MAX_LEAD_DAYS && hasTemperature(row));
}

/** Of two rows with one key, a saved row replaces a backfilled one. Otherwise the stored row stays. */
export function chooseForecastRow<Row extends ForecastRow>(stored: Row, incoming: Row): Row {
  return stored.isBackfilled && !incoming.isBackfilled ? incoming : stored;
}

/** Returns the `dayCount` dates before `today`. */
export function getRecentPeriod(today: IsoDate, dayCount = RECENT_DAY_COUNT): Period {
  return { startDate: addDays(today, -dayCount), endDate: addDays(today, -1) };
}

/** Lists the dates of a period for which `rows` lacks at least one of the scored leads. */
export function listIncompleteDates(rows: ForecastRow[], { startDate, endDate }: Period): IsoDate[] {
  const keys = new Set(rows.map(buildForecastKey));
  return listDates(startDate, endDate).filter((targetDate) =>
    SCORED_LEADS.some((leadDays) => !keys.has(buildForecastKey({ targetDate, leadDays }))),
  );
}
