import { Mutex } from "async-mutex";
import type { ApiKeyService } from "../api-keys";
import type { CoreServices } from "../createCoreServices";
import type { RefreshTask } from "../refresh";
import { createAirStationService, type AirStationService } from "./createAirStationService";
import { downloadModelYears } from "./downloadModelYears";
import { refreshAirQuality } from "./refreshAirQuality";

export interface AirQualityService extends AirStationService {
  refreshAirQuality: RefreshTask;
  /** Runs on demand, not on the refresh path. */
  downloadModelYears: RefreshTask;
}

export function createAirQualityService(
  core: CoreServices,
  { apiKeys }: { apiKeys: ApiKeyService },
): AirQualityService {
  // Two screens can ask for the same years. The second waits, and then finds them stored.
  const yearsLock = new Mutex();
  return {
    ...createAirStationService(core, apiKeys),
    refreshAirQuality: (site, options) => refreshAirQuality(core, site, options),
    downloadModelYears: (site, options) =>
      yearsLock.runExclusive(() => downloadModelYears(core, site, options)),
  };
}
