import { useEffect, useState } from "react";
import { useServices } from "@/contexts";
import { getDefaultSettings, settingsTable } from "@/services/settings";
import type { StorageErrorKind } from "@/services/storage";
import type { Settings } from "@/types";
import { useSelectedPlaceQuery } from "../usePlaces";
import { useStoredQuery } from "../useStoredQuery";

interface StartupState {
  isLoaded: boolean;
  /** The device's defaults when the stored settings cannot be read. */
  settings: Settings;
  /** Set when the app cannot start. */
  error: Error | null;
  /** The latest kind of storage failure, including one that happened before the first frame. */
  storageErrorKind: StorageErrorKind | null;
  retryStartup(): void;
}

/** Loads what the first frame needs: the settings, the selected place and its forecast. */
export function useStartupState(): StartupState {
  const { adapters, settings, store } = useServices();
  const settingsQuery = useStoredQuery(
    ["settings"],
    settings.getSettings,
    (change) => change.tableName === settingsTable.name,
  );
  const placeQuery = useSelectedPlaceQuery();
  const [storageErrorKind, setStorageErrorKind] = useState<StorageErrorKind | null>(null);

  useEffect(() => store.subscribeToErrors((error) => setStorageErrorKind(error.kind)), [store]);

  return {
    isLoaded: settingsQuery.isFetched && placeQuery.isFetched,
    settings: settingsQuery.data ?? getDefaultSettings(adapters.device.getLocale()),
    error: settingsQuery.data ? null : settingsQuery.error,
    storageErrorKind,
    retryStartup: () => void Promise.all([settingsQuery.refetch(), placeQuery.refetch()]),
  };
}
