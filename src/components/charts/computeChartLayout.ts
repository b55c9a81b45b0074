import { extent, max } from "d3-array";
import { scaleLinear, type ScaleLinear } from "d3-scale";
import { clampValue, isPresent } from "@/utils";
import type { ChartModel, ChartSeries } from "./chartModel";
import { estimateTextWidth, LABEL_GAP, layOutXTicks, type PositionedTick } from "./labelLayout";

export const CHART_ICON_SIZE = 32;
export const DEFAULT_CHART_HEIGHT = 190;

const BASE_FONT_SIZE = 11;
const MAX_TEXT_SCALE = 1.3;
const LOWER_PANEL_HEIGHT = 32;
const Y_TICK_COUNT = 4;

export type LinearScale = ScaleLinear<number, number>;

export interface ChartLayout {
  width: number;
  height: number;
  fontSize: number;
  pointCount: number;
  /** The horizontal space of one point. */
  step: number;
  plotLeft: number;
  plotTop: number;
  plotBottom: number;
  xScale: LinearScale;
  yScale: LinearScale;
  lowerScale: LinearScale;
  xTicks: PositionedTick[];
  yTicks: { y: number; label: string }[];
}

function listSeriesValues(series: ChartSeries): number[] {
  const secondValues = series.kind === "band" ? series.upperValues : [];
  return [...series.values, ...secondValues].filter(isPresent);
}

export function hasChartValues(chart: ChartModel): boolean {
  return chart.series.some((series) => series.values.some(isPresent));
}

function createValueScale({ series, includedValues = [], formatYTick }: ChartModel): LinearScale {
  const baseline = series.some(({ kind }) => kind === "bars") ? [0] : [];
  const [low = 0, high = 0] = extent([...series.flatMap(listSeriesValues), ...includedValues, ...baseline]);
  const scale = scaleLinear().domain(low === high ? [baseline[0] ?? low - 1, high + 1] : [low, high]);
  return formatYTick ? scale.nice(Y_TICK_COUNT * 2) : scale;
}

/** Returns the most round ticks whose labels all differ. */
function listValueTicks(scale: LinearScale, formatTick: (value: number) => string): number[] {
  const candidates = [Y_TICK_COUNT, 2, 1].map((tickCount) => scale.ticks(tickCount));
  return (
    candidates.find((ticks) => new Set(ticks.map((tick) => formatTick(tick))).size === ticks.length) ?? []
  );
}

export function computeChartLayout(chart: ChartModel, width: number, textScale: number): ChartLayout {
  const { formatYTick, lowerPanel, labels = [], height = DEFAULT_CHART_HEIGHT } = chart;
  const fontSize = BASE_FONT_SIZE * clampValue(textScale, 1, MAX_TEXT_SCALE);
  const labelHeight = fontSize + LABEL_GAP + 4;
  const pointCount = max(chart.series, (series) => series.values.length) ?? 0;

  const plotTop = chart.icons ? CHART_ICON_SIZE + 2 : 0;
  const plotBottom = height - labelHeight;
  const mainBottom =
    plotBottom -
    (lowerPanel ? LOWER_PANEL_HEIGHT + labelHeight - 4 : 0) -
    (labels.some((label) => label.isBelow) ? labelHeight : 0);
  const yScale = createValueScale(chart).range([
    mainBottom,
    plotTop + (labels.length > 0 ? labelHeight : fontSize),
  ]);
  const yTicks = formatYTick
    ? listValueTicks(yScale, formatYTick).map((value) => ({ y: yScale(value), label: formatYTick(value) }))
    : [];

  const plotLeft = max(yTicks, (tick) => estimateTextWidth(tick.label, fontSize) + LABEL_GAP + 2) ?? 0;
  const step = (width - plotLeft) / pointCount;
  const xScale = scaleLinear([-0.5, pointCount - 0.5], [plotLeft, width]);
  const lowerTopValue = lowerPanel
    ? Math.max(lowerPanel.minTopValue, ...lowerPanel.series.flatMap(listSeriesValues))
    : 1;
  const lowerScale = scaleLinear([0, lowerTopValue], [plotBottom, plotBottom - LOWER_PANEL_HEIGHT]);
  const xTicks = layOutXTicks(chart, xScale, fontSize);

  return {
    width,
    height,
    fontSize,
    pointCount,
    step,
    plotLeft,
    plotTop,
    plotBottom,
    xScale,
    yScale,
    lowerScale,
    xTicks,
    yTicks,
  };
}
