import { useLocalization, useNow, useServices } from "@/contexts";
import { useLayerQuery, type LayerState } from "./useLayerQuery";

/** Infrared images are opaque. */
const SATELLITE_OPACITY = 0.6;

export function useSatelliteLayer(isEnabled: boolean): LayerState {
  const { map } = useServices();
  const { t, buildPhrase } = useLocalization();
  const now = useNow();
  const { data: image, ...loadState } = useLayerQuery(
    ["satelliteImage"],
    isEnabled ? map.loadSatelliteImage : null,
  );

  const state = { ...loadState, frameTimes: [], frameIndex: 0 };
  if (!image) return { ...state, overlay: null, validTime: null, summary: null };
  const { time, urlTemplate } = image;
  return {
    ...state,
    overlay: { kind: "wmsTiles", id: urlTemplate, urlTemplate, opacity: SATELLITE_OPACITY },
    validTime: time,
    summary: buildPhrase(({ formatAge }) =>
      time === null
        ? t("map.summary.latestSatellite")
        : t("map.summary.satellite", { age: formatAge(now - time) }),
    ),
  };
}
