import { useEffect } from "react";
import { useNow, useServices } from "@/contexts";
import { useIsInForeground } from "../useIsInForeground";
import { useIsOnline } from "../useIsOnline";
import { useSelectedPlace } from "../usePlaces";

/** Refreshes the selected place every minute, and everything when the app opens or the connection returns. */
export function useAutoRefresh(): void {
  const { background, refresh } = useServices();
  const site = useSelectedPlace()?.site;
  const now = useNow();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();

  // Offline too: each task then fails at once, which gives its card the offline state.
  useEffect(() => {
    if (site && isInForeground) void refresh.refreshSite(site);
  }, [refresh, site, isInForeground, isOnline, now]);

  useEffect(() => {
    if (isInForeground && isOnline) void background.refreshOnOpen();
  }, [background, isInForeground, isOnline]);
}
