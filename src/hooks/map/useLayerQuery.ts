import { keepPreviousData, skipToken, useQuery, type QueryKey } from "@tanstack/react-query";
import { useServices } from "@/contexts";
import type { Phrase } from "@/i18n";
import { isProviderError } from "@/services/http";
import type { Instant } from "@/types";
import type { MapOverlay } from "@/types/adapters/map";
import { MINUTE_MS } from "@/utils";

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
const MIN_RETRY_DELAY_MS = 1_000;

interface LoadState {
  isLoading: boolean;
  error: Error | null;
  retryLoad(): void;
}

export interface LayerState extends LoadState {
  overlay: MapOverlay | null;
  /** The time that `overlay` shows, or null when it is unknown. */
  validTime: Instant | null;
  summary: Phrase | null;
  /** Empty for a still image. */
  frameTimes: Instant[];
  frameIndex: number;
}

/**
 * Loads a layer's data and keeps it fresh, unless `loadData` is null. The previous data stays while
 * that of a new `queryKey` loads.
 */
export function useLayerQuery<Data extends object>(
  queryKey: QueryKey,
  loadData: ((signal: AbortSignal) => Promise<Data>) | null,
): LoadState & { data: Data | undefined } {
  const { clock } = useServices();
  const { data, error, isPlaceholderData, refetch } = useQuery<Data>({
    queryKey,
    queryFn: loadData ? ({ signal }) => loadData(signal) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: REFRESH_INTERVAL_MS,
    gcTime: 0,
    refetchInterval: ({ state }) =>
      isProviderError(state.error) && state.error.retryAt !== null
        ? Math.max(MIN_RETRY_DELAY_MS, state.error.retryAt - clock.now())
        : REFRESH_INTERVAL_MS,
  });
  return {
    data,
    error,
    isLoading: !error && (isPlaceholderData || !data),
    retryLoad: () => void refetch(),
  };
}
