import { parseStorageKey } from "@/services/storage";
import { createTestEnvironment, type TestEnvironment } from "./environment";

/** Creates a device whose key-value store already holds `entries`. */
export function createEnvironmentWithEntries(entries: Iterable<[string, string]>): TestEnvironment {
  const environment = createTestEnvironment();
  for (const [key, text] of entries) environment.adapters.keyValueStore.entries.set(key, text);
  return environment;
}

/** Returns the parsed value of every user record by its key, bypassing the store and its memory cache. */
export function readUserEntries({ adapters }: TestEnvironment): Record<string, unknown> {
  const entries = [...adapters.keyValueStore.entries].filter(
    ([key]) => parseStorageKey(key)?.category === "user",
  );
  return Object.fromEntries(entries.map(([key, text]) => [key, JSON.parse(text)]));
}

export async function exportText({ services, adapters }: TestEnvironment): Promise<string> {
  await services.userData.shareExport();
  if (!adapters.documents.sharedFile) throw new Error("shareExport shared no file");
  return adapters.documents.sharedFile.text;
}

/** Picks a file that holds `text` and confirms its import. */
export async function importText(
  { services, adapters }: TestEnvironment,
  text: string,
  { shouldRestoreSettings = true } = {},
): Promise<void> {
  adapters.documents.fileToPick = { text };
  const pendingImport = await services.userData.pickImport();
  if (!pendingImport) throw new Error("pickImport returned no file");
  await services.userData.importFile({ file: pendingImport.file, shouldRestoreSettings });
}
