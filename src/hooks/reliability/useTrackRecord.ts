import type { UseQueryResult } from "@tanstack/react-query";
import { useServices } from "@/contexts";
import { isTrackRecordChange, readTrackRecord, type DateRange } from "@/services/reliability";
import type { TrackRecord } from "@/types/reliability";
import { useStoredQuery } from "../useStoredQuery";

/** Follows the snapshots and observations of the dates in `range`. */
export function useTrackRecord(siteId: string, range: DateRange): UseQueryResult<TrackRecord> {
  const { store } = useServices();
  return useStoredQuery(
    ["trackRecord", siteId, range],
    () => readTrackRecord(store, siteId, range),
    (change) => isTrackRecordChange(change, siteId),
  );
}
