import { mean } from "simple-statistics";
import type { IsoDate } from "@/types";
import type { ErrorScore, ForecastSnapshot, Observation, TemperatureVariable } from "@/types/reliability";
import { roundTo } from "@/utils";
import { MIN_SAMPLE_COUNT } from "./constants";

/** A smaller bias is within the rounding of a station's whole degrees. */
const MIN_NOTABLE_BIAS_C = 0.3;

/** One target date of one lead and variable. */
export interface TemperatureSample {
  date: IsoDate;
  forecastC: number;
  observedC: number;
  isBackfilled: boolean;
}

/** Pairs each snapshot with the observation of its target date. A null on either side gives no sample. */
export function collectSamples(
  snapshots: ForecastSnapshot[],
  observations: ReadonlyMap<IsoDate, Observation>,
  variable: TemperatureVariable,
): TemperatureSample[] {
  return snapshots.flatMap(({ targetDate: date, isBackfilled, [variable]: forecastC }) => {
    const observedC = observations.get(date)?.[variable] ?? null;
    return forecastC === null || observedC === null ? [] : { date, forecastC, observedC, isBackfilled };
  });
}

export function scoreErrors(samples: TemperatureSample[]): ErrorScore | null {
  if (samples.length < MIN_SAMPLE_COUNT) return null;
  const errors = samples.map((sample) => sample.forecastC - sample.observedC);
  return { typicalErrorC: mean(errors.map(Math.abs)), biasC: mean(errors) };
}

export function getBiasDirection(biasC: number): "tooLow" | "tooHigh" | "none" {
  if (roundTo(Math.abs(biasC), 1) < MIN_NOTABLE_BIAS_C) return "none";
  return biasC < 0 ? "tooLow" : "tooHigh";
}
