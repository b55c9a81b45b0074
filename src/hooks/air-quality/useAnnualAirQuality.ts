import { useNow, useServices } from "@/contexts";
import { listAirQualityYears } from "@/domain/air-quality";
import { airQualityYearsTable } from "@/services/air-quality";
import type { Site } from "@/types";
import type { AirQualityYear } from "@/types/airQuality";
import { useRecord } from "../useStoredQuery";
import { useOnDemandDownload, type DownloadState } from "./useOnDemandDownload";

const NO_YEARS: AirQualityYear[] = [];

export interface AnnualAirQuality extends DownloadState {
  /** The stored years, oldest first. The list grows from the newest year while the download runs. */
  years: AirQualityYear[];
  /** Every complete year that the model covers at the site, oldest first. */
  expectedYears: number[];
  /** True while storage is read. */
  isLoading: boolean;
}

/** Returns the site's stored annual aggregates, and downloads the missing years while it is mounted. */
export function useAnnualAirQuality(site: Site): AnnualAirQuality {
  const { airQuality } = useServices();
  const expectedYears = listAirQualityYears(site, useNow());
  const storedYears = useRecord(airQualityYearsTable.getRef({ siteId: site.id }));
  const isLoading = storedYears === undefined;
  const years = storedYears ?? NO_YEARS;
  const download = useOnDemandDownload(
    // `isComplete` restarts the download after the cache is cleared, and when a new year ends.
    ["airQualityYears", site.id, { isComplete: years.length >= expectedYears.length }],
    (options) => airQuality.downloadModelYears(site, options),
    !isLoading,
  );
  return { ...download, years, expectedYears, isLoading };
}
