import {
  buildLeadReport,
  computeVerdict,
  countSamples,
  SCORED_LEADS,
  type LeadReport,
  type SampleCounts,
} from "@/domain/reliability";
import type { Period, ReferenceStation, ReliabilityVerdict } from "@/types/reliability";
import { mapInTimeSlices } from "@/utils";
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
  const leads = await mapInTimeSlices(SCORED_LEADS, (leadDays) => buildLeadReport(record, leadDays));
  return { station: record.station, leads, verdict: computeVerdict(leads), counts: countSamples(leads) };
}
