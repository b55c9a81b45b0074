import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayout, useLocalization, useNow } from "@/contexts";
import { findElevationDifferenceM, isReadingFresh } from "@/domain/stations";
import { joinSentences, type Formatter } from "@/i18n";
import { colors } from "@/theme";
import type { WeatherLocation } from "@/types";
import type { StationObservation } from "@/types/stations";
import { computeDistanceKm } from "@/utils";
import { AppText, SpokenGroup } from "../ui";

/** A shorter distance gets a decimal, so that it does not read as zero. */
const SHORT_DISTANCE_KM = 2;

interface StationSummaryProps {
  observation: StationObservation;
  site: WeatherLocation;
}

export function StationSummary({ observation, site }: StationSummaryProps): ReactNode {
  const { t, display, spoken } = useLocalization();
  const { isCompact } = useLayout();
  const now = useNow();
  const { name, time, tempC, windKmh, pressureHPa } = observation;
  const distanceKm = computeDistanceKm(site, observation);
  const elevationDifferenceM = findElevationDifferenceM(observation, site);
  const isFresh = isReadingFresh(observation, now);

  const describeDistance = (formatter: Formatter): string =>
    t("stations.distance", {
      distance: formatter.formatDistance(distanceKm, {
        decimalCount: distanceKm < SHORT_DISTANCE_KM ? 1 : 0,
      }),
    });
  const describeElevation = (formatter: Formatter): string | null =>
    elevationDifferenceM === null
      ? null
      : t(elevationDifferenceM > 0 ? "stations.higher" : "stations.lower", {
          height: formatter.formatQuantity("elevation", Math.abs(elevationDifferenceM)),
        });
  const otherValues = [
    windKmh !== null && display.formatWind(windKmh),
    pressureHPa !== null && display.formatPressure(pressureHPa),
  ].filter(Boolean);
  const label = joinSentences([
    t("stations.spoken.temperature", {
      name,
      temperature: spoken.formatTemperature(tempC),
      age: spoken.formatAge(now - time),
    }),
    describeDistance(spoken),
    describeElevation(spoken),
    windKmh !== null && t("stations.spoken.wind", { wind: spoken.formatWind(windKmh) }),
    pressureHPa !== null && t("stations.spoken.pressure", { pressure: spoken.formatPressure(pressureHPa) }),
  ]);

  return (
    <SpokenGroup label={label}>
      <View className={isCompact ? undefined : "flex-row items-center gap-3"}>
        <AppText weight="medium" phrase={name} className={isCompact ? undefined : "flex-1 pt-2"} />
        <AppText
          variant="value"
          color={isFresh ? colors.primary : colors.secondary}
          phrase={display.formatTemperature(tempC)}
        />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="secondary">
          {describeDistance(display)}
          {isCompact ? "\n" : " · "}
          <AppText variant="secondary" color={isFresh ? colors.secondary : colors.amber}>
            {display.formatAge(now - time)}
          </AppText>
        </AppText>
        {otherValues.length > 0 && <AppText variant="caption">{otherValues.join(" · ")}</AppText>}
      </View>
      {elevationDifferenceM !== null && <AppText variant="secondary">{describeElevation(display)}</AppText>}
    </SpokenGroup>
  );
}
