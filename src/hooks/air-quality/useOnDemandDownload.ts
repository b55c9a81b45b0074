import { useQuery, type QueryKey } from "@tanstack/react-query";
import { useState } from "react";
import { isProviderError } from "@/services/http";
import type { RefreshOptions } from "@/services/refresh";
import { MINUTE_MS } from "@/utils";
import { useIsOnline } from "../useIsOnline";

export interface DownloadState {
  isDownloading: boolean;
  error: Error | null;
  retryDownload(): void;
}

/**
 * Runs `download` on mount, and again when `queryKey` changes, the connection returns or a rate limit may
 * have ended. Callers with the same `queryKey` share one run, which is aborted when the last one unmounts.
 */
export function useOnDemandDownload(
  queryKey: QueryKey,
  download: (options: RefreshOptions) => Promise<void>,
  isEnabled: boolean,
): DownloadState {
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);
  const { isFetching, error } = useQuery({
    queryKey: [...queryKey, { isOnline, retryCount }],
    queryFn: ({ signal }) => download({ isForced: retryCount > 0, signal }).then(() => null),
    enabled: isEnabled,
    staleTime: 0,
    gcTime: 0,
    refetchOnWindowFocus: false,
    // The HTTP client sends nothing while the provider's pause lasts.
    refetchInterval: ({ state }) => (isProviderError(state.error, "rateLimited") ? MINUTE_MS : false),
  });
  return { isDownloading: isFetching, error, retryDownload: () => setRetryCount(retryCount + 1) };
}
