import { max, sort } from "d3-array";
import type { PlaceRecord, Site } from "@/types";
import { isPresent } from "@/utils";
import { findAdoptableSite, findNearbySite } from "../places";

export interface PlaceSet {
  sites: Site[];
  places: PlaceRecord[];
}

interface PlaceImportPlan {
  /** Maps the id of each imported site to the id of the site that receives its records. */
  targetSiteIds: Map<string, string>;
  /** Maps the id of each duplicate favourite to the id of the favourite that is kept. */
  targetPlaceIds: Map<string, string>;
  /** In the imported order, after the stored favourites. */
  newFavourites: PlaceRecord[];
}

/** Decides which imported favourites are new, and which imported sites merge into stored ones. */
export function planPlaceImport(stored: PlaceSet, imported: PlaceSet): PlaceImportPlan {
  const importedSites = new Map(imported.sites.map((site) => [site.id, site]));
  const storedFavourites = listFavourites(stored);
  const targetSiteIds = new Map(stored.sites.map((site) => [site.id, site.id]));
  // Sites that the file keeps apart stay apart, also when an interrupted import has stored one of them.
  const adoptableSites = stored.sites.filter((site) => !importedSites.has(site.id));
  const targetPlaceIds = new Map<string, string>();
  const newFavourites: PlaceRecord[] = [];

  for (const favourite of listFavourites(imported)) {
    const site = importedSites.get(favourite.siteId);
    if (!site) continue;
    const favourites = [...storedFavourites, ...newFavourites];
    const duplicate = favourites.find(
      ({ id, sourceSiteId }) => id === favourite.id || sourceSiteId === favourite.sourceSiteId,
    );
    const targetSiteId =
      targetSiteIds.get(site.id) ??
      duplicate?.siteId ??
      findAdoptableSite(adoptableSites, favourites, site)?.id ??
      site.id;
    targetSiteIds.set(site.id, targetSiteId);
    if (duplicate) {
      targetPlaceIds.set(favourite.id, duplicate.id);
      continue;
    }
    const nextSortIndex = (max(favourites, (place) => place.sortIndex) ?? -1) + 1;
    newFavourites.push({
      ...favourite,
      siteId: targetSiteId,
      sortIndex: Math.max(favourite.sortIndex, nextSortIndex),
    });
  }

  // The remaining sites were current locations, so they follow its rule: the nearest site within reach.
  for (const site of imported.sites.filter(({ id }) => !targetSiteIds.has(id))) {
    targetSiteIds.set(site.id, findNearbySite(adoptableSites, site)?.id ?? site.id);
  }
  return { targetSiteIds, targetPlaceIds, newFavourites };
}

/** Lists the favourites in the user's order. */
export function listFavourites({ places }: PlaceSet): PlaceRecord[] {
  return sort(
    places.filter((place) => !place.isCurrentLocation),
    (place) => place.sortIndex,
  );
}

/** Keeps the longer record of visits, so that an imported home does not expire as a brief visit. */
export function mergeSites(stored: Site, imported: Site): Site {
  return {
    ...stored,
    visitDayCount: Math.max(stored.visitDayCount, imported.visitDayCount),
    lastVisitDate: max([stored.lastVisitDate, imported.lastVisitDate].filter(isPresent)) ?? null,
  };
}
