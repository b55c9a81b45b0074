import type { SkyState } from "@/types";
import type { HistoryDay } from "./dailySeries";
import { DAY_THRESHOLDS } from "./metrics";
import { isRainyDay } from "./periodSummary";

/** Each state holds below this mean cloud cover, as in the provider's hourly codes. */
const CLOUD_STATES: [SkyState, number][] = [
  ["clear", 20],
  ["mostlyClear", 50],
  ["partlyCloudy", 80],
];

/** Uses the day's amounts, because the provider's daily code is its worst hour. Null for a dry day without cloud cover. */
export function getHistorySkyState(day: HistoryDay): SkyState | null {
  const { snowfallCm, weatherCode, precipMm, cloudCoverPercent } = day;
  if ((snowfallCm ?? 0) >= DAY_THRESHOLDS.snowCm) return "snow";
  if (isRainyDay(day)) {
    if ((weatherCode ?? 0) >= DAY_THRESHOLDS.stormCode) return "thunderstorm";
    if ((snowfallCm ?? 0) > 0 && (day.tMax ?? Infinity) <= DAY_THRESHOLDS.frostC) return "snow";
    return (precipMm ?? 0) >= DAY_THRESHOLDS.heavyRainMm ? "heavyRain" : "rain";
  }
  if (cloudCoverPercent === null) return null;
  return CLOUD_STATES.find(([, limit]) => cloudCoverPercent < limit)?.[0] ?? "overcast";
}
