import type { Site } from "@/types";
import { addPlace, createTestEnvironment, type TestEnvironment } from "./environment";

type ClimateTaskName = "refreshClimate" | "downloadHistory";
type ClimateEnvironment = TestEnvironment & { site: Site };

interface StoredClimate {
  site: Site;
  entries: Map<string, string>;
}

const storedClimates = new Map<ClimateTaskName, StoredClimate>();

async function createEnvironmentWithPlace(): Promise<ClimateEnvironment> {
  const environment = createTestEnvironment();
  const { site } = await addPlace(environment, "Sevilla");
  return { ...environment, site };
}

async function downloadClimate(taskName: ClimateTaskName): Promise<StoredClimate> {
  const { services, adapters, site } =
    taskName === "downloadHistory"
      ? await createEnvironmentAfter("refreshClimate")
      : await createEnvironmentWithPlace();
  await services.climate[taskName](site, {});
  return { site, entries: adapters.keyValueStore.entries };
}

/** Returns a newly started app in which `taskName` has completed for Sevilla. A test file downloads it once. */
export async function createEnvironmentAfter(taskName: ClimateTaskName): Promise<ClimateEnvironment> {
  const stored = storedClimates.get(taskName) ?? (await downloadClimate(taskName));
  storedClimates.set(taskName, stored);
  const environment = createTestEnvironment();
  stored.entries.forEach((value, key) => environment.adapters.keyValueStore.entries.set(key, value));
  return { ...environment, site: stored.site };
}
