import type {
  LeadScore,
  ReliabilitySummary,
  ReliabilityVerdict,
  TemperatureVariable,
  TrackRecord,
} from "@/types/reliability";
import { isPresent, roundTo } from "@/utils";
import { SCORED_LEADS, TOLERANCE_C } from "./constants";
import { indexObservations } from "./observations";
import { scoreRain, type RainScore } from "./rainScore";
import { collectSamples, scoreErrors, type TemperatureSample } from "./temperatureScores";

/** The share of highs within the tolerance from which each level applies. */
const MIN_HIT_SHARES = { high: 0.75, medium: 0.5 };

/** Everything that is known about the forecasts of one lead. */
export interface LeadReport {
  score: LeadScore;
  samples: Record<TemperatureVariable, TemperatureSample[]>;
  rain: RainScore;
}

export interface SampleCounts {
  /** The distinct target dates with a scored high. */
  dayCount: number;
  savedCount: number;
  backfilledCount: number;
}

/** Scores temperatures against the reference station, or against ERA5 without one. Rain always uses ERA5. */
export function buildLeadReport(record: TrackRecord, leadDays: number): LeadReport {
  const snapshots = record.snapshots.filter((snapshot) => snapshot.leadDays === leadDays);
  const observations = indexObservations(record.observations, record.station?.id ?? null);
  const tMax = collectSamples(snapshots, observations, "tMax");
  const tMin = collectSamples(snapshots, observations, "tMin");
  return {
    score: { leadDays, sampleCount: tMax.length, tMax: scoreErrors(tMax), tMin: scoreErrors(tMin) },
    samples: { tMax, tMin },
    rain: scoreRain(snapshots, indexObservations(record.observations, null)),
  };
}

export function countSamples(reports: LeadReport[]): SampleCounts {
  const samples = reports.flatMap((report) => report.samples.tMax);
  const backfilledCount = samples.filter((sample) => sample.isBackfilled).length;
  return {
    dayCount: new Set(samples.map((sample) => sample.date)).size,
    savedCount: samples.length - backfilledCount,
    backfilledCount,
  };
}

/** Compares at the displayed precision, at which 17.1 − 15.1 is exactly 2. */
function isWithinTolerance(errorC: number): boolean {
  return roundTo(Math.abs(errorC), 1) <= TOLERANCE_C;
}

function isGoodLead({ tMax, tMin }: LeadScore): boolean {
  return [tMax, tMin].filter(isPresent).every((score) => isWithinTolerance(score.typicalErrorC));
}

/** Returns null while no lead has enough samples. */
export function computeVerdict(reports: LeadReport[]): ReliabilityVerdict | null {
  const scoredReports = reports.filter(({ score }) => score.tMax !== null);
  if (scoredReports.length === 0) return null;
  const firstPoorIndex = scoredReports.findIndex(({ score }) => !isGoodLead(score));
  const goodReports = firstPoorIndex === -1 ? scoredReports : scoredReports.slice(0, firstPoorIndex);
  const [{ score, samples }] = scoredReports;
  return {
    goodLeadDays: goodReports.at(-1)?.score.leadDays ?? 0,
    isLowerBound: firstPoorIndex === -1,
    leadDays: score.leadDays,
    hitCount: samples.tMax.filter((sample) => isWithinTolerance(sample.forecastC - sample.observedC)).length,
    sampleCount: score.sampleCount,
  };
}

export type LeadRating = "good" | "poor" | "unscored";

/** A lead beyond the verdict's is poor even if its own errors are small, because that is chance. */
export function rateLead({ leadDays, tMax }: LeadScore, { goodLeadDays }: ReliabilityVerdict): LeadRating {
  if (tMax === null) return "unscored";
  return leadDays <= goodLeadDays ? "good" : "poor";
}

export function getTrustLevel({ hitCount, sampleCount }: ReliabilityVerdict): "high" | "medium" | "low" {
  const hitShare = hitCount / sampleCount;
  if (hitShare >= MIN_HIT_SHARES.high) return "high";
  return hitShare >= MIN_HIT_SHARES.medium ? "medium" : "low";
}

export function summarizeScores(record: TrackRecord): Omit<ReliabilitySummary, "date" | "calibration"> {
  const reports = SCORED_LEADS.map((leadDays) => buildLeadReport(record, leadDays));
  const latest = reports[0].samples.tMax.at(-1);
  return {
    station: record.station,
    leads: reports.map((report) => report.score),
    verdict: computeVerdict(reports),
    latestHigh: latest
      ? { date: latest.date, forecastC: latest.forecastC, observedC: latest.observedC }
      : null,
  };
}
