import type { ReactNode } from "react";
import { SpokenGroup } from "@/components/ui";
import { useLocalization, useNow } from "@/contexts";
import { getPresentWeather } from "@/domain/forecast";
import { isTileLayer, type MapLayer } from "@/domain/map";
import { useForecast } from "@/hooks";
import { describeSkyState, joinSentences, type Phrase } from "@/i18n";
import type { Place } from "@/types";

interface SpokenMapProps {
  place: Place;
  layer: MapLayer;
  summary: Phrase | null;
  children: ReactNode;
}

/** Describes the map to a screen reader. The app cannot read tiles, so with them it adds the place's sky. */
export function SpokenMap({ place, layer, summary, children }: SpokenMapProps): ReactNode {
  const { t } = useLocalization();
  const now = useNow();
  const forecast = useForecast(place.siteId);
  const weather = isTileLayer(layer) && forecast && getPresentWeather(forecast, now);
  const label = joinSentences([
    t("map.label", { layer: t(`map.layers.${layer}`) }),
    summary?.spoken,
    weather &&
      t("map.placeSky", { name: place.name, sky: describeSkyState(weather.skyState, weather.isDay, t) }),
  ]);
  return (
    <SpokenGroup label={label} accessibilityRole="image" className="absolute inset-0">
      {children}
    </SpokenGroup>
  );
}
