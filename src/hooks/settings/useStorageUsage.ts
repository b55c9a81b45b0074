import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useServices } from "@/contexts";
import type { StorageUsage } from "@/services/user-data";

/** The least time between two measurements, as while thousands of keys are cleared, and between two progress steps. */
const THROTTLE_MS = 300;

interface StorageUsageState {
  /** Incomplete until `isMeasured`. */
  usage: StorageUsage | undefined;
  error: Error | null;
  retryMeasurement(): void;
}

export function useStorageUsage(): StorageUsageState {
  const { clock, store, userData } = useServices();
  const [partialUsage, setPartialUsage] = useState<StorageUsage>();
  const [isOutdated, setIsOutdated] = useState(false);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["storageUsage"],
    queryFn() {
      let nextProgressAt = 0;
      return userData.measureStorage((usage) => {
        if (clock.now() < nextProgressAt) return;
        nextProgressAt = clock.now() + THROTTLE_MS;
        setPartialUsage(usage);
      });
    },
    gcTime: 0,
  });

  useEffect(() => store.subscribeToChanges(() => setIsOutdated(true)), [store]);

  useEffect(() => {
    if (!isOutdated || isFetching) return undefined;
    const timer = setTimeout(() => {
      setIsOutdated(false);
      void refetch();
    }, THROTTLE_MS);
    return () => clearTimeout(timer);
  }, [isOutdated, isFetching, refetch]);

  return { usage: data ?? partialUsage, error, retryMeasurement: () => void refetch() };
}
