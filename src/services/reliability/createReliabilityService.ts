import { buildSnapshots, buildSummary, RECENT_DAY_COUNT } from "@/domain/reliability";
import type { Site } from "@/types";
import { addDays, getLocalDate } from "@/utils";
import type { CoreServices } from "../createCoreServices";
import type { RefreshTask } from "../refresh";
import { readRows, saveRows } from "./monthlyTable";
import { modelForecastTable, reliabilitySummaryTable, snapshotTable } from "./tables";
import { readTrackRecord } from "./trackRecord";

export interface ReliabilityService {
  saveSnapshots: RefreshTask;
  refreshReliability: RefreshTask;
  /** Recomputes the stored summary from user data, without any request. */
  rebuildSummary(site: Site): Promise<void>;
}

export function createReliabilityService({ store, clock, forecast }: CoreServices): ReliabilityService {
  async function rebuildSummary(site: Site): Promise<void> {
    const today = getLocalDate(clock.now(), site.timezone);
    const range = { startDate: addDays(today, -RECENT_DAY_COUNT) };
    const record = await readTrackRecord(store, site.id, range);
    const modelForecasts = await readRows(store, modelForecastTable, site.id, range);
    await store.write(
      reliabilitySummaryTable.getRef({ siteId: site.id }),
      buildSummary(record, modelForecasts, today),
    );
  }

  return {
    rebuildSummary,
    refreshReliability: rebuildSummary,
    async saveSnapshots(site) {
      const stored = await forecast.getForecast(site.id);
      if (stored) await saveRows(store, snapshotTable, site.id, buildSnapshots(stored));
    },
  };
}
