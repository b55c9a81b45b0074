import QuickLRU from "quick-lru";
import type { Clock, KeyValueStore, Unsubscribe } from "@/types";
import { createEmitter, isPresent } from "@/utils";
import { createKeyedLock } from "./createKeyedLock";
import { createSizeIndex, type ByteCounts } from "./createSizeIndex";
import { parseValue, type RecordRef, type Table } from "./defineTable";
import { buildStorageKey, parseStorageKey, type StorageKey } from "./keys";
import { openKeyValueStore } from "./openKeyValueStore";
import { StorageError } from "./StorageError";

const MEMORY_CACHE_RECORD_COUNT = 100;

/** Typed, validated access to the key-value store. Values are shared between readers: never mutate one. */
export interface Store {
  /** Returns null for a missing or corrupt record. */
  read<T>(ref: RecordRef<T>): Promise<T | null>;
  /** Reads the table's records of one site, or of every site when `siteId` is omitted, in key order. */
  readAll<T>(table: Table<T>, siteId?: string): Promise<T[]>;
  write<T>(ref: RecordRef<T>, value: T): Promise<void>;
  /** Read-modify-write under the key's lock. Returning the stored value writes nothing; null removes it. */
  update<T>(ref: RecordRef<T>, getNextValue: (stored: T | null) => T | null): Promise<void>;
  remove(target: { key: string }): Promise<void>;
  /** Removes a site's records, and discards later writes to it from requests that are still in flight. */
  removeSite(siteId: string): Promise<void>;
  /** Accepts writes to a removed site again, so that an import can restore it. */
  reopenSite(siteId: string): void;
  isSiteRemoved(siteId: string): boolean;
  listKeys(): Promise<StorageKey[]>;
  /** Measures `keys`, which belong to `siteId` or to no site. A site's value is read again only after a write. */
  measureValues(keys: string[], siteId: string | undefined): Promise<ByteCounts>;
  subscribeToChanges(listener: (change: StorageKey) => void): Unsubscribe;
  /** The first listener also gets a corrupt record that was found before it subscribed, as by the background task. */
  subscribeToErrors(listener: (error: StorageError) => void): Unsubscribe;
}

export function createStore(keyValueStore: KeyValueStore, clock: Clock): Store {
  const changes = createEmitter<StorageKey>();
  const errors = createEmitter<StorageError>();
  const storage = openKeyValueStore(keyValueStore, errors.emit);
  const memoryCache = new QuickLRU<string, unknown>({ maxSize: MEMORY_CACHE_RECORD_COUNT });
  const runLocked = createKeyedLock();
  const removedSiteIds = new Set<string>();
  const sizeIndex = createSizeIndex(storage, (siteId) => removedSiteIds.has(siteId));
  let hasErrorListener = false;
  let lastCorruptionError: StorageError | null = null;

  function publishChange(key: string, value: unknown): void {
    memoryCache.set(key, value);
    const change = parseStorageKey(key);
    if (change) changes.emit(change);
  }

  async function discardCorruptValue(ref: RecordRef<unknown>, text: string): Promise<void> {
    if (ref.table.category === "user") {
      lastCorruptionError = new StorageError("corrupt", ref.key);
      errors.emit(lastCorruptionError);
      const id = [ref.id, clock.now()].filter(isPresent).join("@");
      await storage.setItem(
        buildStorageKey({ siteId: ref.siteId, category: "corrupt", tableName: ref.table.name, id }),
        text,
      );
    }
    await storage.removeItem(ref.key);
  }

  async function loadValue<T>(ref: RecordRef<T>): Promise<T | null> {
    if (memoryCache.has(ref.key)) return memoryCache.get(ref.key) as T | null;
    const text = await storage.getItem(ref.key);
    const value = text === null ? null : parseValue(ref.table, text);
    if (text !== null && value === null) await discardCorruptValue(ref, text);
    memoryCache.set(ref.key, value);
    return value;
  }

  async function saveValue<T>(ref: RecordRef<T>, value: T): Promise<void> {
    if (ref.siteId && removedSiteIds.has(ref.siteId)) return;
    await sizeIndex.setItem(ref.key, JSON.stringify(ref.table.serialize?.(value) ?? value));
    publishChange(ref.key, value);
  }

  async function deleteValue(key: string): Promise<void> {
    await storage.removeItem(key);
    publishChange(key, null);
  }

  const store: Store = {
    read: (ref) =>
      runLocked(ref.key, () => loadValue(ref)).catch((error: unknown) => {
        // A full disk has no room to set a corrupt value aside. It stays in place, and still refuses writes.
        if (error instanceof StorageError && error.kind === "write") return null;
        throw error;
      }),

    async readAll(table, siteId) {
      const keys = (await store.listKeys()).filter(
        (key) =>
          key.category === table.category &&
          key.tableName === table.name &&
          (!siteId || key.siteId === siteId),
      );
      const values = await Promise.all(keys.map((key) => store.read(table.getRef(key))));
      return values.filter(isPresent);
    },

    write: (ref, value) =>
      runLocked(ref.key, async () => {
        // Loading first sets a corrupt user value aside instead of overwriting it.
        if (ref.table.category === "user") await loadValue(ref);
        await saveValue(ref, value);
      }),

    update: (ref, getNextValue) =>
      runLocked(ref.key, async () => {
        const stored = await loadValue(ref);
        const next = getNextValue(stored);
        if (next === stored) return;
        await (next === null ? deleteValue(ref.key) : saveValue(ref, next));
      }),

    remove: ({ key }) => runLocked(key, () => deleteValue(key)),

    async removeSite(siteId) {
      removedSiteIds.add(siteId);
      try {
        const keys = (await store.listKeys()).filter((key) => key.siteId === siteId);
        // The site record goes last, so that an interrupted removal stays listed and can be repeated.
        keys.sort((a, b) => Number(a.tableName === "site") - Number(b.tableName === "site"));
        for (const key of keys) await store.remove(key);
      } catch (error) {
        removedSiteIds.delete(siteId);
        throw error;
      }
    },

    reopenSite: (siteId) => void removedSiteIds.delete(siteId),
    isSiteRemoved: (siteId) => removedSiteIds.has(siteId),
    listKeys: async () => [...(await storage.getAllKeys())].sort().map(parseStorageKey).filter(isPresent),
    measureValues: sizeIndex.measureValues,
    subscribeToChanges: changes.subscribe,

    subscribeToErrors(listener) {
      if (!hasErrorListener && lastCorruptionError) listener(lastCorruptionError);
      hasErrorListener = true;
      return errors.subscribe(listener);
    },
  };
  return store;
}
