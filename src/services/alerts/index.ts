import type { CoreServices } from "../createCoreServices";
import type { ClimateService } from "../climate";
import type { RefreshTask } from "../refresh";
import type { Table } from "../storage";

export const ALERT_USER_TABLES: Table<unknown>[] = [];

export interface AlertService {
  sendAlerts: RefreshTask;
}

export function createAlertService(
  _core: CoreServices,
  _dependencies: { climate: ClimateService },
): AlertService {
  return { sendAlerts: async () => {} };
}
