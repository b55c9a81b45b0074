import type { UseQueryResult } from "@tanstack/react-query";
import { useServices } from "@/contexts";
import { isTrackRecordChange, readTrackRecord } from "@/services/reliability";
import type { Period, TrackRecord } from "@/types/reliability";
import { useStoredQuery } from "../useStoredQuery";

/** Follows the snapshots and observations of `period`, or all of them without one. */
export function useTrackRecord(siteId: string, period?: Period): UseQueryResult<TrackRecord> {
  const { store } = useServices();
  return useStoredQuery(
    ["trackRecord", siteId, period],
    () => readTrackRecord(store, siteId, period),
    (change) => isTrackRecordChange(change, siteId),
  );
}
