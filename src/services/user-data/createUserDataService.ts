import { isAnyAlertOn } from "@/domain/user-data";
import type { PickedFile } from "@/types/adapters/documents";
import { getLocalDate, isPresent, mapInTimeSlices, resolveTimeZone } from "@/utils";
import type { ApiKeyService } from "../api-keys";
import type { CoreServices } from "../createCoreServices";
import { placeTable } from "../places";
import type { RefreshService } from "../refresh";
import type { ReliabilityService } from "../reliability";
import { settingsTable } from "../settings";
import type { StorageKey } from "../storage";
import type { WidgetService } from "../widgets";
import { BackupError } from "./BackupError";
import {
  MAX_IMPORT_BYTE_COUNT,
  parseExportFile,
  serializeExportFile,
  type ExportFile,
  type UserRecord,
} from "./exportFile";
import { importUserData, previewImport, type ImportPreview } from "./importUserData";
import { measureStorage, type StorageUsage } from "./storageUsage";
import { findUserTable } from "./userTables";

/** A validated file that has changed nothing yet. */
export interface PendingImport {
  file: ExportFile;
  preview: ImportPreview;
}

export interface ImportRequest {
  file: ExportFile;
  /** Replaces the settings with those of the file. Every other record is merged. */
  shouldRestoreSettings: boolean;
}

export interface UserDataService {
  /** Opens the share sheet with one file of every user record. */
  shareExport(): Promise<void>;
  /** Opens the document picker. Returns null when the user cancels, and throws a `BackupError` for a bad file. */
  pickImport(): Promise<PendingImport | null>;
  importFile(request: ImportRequest): Promise<void>;
  measureStorage(onProgress?: (usage: StorageUsage) => void): Promise<StorageUsage>;
  /** Removes the cache of one site, or the whole cache when `siteId` is omitted. */
  clearDownloadedData(siteId?: string): Promise<void>;
  /** Removes a site with all its records, unless a place refers to it. */
  deleteEarlierLocation(siteId: string): Promise<void>;
  /** Removes every record, the keys in the secure store, the last shared file and the delivered notifications. */
  eraseEverything(): Promise<void>;
}

interface Dependencies {
  apiKeys: ApiKeyService;
  refresh: RefreshService;
  reliability: ReliabilityService;
  widgets: WidgetService;
}

export function createUserDataService(
  core: CoreServices,
  { apiKeys, refresh, reliability, widgets }: Dependencies,
): UserDataService {
  const { clock, store, settings, places } = core;
  const { device, documents, notifications } = core.adapters;

  async function readUserRecords(): Promise<UserRecord[]> {
    const keys = (await store.listKeys()).filter((key) => key.category === "user");
    const refs = keys.flatMap(
      ({ tableName, siteId, id }) => findUserTable(tableName)?.getRef({ siteId, id }) ?? [],
    );
    const records = await mapInTimeSlices(refs, async (ref) => ({ ref, value: await store.read(ref) }));
    return records.filter(({ value }) => value !== null);
  }

  async function removeKeys(isRemoved: (key: StorageKey) => boolean): Promise<void> {
    for (const key of (await store.listKeys()).filter(isRemoved)) await store.remove(key);
  }

  async function rebuildSummaries(siteId?: string): Promise<void> {
    for (const site of await places.listSites()) {
      if (!siteId || site.id === siteId) await reliability.rebuildSummary(site);
    }
  }

  return {
    measureStorage: (onProgress) => measureStorage(core, onProgress),

    async shareExport() {
      const exportedAt = clock.now();
      const records = await places.runExclusive(readUserRecords);
      const text = await serializeExportFile({ exportedAt, records });
      const date = getLocalDate(exportedAt, resolveTimeZone(device.getLocale().timezone, 0));
      await documents.shareJsonFile(`verimeteo-${date}.json`, text).catch((cause: unknown) => {
        throw new BackupError("shareFailed", { cause });
      });
    },

    async pickImport() {
      const pickedFile = await documents.pickJsonFile().catch(throwUnreadable);
      if (!pickedFile) return null;
      const file = await parseExportFile(await readPickedFile(pickedFile));
      return { file, preview: await previewImport(core, file) };
    },

    async importFile({ file, shouldRestoreSettings }) {
      await places.runExclusive(() => importUserData(core, file, shouldRestoreSettings));
      await rebuildSummaries();
      // A file carries the alert settings, but not the permission that they need.
      if (shouldRestoreSettings && isAnyAlertOn(await settings.getSettings()))
        await notifications.requestPermission();
    },

    async clearDownloadedData(siteId) {
      await removeKeys((key) => key.category === "cache" && (!siteId || key.siteId === siteId));
      await rebuildSummaries(siteId);
      const selectedPlace = await places.getSelectedPlace();
      if (selectedPlace) void refresh.refreshSite(selectedPlace.site);
    },

    deleteEarlierLocation: (siteId) =>
      places.runExclusive(async () => {
        const isInUse = (await places.listPlaces()).some((place) => place.siteId === siteId);
        if (!isInUse) await store.removeSite(siteId);
      }),

    async eraseEverything() {
      await apiKeys.deleteAllKeys();
      documents.deleteSharedFile();
      await places.runExclusive(async () => {
        await removeKeys((key) => key.tableName === placeTable.name);
        const siteIds = new Set((await store.listKeys()).map((key) => key.siteId).filter(isPresent));
        for (const siteId of siteIds) await store.removeSite(siteId);
        // The settings go last, so that an interrupted erasure does not look like a fresh install.
        await removeKeys(({ key }) => key !== settingsTable.getRef().key);
        await store.remove(settingsTable.getRef());
      });
      await Promise.all([notifications.dismissAll(), widgets.updateWidgets()]);
    },
  };
}

async function readPickedFile(file: PickedFile): Promise<string> {
  try {
    if (file.byteCount > MAX_IMPORT_BYTE_COUNT) throw new BackupError("tooLarge");
    return await file.readText().catch(throwUnreadable);
  } finally {
    file.deleteCopy();
  }
}

function throwUnreadable(cause: unknown): never {
  throw new BackupError("unreadable", { cause });
}
