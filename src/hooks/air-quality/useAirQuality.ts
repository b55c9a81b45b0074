import { useNow } from "@/contexts";
import {
  findAirHour,
  getAirConditions,
  getIndexScale,
  summarizePollen,
  type AirConditions,
  type PollenSummary,
} from "@/domain/air-quality";
import { airQualityTable } from "@/services/air-quality";
import type { Site } from "@/types";
import type { AirQualityForecast } from "@/types/airQuality";
import { useRefreshTask } from "../useRefreshTask";
import { useRecord } from "../useStoredQuery";

interface CurrentAirQuality extends AirQualityForecast {
  conditions: AirConditions;
  pollen: PollenSummary | null;
}

interface AirQualityState {
  /** Null while loading, after a failure with nothing stored, and when the model has no value for this hour. */
  airQuality: CurrentAirQuality | null;
  isLoading: boolean;
  error: Error | null;
  retryTask(): void;
}

/** Follows the stored forecast, which advances with the clock. */
export function useAirQuality(site: Site): AirQualityState {
  const now = useNow();
  const forecast = useRecord(airQualityTable.getRef({ siteId: site.id }));
  const task = useRefreshTask("airQuality", site);
  if (!forecast || !findAirHour(forecast.hours, now)) {
    return { ...task, airQuality: null, isLoading: forecast === undefined || !task.error };
  }
  const conditions = getAirConditions(forecast.hours, getIndexScale(site), now);
  const pollen = summarizePollen(forecast.hours, now, site.timezone);
  return { ...task, airQuality: conditions && { ...forecast, conditions, pollen }, isLoading: false };
}
