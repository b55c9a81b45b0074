import { group, sort, sum } from "d3-array";
import type { Place, Site } from "@/types";
import { isPresent } from "@/utils";
import type { CoreServices } from "../createCoreServices";
import { sizeIndexTable, type ByteCounts, type StorageKey } from "../storage";

export interface Usage {
  /** False while some values are still to be read, and the counts leave them out. */
  isMeasured: boolean;
  totalByteCount: number;
  /** The `cache` category. */
  downloadedByteCount: number;
  /** Every other category. */
  ownByteCount: number;
}

export interface SiteUsage extends Usage {
  siteId: string;
  /** Null when the site's own record was corrupt. */
  site: Site | null;
  /** Empty for an earlier location. */
  places: Place[];
}

export interface StorageUsage extends Usage {
  /** In the order of the places, which stays the same while downloads change the sizes. */
  sites: SiteUsage[];
  corruptRecordCount: number;
}

const UNMEASURED_USAGE: Usage = {
  isMeasured: false,
  totalByteCount: 0,
  downloadedByteCount: 0,
  ownByteCount: 0,
};

/** `onProgress` gets the sites before any value is read, and again after each site. */
export async function measureStorage(
  { store, places }: CoreServices,
  onProgress?: (usage: StorageUsage) => void,
): Promise<StorageUsage> {
  const [allKeys, allPlaces, allSites] = await Promise.all([
    store.listKeys(),
    places.listPlaces(),
    places.listSites(),
  ]);
  const keys = allKeys.filter((key) => key.tableName !== sizeIndexTable.name);
  const keysBySite = group(keys, (key) => key.siteId);
  const sites = sort(
    [...keysBySite.keys()].filter(isPresent).map((siteId) => ({
      siteId,
      site: allSites.find((site) => site.id === siteId) ?? null,
      places: allPlaces.filter((place) => place.siteId === siteId),
    })),
    (site) => site.places.at(0)?.sortIndex,
  );
  const usageBySite = new Map<string | undefined, Usage>();
  const buildUsage = (isMeasured: boolean): StorageUsage => ({
    isMeasured,
    totalByteCount: sum(usageBySite.values(), (usage) => usage.totalByteCount),
    downloadedByteCount: sum(usageBySite.values(), (usage) => usage.downloadedByteCount),
    ownByteCount: sum(usageBySite.values(), (usage) => usage.ownByteCount),
    sites: sites.map((site) => ({ ...site, ...(usageBySite.get(site.siteId) ?? UNMEASURED_USAGE) })),
    corruptRecordCount: keys.filter((key) => key.category === "corrupt").length,
  });

  // The records of no site are measured last.
  for (const siteId of [...sites.map((site) => site.siteId), undefined]) {
    onProgress?.(buildUsage(false));
    const siteKeys = keysBySite.get(siteId) ?? [];
    const byteCounts = await store.measureValues(
      siteKeys.map(({ key }) => key),
      siteId,
    );
    usageBySite.set(siteId, sumUsage(siteKeys, byteCounts));
  }
  return buildUsage(true);
}

function sumUsage(keys: StorageKey[], byteCounts: ByteCounts): Usage {
  const totalByteCount = sum(keys, ({ key }) => byteCounts[key]);
  const downloadedByteCount = sum(keys, ({ key, category }) => (category === "cache" ? byteCounts[key] : 0));
  return {
    isMeasured: true,
    totalByteCount,
    downloadedByteCount,
    ownByteCount: totalByteCount - downloadedByteCount,
  };
}
