import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "@/contexts";
import { isTrackRecordChange, loadReliabilityReport, type ReliabilityReport } from "@/services/reliability";
import type { Period } from "@/types/reliability";

/** Follows the scores of `period`. The previous period's stay on screen while another is read. */
export function useReliabilityReport(siteId: string, period?: Period): UseQueryResult<ReliabilityReport> {
  const { store } = useServices();
  return useQuery({
    queryKey: ["reliabilityReport", siteId, period],
    queryFn: () => loadReliabilityReport(store, siteId, period),
    meta: { isAffectedBy: (change) => isTrackRecordChange(change, siteId) },
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}
