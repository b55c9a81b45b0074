import { useEffect } from "react";
import { useNow } from "@/contexts";
import { isProviderError } from "@/services/http";
import { useIsOnline } from "../useIsOnline";

/** Calls `retryDownload` when the cause of `error` has passed: the phone is online again, or the quota is back. */
export function useRetryWhenPossible(error: Error | null, retryDownload: () => unknown): void {
  const now = useNow();
  const isOnline = useIsOnline();
  const canRetry =
    isOnline && isProviderError(error) && (error.kind === "offline" || (error.retryAt ?? Infinity) <= now);

  useEffect(() => {
    if (canRetry) retryDownload();
  }, [canRetry, retryDownload]);
}
