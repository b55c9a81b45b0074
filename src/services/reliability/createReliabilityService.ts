import { buildSnapshots } from "@/domain/reliability";
import type { IsoDate, Site } from "@/types";
import { getLocalDate } from "@/utils";
import type { CoreServices } from "../createCoreServices";
import { isProviderError } from "../http";
import type { RefreshOptions, RefreshTask } from "../refresh";
import { createOpenMeteoUpdates } from "./createOpenMeteoUpdates";
import { createStationUpdate } from "./createStationUpdate";
import { createSummaryBuilder } from "./createSummaryBuilder";
import { dailyUpdateTable, type DailyUpdateName } from "./dailyUpdate";
import { saveRows } from "./monthlyTable";
import { reliabilitySummaryTable, snapshotTable } from "./tables";

export interface ReliabilityService {
  /** Saves leads 0 to 7 of the stored forecast, unless its issue date already has a snapshot. */
  saveSnapshots: RefreshTask;
  /** Once per local date, downloads observations, model forecasts and missing past forecasts. */
  refreshReliability: RefreshTask;
  /** Recomputes the stored summary from user data, without any request. */
  rebuildSummary(site: Site): Promise<void>;
}

export function createReliabilityService(core: CoreServices): ReliabilityService {
  const { store, clock } = core;
  const rebuildSummary = createSummaryBuilder(store, clock);
  const updates = { ...createOpenMeteoUpdates(core), station: createStationUpdate(core) };

  async function getLastSuccessDate(name: DailyUpdateName, siteId: string): Promise<IsoDate | undefined> {
    return (await store.read(dailyUpdateTable.getRef({ siteId })))?.[name];
  }

  function recordSuccess(name: DailyUpdateName, siteId: string, date: IsoDate): Promise<void> {
    return store.update(dailyUpdateTable.getRef({ siteId }), (dates) => ({ ...dates, [name]: date }));
  }

  async function runUpdate(
    name: keyof typeof updates,
    site: Site,
    { isForced, signal }: RefreshOptions,
  ): Promise<void> {
    const today = getLocalDate(clock.now(), site.timezone);
    const lastSuccessDate = await getLastSuccessDate(name, site.id);
    if (lastSuccessDate === today && !isForced) return;
    try {
      await updates[name]({ site, today, lastSuccessDate, signal });
    } catch (error) {
      // Pages stored before the failure count. Offline attempts repeat every minute, so they skip the rebuild.
      if (!isProviderError(error, "offline", "cancelled")) await rebuildSummary(site);
      throw error;
    }
    await rebuildSummary(site);
    await recordSuccess(name, site.id, today);
  }

  return {
    rebuildSummary,

    async saveSnapshots(site) {
      const forecast = await core.forecast.getForecast(site.id);
      if (!forecast) return;
      const issueDate = getLocalDate(forecast.fetchedAt, site.timezone);
      if ((await getLastSuccessDate("snapshots", site.id)) === issueDate) return;
      const snapshots = buildSnapshots(forecast.days, issueDate);
      if (snapshots.length === 0) return;
      await saveRows(store, snapshotTable, site.id, snapshots);
      await recordSuccess("snapshots", site.id, issueDate);
    },

    async refreshReliability(site, options) {
      const summary = await store.read(reliabilitySummaryTable.getRef({ siteId: site.id }));
      if (summary?.date !== getLocalDate(clock.now(), site.timezone)) await rebuildSummary(site);

      const runs = [
        runUpdate("pastSnapshots", site, options),
        runUpdate("modelForecasts", site, options),
        runUpdate("pastModelForecasts", site, options),
        // ERA5 comes second, so that a new site with a station does not briefly show estimated scores.
        runUpdate("station", site, options).finally(() => runUpdate("reanalysis", site, options)),
      ];
      // Every update ends before the first failure is reported.
      await Promise.allSettled(runs);
      await Promise.all(runs);
    },
  };
}
