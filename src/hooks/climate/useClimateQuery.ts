import type { Table } from "@/services/storage";
import { useStoredQuery } from "../useStoredQuery";

interface ClimateQuery<T> {
  /** Identifies the query within the site. */
  key: unknown[];
  siteId: string;
  /** A change to one of the site's records in these tables reloads the data. */
  tables: Pick<Table<unknown>, "name">[];
  loadData(): Promise<T>;
}

/** Returns undefined while storage is read, and null when it cannot be read. */
export function useClimateQuery<T>({ key, siteId, tables, loadData }: ClimateQuery<T>): T | null | undefined {
  const { data, isError } = useStoredQuery(
    ["climate", siteId, ...key],
    loadData,
    (change) => change.siteId === siteId && tables.some((table) => table.name === change.tableName),
  );
  return isError ? null : data;
}
