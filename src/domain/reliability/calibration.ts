import { group, quantileSorted, sort } from "d3-array";
import type { IsoDate, Measurement } from "@/types";
import type { ModelForecast, TemperatureVariable } from "@/types/reliability";
import { DAY_MS } from "@/utils";

/** The weight of the newest error in a model's exponentially weighted means. */
const SMOOTHING_WEIGHT = 0.05;

const INTERVAL_PROBABILITIES = { lower: 0.1, upper: 0.9 };
const INTERVAL_ERROR_COUNT = { min: 14, max: 30 };

export type ObservedTemperatures = Record<TemperatureVariable, Measurement>;

/** `lower` and `upper` bound the 80% interval, and are null until 14 out-of-sample errors exist. */
interface Prediction {
  value: number;
  lower: Measurement;
  upper: Measurement;
}

/** A variable is null when no model has a value for it. */
export interface CalibratedForecast extends Record<TemperatureVariable, Prediction | null> {
  forecast: ModelForecast;
}

interface ModelSkill {
  biasC: number;
  /** Of the bias-corrected forecast. */
  meanSquaredError: number;
}

/** Starting the bias at 0 shrinks it while samples are few: n samples give 1 − 0.95ⁿ of their mean error. */
const UNTRAINED_SKILL: ModelSkill = { biasC: 0, meanSquaredError: 4 };

function updateSkill({ biasC, meanSquaredError }: ModelSkill, errorC: number): ModelSkill {
  const correctedErrorC = errorC - biasC;
  return {
    biasC: biasC + SMOOTHING_WEIGHT * correctedErrorC,
    meanSquaredError: meanSquaredError + SMOOTHING_WEIGHT * (correctedErrorC ** 2 - meanSquaredError),
  };
}

/** Averages the bias-corrected models, weighted by inverse squared error. */
function blendModels(forecastsC: Measurement[], skills: ModelSkill[]): Measurement {
  let weightedSum = 0;
  let totalWeight = 0;
  forecastsC.forEach((forecastC, modelIndex) => {
    if (forecastC === null) return;
    const { biasC, meanSquaredError } = skills[modelIndex] ?? UNTRAINED_SKILL;
    weightedSum += (forecastC - biasC) / meanSquaredError;
    totalWeight += 1 / meanSquaredError;
  });
  return totalWeight === 0 ? null : weightedSum / totalWeight;
}

/** `residuals` holds observed − predicted, oldest first. Each bound is the residual at rank p(n + 1). */
function addInterval(value: number, residuals: number[]): Prediction {
  const recent = residuals.slice(-INTERVAL_ERROR_COUNT.max).sort((a, b) => a - b);
  if (recent.length < INTERVAL_ERROR_COUNT.min) return { value, lower: null, upper: null };
  const getBound = (probability: number): number => {
    const rank = probability * (recent.length + 1);
    return value + (quantileSorted(recent, (rank - 1) / (recent.length - 1)) ?? 0);
  };
  return {
    value,
    lower: getBound(INTERVAL_PROBABILITIES.lower),
    upper: getBound(INTERVAL_PROBABILITIES.upper),
  };
}

/** Predicts one variable for each of `forecasts`, which share one lead and are in date order. */
function predictSeries(
  forecasts: ModelForecast[],
  variable: TemperatureVariable,
  observations: ReadonlyMap<IsoDate, ObservedTemperatures>,
): (Prediction | null)[] {
  const predictions: (Prediction | null)[] = [];
  const skills: ModelSkill[] = [];
  const residuals: number[] = [];

  function trainOnForecast(index: number): void {
    const observedC = observations.get(forecasts[index].targetDate)?.[variable] ?? null;
    const prediction = predictions[index];
    if (observedC === null || prediction === null) return;
    residuals.push(observedC - prediction.value);
    forecasts[index][variable].forEach((forecastC, modelIndex) => {
      if (forecastC === null) return;
      skills[modelIndex] = updateSkill(skills[modelIndex] ?? UNTRAINED_SKILL, forecastC - observedC);
    });
  }

  const targetTimes = forecasts.map((forecast) => Date.parse(forecast.targetDate));
  let trainedCount = 0;
  for (const [index, forecast] of forecasts.entries()) {
    const issueTime = targetTimes[index] - forecast.leadDays * DAY_MS;
    while (targetTimes[trainedCount] < issueTime) trainOnForecast(trainedCount++);
    const value = blendModels(forecast[variable], skills);
    predictions.push(value === null ? null : addInterval(value, residuals));
  }
  return predictions;
}

/**
 * Computes the app's own high and low for each of `forecasts`, per variable and lead. A prediction uses
 * only observations dated before its issue date, so its error is out of sample.
 */
export function calibrateForecasts(
  forecasts: ModelForecast[],
  observations: ReadonlyMap<IsoDate, ObservedTemperatures>,
): CalibratedForecast[] {
  const forecastsByLead = group(
    sort(forecasts, (forecast) => forecast.targetDate),
    (forecast) => forecast.leadDays,
  );
  return [...forecastsByLead.values()].flatMap((series) => {
    const highs = predictSeries(series, "tMax", observations);
    const lows = predictSeries(series, "tMin", observations);
    return series.map((forecast, index) => ({ forecast, tMax: highs[index], tMin: lows[index] }));
  });
}
