import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useNow, useServices } from "@/contexts";
import type { Unsubscribe } from "@/types";
import { useIsOnline } from "../useIsOnline";
import { useSelectedPlace } from "../usePlaces";

function subscribeToAppState(onChange: () => void): Unsubscribe {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** Refreshes the selected place every minute, and everything when the app opens or the connection returns. */
export function useAutoRefresh(): void {
  const { background, refresh } = useServices();
  const site = useSelectedPlace()?.site;
  const now = useNow();
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== "background",
  );

  // Offline too: each task then fails at once, which gives its card the offline state.
  useEffect(() => {
    if (site && isInForeground) void refresh.refreshSite(site);
  }, [refresh, site, isInForeground, isOnline, now]);

  useEffect(() => {
    if (isInForeground && isOnline) void background.refreshOnOpen();
  }, [background, isInForeground, isOnline]);
}
