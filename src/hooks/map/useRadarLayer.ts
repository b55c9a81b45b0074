import { useEffect } from "react";
import { useLocalization, useNow, useServices } from "@/contexts";
import type { Viewport } from "@/domain/map";
import { RADAR_MAX_ZOOM } from "@/services/providers/tiles";
import type { Instant } from "@/types";
import { useIsInForeground } from "../useIsInForeground";
import { useLayerQuery, type LayerState } from "./useLayerQuery";

const RADAR_OPACITY = 0.7;

/** Shows the frame at `selectedTime`, or the newest, once its tiles fit the provider's rate limit. */
export function useRadarLayer(
  isEnabled: boolean,
  viewport: Viewport | null,
  selectedTime: Instant | null,
): LayerState {
  const { map } = useServices();
  const { t, buildPhrase } = useLocalization();
  const now = useNow();
  const isOnMap = useIsInForeground() && isEnabled;
  const { data: frames = [], ...loadState } = useLayerQuery(
    ["radarFrames"],
    isEnabled ? map.loadRadarFrames : null,
  );
  const selectedFrame = frames.find(({ time }) => time === selectedTime) ?? frames.at(-1);
  const overlayId = `radar/${frames.at(-1)?.time}`;

  // The map drops its tiles when the layer leaves it, and when the overlay's id changes.
  useEffect(() => () => map.releaseRadarTiles(), [map, isOnMap, overlayId]);

  const { data: visibleFrame, isLoading: isFramePending } = useLayerQuery(
    ["radarFrame", { isOnMap, overlayId, selectedFrame, viewport }],
    isOnMap && selectedFrame && viewport
      ? async (signal) => {
          await map.reserveRadarTiles(selectedFrame, viewport, signal);
          return { ...selectedFrame, id: overlayId };
        }
      : null,
  );

  const state = {
    ...loadState,
    isLoading: !loadState.error && isFramePending,
    frameTimes: frames.map(({ time }) => time),
    frameIndex: selectedFrame ? frames.indexOf(selectedFrame) : 0,
  };
  if (!visibleFrame) return { ...state, overlay: null, validTime: null, summary: null };
  const { id, time, urlTemplate } = visibleFrame;
  return {
    ...state,
    overlay: { kind: "xyzTiles", id, urlTemplate, maxZoom: RADAR_MAX_ZOOM, opacity: RADAR_OPACITY },
    validTime: time,
    summary: buildPhrase(({ formatAge }) => t("map.summary.radar", { age: formatAge(now - time) })),
  };
}
