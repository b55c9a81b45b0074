import { createNativeAdapters } from "@/adapters";
import type { Adapters, SecureStore } from "@/types";
import { createWidgetAdapter } from "../widget";

const KEY_PREFIX = "dev.";

function prefixKeys(store: SecureStore): SecureStore {
  return {
    getItem: (key) => store.getItem(KEY_PREFIX + key),
    setItem: (key, value) => store.setItem(KEY_PREFIX + key, value),
    removeItem: (key) => store.removeItem(KEY_PREFIX + key),
  };
}

/** The real device, with both stores under a prefix, so that simulated weather never mixes with real data or keys. */
export function createPhoneAdapters(): Adapters {
  const adapters = createNativeAdapters();
  return {
    ...adapters,
    widgets: createWidgetAdapter(),
    secureStore: prefixKeys(adapters.secureStore),
    keyValueStore: {
      ...prefixKeys(adapters.keyValueStore),
      async getAllKeys() {
        const keys = await adapters.keyValueStore.getAllKeys();
        return keys.filter((key) => key.startsWith(KEY_PREFIX)).map((key) => key.slice(KEY_PREFIX.length));
      },
    },
  };
}
