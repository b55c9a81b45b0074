import type { HistoryDay } from "@/domain/climate";
import type { IsoDate, Site } from "@/types";
import { useHistoryDays } from "../climate";

/** Returns undefined unless `date` is stored. It starts no download. */
export function useStoredDay(site: Site, date: IsoDate): HistoryDay | undefined {
  return useHistoryDays(site, { startDate: date, endDate: date })?.find(
    (day) => day.date === date && day.tMax !== null,
  );
}
