import { range } from "d3-array";
import type { IsoDate } from "@/types";
import { addDays, countDaysBetween, getYear } from "@/utils";
import { FIRST_HISTORY_YEAR, NORMAL_PERIOD, type DateRange, type YearRange } from "./calendar";
import { MAX_VARIABLE_LAG_DAYS, type Coverage } from "./coverage";
import type { Dataset } from "./dailySeries";

export const DATASET_START_YEARS: Record<Dataset, number> = {
  core: FIRST_HISTORY_YEAR,
  extended: FIRST_HISTORY_YEAR,
  stormsAndFog: 2022,
};

/** The provider repairs gaps later, but some are permanent, so they are not requested every day. */
const GAP_RETRY_DAYS = 14;

/** One decade of one dataset: the unit of download and of storage. */
export interface Chunk extends YearRange {
  id: string;
  dataset: Dataset;
}

export interface ChunkState extends Coverage {
  /** The local date of the last request for the whole chunk. */
  downloadedDate: IsoDate;
  /** The local date of the last request of any kind. */
  updatedDate: IsoDate;
}

/** The states of the stored chunks, by chunk id. */
export type ChunkStates = Partial<Record<string, ChunkState>>;

export interface ChunkRequest extends DateRange {
  chunk: Chunk;
  /** The request adds the latest days to a stored chunk. */
  isUpdate: boolean;
}

/**
 * Lists the chunks that overlap `years`, oldest first. Decades end in a year ending in 0, so that the
 * normal period is exactly three of them. The first one also holds 1940.
 */
export function listChunks(dataset: Dataset, years: YearRange): Chunk[] {
  const firstEndYear = FIRST_HISTORY_YEAR + 10;
  return range(firstEndYear, Math.max(firstEndYear, years.endYear) + 10, 10)
    .map((endYear) => {
      const decadeStartYear = endYear === firstEndYear ? FIRST_HISTORY_YEAR : endYear - 9;
      const startYear = Math.max(decadeStartYear, DATASET_START_YEARS[dataset]);
      return { id: `${dataset}-${startYear}`, dataset, startYear, endYear };
    })
    .filter((chunk) => chunk.startYear <= chunk.endYear && hasOverlap(chunk, years));
}

export function hasOverlap(first: YearRange, second: YearRange): boolean {
  return first.startYear <= second.endYear && second.startYear <= first.endYear;
}

/** History ends yesterday. */
export function getHistoryYears(today: IsoDate): YearRange {
  return { startYear: FIRST_HISTORY_YEAR, endYear: getYear(addDays(today, -1)) };
}

/**
 * Returns the years that make `dataset` complete. A decade that began after the previous one was downloaded
 * only adds the latest days, like any daily update, so it is left out until it is stored.
 */
export function getDatasetYears(dataset: Dataset, states: ChunkStates, today: IsoDate): YearRange {
  const years = getHistoryYears(today);
  const [newestChunk, previousChunk] = listChunks(dataset, years).reverse();
  const previousState = previousChunk && states[previousChunk.id];
  return previousState && !states[newestChunk.id] ? getHistoryYears(previousState.downloadedDate) : years;
}

export function isEssentialChunk({ dataset, startYear }: Chunk): boolean {
  return dataset === "core" && startYear >= NORMAL_PERIOD.startYear;
}

/** Lists the chunks that Today needs: the normal period, then the years since. */
export function listEssentialChunks(today: IsoDate): Chunk[] {
  return listChunks("core", { ...getHistoryYears(today), startYear: NORMAL_PERIOD.startYear });
}

/** Lists every chunk in download order. Older years go backwards, so the stored years stay consecutive. */
export function listPlannedChunks(today: IsoDate): Chunk[] {
  const years = getHistoryYears(today);
  return [
    ...listEssentialChunks(today),
    ...listChunks("core", { ...years, endYear: NORMAL_PERIOD.startYear - 1 }).reverse(),
    ...listChunks("extended", years).reverse(),
    ...listChunks("stormsAndFog", years).reverse(),
  ];
}

/** Returns the request that brings `chunk` up to date, or null when none is due. */
export function planChunkRequest(
  chunk: Chunk,
  state: ChunkState | undefined,
  today: IsoDate,
): ChunkRequest | null {
  const startDate = `${chunk.startYear}-01-01`;
  const endDate = chunk.endYear < getYear(today) ? `${chunk.endYear}-12-31` : addDays(today, -1);
  if (!state || (state.hasGaps && countDaysBetween(state.downloadedDate, today) >= GAP_RETRY_DAYS)) {
    return { chunk, startDate, endDate, isUpdate: false };
  }
  if (state.lastValueDate >= endDate || state.updatedDate === today) return null;
  const overlapDate = addDays(state.lastValueDate, -MAX_VARIABLE_LAG_DAYS);
  return { chunk, startDate: overlapDate > startDate ? overlapDate : startDate, endDate, isUpdate: true };
}
