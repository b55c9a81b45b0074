import type { ApiKeyService } from "../api-keys";
import type { CoreServices } from "../createCoreServices";
import type { RefreshTask } from "../refresh";
import { downloadModelYears } from "./downloadModelYears";
import { refreshAirQuality } from "./refreshAirQuality";

export interface AirQualityService {
  refreshAirQuality: RefreshTask;
  /** Runs on demand, not on the refresh path. */
  downloadModelYears: RefreshTask;
}

export function createAirQualityService(
  core: CoreServices,
  _dependencies: { apiKeys: ApiKeyService },
): AirQualityService {
  return {
    refreshAirQuality: (site, options) => refreshAirQuality(core, site, options),
    downloadModelYears: (site, options) => downloadModelYears(core, site, options),
  };
}
