import { Mutex } from "async-mutex";
import { isAnyAlertOn } from "@/domain/user-data";
import type { Settings, Site } from "@/types";
import { HOUR_MS, isPresent } from "@/utils";
import type { ClimateService } from "../climate";
import type { CoreServices } from "../createCoreServices";
import { CURRENT_LOCATION_PLACE_ID } from "../places";
import type { RefreshService, RefreshTaskName } from "../refresh";
import { settingsTable } from "../settings";
import type { WidgetService } from "../widgets";
import { lastRunTable, type RunTrigger } from "./lastRunTable";
import { runWithinTimeLimit } from "./runWithinTimeLimit";

const TASK_INTERVAL_MS = HOUR_MS;

/** After the app opens, the other places wait this long, so that they never compete with Today's start-up. */
const OTHER_PLACES_DELAY_MS = 2_000;

type RunStep = RefreshTaskName | "history";

/** No notification or widget uses air quality, so a closed app spends no data on it. */
const SKIPPED_WITH_DOWNLOAD_ON: RunStep[] = ["airQuality"];

/** With background download off, the task does only what alerts and warnings need. */
const SKIPPED_WITH_DOWNLOAD_OFF: RunStep[] = ["airQuality", "station", "reliability", "climate", "history"];

interface RunOptions {
  trigger: RunTrigger;
  skippedSteps: RunStep[];
  signal?: AbortSignal;
}

interface Dependencies {
  refresh: RefreshService;
  climate: Pick<ClimateService, "downloadHistory">;
  widgets: Pick<WidgetService, "updateWidgets">;
}

export interface BackgroundService {
  /**
   * Defines the OS task, and keeps it registered while background download or any alert is on.
   * Called once, synchronously at module scope.
   */
  registerBackgroundTask(): void;
  /** The background refresh, as run when the app opens or the connection returns. Never rejects. */
  refreshOnOpen(): Promise<void>;
}

export function createBackgroundService(
  { adapters, clock, store, settings, places, currentLocation }: CoreServices,
  { refresh, climate, widgets }: Dependencies,
): BackgroundService {
  const scheduler = adapters.backgroundScheduler;
  const registrationLock = new Mutex();

  /** Lists the site of each place once, the selected place's first. */
  async function listSitesByPriority(): Promise<Site[]> {
    const orderedPlaces = [await places.getSelectedPlace(), ...(await places.listPlaces())].filter(isPresent);
    return [...new Map(orderedPlaces.map(({ site }) => [site.id, site])).values()];
  }

  function saveLastRun(trigger: RunTrigger, sites: Site[]): Promise<void> {
    const failedSiteCount = sites.filter((site) => refresh.getTaskStatus("forecast", site.id).error).length;
    return store.write(lastRunTable.getRef({ id: trigger }), { refreshedAt: clock.now(), failedSiteCount });
  }

  // Runs can overlap. Each step joins its own run in flight, so that a slow history holds up no later forecast.
  async function refreshPlaces({ trigger, skippedSteps, signal }: RunOptions): Promise<void> {
    const sites = await listSitesByPriority();
    if (sites.length === 0) return;
    const shouldRunStep = (step: RunStep): boolean => !signal?.aborted && !skippedSteps.includes(step);

    await refresh.refreshSites(sites, {
      signal,
      shouldRunTask: shouldRunStep,
      // The OS can stop the run during the slow steps that follow, so the forecasts are published at once.
      async onForecastsRefreshed() {
        if (!signal?.aborted)
          await Promise.allSettled([saveLastRun(trigger, sites), widgets.updateWidgets()]);
      },
    });
    for (const site of sites) {
      if (shouldRunStep("history") && !store.isSiteRemoved(site.id))
        await climate.downloadHistory(site, { signal }).catch(retryInNextRun);
    }
  }

  async function runScheduledTask(): Promise<void> {
    const currentSettings = await settings.getSettings();
    if (!isTaskNeeded(currentSettings)) return;
    const skippedSteps = currentSettings.backgroundDownloadOn
      ? SKIPPED_WITH_DOWNLOAD_ON
      : SKIPPED_WITH_DOWNLOAD_OFF;
    await places.removeExpiredSites().catch(retryInNextRun);
    await runWithinTimeLimit(scheduler, (signal) =>
      refreshPlaces({ trigger: "scheduler", skippedSteps, signal }),
    );
    await widgets.updateWidgets();
  }

  async function runOnOpen(): Promise<void> {
    const { backgroundDownloadOn, recordAlertsOn } = await settings.getSettings();
    // Otherwise a history is downloaded only when a screen asks for it.
    const isHistoryNeeded = backgroundDownloadOn || recordAlertsOn;
    await refreshPlaces({ trigger: "open", skippedSteps: isHistoryNeeded ? [] : ["history"] });
  }

  function updateRegistration(): void {
    registrationLock
      .runExclusive(async () => {
        if (isTaskNeeded(await settings.getSettings())) await scheduler.registerTask(TASK_INTERVAL_MS);
        else await scheduler.unregisterTask();
      })
      .catch(retryInNextRun);
  }

  async function followCurrentLocation(): Promise<void> {
    const previous = await places.getPlace(CURRENT_LOCATION_PLACE_ID);
    await currentLocation.updateCurrentLocation();
    const current = await places.getPlace(CURRENT_LOCATION_PLACE_ID);
    if (current && current.siteId !== previous?.siteId) void refresh.refreshSite(current.site);
  }

  return {
    registerBackgroundTask() {
      scheduler.defineTask(runScheduledTask);
      updateRegistration();
      store.subscribeToChanges(({ tableName }) => {
        if (tableName === settingsTable.name) updateRegistration();
      });
    },

    async refreshOnOpen() {
      refresh.resetConnectionBackoff();
      const locationUpdate = followCurrentLocation().catch(retryInNextRun);
      await clock.sleep(OTHER_PLACES_DELAY_MS);
      await Promise.allSettled([
        runOnOpen(),
        // After the location update, so that a site to which the user has just returned is kept.
        locationUpdate.then(places.removeExpiredSites),
      ]);
      await widgets.updateWidgets().catch(retryInNextRun);
    },
  };
}

function isTaskNeeded(settings: Settings): boolean {
  return settings.backgroundDownloadOn || isAnyAlertOn(settings);
}

/** A rejection handler for a step that every run repeats, and whose failure must not stop the other steps. */
function retryInNextRun(): void {}
