import { findNationalProvider } from "@/domain/warnings";
import type { Site } from "@/types";
import { stationObservationSchema, type StationObservation } from "@/types/stations";
import { isStale, MINUTE_MS } from "@/utils";
import type { ApiKeyService } from "../api-keys";
import type { CoreServices } from "../createCoreServices";
import { fetchLatestAirportReports } from "../providers/metar";
import type { RefreshOptions, RefreshTask } from "../refresh";
import { createNationalNetwork } from "./createNationalNetwork";
import { getStationReportRef, type StationNetwork } from "./tables";

const REPORT_MAX_AGE_MS = 15 * MINUTE_MS;

export interface StationService {
  /** Stores the latest reading of the nearest airport and, with a key, of the nearest national station. */
  refreshStation: RefreshTask;
}

export function createStationService(
  core: CoreServices,
  { apiKeys }: { apiKeys: ApiKeyService },
): StationService {
  const { clock, http, store } = core;
  const nationalNetwork = createNationalNetwork(core);

  async function isReportFresh(site: Site, network: StationNetwork): Promise<boolean> {
    const report = await store.read(getStationReportRef(site.id, network));
    return !isStale(report?.checkedAt, REPORT_MAX_AGE_MS, clock.now());
  }

  function saveReport(
    site: Site,
    network: StationNetwork,
    observation: StationObservation | null,
  ): Promise<void> {
    return store.write(getStationReportRef(site.id, network), { checkedAt: clock.now(), observation });
  }

  async function refreshAirport(site: Site, { isForced, signal }: RefreshOptions): Promise<void> {
    if (!isForced && (await isReportFresh(site, "airport"))) return;
    const nearest = (await fetchLatestAirportReports(http, site, signal)).at(0);
    await saveReport(
      site,
      "airport",
      nearest ? stationObservationSchema.parse({ ...nearest, type: "airport" }) : null,
    );
  }

  async function refreshNationalStation(site: Site, { isForced, signal }: RefreshOptions): Promise<void> {
    const provider = findNationalProvider(site);
    if (!provider || (!isForced && (await isReportFresh(site, "national")))) return;
    await apiKeys.runWithKey(provider, "stations", async (apiKey) => {
      const observation = await nationalNetwork.fetchNearestObservation(
        provider,
        { http, apiKey, signal },
        site,
      );
      await saveReport(site, "national", observation);
    });
  }

  return {
    async refreshStation(site, options) {
      const results = await Promise.allSettled([
        refreshAirport(site, options),
        refreshNationalStation(site, options),
      ]);
      const failure = results.find((result) => result.status === "rejected");
      if (failure) throw failure.reason;
    },
  };
}
