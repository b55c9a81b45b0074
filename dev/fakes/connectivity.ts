import type { ConnectivityAdapter } from "@/types";
import { createEmitter } from "@/utils";

export interface FakeConnectivity extends ConnectivityAdapter {
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const changes = createEmitter();
  let isConnected = true;
  return {
    isOnline: () => isConnected,
    subscribe: changes.subscribe,
    setOnline(isOnline) {
      isConnected = isOnline;
      changes.emit();
    },
  };
}
