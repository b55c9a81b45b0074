import type { TestEnvironment } from "./environment";

/** Refuses the large downloads at once. Left unanswered, they would hold the request slots that the map needs. */
export function refuseBulkProviders({ mockServer }: TestEnvironment): void {
  Object.assign(mockServer.controls.faults, {
    archive: "429",
    previousRuns: "429",
    historicalForecast: "429",
    airQuality: "429",
  });
}
