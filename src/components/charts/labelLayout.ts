import { pairs, range, sort } from "d3-array";
import type { ScaleLinear } from "d3-scale";
import { clampValue } from "@/utils";
import type { ChartModel, ChartTick } from "./chartModel";

export const LABEL_GAP = 6;

const CHARACTER_WIDTH_EM = 0.6;

export interface PositionedTick extends ChartTick {
  /** The centre of the label. */
  x: number;
}

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * CHARACTER_WIDTH_EM;
}

/** Moves the centre `x` of a label so that `text` stays between `left` and `right`. */
export function fitLabelX(
  x: number,
  text: string,
  fontSize: number,
  [left, right]: [number, number],
): number {
  const halfWidth = estimateTextWidth(text, fontSize) / 2 + 1;
  return clampValue(x, left + halfWidth, right - halfWidth);
}

function measureGap(first: PositionedTick, second: PositionedTick, fontSize: number): number {
  return Math.abs(first.x - second.x) - estimateTextWidth(first.label + second.label, fontSize) / 2;
}

/** Longer labels need a wider gap, or a row of years reads as one number. */
function areCrowded(first: PositionedTick, second: PositionedTick, fontSize: number): boolean {
  const meanWidth = estimateTextWidth(first.label + second.label, fontSize) / 2;
  return measureGap(first, second, fontSize) < Math.max(LABEL_GAP, meanWidth / 3);
}

/** Keeps the emphasised ticks and every nth tick from the first of them, with the smallest n that fits. */
function sampleTicks(ticks: PositionedTick[], fontSize: number): PositionedTick[] {
  const emphasizedIndex = ticks.findIndex((tick) => tick.isEmphasized);
  const anchorIndex = Math.max(0, emphasizedIndex);
  const samples = range(1, ticks.length + 1).map((stride) =>
    ticks.filter((tick, index) => tick.isEmphasized || (index - anchorIndex) % stride === 0),
  );
  const isCrowded = (sample: PositionedTick[]): boolean =>
    pairs(sample).some(([first, second]) => areCrowded(first, second, fontSize));
  return samples.find((sample) => !isCrowded(sample)) ?? ticks;
}

/** Returns the labels of the horizontal axis: evenly spaced, inside the chart and without overlap. */
export function layOutXTicks(
  { xTicks, marker }: ChartModel,
  xScale: ScaleLinear<number, number>,
  fontSize: number,
): PositionedTick[] {
  const [, width] = xScale.range();
  const positionTick = (tick: ChartTick): PositionedTick => ({ ...tick, x: xScale(tick.index) });
  const fitX = ({ x, label }: PositionedTick): number => fitLabelX(x, label, fontSize, [0, width]);
  const markerTicks = marker?.label ? [{ index: marker.index, label: marker.label, isEmphasized: true }] : [];
  const ticksByPriority = sort(
    [...markerTicks.map(positionTick), ...sampleTicks(xTicks.map(positionTick), fontSize)],
    (tick) => !tick.isEmphasized,
    (tick) => Math.abs(fitX(tick) - tick.x),
  );

  const keptTicks: PositionedTick[] = [];
  for (const tick of ticksByPriority) {
    const fittedTick = { ...tick, x: fitX(tick) };
    if (keptTicks.every((kept) => measureGap(kept, fittedTick, fontSize) >= LABEL_GAP))
      keptTicks.push(fittedTick);
  }
  return sort(keptTicks, (tick) => tick.x);
}
