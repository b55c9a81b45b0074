import { groups, least, sort } from "d3-array";
import { mean } from "simple-statistics";
import type { IsoDate } from "@/types";
import {
  FORECAST_MODELS,
  type CalibratedDay,
  type CalibratedValue,
  type Calibration,
  type TemperatureVariable,
} from "@/types/reliability";
import { isPresent, roundTo } from "@/utils";
import type { CalibratedForecast, ObservedTemperatures } from "./calibration";
import { MIN_SAMPLE_COUNT, TEMPERATURE_VARIABLES } from "./constants";
import { getRecentPeriod } from "./snapshots";

const PROVIDER_MODEL_INDEX = FORECAST_MODELS.indexOf("best_match");

/** A smaller gain would be displayed as "0% closer". */
const MIN_ERROR_REDUCTION_PERCENT = 0.5;

type Errors = Omit<Calibration, "days">;

interface ScoredPrediction extends Errors {
  isInsideInterval: boolean;
}

/** Lists the absolute errors of the provider and of the calibration, wherever both can be scored. */
export function listScoredPredictions(
  rows: CalibratedForecast[],
  variable: TemperatureVariable,
  observations: ReadonlyMap<IsoDate, ObservedTemperatures>,
): ScoredPrediction[] {
  return rows.flatMap(({ forecast, [variable]: prediction }) => {
    const observedC = observations.get(forecast.targetDate)?.[variable];
    const providerC = forecast[variable][PROVIDER_MODEL_INDEX];
    if (!prediction || !isPresent(observedC) || !isPresent(providerC)) return [];
    const { value, lower, upper } = prediction;
    return {
      providerErrorC: Math.abs(providerC - observedC),
      calibratedErrorC: Math.abs(value - observedC),
      isInsideInterval: lower !== null && upper !== null && lower <= observedC && observedC <= upper,
    };
  });
}

export function averageErrors(errors: Errors[]): Errors {
  return {
    providerErrorC: mean(errors.map((error) => error.providerErrorC)),
    calibratedErrorC: mean(errors.map((error) => error.calibratedErrorC)),
  };
}

export function computeErrorReductionPercent({ providerErrorC, calibratedErrorC }: Errors): number {
  return providerErrorC === 0 ? 0 : 100 * (1 - calibratedErrorC / providerErrorC);
}

/** Returns the days after `today` for each variable that was recently closer than the provider, or null for neither. */
export function summarizeCalibration(
  rows: CalibratedForecast[],
  observations: ReadonlyMap<IsoDate, ObservedTemperatures>,
  today: IsoDate,
): Calibration | null {
  const { startDate } = getRecentPeriod(today);
  const recentRows = rows.filter((row) => row.forecast.targetDate >= startDate);
  const closerVariables = TEMPERATURE_VARIABLES.map((variable) => ({
    variable,
    errors: listScoredPredictions(recentRows, variable, observations),
  })).filter(
    ({ errors }) =>
      errors.length >= MIN_SAMPLE_COUNT &&
      computeErrorReductionPercent(averageErrors(errors)) >= MIN_ERROR_REDUCTION_PERCENT,
  );

  function getShownValue(row: CalibratedForecast, variable: TemperatureVariable): CalibratedValue | null {
    const prediction = closerVariables.some((closer) => closer.variable === variable) ? row[variable] : null;
    if (!prediction || prediction.lower === null || prediction.upper === null) return null;
    return {
      value: roundTo(prediction.value, 2),
      lower: roundTo(prediction.lower, 2),
      upper: roundTo(prediction.upper, 2),
    };
  }

  const days = listLatestForecasts(rows, today)
    .map((row) => ({
      date: row.forecast.targetDate,
      tMax: getShownValue(row, "tMax"),
      tMin: getShownValue(row, "tMin"),
    }))
    .filter((day) => day.tMax !== null || day.tMin !== null);
  return days.length === 0
    ? null
    : { days, ...averageErrors(closerVariables.flatMap(({ errors }) => errors)) };
}

export function listCalibratedVariables(days: CalibratedDay[]): TemperatureVariable[] {
  return TEMPERATURE_VARIABLES.filter((variable) => days.some((day) => day[variable] !== null));
}

/** Returns the row with the shortest lead for each date after `today`, in date order. */
function listLatestForecasts(rows: CalibratedForecast[], today: IsoDate): CalibratedForecast[] {
  const upcomingRows = sort(
    rows.filter((row) => row.forecast.targetDate > today),
    (row) => row.forecast.targetDate,
  );
  return groups(upcomingRows, (row) => row.forecast.targetDate)
    .map(([, dateRows]) => least(dateRows, (row) => row.forecast.leadDays))
    .filter(isPresent);
}
