import { z } from "zod";
import type { KeyValueStore } from "@/types";
import { createKeyedLock } from "./createKeyedLock";
import { defineTable, parseValue } from "./defineTable";
import { parseStorageKey } from "./keys";
import { ignoreStorageError } from "./StorageError";

/** Sizes by storage key. */
export type ByteCounts = Partial<Record<string, number>>;

export const sizeIndexTable = defineTable<ByteCounts>({
  name: "sizeIndex",
  category: "device",
  schema: z.record(z.string(), z.number()),
});

interface SizeIndex {
  /** Writes a value, after removing its size from the index. */
  setItem: KeyValueStore["setItem"];
  measureValues(keys: string[], siteId: string | undefined): Promise<ByteCounts>;
}

/**
 * AsyncStorage reports no sizes, so each site stores the sizes that were measured. An index is never
 * held in memory, because a background run can change it from another JavaScript context.
 */
export function createSizeIndex(
  storage: KeyValueStore,
  isSiteRemoved: (siteId: string) => boolean,
): SizeIndex {
  const runLocked = createKeyedLock();

  async function readIndex(siteId: string): Promise<ByteCounts> {
    const text = await storage.getItem(sizeIndexTable.getRef({ siteId }).key);
    return parseValue(sizeIndexTable, text ?? "{}") ?? {};
  }

  function writeIndex(siteId: string, byteCounts: ByteCounts): Promise<void> {
    return storage.setItem(sizeIndexTable.getRef({ siteId }).key, JSON.stringify(byteCounts));
  }

  async function readByteCounts(keys: string[]): Promise<ByteCounts> {
    const byteCounts: ByteCounts = {};
    // Apart from place names the stored JSON is ASCII, so its length is its size.
    for (const key of keys) byteCounts[key] = (await storage.getItem(key))?.length;
    return byteCounts;
  }

  return {
    setItem(key, text) {
      const siteId = parseStorageKey(key)?.siteId;
      if (!siteId) return storage.setItem(key, text);
      return runLocked(siteId, async () => {
        const { [key]: outdatedByteCount, ...otherByteCounts } = await readIndex(siteId);
        // The size goes first, so that an interrupted write leaves no outdated one.
        if (outdatedByteCount !== undefined) await writeIndex(siteId, otherByteCounts);
        await storage.setItem(key, text);
      });
    },

    measureValues(keys, siteId) {
      if (!siteId) return readByteCounts(keys);
      return runLocked(siteId, async () => {
        const index = await readIndex(siteId);
        const unmeasuredKeys = keys.filter((key) => index[key] === undefined);
        if (unmeasuredKeys.length === 0) return index;
        const byteCounts = { ...index, ...(await readByteCounts(unmeasuredKeys)) };
        if (!isSiteRemoved(siteId)) await writeIndex(siteId, byteCounts).catch(ignoreStorageError);
        return byteCounts;
      });
    },
  };
}
