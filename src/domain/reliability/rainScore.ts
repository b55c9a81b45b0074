import type { ForecastSnapshot, TrackRecord } from "@/types/reliability";
import { MIN_SAMPLE_COUNT, RAIN_DAY_MM, RAIN_FORECAST_PERCENT } from "./constants";
import { indexObservations } from "./observations";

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

/** Returns null when `snapshot` lacks the value that `basis` needs, as a backfilled probability does. */
function isRainForecast(
  { precipProb, precipMm }: ForecastSnapshot,
  basis: RainScore["basis"],
): boolean | null {
  if (basis === "probability") return precipProb === null ? null : precipProb >= RAIN_FORECAST_PERCENT;
  return precipMm === null ? null : precipMm >= RAIN_DAY_MM;
}

/** Scores one lead against ERA5: by probability once 7 days were forecast as likely, and by amount until then. */
export function scoreRain({ snapshots, observations }: TrackRecord, leadDays: number): RainScore {
  const reanalysisByDate = indexObservations(observations, null);
  const leadSnapshots = snapshots.filter((snapshot) => snapshot.leadDays === leadDays);

  function countOutcomes(basis: RainScore["basis"]): RainScore {
    const outcomes = leadSnapshots.flatMap((snapshot) => {
      const isForecast = isRainForecast(snapshot, basis);
      const observedMm = reanalysisByDate.get(snapshot.targetDate)?.precipMm ?? null;
      return isForecast === null || observedMm === null
        ? []
        : [{ isForecast, hasRained: observedMm >= RAIN_DAY_MM }];
    });
    return {
      basis,
      sampleCount: outcomes.length,
      forecastCount: outcomes.filter((day) => day.isForecast).length,
      hitCount: outcomes.filter((day) => day.isForecast && day.hasRained).length,
      unforecastCount: outcomes.filter((day) => !day.isForecast && day.hasRained).length,
    };
  }

  const probabilityScore = countOutcomes("probability");
  return probabilityScore.forecastCount >= MIN_SAMPLE_COUNT ? probabilityScore : countOutcomes("amount");
}
