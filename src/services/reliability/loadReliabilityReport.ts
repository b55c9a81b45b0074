import {
  buildLeadReport,
  computeVerdict,
  countSamples,
  SCORED_LEADS,
  type LeadReport,
  type SampleCounts,
} from "@/domain/reliability";
import type { Period, ReferenceStation, ReliabilityVerdict } from "@/types/reliability";
import { yieldToEventLoop } from "@/utils";
import type { Store } from "../storage";
import { readTrackRecord } from "./trackRecord";

export interface ReliabilityReport {
  /** Null when temperatures are scored against ERA5. */
  station: ReferenceStation | null;
  /** Leads 1 to 7, in order. */
  leads: LeadReport[];
  verdict: ReliabilityVerdict | null;
  counts: SampleCounts;
}

/** Scores the target dates of `period`, or the site's whole record without one. */
export async function loadReliabilityReport(
  store: Store,
  siteId: string,
  period?: Period,
): Promise<ReliabilityReport> {
  const record = await readTrackRecord(store, siteId, period);
  const leads: LeadReport[] = [];
  for (const leadDays of SCORED_LEADS) {
    // Only the whole record can be long enough to block a frame.
    if (!period) await yieldToEventLoop();
    leads.push(buildLeadReport(record, leadDays));
  }
  return { station: record.station, leads, verdict: computeVerdict(leads), counts: countSamples(leads) };
}
