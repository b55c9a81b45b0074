import type { CoreServices } from "../createCoreServices";
import type { ApiKeyService } from "../api-keys";
import type { RefreshTask } from "../refresh";

export interface StationService {
  refreshStation: RefreshTask;
}

export function createStationService(
  _core: CoreServices,
  _dependencies: { apiKeys: ApiKeyService },
): StationService {
  return { refreshStation: async () => {} };
}
