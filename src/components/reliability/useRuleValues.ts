import { useLocalization } from "@/contexts";
import {
  MAX_STATION_DISTANCE_KM,
  MAX_STATION_ELEVATION_DIFFERENCE_M,
  MIN_SAMPLE_COUNT,
  RAIN_DAY_MM,
  RAIN_FORECAST_PERCENT,
  RECENT_DAY_COUNT,
  SETTLED_SAMPLE_COUNT,
  TOLERANCE_C,
} from "@/domain/reliability";
import type { Formatter, TranslationValues } from "@/i18n";

/** Returns a function that formats the scoring thresholds in the user's units, for any text that quotes them. */
export function useRuleValues(): (formatter: Formatter) => TranslationValues {
  const { convertValue } = useLocalization();
  const decimalCount = Number.isInteger(convertValue("temperatureDifference", TOLERANCE_C)) ? 0 : 1;
  return (formatter) => ({
    tolerance: formatter.formatTemperatureDifference(TOLERANCE_C, { decimalCount }),
    maxDistance: formatter.formatDistance(MAX_STATION_DISTANCE_KM),
    maxElevation: formatter.formatQuantity("elevation", MAX_STATION_ELEVATION_DIFFERENCE_M),
    rainAmount: formatter.formatRain(RAIN_DAY_MM),
    rainChance: formatter.formatPercent(RAIN_FORECAST_PERCENT),
    minDayCount: MIN_SAMPLE_COUNT,
    settledDayCount: SETTLED_SAMPLE_COUNT,
    recentDayCount: RECENT_DAY_COUNT,
  });
}
