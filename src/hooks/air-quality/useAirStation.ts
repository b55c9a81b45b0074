import { useServices } from "@/contexts";
import { findKeyProblem, type KeyProblem } from "@/domain/api-keys";
import { airStationTable } from "@/services/air-quality";
import type { Site } from "@/types";
import type { AirStation, AnnualAirMetric } from "@/types/airQuality";
import { useApiKeyState } from "../api-keys";
import { useRecord } from "../useStoredQuery";
import { useOnDemandDownload, type DownloadState } from "./useOnDemandDownload";

export interface AirStationState extends DownloadState {
  keyProblem: KeyProblem | null;
  /** Null when no station nearby has enough data. Undefined without a usable key, and until the search ends. */
  station: AirStation | null | undefined;
}

/** Returns the site's OpenAQ station, and downloads what `metric` needs from it. */
export function useAirStation(site: Site, metric: AnnualAirMetric): AirStationState {
  const { airQuality } = useServices();
  const keyState = useApiKeyState("openaq");
  const search = useRecord(airStationTable.getRef({ siteId: site.id }));
  const keyProblem = keyState ? findKeyProblem(keyState, "stations") : null;
  const hasUsableKey = keyState !== undefined && keyProblem === null;
  const station = hasUsableKey ? search?.station : undefined;
  const needsBadAirDays = metric === "badAirDayCount" && Boolean(station);

  const searchDownload = useOnDemandDownload(
    // `isStored` restarts the search after the cache is cleared.
    ["airStation", site.id, { isStored: Boolean(search) }],
    (options) => airQuality.downloadStation(site, options),
    hasUsableKey && search !== undefined,
  );
  const badAirDaysDownload = useOnDemandDownload(
    ["airStationBadAirDays", site.id, search?.searchedAt],
    (options) => airQuality.downloadStationBadAirDays(site, options),
    needsBadAirDays,
  );
  return { ...(needsBadAirDays ? badAirDaysDownload : searchDownload), keyProblem, station };
}
