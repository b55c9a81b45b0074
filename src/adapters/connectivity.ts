import { addEventListener, configure } from "@react-native-community/netinfo";
import type { ConnectivityAdapter } from "@/types";
import { createEmitter } from "@/utils";

export function createConnectivityAdapter(): ConnectivityAdapter {
  const changes = createEmitter();
  let isConnected = true;

  // By default NetInfo polls a Google host to test reachability, which is not on the allowlist.
  configure({ reachabilityShouldRun: () => false });
  addEventListener((state) => {
    isConnected = state.isConnected !== false;
    changes.emit();
  });

  return { isOnline: () => isConnected, subscribe: changes.subscribe };
}
