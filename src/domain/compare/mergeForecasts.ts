import { sort } from "d3-array";
import type { Forecast } from "@/types";

/** Returns the newest forecast of one location, with the earlier days that only the older ones have. */
export function mergeForecasts(forecasts: Forecast[]): Forecast | null {
  const oldestFirst = sort(forecasts, ({ fetchedAt }) => fetchedAt);
  const newest = oldestFirst.at(-1);
  if (!newest) return null;
  const daysByDate = new Map(oldestFirst.flatMap(({ days }) => days).map((day) => [day.date, day]));
  return { ...newest, days: sort(daysByDate.values(), ({ date }) => date) };
}
