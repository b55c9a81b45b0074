import type { DailySeries, Dataset } from "@/domain/climate";
import { isProviderError } from "../http";
import { fetchDataset, type DailyHistoryRequest } from "../providers/open-meteo/dailyHistory";
import type { ClimateContext } from "./ClimateContext";

interface DatasetRequest extends Omit<DailyHistoryRequest, "priority" | "now"> {
  dataset: Dataset;
  /** Once other downloads have spent the history quota of the hour or day, use the reserve above it. */
  canUseReserve: boolean;
}

export async function requestDataset(
  { openMeteo, clock }: ClimateContext,
  { dataset, canUseReserve, ...request }: DatasetRequest,
): Promise<DailySeries> {
  try {
    return await fetchDataset(openMeteo, dataset, { ...request, priority: "history", now: clock.now() });
  } catch (error) {
    if (!canUseReserve || !isProviderError(error, "rateLimited")) throw error;
    return fetchDataset(openMeteo, dataset, { ...request, priority: "standard", now: clock.now() });
  }
}
