import {
  computeDownloadProgress,
  listEssentialChunks,
  NORMAL_PERIOD,
  planChunkRequest,
  type Chunk,
} from "@/domain/climate";
import type { Site } from "@/types";
import { getLocalDate, isPresent } from "@/utils";
import { isProviderError } from "../http";
import { siteTable } from "../places";
import type { ClimateContext } from "./ClimateContext";
import type { DownloadPriority } from "./createDownloadQueue";
import { requestDataset } from "./requestDataset";
import { runDailyUpdate } from "./runDailyUpdate";
import { saveChunk } from "./saveChunk";

interface Download {
  site: Site;
  /** The chunks to download after the essential ones and the daily update. */
  chunks: Chunk[];
  priority: DownloadPriority;
  signal?: AbortSignal;
}

type Step = () => Promise<void>;

/** The archive can be down while the forecast host works. `dailyStep` then still adds the provisional days. */
async function updateArchive(archiveStep: Step, dailyStep: Step): Promise<void> {
  try {
    await archiveStep();
  } catch (error) {
    if (isProviderError(error, "server", "timeout", "invalidResponse")) await dailyStep();
    throw error;
  }
}

/** Decides from the manifest alone, so that a download resumes after a restart and never repeats another's work. */
async function findNextStep(
  context: ClimateContext,
  { site, chunks, signal }: Download,
): Promise<Step | null> {
  const manifest = await context.repository.getManifest(site.id);
  const today = getLocalDate(context.clock.now(), site.timezone);

  function findChunkStep(candidates: Chunk[], canUseReserve: boolean): Step | null {
    const request = candidates
      .map((chunk) => planChunkRequest(chunk, manifest.chunks[chunk.id], today))
      .find(isPresent);
    if (!request) return null;
    return async () => {
      const { dataset } = request.chunk;
      const response = await requestDataset(context, {
        ...request,
        dataset,
        location: site,
        canUseReserve,
        signal,
      });
      await saveChunk(context, { ...request, siteId: site.id, today, response });
    };
  }

  const dailyStep =
    manifest.dailyUpdateDate === today ? null : () => runDailyUpdate(context, { site, today, signal });
  const essentialStep = findChunkStep(listEssentialChunks(today), true);
  const hasEssentialChunks = computeDownloadProgress(manifest.chunks, NORMAL_PERIOD, today).fraction === 1;
  if (essentialStep && dailyStep && hasEssentialChunks) return () => updateArchive(essentialStep, dailyStep);
  return essentialStep ?? dailyStep ?? findChunkStep(chunks, false);
}

/** Returns without waiting for the queue when nothing is due. */
export async function downloadChunks(context: ClimateContext, download: Download): Promise<void> {
  const { site, chunks, priority, signal } = download;
  if (!(await findNextStep(context, download))) return;

  await context.runDownloadJob({
    key: [site.id, ...chunks.map((chunk) => chunk.id)].join(),
    priority,
    signal,
    async runStep() {
      // The store discards writes to a deleted site, so its download would never end.
      const isDeleted = (await context.store.read(siteTable.getRef({ siteId: site.id }))) === null;
      const step = isDeleted ? null : await findNextStep(context, download);
      await step?.();
      return step ? "pending" : "done";
    },
  });
}
