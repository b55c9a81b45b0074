import { useQuery } from "@tanstack/react-query";
import { useServices } from "@/contexts";
import type { DailySeries } from "@/domain/climate";
import { buildSiteId } from "@/domain/places";
import type { WeatherLocation } from "@/types";
import { useRetryWhenPossible } from "./useRetryWhenPossible";

interface NormalPeriodState {
  /** Pass it to `computeWeekNormal`. Undefined until it is loaded. */
  series: DailySeries | undefined;
  error: Error | null;
  retryDownload(): void;
}

/** Loads the normal period of any location. It stays in memory, because one download spends half a minute's quota. */
export function useNormalPeriod(location: WeatherLocation): NormalPeriodState {
  const { climate } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ["normalPeriod", buildSiteId(location)],
    queryFn: ({ signal }) => climate.loadNormalPeriod(location, signal),
    gcTime: Infinity,
    structuralSharing: false,
  });
  useRetryWhenPossible(error, refetch);
  return { series: data, error, retryDownload: () => void refetch() };
}
