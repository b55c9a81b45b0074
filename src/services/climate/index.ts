import type { CoreServices } from "../createCoreServices";
import type { RefreshTask } from "../refresh";

export interface ClimateService {
  refreshClimate: RefreshTask;
  downloadHistory: RefreshTask;
}

export function createClimateService(_core: CoreServices): ClimateService {
  return { refreshClimate: async () => {}, downloadHistory: async () => {} };
}
