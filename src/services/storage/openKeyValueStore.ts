import type { KeyValueStore } from "@/types";
import { migrateStorage } from "./migrations";
import { StorageError } from "./StorageError";

/**
 * Wraps `keyValueStore` so that migrations run before the first access, whether a screen or a
 * background task makes it, and so that every failure is a reported `StorageError`.
 */
export function openKeyValueStore(
  keyValueStore: KeyValueStore,
  onError: (error: StorageError) => void,
): KeyValueStore {
  let migration: Promise<void> | null = null;

  function ensureMigrated(): Promise<void> {
    migration ??= migrateStorage(keyValueStore).catch((error: unknown) => {
      migration = null;
      throw error;
    });
    return migration;
  }

  async function runOperation<T>(
    kind: "read" | "write",
    key: string,
    operation: () => Promise<T>,
  ): Promise<T> {
    try {
      await ensureMigrated();
      return await operation();
    } catch (cause) {
      const error = cause instanceof StorageError ? cause : new StorageError(kind, key, { cause });
      onError(error);
      throw error;
    }
  }

  return {
    getItem: (key) => runOperation("read", key, () => keyValueStore.getItem(key)),
    getAllKeys: () => runOperation("read", "*", () => keyValueStore.getAllKeys()),
    setItem: (key, value) => runOperation("write", key, () => keyValueStore.setItem(key, value)),
    removeItem: (key) => runOperation("write", key, () => keyValueStore.removeItem(key)),
  };
}
