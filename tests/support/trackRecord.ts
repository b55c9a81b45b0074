import { SCORED_LEADS } from "@/domain/reliability";
import { observationTable, referenceStationTable, saveRows, snapshotTable } from "@/services/reliability";
import type { IsoDate, Site } from "@/types";
import type { ForecastSnapshot, Observation, ReferenceStation } from "@/types/reliability";
import type { TestEnvironment } from "./environment";

export const SEVILLA_AIRPORT: ReferenceStation = {
  id: "LEZL",
  name: "Sevilla Airport",
  distanceKm: 9,
  chosenAt: 0,
};

/** Builds a saved next-day forecast of a dry day from 8 to 18 °C. */
export function buildSnapshot(
  targetDate: IsoDate,
  overrides: Partial<ForecastSnapshot> = {},
): ForecastSnapshot {
  return {
    targetDate,
    leadDays: 1,
    isBackfilled: false,
    tMax: 18,
    tMin: 8,
    precipMm: 0,
    precipProb: 0,
    ...overrides,
  };
}

/** Builds a day from 8 to 18 °C at Sevilla Airport. */
export function buildStationDay(date: IsoDate, overrides: Partial<Observation> = {}): Observation {
  return {
    date,
    source: "station",
    stationId: SEVILLA_AIRPORT.id,
    tMax: 18,
    tMin: 8,
    precipMm: null,
    ...overrides,
  };
}

/** Builds a dry ERA5 day from 8 to 18 °C. */
export function buildReanalysisDay(date: IsoDate, overrides: Partial<Observation> = {}): Observation {
  return buildStationDay(date, { source: "reanalysis", stationId: null, precipMm: 0, ...overrides });
}

/** Stores both observations and leads 1 to 7 for each date. Highs are `leadDays` × 0.5 °C too high. */
export async function storeSamples(
  { services }: TestEnvironment,
  site: Site,
  dates: IsoDate[],
  leads = SCORED_LEADS,
): Promise<void> {
  const { store } = services;
  const snapshots = dates.flatMap((date) =>
    leads.map((leadDays) => buildSnapshot(date, { leadDays, tMax: 18 + leadDays / 2 })),
  );
  const observations = dates.flatMap((date) => [buildStationDay(date), buildReanalysisDay(date)]);
  await store.write(referenceStationTable.getRef({ siteId: site.id }), SEVILLA_AIRPORT);
  await saveRows(store, snapshotTable, site.id, snapshots);
  await saveRows(store, observationTable, site.id, observations);
  await services.reliability.rebuildSummary(site);
}
