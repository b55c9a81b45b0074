import type { Adapters, LocationAdapter } from "@/types";
import { getDevState, mockServerUrl, subscribeToDevState } from "./devState";
import { buildMockEndpoints } from "./mock-server/endpoints";

type PermissionMethods = Pick<LocationAdapter, "getPermission" | "requestPermission">;

function overridePermission<Adapter extends PermissionMethods>(
  adapter: Adapter,
  isDenied: () => boolean,
): Adapter {
  return {
    ...adapter,
    getPermission: async () => (isDenied() ? "denied" : adapter.getPermission()),
    requestPermission: async () => (isDenied() ? "denied" : adapter.requestPermission()),
  };
}

/** Points `adapters` at the mock server, and puts their clock, connectivity and permissions under the dev menu. */
export function applyDevState(adapters: Omit<Adapters, "network">): Adapters {
  const { clock, connectivity } = adapters;
  const endpoints = buildMockEndpoints(mockServerUrl);
  return {
    ...adapters,
    clock: { ...clock, now: () => clock.now() + getDevState().timeOffsetMs },
    network: {
      get endpoints() {
        return getDevState().hasTileSources ? endpoints : { ...endpoints, radar: null, satellite: null };
      },
      isQuotaEnforced: () => getDevState().isQuotaEnforced,
    },
    connectivity: {
      isOnline: () => connectivity.isOnline() && !getDevState().isOffline,
      subscribe(listener) {
        const subscriptions = [connectivity.subscribe(listener), subscribeToDevState(listener)];
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
      },
    },
    location: overridePermission(adapters.location, () => getDevState().isLocationDenied),
    notifications: overridePermission(adapters.notifications, () => getDevState().areNotificationsDenied),
  };
}
