import { forecastTable } from "@/services/forecast";
import type { Forecast } from "@/types";
import { useRecord } from "./useStoredQuery";

/** Returns undefined while storage is read, and null when no forecast is stored. */
export function useForecast(siteId: string): Forecast | null | undefined {
  return useRecord(forecastTable.getRef({ siteId }));
}
