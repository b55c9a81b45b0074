import { range } from "d3-array";
import { scaleLinear, scaleLog } from "d3-scale";
import type { MapLayer } from "@/domain/map";
import type { Localization } from "@/i18n";
import { LAYER_SCALES } from "./layerScales";

const GRADIENT_STEP_COUNT = 24;

/** A label nearer to an end of the bar than this share of its width would stick out. */
const END_MARGIN = 0.08;

interface Legend {
  /** Equally spaced from the lowest value to the highest. */
  gradientColors: [string, string, ...string[]];
  /** Round values of the user's unit. `position` runs from 0 to 1. */
  ticks: { position: number; label: string }[];
}

export function buildLegend(
  layer: MapLayer,
  maxTickCount: number,
  { convertValue, display }: Localization,
): Legend {
  const { kind, values, isLogarithmic, getColor } = LAYER_SCALES[layer];
  const metricDomain = [values[0], values[values.length - 1]];
  const metricScale = (isLogarithmic ? scaleLog() : scaleLinear()).domain(metricDomain);
  const userScale = metricScale.copy().domain(metricDomain.map((value) => convertValue(kind, value)));

  const roundValues = isLogarithmic
    ? userScale.ticks().filter((value) => /^[13]e/.test(value.toExponential(0)))
    : userScale.ticks(5);
  const positions = roundValues
    .map((value) => userScale(value))
    .filter((position) => position >= END_MARGIN && position <= 1 - END_MARGIN);
  const tickInterval = Math.ceil(positions.length / maxTickCount);

  const [firstColor, secondColor, ...otherColors] = range(GRADIENT_STEP_COUNT + 1).map((step) =>
    getColor(metricScale.invert(step / GRADIENT_STEP_COUNT)),
  );
  return {
    gradientColors: [firstColor, secondColor, ...otherColors],
    ticks: positions
      .filter((_, index) => index % tickInterval === 0)
      .map((position) => ({ position, label: display.formatMagnitude(kind, metricScale.invert(position)) })),
  };
}
