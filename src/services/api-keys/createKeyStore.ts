import { Mutex } from "async-mutex";
import type { SecureStore, Unsubscribe } from "@/types";
import { apiKeySchema, type ApiKey, type ApiKeyProvider } from "@/types/apiKeys";
import { createEmitter } from "@/utils";
import { ApiKeyError } from "./ApiKeyError";

interface KeyStore {
  readKey(provider: ApiKeyProvider): Promise<ApiKey | null>;
  /** Null removes the key. */
  writeKey(provider: ApiKeyProvider, key: ApiKey | null): Promise<void>;
  /** Stores a new test result, unless `value` was replaced or deleted while its request was in flight. */
  updateKey(provider: ApiKeyProvider, value: string, getNextKey: (stored: ApiKey) => ApiKey): Promise<void>;
  subscribeToChanges(listener: (provider: ApiKeyProvider) => void): Unsubscribe;
}

/** Keeps each key, with the result of its last test, as one item of the secure store. */
export function createKeyStore(secureStore: SecureStore): KeyStore {
  const changes = createEmitter<ApiKeyProvider>();
  const lock = new Mutex();

  async function readKey(provider: ApiKeyProvider): Promise<ApiKey | null> {
    try {
      const text = await secureStore.getItem(getItemName(provider));
      return text === null ? null : apiKeySchema.parse(JSON.parse(text));
    } catch {
      throw new ApiKeyError("read");
    }
  }

  async function saveItem(provider: ApiKeyProvider, key: ApiKey | null): Promise<void> {
    const itemName = getItemName(provider);
    try {
      await (key ? secureStore.setItem(itemName, JSON.stringify(key)) : secureStore.removeItem(itemName));
    } catch {
      throw new ApiKeyError("write");
    }
    changes.emit(provider);
  }

  return {
    readKey,
    writeKey: (provider, key) => lock.runExclusive(() => saveItem(provider, key)),
    updateKey: (provider, value, getNextKey) =>
      lock.runExclusive(async () => {
        const stored = await readKey(provider);
        if (stored?.value === value) await saveItem(provider, getNextKey(stored));
      }),
    subscribeToChanges: changes.subscribe,
  };
}

function getItemName(provider: ApiKeyProvider): string {
  return `apiKey.${provider}`;
}
