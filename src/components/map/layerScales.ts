import { scaleLinear, scaleLog } from "d3-scale";
import type { MapLayer } from "@/domain/map";
import type { QuantityKind } from "@/domain/units";
import { colors, radarStops, temperatureStops } from "@/theme";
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
  [100, colors.primary, 0.6],
]);

/** The colours of each layer, which its overlay and its legend share. */
export const LAYER_SCALES: Record<MapLayer, LayerScale> = {
  temperature: buildScale(
    "temperature",
    temperatureStops.valuesC.map((value, index) => [value, temperatureStops.colors[index], 0.55]),
  ),
  radar: buildScale(
    "rain",
    radarStops.valuesMmPerHour.map((value, index) => [value, radarStops.colors[index], 1]),
  ),
  rain: buildScale("rain", [
    [0.1, colors.cyan, 0.22],
    [1, colors.cyan, 0.55],
    [3, colors.blue, 0.7],
    [8, colors.purple, 0.75],
    [20, colors.yellow, 0.8],
  ]),
  satellite: CLOUD_SCALE,
  clouds: CLOUD_SCALE,
  wind: buildScale("wind", [
    [0, colors.blue, 0.08],
    [15, colors.cyan, 0.3],
    [30, colors.green, 0.42],
    [50, colors.yellow, 0.48],
    [75, colors.red, 0.55],
    [100, colors.purple, 0.6],
  ]),
  isobars: buildScale("pressure", [
    [975, colors.purple, 0.55],
    [998, colors.blue, 0.42],
    [1013, colors.secondary, 0.08],
    [1026, colors.amber, 0.36],
    [1045, colors.red, 0.5],
  ]),
};
