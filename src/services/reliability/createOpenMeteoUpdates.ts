import { extent } from "d3-array";
import { getRecentPeriod, indexObservations, listIncompleteDates } from "@/domain/reliability";
import type { ForecastSnapshot, ModelForecast } from "@/types/reliability";
import { listDates } from "@/utils";
import type { CoreServices } from "../createCoreServices";
import { fetchModelForecasts } from "../providers/open-meteo/modelForecasts";
import { fetchPastModelForecasts, fetchPastSnapshots } from "../providers/open-meteo/previousRuns";
import { fetchReanalysisObservations } from "../providers/open-meteo/reanalysisObservations";
import type { DailyUpdate, DailyUpdateContext } from "./dailyUpdate";
import { readRows, saveRows, type MonthlyTable } from "./monthlyTable";
import { modelForecastTable, observationTable, snapshotTable } from "./tables";

type OpenMeteoUpdates = Record<"backfill" | "modelForecasts" | "reanalysis", DailyUpdate>;

export function createOpenMeteoUpdates({ store, openMeteo, clock }: CoreServices): OpenMeteoUpdates {
  async function backfillTable<Row extends ForecastSnapshot | ModelForecast>(
    table: MonthlyTable<Row>,
    fetchRows: (...parameters: Parameters<typeof fetchPastSnapshots>) => Promise<Row[]>,
    { site, today, signal }: DailyUpdateContext,
  ): Promise<void> {
    const period = getRecentPeriod(today);
    const storedRows = await readRows(store, table, site.id, period);
    const [startDate, endDate] = extent(listIncompleteDates(storedRows, period));
    if (!startDate || !endDate) return;
    const rows = await fetchRows(openMeteo, { location: site, startDate, endDate, signal });
    await saveRows(store, table, site.id, rows);
  }

  return {
    async backfill(context) {
      await backfillTable(snapshotTable, fetchPastSnapshots, context);
      await backfillTable(modelForecastTable, fetchPastModelForecasts, context);
    },

    async modelForecasts({ site, today, signal }) {
      const rows = await fetchModelForecasts(openMeteo, { location: site, issueDate: today, signal });
      await saveRows(store, modelForecastTable, site.id, rows);
    },

    async reanalysis({ site, today, lastSuccessDate, signal }) {
      // ERA5 has no retention limit, so forecasts saved before a long absence can still be scored.
      const lastUseDate = lastSuccessDate && lastSuccessDate < today ? lastSuccessDate : today;
      const period = { ...getRecentPeriod(today), startDate: getRecentPeriod(lastUseDate).startDate };
      const stored = indexObservations(await readRows(store, observationTable, site.id, period), null);
      const [startDate, endDate] = extent(
        listDates(period.startDate, period.endDate).filter((date) => !stored.has(date)),
      );
      if (!startDate || !endDate) return;
      const request = { location: site, startDate, endDate, now: clock.now(), signal };
      await saveRows(store, observationTable, site.id, await fetchReanalysisObservations(openMeteo, request));
    },
  };
}
