import {
  computeDateRecords,
  computeNormals,
  listChunks,
  NORMAL_PERIOD,
  type ClimateSummary,
} from "@/domain/climate";
import type { IsoDate } from "@/types";
import { yieldToEventLoop } from "@/utils";
import type { ClimateRepository } from "./createClimateRepository";

/** Computes the parts of the summary that come from the archive. Returns null without the normal period. */
export async function buildSummary(
  repository: ClimateRepository,
  siteId: string,
  today: IsoDate,
): Promise<Omit<ClimateSummary, "modelOffset"> | null> {
  const normalSeries = await repository.getSeries(siteId, listChunks("core", NORMAL_PERIOD));
  if (!normalSeries) return null;
  const normals = computeNormals(normalSeries);
  await yieldToEventLoop();
  const chunks = await repository.listDatasetChunks(siteId, "core", today);
  const wholeSeries = await repository.getSeries(siteId, chunks);
  return { normals, records: wholeSeries && computeDateRecords(wholeSeries) };
}
