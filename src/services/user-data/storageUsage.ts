import { group, sort, sum } from "d3-array";
import type { Place, Site } from "@/types";
import type { CoreServices } from "../createCoreServices";
import type { StorageKey } from "../storage";

export interface Usage {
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

type MeasuredKey = StorageKey & { byteCount: number };

/** Returns a function that measures the store. It reads a value only the first time and after a change. */
export function createStorageMeter({ store, places }: CoreServices): () => Promise<StorageUsage> {
  const byteCounts = new Map<string, number>();
  store.subscribeToChanges(({ key }) => byteCounts.delete(key));

  async function measureKeys(): Promise<MeasuredKey[]> {
    const measuredKeys: MeasuredKey[] = [];
    for (const storageKey of await store.listKeys()) {
      const { key } = storageKey;
      // Apart from place names the stored JSON is ASCII, so its length is its size.
      const byteCount = byteCounts.get(key) ?? (await store.readText(key))?.length ?? 0;
      byteCounts.set(key, byteCount);
      measuredKeys.push({ ...storageKey, byteCount });
    }
    return measuredKeys;
  }

  return async () => {
    const [keys, allPlaces, allSites] = await Promise.all([
      measureKeys(),
      places.listPlaces(),
      places.listSites(),
    ]);
    const sites = [...group(keys, (key) => key.siteId)].flatMap(([siteId, siteKeys]) =>
      siteId
        ? {
            ...sumUsage(siteKeys),
            siteId,
            site: allSites.find((site) => site.id === siteId) ?? null,
            places: allPlaces.filter((place) => place.siteId === siteId),
          }
        : [],
    );
    return {
      ...sumUsage(keys),
      sites: sort(sites, (usage) => usage.places.at(0)?.sortIndex),
      corruptRecordCount: keys.filter((key) => key.category === "corrupt").length,
    };
  };
}

function sumUsage(keys: MeasuredKey[]): Usage {
  const totalByteCount = sum(keys, (key) => key.byteCount);
  const downloadedByteCount = sum(keys, (key) => (key.category === "cache" ? key.byteCount : 0));
  return { totalByteCount, downloadedByteCount, ownByteCount: totalByteCount - downloadedByteCount };
}
