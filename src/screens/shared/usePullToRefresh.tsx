import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useServices } from "@/contexts";
import { useAction } from "@/hooks";
import { colors } from "@/theme";
import type { Place } from "@/types";

/** Returns a scroll view's `refreshControl`. It spins until the forecast arrives; slower sources follow. */
export function usePullToRefresh(place: Place | null): ReactElement<RefreshControlProps> {
  const { currentLocation, refresh } = useServices();
  const { runAction, isRunning } = useAction(async () => {
    if (!place) return;
    const options = { isForced: true };
    void refresh.refreshSite(place.site, options);
    await Promise.all([
      refresh.runTask("forecast", place.site, options),
      place.isCurrentLocation && currentLocation.updateCurrentLocation(),
    ]);
    const { error } = refresh.getTaskStatus("forecast", place.siteId);
    if (error) throw error;
  });
  return (
    <RefreshControl
      refreshing={isRunning}
      onRefresh={() => runAction()}
      tintColor={colors.primary}
      colors={[colors.blue]}
      progressBackgroundColor={colors.card}
    />
  );
}
