import { group } from "d3-array";
import {
  buildStationYears,
  countStationBadAirDays,
  listAirQualityYears,
  listCandidateStations,
  listIndexSensorIds,
} from "@/domain/air-quality";
import type { Site } from "@/types";
import type { AirStation, AirStationYear, SensorAggregate } from "@/types/airQuality";
import { computeDistanceKm, DAY_MS, isStale } from "@/utils";
import type { ApiKeyService } from "../api-keys";
import type { CoreServices } from "../createCoreServices";
import type { KeyedRequest } from "../providers/keyedRequest";
import { createOpenAqClient, MAX_DAILY_YEAR_COUNT } from "../providers/openaq";
import type { RefreshTask } from "../refresh";
import { airStationTable } from "./tables";

/** The search ends at the first station with this many years. Otherwise the one with the most is used. */
const SUFFICIENT_YEAR_COUNT = 3;

const EMPTY_SEARCH_MAX_AGE_MS = 30 * DAY_MS;

/** Both tasks run on demand, and do nothing without a usable OpenAQ key. */
export interface AirStationService {
  /** Stores the nearest station with enough data and its annual means, once per calendar year. */
  downloadStation: RefreshTask;
  /** Adds the bad-air days to the stored station. They need every daily value, so they are a separate step. */
  downloadStationBadAirDays: RefreshTask;
}

export function createAirStationService(
  { clock, store, http }: CoreServices,
  apiKeys: ApiKeyService,
): AirStationService {
  const openAq = createOpenAqClient(clock);

  async function fetchSensors(
    request: KeyedRequest,
    sensorIds: Iterable<number>,
    period: "years" | "days",
    years: number[],
  ): Promise<SensorAggregate[]> {
    const query = { period, firstYear: Math.min(...years), lastYear: Math.max(...years) };
    const aggregates: SensorAggregate[] = [];
    for (const sensorId of sensorIds)
      aggregates.push(...(await openAq.fetchAggregates(request, { ...query, sensorId })));
    return aggregates;
  }

  async function searchStation(request: KeyedRequest, site: Site): Promise<AirStation | null> {
    const modelYears = listAirQualityYears(site, clock.now());
    const listings = await openAq.fetchStations(request, site);
    let bestStation: AirStation | null = null;
    for (const listing of listCandidateStations(listings, site, modelYears)) {
      const { id, name, providerName, sensorIds } = listing;
      const years = buildStationYears(
        await fetchSensors(request, sensorIds, "years", modelYears),
        modelYears,
      );
      if (years.length > (bestStation?.years.length ?? 0)) {
        bestStation = { id, name, providerName, distanceKm: computeDistanceKm(site, listing), years };
      }
      if (years.length >= SUFFICIENT_YEAR_COUNT) break;
    }
    return bestStation;
  }

  function hasYearEndedSince(instant: number, site: Site): boolean {
    return listAirQualityYears(site, instant).at(-1) !== listAirQualityYears(site, clock.now()).at(-1);
  }

  async function downloadStation(request: KeyedRequest, site: Site): Promise<void> {
    const ref = airStationTable.getRef({ siteId: site.id });
    const stored = await store.read(ref);
    const isCurrent =
      stored &&
      !hasYearEndedSince(stored.searchedAt, site) &&
      (stored.station || !isStale(stored.searchedAt, EMPTY_SEARCH_MAX_AGE_MS, clock.now()));
    if (isCurrent) return;

    const station = await searchStation(request, site);
    const storedYears = station && station.id === stored?.station?.id ? stored.station.years : [];
    await store.write(ref, {
      searchedAt: clock.now(),
      station: station && replaceYears(station, storedYears),
    });
  }

  async function downloadBadAirDays(request: KeyedRequest, site: Site): Promise<void> {
    const ref = airStationTable.getRef({ siteId: site.id });
    const pendingYears = (await store.read(ref))?.station?.years.filter(
      (year) => year.badAirDayCount === undefined,
    );
    for (const batch of splitIntoBatches(pendingYears ?? [])) {
      const sensorIds = new Set(batch.flatMap(listIndexSensorIds));
      const days = await fetchSensors(
        request,
        sensorIds,
        "days",
        batch.map(({ year }) => year),
      );
      const countedYears = batch.map((year) => ({
        ...year,
        badAirDayCount: countStationBadAirDays(year, days),
      }));
      await store.update(ref, (stored) =>
        stored?.station ? { ...stored, station: replaceYears(stored.station, countedYears) } : stored,
      );
    }
  }

  function bindKey(download: (request: KeyedRequest, site: Site) => Promise<void>): RefreshTask {
    return async (site, { signal }) => {
      await apiKeys.runWithKey("openaq", "stations", (apiKey) => download({ http, apiKey, signal }, site));
    };
  }

  return {
    downloadStation: bindKey(downloadStation),
    downloadStationBadAirDays: bindKey(downloadBadAirDays),
  };
}

function replaceYears(station: AirStation, replacements: AirStationYear[]): AirStation {
  const years = station.years.map(
    (original) => replacements.find(({ year }) => year === original.year) ?? original,
  );
  return { ...station, years };
}

/** Groups `years`, newest first, so that the days of each group fit in one response. */
function splitIntoBatches(years: AirStationYear[]): AirStationYear[][] {
  return [...group(years, ({ year }) => Math.ceil(year / MAX_DAILY_YEAR_COUNT)).values()].reverse();
}
