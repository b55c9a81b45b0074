import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { Table } from "@/services/storage";

interface ClimateQuery<T> {
  /** Identifies the query within the site. */
  key: unknown[];
  siteId: string;
  /** A change to one of the site's records in these tables reloads the data. */
  tables: Pick<Table<unknown>, "name">[];
  /** Returns the data of the previous `key` while the next is read, so that stepping through it does not flicker. */
  keepsPreviousData?: boolean;
  loadData(): Promise<T>;
}

/** Returns undefined while storage is read, and null when it cannot be read. */
export function useClimateQuery<T>({
  key,
  siteId,
  tables,
  keepsPreviousData,
  loadData,
}: ClimateQuery<T>): T | null | undefined {
  const { data, isError } = useQuery<T>({
    queryKey: ["climate", siteId, ...key],
    queryFn: loadData,
    meta: {
      isAffectedBy: (change) =>
        change.siteId === siteId && tables.some((table) => table.name === change.tableName),
    },
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    structuralSharing: false,
  });
  return isError ? null : data;
}
