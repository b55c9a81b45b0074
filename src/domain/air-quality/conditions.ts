import { greatest, mean } from "d3-array";
import type { Instant, Measurement } from "@/types";
import { POLLUTANTS, type AirQualityHour, type IndexScale, type Pollutant } from "@/types/airQuality";
import { HOUR_MS } from "@/utils";
import { computeEuropeanAqi, rateAqi, type AqiRating } from "./indices";
import { computeUsAqi, getUsAveragingHours } from "./usIndex";

const HEALTH_ADVICE = {
  good: "ideal",
  fair: "fine",
  moderate: "acceptable",
  poor: "caution",
  unhealthyForSensitive: "caution",
  veryPoor: "reduceExertion",
  unhealthy: "reduceExertion",
  extremelyPoor: "avoidExertion",
  veryUnhealthy: "avoidExertion",
  hazardous: "stayIndoors",
} as const;

export interface PollutantReading {
  pollutant: Pollutant;
  /** In µg/m³. On the US scale it is the mean over `getUsAveragingHours`. */
  concentration: Measurement;
  rating: AqiRating | null;
}

export interface AirConditions {
  overall: AqiRating;
  advice: (typeof HEALTH_ADVICE)[AqiRating["category"]];
  ratings: Record<IndexScale, AqiRating | null>;
  pollutants: PollutantReading[];
  dominantPollutant: Pollutant | null;
}

/** Returns the hour that contains `instant`. */
export function findAirHour(hours: AirQualityHour[], instant: Instant): AirQualityHour | null {
  return listTrailingHours(hours, instant, 1)[0] ?? null;
}

/** Returns null when `hours` has no value on `scale` at `now`. */
export function getAirConditions(
  hours: AirQualityHour[],
  scale: IndexScale,
  now: Instant,
): AirConditions | null {
  const hour = findAirHour(hours, now);
  if (!hour) return null;
  const ratings = { europeanIndex: rateHour(hour, "europeanIndex"), usIndex: rateHour(hour, "usIndex") };
  const overall = ratings[scale];
  if (!overall) return null;

  const readings = POLLUTANTS.map((pollutant) => readPollutant(pollutant, hours, scale, now));
  const indexedReadings = readings.filter(({ rating }) => rating?.scale === scale);
  const dominant = greatest(indexedReadings, (reading: PollutantReading) => reading.rating?.aqi);
  return {
    overall,
    advice: HEALTH_ADVICE[overall.category],
    ratings,
    // An index is its dominant pollutant's value. The provider rounds differently, which can change the band.
    pollutants: readings.map((reading) => (reading === dominant ? { ...reading, rating: overall } : reading)),
    dominantPollutant: dominant?.pollutant ?? null,
  };
}

export function rateHour(hour: AirQualityHour, scale: IndexScale): AqiRating | null {
  const aqi = hour[scale];
  return aqi === null ? null : rateAqi(scale, aqi);
}

function listTrailingHours(hours: AirQualityHour[], instant: Instant, hourCount: number): AirQualityHour[] {
  return hours.filter(({ time }) => instant - hourCount * HOUR_MS < time && time <= instant);
}

/** Carbon monoxide has no European bands, so it is rated on the US scale everywhere. */
function readPollutant(
  pollutant: Pollutant,
  hours: AirQualityHour[],
  scale: IndexScale,
  now: Instant,
): PollutantReading {
  const getMean = (hourCount: number): Measurement =>
    mean(listTrailingHours(hours, now, hourCount), (hour) => hour[pollutant]) ?? null;
  const isEuropean = scale === "europeanIndex" && pollutant !== "co";
  const concentration = getMean(isEuropean ? 1 : getUsAveragingHours(pollutant));
  if (concentration === null) return { pollutant, concentration, rating: null };
  const rating = isEuropean
    ? rateAqi("europeanIndex", computeEuropeanAqi(pollutant, concentration))
    : rateAqi("usIndex", computeUsAqi(pollutant, getMean));
  return { pollutant, concentration, rating };
}
