import { useMemo } from "react";
import { buildLayerShapes, describeLayerSummary } from "@/components/map";
import { useLocalization, useNow, useServices } from "@/contexts";
import {
  cropCoveredRows,
  listGridTimes,
  selectGridWindow,
  summarizeLayer,
  type GridLayer,
  type Viewport,
} from "@/domain/map";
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
  const time = Math.max(selectedTime ?? 0, frameTimes[0]);
  const gridWindow = viewport && selectGridWindow(viewport);
  const { data: grid, ...loadState } = useLayerQuery(
    ["mapGrid", gridWindow, frameTimes[0]],
    layer && gridWindow && ((signal) => map.loadGrid(gridWindow, signal)),
  );

  const overlay = useMemo((): LayerState["overlay"] => {
    const shapes = layer && grid && buildLayerShapes(layer, grid, time, localization);
    return shapes ? { kind: "shapes", id: adapters.createId(), ...shapes } : null;
  }, [layer, grid, time, localization, adapters]);

  function describeVisibleArea(): LayerState["summary"] {
    if (!layer || !grid || !viewport) return null;
    const summary = overlay && summarizeLayer(layer, cropCoveredRows(grid, viewport), time);
    return describeLayerSummary(layer, summary, localization);
  }

  return {
    ...loadState,
    overlay,
    summary: describeVisibleArea(),
    validTime: time,
    frameTimes,
    frameIndex: frameTimes.indexOf(time),
  };
}
