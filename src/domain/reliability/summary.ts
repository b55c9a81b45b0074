import { groups, least, sort } from "d3-array";
import { mean } from "simple-statistics";
import type { IsoDate } from "@/types";
import {
  FORECAST_MODELS,
  type CalibratedValue,
  type Calibration,
  type ModelForecast,
  type ReliabilitySummary,
  type TemperatureVariable,
  type TrackRecord,
} from "@/types/reliability";
import { addDays, isPresent, roundTo } from "@/utils";
import { calibrateForecasts, type CalibratedForecast, type ObservedTemperatures } from "./calibration";
import { MIN_SAMPLE_COUNT, RECENT_DAY_COUNT } from "./constants";
import { indexObservations } from "./observations";
import { collectSamples, computeVerdict, scoreLead, TEMPERATURE_VARIABLES } from "./temperatureScores";

const PROVIDER_MODEL_INDEX = FORECAST_MODELS.indexOf("best_match");

type ErrorPair = Omit<Calibration, "days">;

/** Lists the absolute errors of the provider and of the calibration, wherever both can be scored. */
function listErrorPairs(
  rows: CalibratedForecast[],
  variable: TemperatureVariable,
  observations: ReadonlyMap<IsoDate, ObservedTemperatures>,
): ErrorPair[] {
  return rows.flatMap((row) => {
    const observedC = observations.get(row.forecast.targetDate)?.[variable];
    const providerC = row.forecast[variable][PROVIDER_MODEL_INDEX];
    const calibratedC = row[variable]?.value;
    if (!isPresent(observedC) || !isPresent(providerC) || !isPresent(calibratedC)) return [];
    return [
      {
        providerErrorC: Math.abs(providerC - observedC),
        calibratedErrorC: Math.abs(calibratedC - observedC),
      },
    ];
  });
}

function averageErrorPairs(pairs: ErrorPair[]): ErrorPair {
  return {
    providerErrorC: mean(pairs.map((pair) => pair.providerErrorC)),
    calibratedErrorC: mean(pairs.map((pair) => pair.calibratedErrorC)),
  };
}

export function computeErrorReductionPercent({ providerErrorC, calibratedErrorC }: ErrorPair): number {
  return providerErrorC === 0 ? 0 : 100 * (1 - calibratedErrorC / providerErrorC);
}

/** Returns the coming days for each variable that was recently closer than the provider, or null for neither. */
export function summarizeCalibration(
  rows: CalibratedForecast[],
  observations: ReadonlyMap<IsoDate, ObservedTemperatures>,
  today: IsoDate,
): Calibration | null {
  const startDate = addDays(today, -RECENT_DAY_COUNT);
  const recentRows = rows.filter((row) => row.forecast.targetDate >= startDate);
  const closerVariables = TEMPERATURE_VARIABLES.filter((variable) => {
    const pairs = listErrorPairs(recentRows, variable, observations);
    return pairs.length >= MIN_SAMPLE_COUNT && computeErrorReductionPercent(averageErrorPairs(pairs)) >= 1;
  });

  function getShownValue(row: CalibratedForecast, variable: TemperatureVariable): CalibratedValue | null {
    const { value, lower, upper } = row[variable] ?? {};
    if (!closerVariables.includes(variable) || !isPresent(value) || !isPresent(lower) || !isPresent(upper))
      return null;
    return { value: roundTo(value, 2), lower: roundTo(lower, 2), upper: roundTo(upper, 2) };
  }

  const days = groups(
    rows.filter((row) => row.forecast.targetDate > today),
    (row) => row.forecast.targetDate,
  )
    .map(([, dateRows]) => least(dateRows, (row) => row.forecast.leadDays))
    .filter(isPresent)
    .map((row) => ({
      date: row.forecast.targetDate,
      tMax: getShownValue(row, "tMax"),
      tMin: getShownValue(row, "tMin"),
    }))
    .filter((day) => day.tMax !== null || day.tMin !== null);
  if (days.length === 0) return null;
  return {
    days: sort(days, (day) => day.date),
    ...averageErrorPairs(
      closerVariables.flatMap((variable) => listErrorPairs(recentRows, variable, observations)),
    ),
  };
}

export function buildSummary(
  record: TrackRecord,
  modelForecasts: ModelForecast[],
  today: IsoDate,
): ReliabilitySummary {
  const { station } = record;
  const samples = collectSamples(record);
  const leads = samples.map(scoreLead);
  const latest = samples[0].tMax.at(-1);
  const observations = indexObservations(record.observations, station?.id ?? null);
  return {
    date: today,
    station,
    leads,
    verdict: computeVerdict(samples, leads),
    latestHigh: latest
      ? { date: latest.date, forecastC: latest.forecastC, observedC: latest.observedC }
      : null,
    calibration:
      station && summarizeCalibration(calibrateForecasts(modelForecasts, observations), observations, today),
  };
}
