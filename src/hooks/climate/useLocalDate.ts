import { useNow } from "@/contexts";
import type { IsoDate, Site } from "@/types";
import { addDays, getLocalDate } from "@/utils";

/** Returns today's date at `site`. */
export function useLocalDate(site: Site): IsoDate {
  return getLocalDate(useNow(), site.timezone);
}

/** Returns the last date that has a history, which is yesterday at `site`. */
export function useLastHistoryDate(site: Site): IsoDate {
  return addDays(useLocalDate(site), -1);
}
