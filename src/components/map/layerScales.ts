import { scaleLinear, scaleLog } from "d3-scale";
import type { MapLayer } from "@/domain/map";
import type { QuantityKind } from "@/domain/units";
import { colors, mapHues, radarStops } from "@/theme";
import { applyOpacity } from "@/utils";

interface LayerScale {
  kind: QuantityKind;
  /** Metric, and ascending. */
  values: readonly number[];
  /** Rain rates span several orders of magnitude. */
  isLogarithmic: boolean;
  getColor(value: number): string;
}

function buildScale(
  kind: QuantityKind,
  stops: [value: number, color: string, opacity: number][],
): LayerScale {
  const isLogarithmic = kind === "rain";
  const values = stops.map(([value]) => value);
  const stopColors = stops.map(([, color, opacity]) => applyOpacity(color, opacity));
  const getColor = (isLogarithmic ? scaleLog(values, stopColors) : scaleLinear(values, stopColors)).clamp(
    true,
  );
  return { kind, values, isLogarithmic, getColor };
}

const CLOUD_SCALE = buildScale("percent", [
  [0, colors.primary, 0],
  [100, colors.primary, 0.7],
]);

/** The colours of each layer, which its overlay and its legend share. */
export const LAYER_SCALES: Record<MapLayer, LayerScale> = {
  // Yellow and orange turn brown when they are dim, so they are the most opaque.
  temperature: buildScale("temperature", [
    [-25, mapHues.lilac, 0.6],
    [-12, mapHues.violet, 0.6],
    [0, mapHues.blue, 0.6],
    [7, mapHues.azure, 0.58],
    [14, mapHues.teal, 0.56],
    [18, mapHues.green, 0.6],
    [23, mapHues.yellow, 0.7],
    [28, mapHues.orange, 0.7],
    [34, mapHues.red, 0.66],
    [44, mapHues.magenta, 0.62],
  ]),
  radar: buildScale(
    "rain",
    radarStops.valuesMmPerHour.map((value, index) => [value, radarStops.colors[index], 1]),
  ),
  rain: buildScale("rain", [
    [0.1, mapHues.azure, 0.22],
    [1, mapHues.azure, 0.52],
    [3, mapHues.blue, 0.62],
    [8, mapHues.violet, 0.66],
    [20, mapHues.magenta, 0.7],
  ]),
  satellite: CLOUD_SCALE,
  clouds: CLOUD_SCALE,
  wind: buildScale("wind", [
    [0, mapHues.blue, 0.12],
    [15, mapHues.azure, 0.36],
    [30, mapHues.teal, 0.5],
    [50, mapHues.yellow, 0.7],
    [75, mapHues.red, 0.66],
    [100, mapHues.magenta, 0.62],
  ]),
  isobars: buildScale("pressure", [
    [975, mapHues.teal, 0.55],
    [998, mapHues.azure, 0.45],
    [1013, mapHues.blue, 0.3],
    [1024, mapHues.violet, 0.38],
    [1045, mapHues.magenta, 0.55],
  ]),
};
