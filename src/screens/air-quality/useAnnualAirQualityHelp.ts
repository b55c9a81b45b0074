import { useLocalization } from "@/contexts";
import {
  AIR_STATION_RADIUS_KM,
  BAD_AIR_AQI,
  FIRST_AIR_QUALITY_YEARS,
  MIN_STATION_COVERAGE_PERCENT,
} from "@/domain/air-quality";
import type { Phrase } from "@/i18n";

/** Returns the help of the screen that shows `AnnualAirQualityReport`. */
export function useAnnualAirQualityHelp(): Phrase {
  const { t, buildPhrase } = useLocalization();
  return buildPhrase((formatter) =>
    t("airQuality.annual.help", {
      europeYear: FIRST_AIR_QUALITY_YEARS.europe,
      globalYear: FIRST_AIR_QUALITY_YEARS.global,
      threshold: BAD_AIR_AQI,
      distance: formatter.formatDistance(AIR_STATION_RADIUS_KM),
      coverage: formatter.formatPercent(MIN_STATION_COVERAGE_PERCENT),
    }),
  );
}
