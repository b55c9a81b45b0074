import { range } from "d3-array";
import type { IsoDate } from "@/types";
import { getIsoWeek, getIsoWeekRange, WEEK_COUNT, type DateRange, type IsoWeek } from "../climate";

/** An ISO week number with the dates of its next occurrence. */
export interface TripWeek extends DateRange {
  week: number;
}

function buildTripWeek(week: number, current: IsoWeek): TripWeek {
  const weekYear = week < current.week ? current.weekYear + 1 : current.weekYear;
  return { week, ...getIsoWeekRange({ weekYear, week }) };
}

/** A null `week` stands for the week of `today`. */
export function getTripWeek(week: number | null, today: IsoDate): TripWeek {
  const current = getIsoWeek(today);
  return buildTripWeek(week ?? current.week, current);
}

/** Lists every week number once, starting with the week of `today`. */
export function listTripWeeks(today: IsoDate): TripWeek[] {
  const current = getIsoWeek(today);
  return range(WEEK_COUNT).map((offset) =>
    buildTripWeek(((current.week - 1 + offset) % WEEK_COUNT) + 1, current),
  );
}
