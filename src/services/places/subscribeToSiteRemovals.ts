import { ignoreStorageError, type Store } from "../storage";
import { siteTable } from "./tables";

/** Calls `removeRecords` after a site is deleted, for records that name the site but are stored outside it. */
export function subscribeToSiteRemovals(
  store: Store,
  removeRecords: (siteId: string) => Promise<void>,
): void {
  store.subscribeToChanges(({ tableName, siteId }) => {
    if (tableName === siteTable.name && siteId && store.isSiteRemoved(siteId))
      void removeRecords(siteId).catch(ignoreStorageError);
  });
}
