import type { CoreServices } from "../createCoreServices";
import type { ApiKeyService } from "../api-keys";
import type { RefreshTask } from "../refresh";
import type { Table } from "../storage";

export const WARNING_USER_TABLES: Table<unknown>[] = [];

export interface WarningService {
  refreshWarnings: RefreshTask;
}

export function createWarningService(
  _core: CoreServices,
  _dependencies: { apiKeys: ApiKeyService },
): WarningService {
  return { refreshWarnings: async () => {} };
}
