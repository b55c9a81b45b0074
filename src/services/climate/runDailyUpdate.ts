import {
  compareYearWithNormal,
  computeModelOffset,
  getDatasetYears,
  getHistoryDay,
  listChunks,
  MODEL_OFFSET_DAY_COUNT,
  removeModelOffset,
  type ModelOffset,
} from "@/domain/climate";
import type { IsoDate, Site } from "@/types";
import { addDays, getYear, listDates, yieldToEventLoop } from "@/utils";
import { fetchRecentDays } from "../providers/open-meteo/dailyHistory";
import { buildSummary } from "./buildSummary";
import type { ClimateContext } from "./ClimateContext";
import { currentYearTable, provisionalDaysTable, summaryTable } from "./tables";

const ZERO_OFFSET: ModelOffset = { tMax: 0, tMin: 0 };

/**
 * Downloads the forecast model's last days, and writes the provisional days, the summary and this year's
 * accumulation. It stops at a corrupt chunk, which the next step downloads again.
 */
export async function runDailyUpdate(
  { store, repository, openMeteo, clock }: ClimateContext,
  { site, today, signal }: { site: Site; today: IsoDate; signal?: AbortSignal },
): Promise<void> {
  const siteId = site.id;
  const startDate = addDays(today, -MODEL_OFFSET_DAY_COUNT);
  const endDate = addDays(today, -1);
  const { endYear } = getDatasetYears("core", (await repository.getManifest(siteId)).chunks, today);
  const recentChunks = listChunks("core", { startYear: Math.min(getYear(startDate), endYear), endYear });
  const modelSeries = await fetchRecentDays(openMeteo, {
    location: site,
    startDate,
    endDate,
    priority: "standard",
    now: clock.now(),
    signal,
  });
  const archiveSeries = await repository.getSeries(siteId, recentChunks);
  const storedSummary = await repository.getSummary(siteId);
  const summary = storedSummary ?? (await buildSummary(repository, siteId, today));
  if (!archiveSeries || !summary) return;
  await yieldToEventLoop();

  const dates = listDates(startDate, endDate);
  const modelDays = dates.map((date) => getHistoryDay(modelSeries, date));
  const archiveDays = dates.map((date) => getHistoryDay(archiveSeries, date));
  const modelOffset = computeModelOffset(modelDays, archiveDays) ?? storedSummary?.modelOffset ?? ZERO_OFFSET;
  const provisionalDays = modelDays
    .filter((day, index) => day.tMax !== null && archiveDays[index].tMax === null)
    .map((day) => ({ ...removeModelOffset(day, modelOffset), isProvisional: true }));
  await store.write(provisionalDaysTable.getRef({ siteId }), provisionalDays);

  const yearRange = { startDate: `${getYear(endDate)}-01-01`, endDate };
  const yearDays = await repository.listDays(siteId, yearRange, ["core"]);
  await store.write(currentYearTable.getRef({ siteId }), compareYearWithNormal(yearDays, summary.normals));
  await store.write(summaryTable.getRef({ siteId }), { ...summary, modelOffset });
  await repository.updateManifest(siteId, () => ({ dailyUpdateDate: today }));
}
