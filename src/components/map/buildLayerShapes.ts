import { computeLayerGeometry, type Grid, type GridLayer } from "@/domain/map";
import type { Localization } from "@/i18n";
import { colors } from "@/theme";
import type { Instant } from "@/types";
import type { MapShapes } from "@/types/adapters/map";
import { applyOpacity } from "@/utils";
import { LAYER_SCALES } from "./layerScales";

const LINE_STYLE = { color: applyOpacity(colors.primary, 0.85), width: 1.5 };

/** Colours and labels a layer's geometry. Returns null when the grid lacks its values at `time`. */
export function buildLayerShapes(
  layer: GridLayer,
  grid: Grid,
  time: Instant,
  { units, display }: Localization,
): MapShapes | null {
  const geometry = computeLayerGeometry(layer, grid, time, units);
  if (!geometry) return null;
  const { kind, getColor } = LAYER_SCALES[layer];
  const formatLabel = kind === "temperature" ? display.formatQuantity : display.formatMagnitude;
  return {
    polygons: geometry.bands.map(({ value, rings }) => ({ rings, color: getColor(value) })),
    lines: geometry.lines.map((points) => ({ points, ...LINE_STYLE })),
    labels: geometry.labels.map(({ coordinates, value }) => ({
      coordinates,
      text: formatLabel(kind, value),
    })),
  };
}
