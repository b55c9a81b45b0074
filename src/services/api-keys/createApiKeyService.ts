import { findKeyProblem, findKeyTextError, normalizeKeyText } from "@/domain/api-keys";
import type { Unsubscribe } from "@/types";
import {
  API_KEY_PROVIDERS,
  type ApiKey,
  type ApiKeyFeature,
  type ApiKeyProvider,
  type ApiKeyState,
} from "@/types/apiKeys";
import type { CoreServices } from "../createCoreServices";
import { isProviderError } from "../http";
import { ApiKeyError } from "./ApiKeyError";
import { checkKey } from "./checkKey";
import { createKeyStore } from "./createKeyStore";

export interface ApiKeyService {
  /** Never rejects, and never exposes the key's value. */
  getKeyState(provider: ApiKeyProvider): Promise<ApiKeyState>;
  /**
   * Runs `operation` with the key's value, or returns null when no key is usable for `feature`. Records a
   * 401 or 403 on the key and rethrows it. Throws an `ApiKeyError` when the secure store cannot be read.
   */
  runWithKey<T>(
    provider: ApiKeyProvider,
    feature: ApiKeyFeature,
    operation: (apiKey: string) => Promise<T>,
  ): Promise<T | null>;
  /** Tests and stores pasted `text`. A rejected key replaces only another rejected one. */
  saveKey(provider: ApiKeyProvider, text: string): Promise<void>;
  testKey(provider: ApiKeyProvider): Promise<void>;
  deleteKey(provider: ApiKeyProvider): Promise<void>;
  deleteAllKeys(): Promise<void>;
  subscribeToChanges(listener: (provider: ApiKeyProvider) => void): Unsubscribe;
}

export function createApiKeyService({ adapters, clock, http }: CoreServices): ApiKeyService {
  const { readKey, writeKey, updateKey, subscribeToChanges } = createKeyStore(adapters.secureStore);

  async function buildTestedKey(provider: ApiKeyProvider, value: string): Promise<ApiKey> {
    return { value, ...(await checkKey(http, provider, value)), testedAt: clock.now() };
  }

  return {
    async getKeyState(provider) {
      try {
        const key = await readKey(provider);
        if (!key) return { status: "missing" };
        return { status: key.status, testedAt: key.testedAt, unsubscribedFeatures: key.unsubscribedFeatures };
      } catch {
        return { status: "unreadable" };
      }
    },

    async runWithKey(provider, feature, operation) {
      const key = await readKey(provider);
      if (!key || findKeyProblem(key, feature)) return null;
      try {
        return await operation(key.value);
      } catch (error) {
        if (isProviderError(error, "unauthorized", "forbidden")) {
          const isUnsubscribed = provider === "france" && error.kind === "forbidden";
          await updateKey(provider, key.value, (stored) => ({
            ...stored,
            ...(isUnsubscribed
              ? { unsubscribedFeatures: [...new Set([...stored.unsubscribedFeatures, feature])] }
              : { status: "rejected" }),
            testedAt: clock.now(),
          }));
        }
        throw error;
      }
    },

    async saveKey(provider, text) {
      const value = normalizeKeyText(text);
      const textError = findKeyTextError(value);
      if (textError) throw new ApiKeyError(textError);
      const key = await buildTestedKey(provider, value);
      if (key.status === "rejected") {
        const stored = await readKey(provider);
        if (stored && stored.status !== "rejected" && stored.value !== value)
          throw new ApiKeyError("replacementRejected");
      }
      await writeKey(provider, key);
    },

    async testKey(provider) {
      const key = await readKey(provider);
      if (!key) return;
      const testedKey = await buildTestedKey(provider, key.value);
      await updateKey(provider, key.value, () => testedKey);
    },

    deleteKey: (provider) => writeKey(provider, null),

    async deleteAllKeys() {
      await Promise.all(API_KEY_PROVIDERS.map((provider) => writeKey(provider, null)));
    },

    subscribeToChanges,
  };
}
