import { reliabilitySummaryTable } from "@/services/reliability";
import type { ReliabilitySummary } from "@/types/reliability";
import { useRecord } from "../useStoredQuery";

/** Returns undefined while storage is read, and null until the site's first summary is built. */
export function useReliabilitySummary(siteId: string): ReliabilitySummary | null | undefined {
  return useRecord(reliabilitySummaryTable.getRef({ siteId }));
}
