import type { Period, TrackRecord } from "@/types/reliability";
import type { StorageKey, Store } from "../storage";
import { readRows } from "./monthlyTable";
import { observationTable, referenceStationTable, snapshotTable } from "./tables";

export async function readTrackRecord(store: Store, siteId: string, period?: Period): Promise<TrackRecord> {
  return {
    station: await store.read(referenceStationTable.getRef({ siteId })),
    snapshots: await readRows(store, snapshotTable, siteId, period),
    observations: await readRows(store, observationTable, siteId, period),
  };
}

export function isTrackRecordChange(change: StorageKey, siteId: string): boolean {
  return (
    change.siteId === siteId &&
    [referenceStationTable, snapshotTable, observationTable].some((table) => table.name === change.tableName)
  );
}
