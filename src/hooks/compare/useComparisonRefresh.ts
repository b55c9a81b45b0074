import { useQuery } from "@tanstack/react-query";
import { FAILURE_BACKOFF_MS } from "@/config";
import { useServices } from "@/contexts";
import type { Site, WeatherLocation } from "@/types";
import { useForecast } from "../useForecast";
import { useIsOnline } from "../useIsOnline";

interface ComparisonRefreshState {
  error: Error | null;
  retryRefresh(): void;
}

/** Keeps both forecasts fresh. It follows the site's own forecast, so pull to refresh updates them too. */
export function useComparisonRefresh(site: Site, location: WeatherLocation): ComparisonRefreshState {
  const { compare } = useServices();
  const isOnline = useIsOnline();
  const siteFetchedAt = useForecast(site.id)?.fetchedAt;
  const { error, refetch } = useQuery({
    queryKey: ["comparisonRefresh", site.id, location, { isOnline, siteFetchedAt }],
    queryFn: ({ signal }) => compare.refreshForecasts(site, location, signal).then(() => null),
    gcTime: 0,
    refetchInterval: FAILURE_BACKOFF_MS,
  });
  return { error, retryRefresh: () => void refetch() };
}
