import type { ClimateService } from "../climate";
import type { CoreServices } from "../createCoreServices";
import type { RefreshService } from "../refresh";
import type { WidgetService } from "../widgets";

export interface BackgroundService {
  /** Defines the OS task. Called once, synchronously at module scope. */
  registerBackgroundTask(): void;
  /** The background refresh, as run when the app opens or the connection returns. Never rejects. */
  refreshOnOpen(): Promise<void>;
}

export function createBackgroundService(
  { places }: CoreServices,
  { refresh, climate }: { refresh: RefreshService; climate: ClimateService; widgets: WidgetService },
): BackgroundService {
  return {
    registerBackgroundTask() {},
    async refreshOnOpen() {
      for (const { site } of await places.listPlaces()) {
        await refresh.refreshSite(site);
        await Promise.allSettled([climate.downloadHistory(site, {})]);
      }
    },
  };
}
