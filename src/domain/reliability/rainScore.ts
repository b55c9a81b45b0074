import type { IsoDate } from "@/types";
import type { ForecastSnapshot, Observation } from "@/types/reliability";
import { MIN_SAMPLE_COUNT, RAIN_DAY_MM, RAIN_FORECAST_PERCENT } from "./constants";

export interface RainScore {
  /** What counts as a forecast of rain: `RAIN_FORECAST_PERCENT` or `RAIN_DAY_MM`. */
  basis: "probability" | "amount";
  sampleCount: number;
  /** The days on which rain was forecast. */
  forecastCount: number;
  /** Those of the forecast days on which it rained. */
  hitCount: number;
  /** The days on which it rained although no rain was forecast. */
  unforecastCount: number;
}

/** Returns null when the snapshot lacks the value that `basis` needs. A backfilled one has no probability. */
function isRainForecast(
  { precipProb, precipMm }: ForecastSnapshot,
  basis: RainScore["basis"],
): boolean | null {
  if (basis === "probability") return precipProb === null ? null : precipProb >= RAIN_FORECAST_PERCENT;
  return precipMm === null ? null : precipMm >= RAIN_DAY_MM;
}

/** Scores the snapshots of one lead: by probability once 7 days were forecast as likely, and by amount until then. */
export function scoreRain(
  snapshots: ForecastSnapshot[],
  reanalysis: ReadonlyMap<IsoDate, Observation>,
): RainScore {
  function scoreByBasis(basis: RainScore["basis"]): RainScore {
    const outcomes = snapshots.flatMap((snapshot) => {
      const isForecast = isRainForecast(snapshot, basis);
      const observedMm = reanalysis.get(snapshot.targetDate)?.precipMm ?? null;
      return isForecast === null || observedMm === null
        ? []
        : { isForecast, hasRained: observedMm >= RAIN_DAY_MM };
    });
    return {
      basis,
      sampleCount: outcomes.length,
      forecastCount: outcomes.filter((day) => day.isForecast).length,
      hitCount: outcomes.filter((day) => day.isForecast && day.hasRained).length,
      unforecastCount: outcomes.filter((day) => !day.isForecast && day.hasRained).length,
    };
  }

  const probabilityScore = scoreByBasis("probability");
  return probabilityScore.forecastCount >= MIN_SAMPLE_COUNT ? probabilityScore : scoreByBasis("amount");
}

/** The cells of the contingency table of forecast and observed rain. */
export type RainOutcome = "hit" | "falseAlarm" | "miss" | "correctNegative";

export function countRainOutcomes({
  sampleCount,
  forecastCount,
  hitCount,
  unforecastCount,
}: RainScore): Record<RainOutcome, number> {
  return {
    hit: hitCount,
    falseAlarm: forecastCount - hitCount,
    miss: unforecastCount,
    correctNegative: sampleCount - forecastCount - unforecastCount,
  };
}
