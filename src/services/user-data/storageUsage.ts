import { group, sort, sum } from "d3-array";
import type { Place, Site } from "@/types";
import { createSingleFlight, isPresent } from "@/utils";
import type { CoreServices } from "../createCoreServices";
import type { StorageKey } from "../storage";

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

/** `onProgress` gets the sites before any value is read, and again after each site. */
export type StorageMeter = (onProgress?: (usage: StorageUsage) => void) => Promise<StorageUsage>;

/** The meter reads a value only the first time and after a change. */
export function createStorageMeter({ store, places }: CoreServices): StorageMeter {
  const cachedByteCounts = new Map<string, number>();
  const joinOrStart = createSingleFlight<string | null>();
  store.subscribeToChanges(({ key }) => cachedByteCounts.delete(key));

  async function measureValue(key: string): Promise<number> {
    // Apart from place names the stored JSON is ASCII, so its length is its size.
    const byteCount =
      cachedByteCounts.get(key) ?? (await joinOrStart(key, () => store.readText(key)))?.length ?? 0;
    cachedByteCounts.set(key, byteCount);
    return byteCount;
  }

  return async (onProgress) => {
    const [keys, allPlaces, allSites] = await Promise.all([
      store.listKeys(),
      places.listPlaces(),
      places.listSites(),
    ]);
    const keysBySite = group(keys, (key) => key.siteId);
    const sites = sort(
      [...keysBySite.keys()].filter(isPresent).map((siteId) => ({
        siteId,
        site: allSites.find((site) => site.id === siteId) ?? null,
        places: allPlaces.filter((place) => place.siteId === siteId),
      })),
      (site) => site.places.at(0)?.sortIndex,
    );
    // A copy, so that a value which changes during this measurement stays counted.
    const byteCounts = new Map(cachedByteCounts);
    const buildUsage = (): StorageUsage => ({
      ...sumUsage(keys, byteCounts),
      sites: sites.map((site) => ({ ...site, ...sumUsage(keysBySite.get(site.siteId) ?? [], byteCounts) })),
      corruptRecordCount: keys.filter((key) => key.category === "corrupt").length,
    });

    // The records of no site are measured last.
    for (const siteId of [...sites.map((site) => site.siteId), undefined]) {
      const unmeasuredKeys = (keysBySite.get(siteId) ?? []).filter(({ key }) => !byteCounts.has(key));
      if (unmeasuredKeys.length > 0) onProgress?.(buildUsage());
      for (const { key } of unmeasuredKeys) byteCounts.set(key, await measureValue(key));
    }
    return buildUsage();
  };
}

function sumUsage(keys: StorageKey[], byteCounts: Map<string, number>): Usage {
  const totalByteCount = sum(keys, ({ key }) => byteCounts.get(key));
  const downloadedByteCount = sum(keys, ({ key, category }) =>
    category === "cache" ? byteCounts.get(key) : 0,
  );
  return {
    isMeasured: keys.every(({ key }) => byteCounts.has(key)),
    totalByteCount,
    downloadedByteCount,
    ownByteCount: totalByteCount - downloadedByteCount,
  };
}
