import { useQuery, type QueryKey, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "@/contexts";
import type { RecordRef, StorageKey, Store } from "@/services/storage";

/** Runs `loadData`, and again after each storage change for which `isAffectedBy` holds. */
export function useStoredQuery<T>(
  queryKey: QueryKey,
  loadData: () => Promise<T>,
  isAffectedBy: (change: StorageKey) => boolean,
): UseQueryResult<T> {
  return useQuery({ queryKey, queryFn: loadData, meta: { isAffectedBy }, structuralSharing: false });
}

export function buildRecordQuery<T>(store: Store, ref: RecordRef<T>): UseQueryOptions<T | null> {
  return {
    queryKey: ["record", ref.key],
    queryFn: () => store.read(ref),
    meta: { isAffectedBy: (change) => change.key === ref.key },
    structuralSharing: false,
  };
}

/** Follows one stored record. Returns undefined while it loads, and null when it is missing or unreadable. */
export function useRecord<T>(ref: RecordRef<T>): T | null | undefined {
  const { data, isError } = useQuery(buildRecordQuery(useServices().store, ref));
  return isError ? null : data;
}
