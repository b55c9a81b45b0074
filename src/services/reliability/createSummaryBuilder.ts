import { Mutex } from "async-mutex";
import { groups } from "d3-array";
import {
  calibrateForecasts,
  getRecentPeriod,
  indexObservations,
  MAX_LEAD_DAYS,
  summarizeCalibration,
  summarizeScores,
} from "@/domain/reliability";
import type { Clock, IsoDate, Site } from "@/types";
import type { Calibration } from "@/types/reliability";
import { addDays, getLocalDate, mapInTimeSlices } from "@/utils";
import type { Store } from "../storage";
import { readRows } from "./monthlyTable";
import { modelForecastTable, observationTable, reliabilitySummaryTable } from "./tables";
import { readTrackRecord } from "./trackRecord";

/** Older days would carry 1% of the weight in the calibration's running means. */
const TRAINING_DAY_COUNT = 90;

/** Returns the function that recomputes a site's stored summary from its user data. */
export function createSummaryBuilder(store: Store, clock: Clock): (site: Site) => Promise<void> {
  const lock = new Mutex();

  async function computeCalibration(
    siteId: string,
    stationId: string,
    today: IsoDate,
  ): Promise<Calibration | null> {
    const period = { startDate: addDays(today, -TRAINING_DAY_COUNT), endDate: addDays(today, MAX_LEAD_DAYS) };
    const forecasts = await readRows(store, modelForecastTable, siteId, period);
    const observations = indexObservations(
      await readRows(store, observationTable, siteId, period),
      stationId,
    );
    const calibratedByLead = await mapInTimeSlices(
      groups(forecasts, (forecast) => forecast.leadDays),
      ([, leadForecasts]) => calibrateForecasts(leadForecasts, observations),
    );
    return summarizeCalibration(calibratedByLead.flat(), observations, today);
  }

  async function writeSummary({ id: siteId, timezone }: Site): Promise<void> {
    const date = getLocalDate(clock.now(), timezone);
    const record = await readTrackRecord(store, siteId, getRecentPeriod(date));
    const calibration = record.station && (await computeCalibration(siteId, record.station.id, date));
    await store.write(reliabilitySummaryTable.getRef({ siteId }), {
      date,
      ...summarizeScores(record),
      calibration,
    });
  }

  // The lock keeps a slower, earlier rebuild from overwriting a later one.
  return (site) => lock.runExclusive(() => writeSummary(site));
}
