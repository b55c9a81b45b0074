import {
  computeDateRecords,
  computeYearTotals,
  getHistoryYears,
  hasOverlap,
  isEssentialChunk,
  listChunks,
  listDatasetMetrics,
  measureCoverage,
  mergeSeries,
  NORMAL_PERIOD,
  type ChunkRequest,
  type DailySeries,
} from "@/domain/climate";
import type { IsoDate } from "@/types";
import { isPresent, yieldToEventLoop } from "@/utils";
import { buildSummary } from "./buildSummary";
import type { ClimateContext } from "./ClimateContext";
import { archiveTable, summaryTable, totalsTable } from "./tables";

interface ChunkDownload extends ChunkRequest {
  siteId: string;
  today: IsoDate;
  response: DailySeries;
}

/** Stores a response with everything that is derived from it, and then lists the chunk in the manifest. */
export async function saveChunk(context: ClimateContext, download: ChunkDownload): Promise<void> {
  const { store, repository } = context;
  const { siteId, chunk, isUpdate, today, response } = download;
  const stored = await repository.getSeries(siteId, [chunk]);
  // The stored chunk was corrupt and has left the manifest, so the next step downloads all of it.
  if (isUpdate && !stored) return;

  const series = mergeSeries(chunk.startYear, [stored, response].filter(isPresent));
  const address = { siteId, id: chunk.id };
  await store.write(archiveTable.getRef(address), series);
  await yieldToEventLoop();
  await store.write(
    totalsTable.getRef(address),
    computeYearTotals(series, listDatasetMetrics(chunk.dataset)),
  );
  if (chunk.dataset === "core") await updateSummary(context, download, series);

  await repository.updateManifest(siteId, ({ chunks, dailyUpdateDate }) => {
    const downloadedDate = (isUpdate && chunks[chunk.id]?.downloadedDate) || today;
    const state = { ...measureCoverage(series), downloadedDate, updatedDate: today };
    return {
      chunks: { ...chunks, [chunk.id]: state },
      // The daily update is computed from the essential chunks, so a change to one makes it due again.
      dailyUpdateDate: isEssentialChunk(chunk) ? null : dailyUpdateDate,
    };
  });
}

/** New days only extend the records. A whole decade matters when it changes the normals or completes the history. */
async function updateSummary(
  context: ClimateContext,
  { siteId, chunk, isUpdate, today }: ChunkDownload,
  series: DailySeries,
): Promise<void> {
  const { store, repository } = context;
  const summaryRef = summaryTable.getRef({ siteId });
  const summary = await repository.getSummary(siteId);
  if (!summary) return;
  if (isUpdate) {
    if (summary.records)
      await store.write(summaryRef, { ...summary, records: computeDateRecords(series, summary.records) });
    return;
  }

  const { chunks } = await repository.getManifest(siteId);
  const isComplete = listChunks("core", getHistoryYears(today)).every(
    ({ id }) => id === chunk.id || chunks[id],
  );
  if (!isComplete && !hasOverlap(chunk, NORMAL_PERIOD)) return;
  const rebuilt = await buildSummary(repository, siteId, today);
  if (rebuilt) await store.write(summaryRef, { ...summary, ...rebuilt });
}
