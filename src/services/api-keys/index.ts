import type { CoreServices } from "../createCoreServices";

export interface ApiKeyService {
  deleteAllKeys: () => Promise<void>;
}

export function createApiKeyService(_core: CoreServices): ApiKeyService {
  return { deleteAllKeys: async () => {} };
}
