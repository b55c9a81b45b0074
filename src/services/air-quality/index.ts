import type { CoreServices } from "../createCoreServices";
import type { ApiKeyService } from "../api-keys";
import type { RefreshTask } from "../refresh";

export interface AirQualityService {
  refreshAirQuality: RefreshTask;
}

export function createAirQualityService(
  _core: CoreServices,
  _dependencies: { apiKeys: ApiKeyService },
): AirQualityService {
  return { refreshAirQuality: async () => {} };
}
