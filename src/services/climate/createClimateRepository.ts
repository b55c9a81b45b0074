import {
  DATASETS,
  getDatasetYears,
  getHistoryDay,
  listChunks,
  mergeSeries,
  type Chunk,
  type ClimateSummary,
  type DailySeries,
  type Dataset,
  type DateRange,
  type HistoryDay,
  type YearComparison,
  type YearTotals,
} from "@/domain/climate";
import type { IsoDate } from "@/types";
import { getYear, isPresent, listDates } from "@/utils";
import type { Store, Table } from "../storage";
import {
  archiveTable,
  currentYearTable,
  manifestTable,
  provisionalDaysTable,
  summaryTable,
  totalsTable,
  type ClimateManifest,
} from "./tables";

const EMPTY_MANIFEST: ClimateManifest = { chunks: {}, dailyUpdateDate: null };

/** Reads a site's climate records. One that is missing or corrupt leaves the manifest, so it is downloaded again. */
export interface ClimateRepository {
  getManifest(siteId: string): Promise<ClimateManifest>;
  updateManifest(
    siteId: string,
    getPatch: (manifest: ClimateManifest) => Partial<ClimateManifest>,
  ): Promise<void>;
  getSummary(siteId: string): Promise<ClimateSummary | null>;
  /** Returns the year of the last daily update against normal, without loading the archive. */
  getCurrentYear(siteId: string): Promise<YearComparison | null>;
  /** Lists the chunks that make `dataset` complete, oldest first. */
  listDatasetChunks(siteId: string, dataset: Dataset, today: IsoDate): Promise<Chunk[]>;
  /** Joins consecutive `chunks` of one dataset. Returns null unless all of them are stored. */
  getSeries(siteId: string, chunks: Chunk[]): Promise<DailySeries | null>;
  /** Lists the years of `chunks` that follow the last missing one, so that they are consecutive. */
  listYearTotals(siteId: string, chunks: Chunk[]): Promise<YearTotals[]>;
  /** Returns one row per date, provisional days included. A value that is not stored is null. */
  listDays(siteId: string, range: DateRange, datasets?: Dataset[]): Promise<HistoryDay[]>;
}

export function createClimateRepository(store: Store): ClimateRepository {
  async function getManifest(siteId: string): Promise<ClimateManifest> {
    return (await store.read(manifestTable.getRef({ siteId }))) ?? EMPTY_MANIFEST;
  }

  async function readDailyRecord<T>(table: Table<T>, siteId: string): Promise<T | null> {
    const value = await store.read(table.getRef({ siteId }));
    if (value === null) {
      await store.update(manifestTable.getRef({ siteId }), (manifest) =>
        manifest?.dailyUpdateDate ? { ...manifest, dailyUpdateDate: null } : manifest,
      );
    }
    return value;
  }

  async function readChunkRecord<T>(table: Table<T>, siteId: string, { id }: Chunk): Promise<T | null> {
    const value = await store.read(table.getRef({ siteId, id }));
    if (value === null) {
      await store.update(manifestTable.getRef({ siteId }), (manifest) =>
        manifest?.chunks[id] ? { ...manifest, chunks: { ...manifest.chunks, [id]: undefined } } : manifest,
      );
    }
    return value;
  }

  // One read at a time, so that each decade is parsed in a task of its own.
  async function readChunkRecords<T>(table: Table<T>, siteId: string, chunks: Chunk[]): Promise<T[]> {
    const values: (T | null)[] = [];
    for (const chunk of chunks) values.push(await readChunkRecord(table, siteId, chunk));
    return values.filter(isPresent);
  }

  return {
    getManifest,

    updateManifest: (siteId, getPatch) =>
      store.update(manifestTable.getRef({ siteId }), (stored) => {
        const manifest = stored ?? EMPTY_MANIFEST;
        return { ...manifest, ...getPatch(manifest) };
      }),

    getSummary: (siteId) => readDailyRecord(summaryTable, siteId),
    getCurrentYear: (siteId) => readDailyRecord(currentYearTable, siteId),

    async listDatasetChunks(siteId, dataset, today) {
      const { chunks } = await getManifest(siteId);
      return listChunks(dataset, getDatasetYears(dataset, chunks, today));
    },

    async getSeries(siteId, chunks) {
      const parts = await readChunkRecords(archiveTable, siteId, chunks);
      return parts.length === chunks.length ? mergeSeries(chunks[0].startYear, parts) : null;
    },

    async listYearTotals(siteId, chunks) {
      const years: YearTotals[] = [];
      for (const chunk of [...chunks].reverse()) {
        const chunkYears = await readChunkRecord(totalsTable, siteId, chunk);
        if (!chunkYears) break;
        years.unshift(...chunkYears);
      }
      return years;
    },

    async listDays(siteId, { startDate, endDate }, datasets = DATASETS) {
      const years = { startYear: getYear(startDate), endYear: getYear(endDate) };
      const chunks = datasets.flatMap((dataset) => listChunks(dataset, years));
      const parts = await readChunkRecords(archiveTable, siteId, chunks);
      const series = mergeSeries(Math.min(years.startYear, ...parts.map((part) => part.startYear)), parts);
      const provisionalDays = (await readDailyRecord(provisionalDaysTable, siteId)) ?? [];
      return listDates(startDate, endDate).map((date) => {
        const day = getHistoryDay(series, date);
        return day.tMax === null ? (provisionalDays.find((other) => other.date === date) ?? day) : day;
      });
    },
  };
}
