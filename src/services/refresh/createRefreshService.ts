import { FAILURE_BACKOFF_MS } from "@/config";
import type { Instant, Site, Unsubscribe } from "@/types";
import { createEmitter, createSingleFlight, yieldToEventLoop } from "@/utils";
import type { CoreServices } from "../createCoreServices";
import { isProviderError } from "../http";

export type RefreshTaskName =
  "forecast" | "snapshots" | "reliability" | "station" | "warnings" | "airQuality" | "climate" | "alerts";

export interface RefreshOptions {
  /** The user asked: download live data even if it is fresh, and ignore the backoff after a failure. */
  isForced?: boolean;
  signal?: AbortSignal;
}

interface RefreshSitesOptions extends RefreshOptions {
  /** Asked just before each task starts. */
  shouldRunTask?(taskName: RefreshTaskName, site: Site): boolean;
  /** Runs once every site's forecast is refreshed or has failed, beside the slower tasks. Must not reject. */
  onForecastsRefreshed?(): Promise<unknown>;
}

/** Brings one kind of a site's data up to date. Runs every minute, so it must be cheap when data is fresh. */
export type RefreshTask = (site: Site, options: RefreshOptions) => Promise<void>;

export interface TaskStatus {
  isRunning: boolean;
  /** The failure of the last completed run. */
  error: Error | null;
  retryAt: Instant;
}

export interface RefreshService {
  /** The one refresh path, for screens and the background task. Never rejects: failures go to the status. */
  refreshSites(sites: Site[], options?: RefreshSitesOptions): Promise<void>;
  /** `refreshSites` for one site. */
  refreshSite(site: Site, options?: RefreshOptions): Promise<void>;
  /** The first step of `refreshSite`: the forecast and its snapshots. */
  refreshSiteForecast(site: Site, options?: RefreshOptions): Promise<void>;
  /** Runs one task, or joins its run in flight. Does nothing for a deleted site. */
  runTask(taskName: RefreshTaskName, site: Site, options?: RefreshOptions): Promise<void>;
  /** Ends the backoff of the tasks whose request never reached its provider. */
  resetConnectionBackoff(): void;
  getTaskStatus(taskName: RefreshTaskName, siteId: string): TaskStatus;
  subscribe(listener: () => void): Unsubscribe;
}

const IDLE_STATUS: TaskStatus = { isRunning: false, error: null, retryAt: 0 };

export function createRefreshService(
  { clock, store }: Pick<CoreServices, "clock" | "store">,
  tasks: Record<RefreshTaskName, RefreshTask>,
): RefreshService {
  const statuses = new Map<string, TaskStatus>();
  const statusChanges = createEmitter();
  const joinOrStart = createSingleFlight<void>();

  function setStatus(key: string, status: TaskStatus): void {
    statuses.set(key, status);
    statusChanges.emit();
  }

  function getTaskStatus(taskName: RefreshTaskName, siteId: string): TaskStatus {
    return statuses.get(buildTaskKey(taskName, siteId)) ?? IDLE_STATUS;
  }

  function getRetryTime(error: unknown): Instant {
    if (isProviderError(error, "offline")) return 0;
    return (isProviderError(error) ? error.retryAt : null) ?? clock.now() + FAILURE_BACKOFF_MS;
  }

  function resetConnectionBackoff(): void {
    for (const [key, status] of statuses) {
      if (isProviderError(status.error, "network", "timeout")) setStatus(key, { ...status, retryAt: 0 });
    }
  }

  async function runTask(taskName: RefreshTaskName, site: Site, options: RefreshOptions = {}): Promise<void> {
    const key = buildTaskKey(taskName, site.id);
    const previous = getTaskStatus(taskName, site.id);
    if (store.isSiteRemoved(site.id)) return;
    if (!options.isForced && clock.now() < previous.retryAt) return;

    await joinOrStart(key, async () => {
      // An automatic retry keeps the error on screen, so that the state does not flicker.
      setStatus(key, { isRunning: true, error: options.isForced ? null : previous.error, retryAt: 0 });
      try {
        await tasks[taskName](site, options);
        setStatus(key, IDLE_STATUS);
      } catch (error) {
        const failedStatus = { isRunning: false, error: error as Error, retryAt: getRetryTime(error) };
        setStatus(key, isProviderError(error, "cancelled") ? previous : failedStatus);
      }
    });
  }

  async function refreshSiteForecast(site: Site, options?: RefreshOptions): Promise<void> {
    await runTask("forecast", site, options);
    await runTask("snapshots", site, options);
  }

  // Each kind of data moves through the sites by itself, so that a hanging host delays only its own kind.
  async function refreshSites(
    sites: Site[],
    { shouldRunTask = () => true, onForecastsRefreshed, ...options }: RefreshSitesOptions = {},
  ): Promise<void> {
    async function runTasks(taskNames: RefreshTaskName[], site: Site): Promise<void> {
      for (const taskName of taskNames) {
        if (shouldRunTask(taskName, site)) await runTask(taskName, site, options);
      }
    }

    async function runInParallel(...taskNames: RefreshTaskName[]): Promise<void> {
      const runs: Promise<void>[] = [];
      for (const site of sites) {
        if (runs.length > 0) await yieldToEventLoop();
        runs.push(runTasks(taskNames, site));
      }
      await Promise.all(runs);
    }

    // One site at a time keeps within the providers' limits, and keeps their queues short for the screens.
    async function runInSeries(...taskNames: RefreshTaskName[]): Promise<void> {
      for (const site of sites) await runTasks(taskNames, site);
    }

    async function refreshFromForecast(): Promise<void> {
      // Alerts run before the slow archive host can delay them, and again once a new site has normals.
      await runInParallel("forecast", "snapshots", "alerts");
      await Promise.all([
        onForecastsRefreshed?.(),
        runInSeries("airQuality"),
        runInSeries("reliability"),
        runInSeries("climate", "alerts"),
      ]);
    }

    await Promise.all([refreshFromForecast(), runInParallel("warnings"), runInSeries("station")]);
  }

  return {
    refreshSites,
    refreshSite: (site, options) => refreshSites([site], options),
    refreshSiteForecast,
    runTask,
    resetConnectionBackoff,
    getTaskStatus,
    subscribe: statusChanges.subscribe,
  };
}

function buildTaskKey(taskName: RefreshTaskName, siteId: string): string {
  return `${siteId}/${taskName}`;
}
