import { mean } from "simple-statistics";
import type { IsoDate } from "@/types";
import type {
  ErrorScore,
  LeadScore,
  ReliabilitySummary,
  ReliabilityVerdict,
  TemperatureVariable,
  TrackRecord,
} from "@/types/reliability";
import { isPresent, roundTo } from "@/utils";
import { MIN_SAMPLE_COUNT, SCORED_LEADS, TEMPERATURE_VARIABLES, TOLERANCE_C } from "./constants";
import { indexObservations } from "./observations";

/** A smaller bias is within the rounding of a station's whole degrees. */
const MIN_NOTABLE_BIAS_C = 0.3;

/** One target date of one lead and variable. */
export interface TemperatureSample {
  date: IsoDate;
  forecastC: number;
  observedC: number;
  isBackfilled: boolean;
}

export interface LeadSamples extends Record<TemperatureVariable, TemperatureSample[]> {
  leadDays: number;
}

/** Pairs the snapshots of leads 1 to 7 with the observations of the reference station, or of ERA5 without one. */
export function collectSamples({ station, snapshots, observations }: TrackRecord): LeadSamples[] {
  const observationByDate = indexObservations(observations, station?.id ?? null);
  const leads = SCORED_LEADS.map((leadDays): LeadSamples => ({ leadDays, tMax: [], tMin: [] }));
  for (const snapshot of snapshots) {
    const { targetDate: date, leadDays, isBackfilled } = snapshot;
    const observation = observationByDate.get(date);
    if (!observation || leadDays === 0) continue;
    for (const variable of TEMPERATURE_VARIABLES) {
      const forecastC = snapshot[variable];
      const observedC = observation[variable];
      if (forecastC === null || observedC === null) continue;
      leads[leadDays - 1][variable].push({ date, forecastC, observedC, isBackfilled });
    }
  }
  return leads;
}

function scoreErrors(samples: TemperatureSample[]): ErrorScore | null {
  if (samples.length < MIN_SAMPLE_COUNT) return null;
  const errors = samples.map((sample) => sample.forecastC - sample.observedC);
  return { typicalErrorC: mean(errors.map(Math.abs)), biasC: mean(errors) };
}

export function scoreLead({ leadDays, tMax, tMin }: LeadSamples): LeadScore {
  return {
    leadDays,
    sampleCount: Math.max(tMax.length, tMin.length),
    tMax: scoreErrors(tMax),
    tMin: scoreErrors(tMin),
  };
}

/** Compares at the displayed precision, at which 17.1 − 15.1 is exactly 2. */
function isWithinTolerance(errorC: number): boolean {
  return roundTo(Math.abs(errorC), 1) <= TOLERANCE_C;
}

function isGoodLead({ tMax, tMin }: LeadScore): boolean {
  return isWithinTolerance(mean([tMax, tMin].filter(isPresent).map((score) => score.typicalErrorC)));
}

/** `scores` holds the `scoreLead` result of each entry of `samples`. Returns null while no high is scored. */
export function computeVerdict(samples: LeadSamples[], scores: LeadScore[]): ReliabilityVerdict | null {
  const scoredLeads = scores.filter((score) => score.tMax !== null);
  if (scoredLeads.length === 0) return null;
  const firstPoorIndex = scoredLeads.findIndex((score) => !isGoodLead(score));
  const goodLeads = firstPoorIndex === -1 ? scoredLeads : scoredLeads.slice(0, firstPoorIndex);
  const { leadDays, tMax: highs } = samples[scoredLeads[0].leadDays - 1];
  return {
    goodLeadDays: goodLeads.at(-1)?.leadDays ?? 0,
    isLowerBound: firstPoorIndex === -1,
    leadDays,
    hitCount: highs.filter((sample) => isWithinTolerance(sample.forecastC - sample.observedC)).length,
    sampleCount: highs.length,
  };
}

export function summarizeScores(record: TrackRecord): Omit<ReliabilitySummary, "date" | "calibration"> {
  const samples = collectSamples(record);
  const leads = samples.map(scoreLead);
  const latest = samples[0].tMax.at(-1);
  return {
    station: record.station,
    leads,
    verdict: computeVerdict(samples, leads),
    latestHigh: latest
      ? { date: latest.date, forecastC: latest.forecastC, observedC: latest.observedC }
      : null,
  };
}

export function getBiasDirection(biasC: number): "tooLow" | "tooHigh" | "none" {
  if (roundTo(Math.abs(biasC), 1) < MIN_NOTABLE_BIAS_C) return "none";
  return biasC < 0 ? "tooLow" : "tooHigh";
}

export function getTrustLevel({ hitCount, sampleCount }: ReliabilityVerdict): "high" | "medium" | "low" {
  const hitShare = hitCount / sampleCount;
  if (hitShare >= 0.75) return "high";
  return hitShare >= 0.5 ? "medium" : "low";
}
