import type { CoreServices } from "../createCoreServices";
import type { RefreshTask } from "../refresh";
import type { Table } from "../storage";

export const RELIABILITY_USER_TABLES: Table<unknown>[] = [];

export interface ReliabilityService {
  saveSnapshots: RefreshTask;
  refreshReliability: RefreshTask;
}

export function createReliabilityService(_core: CoreServices): ReliabilityService {
  return { saveSnapshots: async () => {}, refreshReliability: async () => {} };
}
