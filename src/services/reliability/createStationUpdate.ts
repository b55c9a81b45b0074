import { extent, range } from "d3-array";
import {
  buildStationObservations,
  getRecentPeriod,
  indexObservations,
  isComparableStation,
  MAX_STATION_DISTANCE_KM,
} from "@/domain/reliability";
import type { Measurement, Site } from "@/types";
import type { Observation, Period, ReferenceStation } from "@/types/reliability";
import { computeDistanceKm, getLocalInstant, listDates, roundTo } from "@/utils";
import type { CoreServices } from "../createCoreServices";
import { createMetarHistoryClient, fetchAreaReports, type AirportReport } from "../providers/metar";
import type { DailyUpdate, DailyUpdateContext } from "./dailyUpdate";
import { readRows, saveRows } from "./monthlyTable";
import { observationTable, referenceStationTable } from "./tables";

/** Five days of reports every 20 minutes fit in one response. */
const PAGE_DAY_COUNT = 5;

/** A suitable airport can be silent for 4 hours a day. */
const CANDIDATE_LOOKBACK_HOURS = 6;

/** Returns the update that chooses a site's reference station and stores its daily extremes. */
export function createStationUpdate({ store, http, clock, forecast }: CoreServices): DailyUpdate {
  const metar = createMetarHistoryClient(http, clock);

  async function downloadPage(
    stationId: string,
    period: Period,
    { site, signal }: DailyUpdateContext,
  ): Promise<Observation[]> {
    const start = getLocalInstant(period.startDate, 0, site.timezone);
    const end = getLocalInstant(period.endDate, 24, site.timezone);
    const reports = await metar.fetchHistory({ stationId, start, end, signal });
    const observations = buildStationObservations(reports, site.timezone);
    await saveRows(store, observationTable, site.id, observations);
    return observations;
  }

  /** Downloads the missing recent days, newest first, and returns the number of recent days now stored. */
  async function fillHistory(stationId: string, context: DailyUpdateContext): Promise<number> {
    const period = getRecentPeriod(context.today);
    const stored = indexObservations(
      await readRows(store, observationTable, context.site.id, period),
      stationId,
    );
    const dates = listDates(period.startDate, period.endDate).reverse();
    let dayCount = stored.size;
    for (const index of range(0, dates.length, PAGE_DAY_COUNT)) {
      const [startDate, endDate] = extent(
        dates.slice(index, index + PAGE_DAY_COUNT).filter((date) => !stored.has(date)),
      );
      if (startDate && endDate)
        dayCount += (await downloadPage(stationId, { startDate, endDate }, context)).length;
    }
    return dayCount;
  }

  async function getTerrainElevation(site: Site, signal?: AbortSignal): Promise<Measurement> {
    const storedForecast = await forecast.getForecast(site.id);
    return (storedForecast ?? (await forecast.downloadForecast(site, signal))).elevationM;
  }

  async function listCandidates({ site, signal }: DailyUpdateContext): Promise<AirportReport[]> {
    const query = { radiusKm: MAX_STATION_DISTANCE_KM, lookbackHours: CANDIDATE_LOOKBACK_HOURS, signal };
    const airports = await fetchAreaReports(http, site, query);
    const elevationM = site.elevationM ?? (await getTerrainElevation(site, signal));
    return airports.filter((airport) => isComparableStation({ ...site, elevationM }, airport));
  }

  async function chooseStation(context: DailyUpdateContext): Promise<ReferenceStation | null> {
    for (const airport of await listCandidates(context)) {
      const observations = await downloadPage(
        airport.stationId,
        getRecentPeriod(context.today, PAGE_DAY_COUNT),
        context,
      );
      if (observations.length === 0) continue;
      const distanceKm = roundTo(computeDistanceKm(context.site, airport), 1);
      return { id: airport.stationId, name: airport.name, distanceKm, chosenAt: clock.now() };
    }
    return null;
  }

  return async (context) => {
    const stationRef = referenceStationTable.getRef({ siteId: context.site.id });
    const storedStation = await store.read(stationRef);
    // A station is kept until the provider has no complete day of it left.
    if (storedStation && (await fillHistory(storedStation.id, context)) > 0) return;

    const station = await chooseStation(context);
    await store.update(stationRef, () => station);
    if (station) await fillHistory(station.id, context);
  };
}
