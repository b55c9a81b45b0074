import type { KeyValueStore } from "@/types";

export interface MemoryStore extends KeyValueStore {
  entries: Map<string, string>;
  /** Every successful `getItem` so far. */
  reads: { key: string; byteCount: number }[];
}

export function createMemoryStore(initialEntries: Iterable<[string, string]> = []): MemoryStore {
  const entries = new Map(initialEntries);
  const reads: MemoryStore["reads"] = [];
  const encoder = new TextEncoder();
  return {
    entries,
    reads,
    async getItem(key) {
      const value = entries.get(key) ?? null;
      if (value !== null) reads.push({ key, byteCount: encoder.encode(value).length });
      return value;
    },
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
  };
}
