import { groups, mean, min, sort } from "d3-array";
import {
  computeErrorReductionPercent,
  listScoredPredictions,
  TEMPERATURE_VARIABLES,
  averageErrors,
  type CalibratedForecast,
} from "@/domain/reliability";
import { countDaysBetween, roundTo } from "@/utils";
import type { VerificationData } from "./parseVerificationCsv";

/** The first days only train the calibration, as the backfill does in the app. */
export const WARM_UP_DAY_COUNT = 30;

type Score = Record<string, number>;

/** Returns one score per lead and one for all leads. Empty when nothing after the warm-up is observed. */
export function scorePredictions(
  predictions: CalibratedForecast[],
  observations: VerificationData["observations"],
): Record<string, Score> {
  const firstDate = min(predictions, (row) => row.forecast.targetDate) ?? "";
  const scoredRows = sort(
    predictions.filter((row) => countDaysBetween(firstDate, row.forecast.targetDate) >= WARM_UP_DAY_COUNT),
    (row) => row.forecast.leadDays,
  );
  const rowGroups = groups(scoredRows, (row) => `lead ${row.forecast.leadDays}`).concat([
    ["all", scoredRows],
  ]);

  const scores: Record<string, Score> = {};
  for (const [label, rows] of rowGroups) {
    const samples = TEMPERATURE_VARIABLES.flatMap((variable) =>
      listScoredPredictions(rows, variable, observations),
    );
    if (samples.length === 0) continue;
    const errors = averageErrors(samples);
    scores[label] = {
      sampleCount: samples.length,
      providerMaeC: roundTo(errors.providerErrorC, 2),
      calibratedMaeC: roundTo(errors.calibratedErrorC, 2),
      errorReductionPercent: roundTo(computeErrorReductionPercent(errors), 1),
      intervalCoveragePercent: roundTo(
        mean(samples, (sample) => (sample.isInsideInterval ? 100 : 0)) ?? 0,
        1,
      ),
    };
  }
  return scores;
}
