import type { KeyValueStore } from "@/types";
import { StorageError } from "./StorageError";

const VERSION_KEY = "schemaVersion";

/** Must be safe to repeat, because the app can be killed before the new version is recorded. */
type Migration = (keyValueStore: KeyValueStore) => Promise<void>;

/** The migration at index n upgrades version n + 1 to version n + 2. */
const MIGRATIONS: Migration[] = [];

export async function migrateStorage(
  keyValueStore: KeyValueStore,
  migrations: Migration[] = MIGRATIONS,
): Promise<void> {
  const latestVersion = migrations.length + 1;
  // Version 1 needs no marker, so a first launch writes nothing and starts on a full disk too.
  const storedVersion = Number(await keyValueStore.getItem(VERSION_KEY)) || 1;
  if (storedVersion > latestVersion) throw new StorageError("newerVersion", VERSION_KEY);

  for (let version = storedVersion; version < latestVersion; version++) {
    await migrations[version - 1](keyValueStore);
    await keyValueStore.setItem(VERSION_KEY, String(version + 1));
  }
}
