import { useEffect, useState } from "react";
import { useServices } from "@/contexts";
import { isTileLayer, type MapLayer, type Viewport } from "@/domain/map";
import type { Instant } from "@/types";
import { useGridLayer } from "./useGridLayer";
import type { LayerState } from "./useLayerQuery";
import { useRadarLayer } from "./useRadarLayer";
import { useSatelliteLayer } from "./useSatelliteLayer";

const FRAME_DURATION_MS = 800;

export interface MapLayerState extends LayerState {
  isPlaying: boolean;
  togglePlayback(): void;
  /** Stops playback. Null selects the present. */
  selectTime(time: Instant | null): void;
}

/** Loads and animates `layer`. Playback waits while the camera moves or a frame loads. */
export function useMapLayer(
  layer: MapLayer,
  viewport: Viewport | null,
  isCameraMoving: boolean,
): MapLayerState {
  const { keepsShownFrames } = useServices().adapters.map;
  const [selectedTime, setSelectedTime] = useState<Instant | null>(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const states = {
    grid: useGridLayer(isTileLayer(layer) ? null : layer, viewport, selectedTime),
    radar: useRadarLayer(layer === "radar", viewport, selectedTime),
    satellite: useSatelliteLayer(layer === "satellite"),
  };
  const state = states[isTileLayer(layer) ? layer : "grid"];

  const nextTime = state.frameTimes.at(state.frameIndex + 1) ?? state.frameTimes.at(0) ?? null;
  // A radar loop on a map that downloads each frame again would stall at the provider's rate limit.
  const isLooping = layer !== "radar" || keepsShownFrames;
  const isLastStep = !isLooping && nextTime === state.frameTimes.at(-1);
  const isAdvancing = isPlaying && !isCameraMoving && !state.isLoading && !state.error;
  useEffect(() => {
    if (!isAdvancing) return undefined;
    const timer = setTimeout(() => {
      setSelectedTime(nextTime);
      if (isLastStep) setIsPlaying(false);
    }, FRAME_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isAdvancing, isLastStep, nextTime]);

  return {
    ...state,
    isPlaying,
    togglePlayback: () => setIsPlaying(!isPlaying),
    selectTime(time) {
      setIsPlaying(false);
      setSelectedTime(time);
    },
  };
}
