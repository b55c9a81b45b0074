import type { TrackRecord } from "@/types/reliability";
import type { StorageKey, Store } from "../storage";
import { readRows, type DateRange } from "./monthlyTable";
import { observationTable, referenceStationTable, snapshotTable } from "./tables";

export async function readTrackRecord(store: Store, siteId: string, range?: DateRange): Promise<TrackRecord> {
  return {
    station: await store.read(referenceStationTable.getRef({ siteId })),
    snapshots: await readRows(store, snapshotTable, siteId, range),
    observations: await readRows(store, observationTable, siteId, range),
  };
}

export function isTrackRecordChange(change: StorageKey, siteId: string): boolean {
  return (
    change.siteId === siteId &&
    [referenceStationTable, snapshotTable, observationTable].some((table) => table.name === change.tableName)
  );
}
