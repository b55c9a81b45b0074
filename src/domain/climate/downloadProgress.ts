import { sum } from "d3-array";
import type { IsoDate } from "@/types";
import type { YearRange } from "./calendar";
import type { Dataset } from "./dailySeries";
import {
  DATASET_START_YEARS,
  getDatasetYears,
  getHistoryYears,
  hasOverlap,
  isEssentialChunk,
  listChunks,
  listPlannedChunks,
  type Chunk,
  type ChunkStates,
} from "./downloadPlan";

/** How many requests of each dataset fit the history quota of one minute. */
const CHUNKS_PER_MINUTE: Record<Dataset, number> = { core: 5, extended: 2, stormsAndFog: 8 };

/** The history that a screen needs. The defaults are the core dataset and all of its years. */
export interface HistoryRequirement extends Partial<YearRange> {
  dataset?: Dataset;
}

export interface DownloadProgress {
  /** From 0 to 1, by download time. It is 1 only when every required chunk is stored. */
  fraction: number;
  remainingMinutes: number;
  /** The required dataset is stored from this year to today. */
  readySinceYear: number | null;
}

/** Every requirement includes the essential chunks, and the core dataset of its own years. */
export function listRequiredChunks(
  { dataset = "core", ...years }: HistoryRequirement,
  today: IsoDate,
): Chunk[] {
  const requiredYears = { ...getHistoryYears(today), startYear: DATASET_START_YEARS[dataset], ...years };
  return listPlannedChunks(today).filter(
    (chunk) =>
      isEssentialChunk(chunk) ||
      (["core", dataset].includes(chunk.dataset) && hasOverlap(chunk, requiredYears)),
  );
}

export function computeDownloadProgress(
  states: ChunkStates,
  requirement: HistoryRequirement,
  today: IsoDate,
): DownloadProgress {
  const estimateMinutes = (chunks: Chunk[]): number =>
    sum(chunks, (chunk) => 1 / CHUNKS_PER_MINUTE[chunk.dataset]);
  const isMissing = (chunk: Chunk): boolean =>
    !states[chunk.id] && hasOverlap(chunk, getDatasetYears(chunk.dataset, states, today));
  const requiredChunks = listRequiredChunks(requirement, today);
  const remainingMinutes = estimateMinutes(requiredChunks.filter(isMissing));

  const { dataset = "core" } = requirement;
  let readySinceYear: number | null = null;
  for (const chunk of listChunks(dataset, getDatasetYears(dataset, states, today)).reverse()) {
    if (!states[chunk.id]) break;
    readySinceYear = chunk.startYear;
  }
  return {
    fraction: 1 - remainingMinutes / estimateMinutes(requiredChunks),
    remainingMinutes,
    readySinceYear,
  };
}
