import { buildSnapshots } from "@/domain/reliability";
import type { IsoDate, Site } from "@/types";
import type { ReliabilitySummary } from "@/types/reliability";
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

  function recordSuccess(name: DailyUpdateName, siteId: string, date: IsoDate): Promise<void> {
    return store.update(dailyUpdateTable.getRef({ siteId }), (dates) => ({ ...dates, [name]: date }));
  }

  /** Runs those of `names` that are due, in parallel and each to its end, and returns their errors. */
  async function runUpdates(
    names: (keyof typeof updates)[],
    site: Site,
    { isForced, signal }: RefreshOptions,
  ): Promise<unknown[]> {
    const today = getLocalDate(clock.now(), site.timezone);
    const successDates = await store.read(dailyUpdateTable.getRef({ siteId: site.id }));
    const dueNames = names.filter((name) => isForced || successDates?.[name] !== today);
    const results = await Promise.allSettled(
      dueNames.map((name) => updates[name]({ site, today, lastSuccessDate: successDates?.[name], signal })),
    );

    const summary = await store.read(reliabilitySummaryTable.getRef({ siteId: site.id }));
    const isSummaryAffected = dueNames.some(
      (name, index) => canHaveStoredRows(results[index]) && isSummaryInput(name, summary),
    );
    if (isSummaryAffected || summary?.date !== today) await rebuildSummary(site);

    for (const [index, { status }] of results.entries()) {
      if (status === "fulfilled") await recordSuccess(dueNames[index], site.id, today);
    }
    return results.filter((result) => result.status === "rejected").map((result) => result.reason);
  }

  return {
    rebuildSummary,

    async saveSnapshots({ id: siteId, timezone }) {
      const forecast = await core.forecast.getForecast(siteId);
      if (!forecast) return;
      const issueDate = getLocalDate(forecast.fetchedAt, timezone);
      if ((await store.read(dailyUpdateTable.getRef({ siteId })))?.snapshots === issueDate) return;
      const snapshots = buildSnapshots(forecast.days, issueDate);
      if (snapshots.length === 0) return;
      await saveRows(store, snapshotTable, siteId, snapshots);
      await recordSuccess("snapshots", siteId, issueDate);
    },

    async refreshReliability(site, options) {
      if (!(await store.read(reliabilitySummaryTable.getRef({ siteId: site.id }))))
        await rebuildSummary(site);
      const errors = [
        ...(await runUpdates(["backfill", "station", "modelForecasts"], site, options)),
        // ERA5 comes last: its host is the slowest, and a new site with a station must not show estimated scores first.
        ...(await runUpdates(["reanalysis"], site, options)),
      ];
      if (errors.length > 0) throw errors[0];
    },
  };
}

/** A failed update can have stored pages. Offline attempts repeat every minute, so they do not count. */
function canHaveStoredRows(result: PromiseSettledResult<void>): boolean {
  return result.status === "fulfilled" || !isProviderError(result.reason, "offline");
}

/** The summary has no rain score, so it reads ERA5 only when there is no station. */
function isSummaryInput(name: DailyUpdateName, summary: ReliabilitySummary | null): boolean {
  return name !== "reanalysis" || !summary?.station;
}
