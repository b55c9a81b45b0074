import { MAX_FAVOURITE_COUNT } from "@/config";
import {
  listFavourites,
  mergeSites,
  planPlaceImport,
  restoreSettings,
  type PlaceSet,
} from "@/domain/user-data";
import type { Instant, PlaceRecord, Settings, Site } from "@/types";
import type { WidgetConfig } from "@/types/widgets";
import { isPresent, mapInTimeSlices } from "@/utils";
import type { CoreServices } from "../createCoreServices";
import { CURRENT_LOCATION_PLACE_ID, placeTable, siteTable } from "../places";
import { settingsTable } from "../settings";
import type { Store, Table } from "../storage";
import { widgetConfigTable } from "../widgets/tables";
import { BackupError } from "./BackupError";
import { listValues, type ExportFile, type UserRecord } from "./exportFile";
import { isJsonEqual } from "./isJsonEqual";

/** The tables with import rules of their own. Every other table is merged record by record. */
const PLANNED_TABLES: Table<unknown>[] = [settingsTable, siteTable, placeTable];

type Dependencies = Pick<CoreServices, "store" | "settings">;

/** What importing a file would add. */
export interface ImportPreview {
  exportedAt: Instant;
  newFavouriteNames: string[];
  /** New sites that no favourite refers to. */
  newLocationCount: number;
  /** Sites that gain saved forecasts or other records. */
  extendedSiteCount: number;
  /** New or changed records that belong to no site. */
  otherRecordCount: number;
  hasDifferentSettings: boolean;
  /** True on a device without favourites, where the import is a restore. */
  isRestore: boolean;
}

/** The content of a file, addressed to the sites of this device. */
interface ImportPlan {
  stored: PlaceSet;
  importedSettings: Settings | undefined;
  sites: Site[];
  records: UserRecord[];
  newFavourites: PlaceRecord[];
  currentLocation: PlaceRecord | undefined;
}

export async function previewImport(
  { store, settings }: Dependencies,
  file: ExportFile,
): Promise<ImportPreview> {
  const { stored, importedSettings, sites, records, newFavourites } = await planImport(store, file);
  const storedSettings = await settings.getSettings();
  const changes = await mapInTimeSlices(records, async (record) => {
    const storedValue = await store.read(record.ref);
    return storedValue !== null && mergeRecord(storedValue, record) === storedValue ? null : record.ref;
  });
  const changedRefs = changes.filter(isPresent);
  const knownSiteIds = [...stored.sites.map(({ id }) => id), ...newFavourites.map(({ siteId }) => siteId)];
  return {
    exportedAt: file.exportedAt,
    newFavouriteNames: newFavourites.map(({ name }) => name),
    newLocationCount: sites.filter(({ id }) => !knownSiteIds.includes(id)).length,
    extendedSiteCount: new Set(changedRefs.flatMap(({ siteId }) => siteId ?? [])).size,
    otherRecordCount: changedRefs.filter(({ siteId }) => !siteId).length,
    hasDifferentSettings:
      importedSettings !== undefined &&
      !isJsonEqual(restoreSettings(storedSettings, importedSettings), storedSettings),
    isRestore: listFavourites(stored).length === 0,
  };
}

/** Every write is idempotent, and a place is written after its data, so an interrupted import can be repeated. */
export async function importUserData(
  { store, settings }: Dependencies,
  file: ExportFile,
  shouldRestoreSettings: boolean,
): Promise<void> {
  const { importedSettings, sites, records, newFavourites, currentLocation } = await planImport(store, file);
  if (importedSettings && shouldRestoreSettings) {
    await settings.updateSettings((stored) => restoreSettings(stored, importedSettings));
  }
  for (const site of sites) {
    store.reopenSite(site.id);
    await store.update(siteTable.getRef({ siteId: site.id }), (stored) =>
      stored ? mergeSites(stored, site) : site,
    );
  }
  await mapInTimeSlices(records, (record) => {
    // The record of a site can be missing from a file, when it was corrupt at the time of the export.
    if (record.ref.siteId) store.reopenSite(record.ref.siteId);
    return store.update(record.ref, (stored) => mergeRecord(stored, record));
  });
  for (const place of newFavourites) await store.write(placeTable.getRef({ id: place.id }), place);
  if (currentLocation && (await settings.getSettings()).currentLocationOn) {
    await store.update(placeTable.getRef({ id: currentLocation.id }), (stored) => stored ?? currentLocation);
  }
}

async function planImport(store: Store, { records }: ExportFile): Promise<ImportPlan> {
  const stored = await readPlaceSet(store);
  const imported = { sites: listValues(records, siteTable), places: listValues(records, placeTable) };
  const { targetSiteIds, targetPlaceIds, newFavourites } = planPlaceImport(stored, imported);
  if (listFavourites(stored).length + newFavourites.length > MAX_FAVOURITE_COUNT) {
    throw new BackupError("tooManyFavourites");
  }

  const getTargetSiteId = (siteId: string): string => targetSiteIds.get(siteId) ?? siteId;
  const relinkWidget = (config: WidgetConfig): WidgetConfig => ({
    ...config,
    placeId: targetPlaceIds.get(config.placeId) ?? config.placeId,
  });
  const currentLocation = imported.places.find(({ id }) => id === CURRENT_LOCATION_PLACE_ID);
  return {
    stored,
    newFavourites,
    importedSettings: listValues(records, settingsTable).at(0),
    currentLocation: currentLocation && {
      ...currentLocation,
      siteId: getTargetSiteId(currentLocation.siteId),
    },
    sites: imported.sites.map((site) => ({ ...site, id: getTargetSiteId(site.id) })),
    records: records
      .filter(({ ref }) => !PLANNED_TABLES.includes(ref.table))
      .map(({ ref, value }) => ({
        ref: ref.table.getRef({ siteId: ref.siteId && getTargetSiteId(ref.siteId), id: ref.id }),
        value: ref.table === widgetConfigTable ? relinkWidget(value as WidgetConfig) : value,
      })),
  };
}

/** Leaves out a place whose site record was corrupt, so that the import restores both. */
async function readPlaceSet(store: Store): Promise<PlaceSet> {
  const sites = await store.readAll(siteTable);
  const places = await store.readAll(placeTable);
  return { sites, places: places.filter((place) => sites.some((site) => site.id === place.siteId)) };
}

/** Returns `stored` itself when the imported record adds nothing to it. */
function mergeRecord<T>(stored: T | null, { ref, value }: UserRecord<T>): T {
  // Merging a new record with itself sorts its rows and drops the repeated ones of an edited file.
  if (stored === null) return ref.table.merge?.(value, value) ?? value;
  const merged = ref.table.merge?.(stored, value) ?? stored;
  return isJsonEqual(merged, stored) ? stored : merged;
}
