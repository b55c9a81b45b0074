import type { Place, Site } from "@/types";
import { addPlace, createTestEnvironment, type TestEnvironment } from "./environment";

type ClimateTaskName = "refreshClimate" | "downloadHistory";

interface StoredClimate {
  place: Place;
  entries: Map<string, string>;
}

const storedClimates = new Map<ClimateTaskName, StoredClimate>();

async function downloadClimate(taskName: ClimateTaskName): Promise<StoredClimate> {
  const environment = createTestEnvironment();
  const place = await addPlace(environment, "Sevilla");
  await environment.services.climate[taskName](place.site, {});
  return { place, entries: environment.adapters.keyValueStore.entries };
}

/** Returns a newly started app in which `taskName` has completed for Sevilla. A test file downloads it once. */
export async function createEnvironmentAfter(
  taskName: ClimateTaskName,
): Promise<TestEnvironment & { site: Site }> {
  const stored = storedClimates.get(taskName) ?? (await downloadClimate(taskName));
  storedClimates.set(taskName, stored);
  const environment = createTestEnvironment();
  stored.entries.forEach((value, key) => environment.adapters.keyValueStore.entries.set(key, value));
  return { ...environment, site: stored.place.site };
}
