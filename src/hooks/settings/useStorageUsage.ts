import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useServices } from "@/contexts";
import type { StorageUsage } from "@/services/user-data";

/** Clearing removes thousands of keys in a row, and each measurement lists them all. */
const THROTTLE_MS = 300;

interface StorageUsageState {
  /** Incomplete until `isMeasured`. */
  usage: StorageUsage | undefined;
  error: Error | null;
  retryMeasurement(): void;
}

export function useStorageUsage(): StorageUsageState {
  const { store, userData } = useServices();
  const [partialUsage, setPartialUsage] = useState<StorageUsage>();
  const [revision, setRevision] = useState(0);
  const { data, error, refetch } = useQuery({
    queryKey: ["storageUsage", revision],
    queryFn: () => userData.measureStorage(setPartialUsage),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribeToChanges(() => {
      timer ??= setTimeout(() => {
        timer = undefined;
        setRevision((previous) => previous + 1);
      }, THROTTLE_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store]);

  return { usage: data ?? partialUsage, error, retryMeasurement: () => void refetch() };
}
