import { useLocalization, useNow, useServices } from "@/contexts";
import type { Viewport } from "@/domain/map";
import { RADAR_MAX_ZOOM } from "@/services/providers/tiles";
import type { Instant } from "@/types";
import { useLayerQuery, type LayerState } from "./useLayerQuery";

const RADAR_OPACITY = 0.7;

/** Infrared images are opaque. */
const SATELLITE_OPACITY = 0.6;

/** Shows the frame at `selectedTime`, or the newest, once its tiles fit the provider's rate limit. */
export function useRadarLayer(
  isEnabled: boolean,
  viewport: Viewport | null,
  selectedTime: Instant | null,
): LayerState {
  const { map } = useServices();
  const { t, buildPhrase } = useLocalization();
  const now = useNow();
  const { data: frames = [], ...loadState } = useLayerQuery(
    ["radarFrames"],
    isEnabled ? map.loadRadarFrames : null,
  );
  const selectedFrame = frames.find(({ time }) => time === selectedTime) ?? frames.at(-1);
  const { data: visibleFrame, isLoading: isFramePending } = useLayerQuery(
    ["radarFrame", selectedFrame, viewport],
    isEnabled && selectedFrame && viewport
      ? (signal) => map.reserveRadarTiles(selectedFrame, viewport, signal).then(() => selectedFrame)
      : null,
  );

  const state = {
    ...loadState,
    isLoading: !loadState.error && isFramePending,
    frameTimes: frames.map(({ time }) => time),
    frameIndex: selectedFrame ? frames.indexOf(selectedFrame) : 0,
  };
  if (!visibleFrame) return { ...state, overlay: null, validTime: null, summary: null };
  const { time, urlTemplate } = visibleFrame;
  const id = `radar/${state.frameTimes.at(-1)}`;
  return {
    ...state,
    overlay: { kind: "xyzTiles", id, urlTemplate, maxZoom: RADAR_MAX_ZOOM, opacity: RADAR_OPACITY },
    validTime: time,
    summary: buildPhrase(({ formatAge }) => t("map.summary.radar", { age: formatAge(now - time) })),
  };
}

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
