import type { CoreServices } from "../createCoreServices";
import type { ApiKeyService } from "../api-keys";
import type { RefreshService } from "../refresh";
import type { ReliabilityService } from "../reliability";
import type { WidgetService } from "../widgets";

export type UserDataService = object;

export function createUserDataService(
  _core: CoreServices,
  _dependencies: {
    apiKeys: ApiKeyService;
    refresh: RefreshService;
    reliability: ReliabilityService;
    widgets: WidgetService;
  },
): UserDataService {
  return {};
}
