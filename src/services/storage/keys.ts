/**
 * - `user`: cannot be downloaded again. Exported, and never cleared with the cache.
 * - `cache`: downloaded or derived. Cleared on request and when it is corrupt.
 * - `device`: state of this installation, such as quota counters. Neither exported nor cleared with the cache.
 * - `corrupt`: unreadable user data that was set aside.
 */
export type StorageCategory = "user" | "cache" | "device" | "corrupt";

export interface RecordAddress {
  siteId?: string;
  /** Distinguishes the records of one table, such as a month or a decade. */
  id?: string;
}

export interface StorageKey extends RecordAddress {
  key: string;
  category: StorageCategory;
  tableName: string;
}

const KEY_PATTERN = /^(?:site\/([^/]+)\/)?(user|cache|device|corrupt)\/([^/]+)(?:\/(.+))?$/;

/** Builds `[site/<siteId>/]<category>/<tableName>[/<id>]`. */
export function buildStorageKey({ siteId, category, tableName, id }: Omit<StorageKey, "key">): string {
  return [siteId && `site/${siteId}`, category, tableName, id].filter(Boolean).join("/");
}

/** Returns null for a key that this app's store did not write. */
export function parseStorageKey(key: string): StorageKey | null {
  const match = KEY_PATTERN.exec(key);
  if (!match) return null;
  const [, siteId, category, tableName, id] = match;
  return { key, siteId, category: category as StorageCategory, tableName, id };
}
