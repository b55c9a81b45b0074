import { Mutex } from "async-mutex";
import { max } from "d3-array";
import { MAX_FAVOURITE_COUNT } from "@/config";
import {
  buildSite,
  buildSiteId,
  completeSite,
  findAdoptableSite,
  findPlaceNameError,
  listExpiredSites,
  normalizeText,
  parseSiteId,
} from "@/domain/places";
import type { Adapters, GeocodingResult, Place, PlaceRecord, Site } from "@/types";
import { isPresent } from "@/utils";
import type { Store } from "../storage";
import { PlaceError } from "./PlaceError";
import { placeTable, selectedPlaceIdTable, siteTable } from "./tables";

export interface PlaceService {
  /** Lists the current location first, then the favourites in the user's order. */
  listPlaces(): Promise<Place[]>;
  /** Lists every site, earlier current locations included. */
  listSites(): Promise<Site[]>;
  getPlace(placeId: string): Promise<Place | null>;
  /** Reads only the selected place's records, so that start-up does not grow with the number of places. */
  getSelectedPlace(): Promise<Place | null>;
  selectPlace(placeId: string): Promise<void>;
  /** Adds and selects a favourite. A result that is already a favourite is only selected. */
  addFavourite(result: GeocodingResult): Promise<Place>;
  renamePlace(placeId: string, name: string): Promise<void>;
  reorderFavourites(placeIds: string[]): Promise<void>;
  /** Also deletes the place's site and all its data, unless another place refers to it. */
  deletePlace(placeId: string): Promise<void>;
  removeExpiredSites(): Promise<void>;
  /** Runs `operation` while nothing else adds or removes a place or a site. */
  runExclusive<T>(operation: () => Promise<T>): Promise<T>;
}

export function createPlaceService(
  store: Store,
  { clock, createId }: Pick<Adapters, "clock" | "createId">,
): PlaceService {
  const lock = new Mutex();

  async function joinSite(record: PlaceRecord | null): Promise<Place | null> {
    const site = record && (await store.read(siteTable.getRef({ siteId: record.siteId })));
    return site && { ...record, site };
  }

  async function createFavourite(result: GeocodingResult): Promise<Place> {
    const favourites = (await service.listPlaces()).filter((place) => !place.isCurrentLocation);
    if (favourites.length >= MAX_FAVOURITE_COUNT) throw new PlaceError("tooManyFavourites");
    const adoptedSite = findAdoptableSite(await service.listSites(), favourites, result);
    const site = adoptedSite ? completeSite(adoptedSite, result) : buildSite(result, clock.now());
    const record: PlaceRecord = {
      id: createId(),
      siteId: site.id,
      name: result.name,
      countryName: result.countryName,
      sourceSiteId: buildSiteId(result),
      isCurrentLocation: false,
      sortIndex: (max(favourites, (place) => place.sortIndex) ?? -1) + 1,
      createdAt: clock.now(),
    };
    store.reopenSite(site.id);
    await store.write(siteTable.getRef({ siteId: site.id }), site);
    await store.write(placeTable.getRef({ id: record.id }), record);
    return { ...record, site };
  }

  /** A corrupt site record hides its favourite. Writing it again brings back the place with its saved data. */
  async function restoreFavourite(record: PlaceRecord, result: GeocodingResult): Promise<Place> {
    const place = await joinSite(record);
    if (place) return place;
    const site = buildSite({ ...result, ...parseSiteId(record.siteId) }, clock.now());
    await store.write(siteTable.getRef({ siteId: site.id }), site);
    return { ...record, site };
  }

  const service: PlaceService = {
    async listPlaces() {
      const places = await Promise.all((await store.readAll(placeTable)).map(joinSite));
      return places.filter(isPresent).sort((a, b) => a.sortIndex - b.sortIndex || a.createdAt - b.createdAt);
    },

    listSites: () => store.readAll(siteTable),

    getPlace: async (placeId) => joinSite(await store.read(placeTable.getRef({ id: placeId }))),

    async getSelectedPlace() {
      const placeId = await store.read(selectedPlaceIdTable.getRef());
      const place = placeId ? await service.getPlace(placeId) : null;
      return place ?? (await service.listPlaces()).at(0) ?? null;
    },

    selectPlace: (placeId) => store.update(selectedPlaceIdTable.getRef(), () => placeId),

    addFavourite: (result) =>
      lock.runExclusive(async () => {
        const existing = (await store.readAll(placeTable)).find(
          (record) => !record.isCurrentLocation && record.sourceSiteId === buildSiteId(result),
        );
        const place = await (existing ? restoreFavourite(existing, result) : createFavourite(result));
        await service.selectPlace(place.id);
        return place;
      }),

    async renamePlace(placeId, name) {
      const nameError = findPlaceNameError(name);
      if (nameError) throw new PlaceError(nameError);
      await store.update(
        placeTable.getRef({ id: placeId }),
        (record) => record && { ...record, name: normalizeText(name) },
      );
    },

    async reorderFavourites(placeIds) {
      await Promise.all(
        placeIds.map((id, sortIndex) =>
          store.update(placeTable.getRef({ id }), (record) =>
            record && record.sortIndex !== sortIndex ? { ...record, sortIndex } : record,
          ),
        ),
      );
    },

    deletePlace: (placeId) =>
      lock.runExclusive(async () => {
        const records = await store.readAll(placeTable);
        const deleted = records.find((record) => record.id === placeId);
        if (!deleted) return;
        await store.remove(placeTable.getRef({ id: placeId }));
        const isSiteShared = records.some((record) => record !== deleted && record.siteId === deleted.siteId);
        if (!isSiteShared) await store.removeSite(deleted.siteId);
      }),

    removeExpiredSites: () =>
      lock.runExclusive(async () => {
        const expiredSites = listExpiredSites(
          await service.listSites(),
          await store.readAll(placeTable),
          clock.now(),
        );
        for (const site of expiredSites) await store.removeSite(site.id);
      }),

    runExclusive: (operation) => lock.runExclusive(operation),
  };
  return service;
}
