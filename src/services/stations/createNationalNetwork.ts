import { isReadingFresh, listNearestStations } from "@/domain/stations";
import type { Site } from "@/types";
import type { NationalProvider } from "@/types/apiKeys";
import type { StationObservation, WeatherStation } from "@/types/stations";
import { createSingleFlight, DAY_MS, isStale } from "@/utils";
import type { CoreServices } from "../createCoreServices";
import { fetchAemetReading, fetchAemetStations } from "../providers/aemet";
import { createRequestThrottle } from "../providers/createRequestThrottle";
import type { KeyedRequest } from "../providers/keyedRequest";
import { fetchMeteoFranceReading, fetchMeteoFranceStations } from "../providers/meteo-france";
import type { RecordRef } from "../storage";
import { stationListTable, type StationList } from "./tables";

const STATION_LIST_MAX_AGE_MS = 30 * DAY_MS;

/** When the nearest station has no fresh reading, the next ones are tried, up to this number in all. */
const CANDIDATE_STATION_COUNT = 3;

const CLIENTS = {
  spain: { fetchStations: fetchAemetStations, fetchReading: fetchAemetReading },
  france: { fetchStations: fetchMeteoFranceStations, fetchReading: fetchMeteoFranceReading },
};

interface NationalNetwork {
  fetchNearestObservation(
    provider: NationalProvider,
    request: KeyedRequest,
    site: Site,
  ): Promise<StationObservation | null>;
}

export function createNationalNetwork({ clock, store }: CoreServices): NationalNetwork {
  const joinOrStart = createSingleFlight<WeatherStation[]>();
  const throttle = createRequestThrottle(clock);

  function getCachedStations(
    ref: RecordRef<StationList>,
    loadStations: () => Promise<WeatherStation[]>,
  ): Promise<WeatherStation[]> {
    return joinOrStart(ref.key, async () => {
      const stored = await store.read(ref);
      if (stored && !isStale(stored.fetchedAt, STATION_LIST_MAX_AGE_MS, clock.now())) return stored.stations;
      try {
        const stations = await loadStations();
        await store.write(ref, { fetchedAt: clock.now(), stations });
        return stations;
      } catch (error) {
        // Stations seldom change, so an expired list still finds a reading.
        if (stored) return stored.stations;
        throw error;
      }
    });
  }

  /** The site keeps its own short list, so that a refresh does not read the national one. */
  function listCandidates(
    provider: NationalProvider,
    request: KeyedRequest,
    site: Site,
  ): Promise<WeatherStation[]> {
    return getCachedStations(stationListTable.getRef({ siteId: site.id, id: provider }), async () => {
      const allStations = await getCachedStations(stationListTable.getRef({ id: provider }), () =>
        CLIENTS[provider].fetchStations(request),
      );
      return listNearestStations(allStations, site).slice(0, CANDIDATE_STATION_COUNT);
    });
  }

  return {
    async fetchNearestObservation(provider, request, site) {
      for (const station of await listCandidates(provider, request, site)) {
        await throttle.waitForInterval();
        const reading = await CLIENTS[provider].fetchReading(request, station.stationId);
        if (reading && isReadingFresh(reading, clock.now()))
          return { type: provider, ...station, ...reading };
      }
      return null;
    },
  };
}
