import { REGULAR_VISIT_DAY_COUNT } from "@/config";
import {
  listPlannedChunks,
  listRequiredChunks,
  NORMAL_PERIOD,
  type HistoryRequirement,
} from "@/domain/climate";
import type { Site } from "@/types";
import { getLocalDate } from "@/utils";
import type { CoreServices } from "../createCoreServices";
import type { RefreshOptions, RefreshTask } from "../refresh";
import type { ClimateContext } from "./ClimateContext";
import { createClimateRepository, type ClimateRepository } from "./createClimateRepository";
import { createDownloadQueue } from "./createDownloadQueue";
import { downloadChunks } from "./downloadChunks";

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
      const today = getLocalDate(clock.now(), site.timezone);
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
  };
}
