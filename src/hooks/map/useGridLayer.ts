import { useMemo } from "react";
import { buildLayerShapes, describeLayerSummary } from "@/components/map";
import { useLocalization, useNow, useServices } from "@/contexts";
import { listGridTimes, selectGridWindow, summarizeLayer, type GridLayer, type Viewport } from "@/domain/map";
import type { Instant } from "@/types";
import { useLayerQuery, type LayerState } from "./useLayerQuery";

/** Draws `layer` from the forecast grid. Loads nothing while `layer` is null. */
export function useGridLayer(
  layer: GridLayer | null,
  viewport: Viewport | null,
  selectedTime: Instant | null,
): LayerState {
  const { map, adapters } = useServices();
  const localization = useLocalization();
  const frameTimes = listGridTimes(useNow());
  const time = frameTimes.find((frameTime) => frameTime === selectedTime) ?? frameTimes[0];
  const gridWindow = viewport && selectGridWindow(viewport);
  const { data: grid, ...loadState } = useLayerQuery(
    ["mapGrid", gridWindow, frameTimes[0]],
    layer && gridWindow && ((signal) => map.loadGrid(gridWindow, signal)),
  );

  const content = useMemo((): Pick<LayerState, "overlay" | "summary"> => {
    if (!layer || !grid) return { overlay: null, summary: null };
    const shapes = buildLayerShapes(layer, grid, time, localization);
    return {
      overlay: shapes && { kind: "shapes", id: adapters.createId(), ...shapes },
      summary: describeLayerSummary(layer, shapes && summarizeLayer(layer, grid, time), localization),
    };
  }, [layer, grid, time, localization, adapters]);

  return {
    ...loadState,
    ...content,
    validTime: time,
    frameTimes,
    frameIndex: frameTimes.indexOf(time),
  };
}
