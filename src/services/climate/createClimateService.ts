import { REGULAR_VISIT_DAY_COUNT } from "@/config";
import {
  getMetricDataset,
  getMetricYear,
  listDateAcrossYears,
  listPlannedChunks,
  listRequiredChunks,
  NORMAL_PERIOD,
  type ClimateMetric,
  type DailySeries,
  type HistoryDay,
  type HistoryRequirement,
  type MetricYear,
} from "@/domain/climate";
import type { IsoDate, Site, WeatherLocation } from "@/types";
import { getLocalDate } from "@/utils";
import type { CoreServices } from "../createCoreServices";
import type { RefreshOptions, RefreshTask } from "../refresh";
import type { ClimateContext } from "./ClimateContext";
import { createClimateRepository, type ClimateRepository } from "./createClimateRepository";
import { createDownloadQueue } from "./createDownloadQueue";
import { downloadChunks } from "./downloadChunks";
import { loadNormalPeriod } from "./loadNormalPeriod";
import { refreshSpells } from "./refreshSpells";
import type { StoredSpells } from "./tables";

interface HistoryOptions extends RefreshOptions {
  /** What an open screen waits for. It is downloaded first, and for a briefly visited site too. */
  requirement?: HistoryRequirement;
}

export interface ClimateService extends Pick<
  ClimateRepository,
  "getSummary" | "getCurrentYear" | "listDays"
> {
  /** Downloads what Today needs: the normal period, the years since, and the daily update. */
  refreshClimate: RefreshTask;
  /** Downloads the whole history. Rejects with `rateLimited` when the quota of the hour or day is spent. */
  downloadHistory(site: Site, options: HistoryOptions): Promise<void>;
  /** Lists the stored years of `metric`, oldest first, without loading the archive. */
  listMetricYears(site: Site, metric: ClimateMetric): Promise<MetricYear[]>;
  /** Lists the month and day of `date` in every year. Returns null until every year is stored. */
  listDateAcrossYears(site: Site, date: IsoDate): Promise<HistoryDay[] | null>;
  refreshSpells(site: Site): Promise<StoredSpells | null>;
  loadNormalPeriod(location: WeatherLocation, signal?: AbortSignal): Promise<DailySeries>;
}

export function createClimateService({ store, clock, openMeteo, places }: CoreServices): ClimateService {
  const repository = createClimateRepository(store);
  const context: ClimateContext = {
    store,
    clock,
    openMeteo,
    repository,
    runDownloadJob: createDownloadQueue(),
  };

  const getToday = (site: Site): IsoDate => getLocalDate(clock.now(), site.timezone);

  async function isBriefVisit(site: Site): Promise<boolean> {
    const isFavourite = (await places.listPlaces()).some(
      (place) => place.siteId === site.id && !place.isCurrentLocation,
    );
    return !isFavourite && site.visitDayCount < REGULAR_VISIT_DAY_COUNT;
  }

  return {
    getSummary: repository.getSummary,
    getCurrentYear: repository.getCurrentYear,
    listDays: repository.listDays,

    refreshClimate: (site, { signal }) =>
      downloadChunks(context, { site, chunks: [], priority: "essential", signal }),

    async downloadHistory(site, { requirement, signal }) {
      const today = getToday(site);
      if (requirement) {
        const chunks = listRequiredChunks(requirement, today);
        await downloadChunks(context, { site, chunks, priority: "onDemand", signal });
      }
      const isLimited = await isBriefVisit(site);
      const chunks = listPlannedChunks(today).filter(
        (chunk) => !isLimited || chunk.startYear >= NORMAL_PERIOD.startYear,
      );
      await downloadChunks(context, { site, chunks, priority: "background", signal });
    },

    async listMetricYears(site, metric) {
      const chunks = await repository.listDatasetChunks(site.id, getMetricDataset(metric), getToday(site));
      const years = await repository.listYearTotals(site.id, chunks);
      return years.map((totals) => getMetricYear(totals, metric));
    },

    async listDateAcrossYears(site, date) {
      const chunks = await repository.listDatasetChunks(site.id, "core", getToday(site));
      const series = await repository.getSeries(site.id, chunks);
      return series && listDateAcrossYears(series, date);
    },

    refreshSpells: (site) => refreshSpells(context, site.id, getToday(site)),
    loadNormalPeriod: (location, signal) => loadNormalPeriod(context, location, signal),
  };
}
