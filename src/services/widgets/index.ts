import type { CoreServices } from "../createCoreServices";
import type { ClimateService } from "../climate";
import type { RefreshService } from "../refresh";
import type { Table } from "../storage";

export const WIDGET_USER_TABLES: Table<unknown>[] = [];

export interface WidgetService {
  updateWidgets: () => Promise<void>;
}

export function createWidgetService(
  _core: CoreServices,
  _dependencies: { climate: ClimateService; refresh: RefreshService },
): WidgetService {
  return { updateWidgets: async () => {} };
}
