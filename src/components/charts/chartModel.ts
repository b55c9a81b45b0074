import type { ReactNode } from "react";
import type { Phrase } from "@/i18n";
import type { Measurement } from "@/types";

interface SeriesBase {
  color: string;
  /** Adds the series to the legend. */
  label?: Phrase | string;
}

export interface LineSeries extends SeriesBase {
  kind: "line";
  values: Measurement[];
  strokeWidth?: number;
  isDashed?: boolean;
  /** A dark outline, which keeps a trend line readable over bars. */
  hasOutline?: boolean;
  /** Fills the area below the line with `color`, fading downwards. */
  hasFill?: boolean;
  /** Colours the line by its value. */
  getColor?(value: number): string;
}

export interface BarSeries extends SeriesBase {
  kind: "bars";
  values: Measurement[];
  /** Draws only the outline, so that two series differ by more than colour. */
  isHollow?: boolean;
  /** The colour and the legend entry of the bars below zero. */
  negative?: SeriesBase;
  getColor?(value: number, index: number): string;
}

export interface BandSeries extends SeriesBase {
  kind: "band";
  values: Measurement[];
  upperValues: Measurement[];
}

export interface DotSeries extends SeriesBase {
  kind: "dots";
  values: Measurement[];
  /** Draws a stem from each dot to this value. */
  stemValues?: Measurement[];
}

export type ChartSeries = LineSeries | BarSeries | BandSeries | DotSeries;

export interface ChartTick {
  index: number;
  label: string;
  /** Bold, and kept when labels overlap. */
  isEmphasized?: boolean;
}

export interface ChartLabel {
  index: number;
  value: number;
  text: string;
  color?: string;
  isBelow?: boolean;
  isOnLowerPanel?: boolean;
}

/**
 * A chart as data. Points are equally spaced and addressed by index; every series has one value per
 * point, and null leaves a gap. Values are in the user's units (`convertValue`), so that ticks are round.
 */
export interface ChartModel {
  /** What a screen reader says on focus: the chart's message in full sentences. */
  summary: string;
  /** Drawn in order, the last on top. */
  series: ChartSeries[];
  /** The cursor's readout, which screen readers also step through. */
  describePoint(index: number): Phrase;
  /** The values that the audio graph plays. */
  audioValues: Measurement[];
  /** Equally spaced. Where they would overlap, every nth is drawn, counted from the first emphasised one. */
  xTicks: ChartTick[];
  /** Omit it to hide the value axis and its grid lines. */
  formatYTick?(value: number): string;
  /** Values that the axis includes even if no series reaches them. */
  includedValues?: number[];
  /** Bars on their own scale below the main panel, such as rain. The scale reaches at least `minTopValue`. */
  lowerPanel?: { series: BarSeries[]; minTopValue: number };
  labels?: ChartLabel[];
  /** A dashed vertical line with a dot at `value` and a bold `label` on the axis. `index` can be fractional. */
  marker?: { index: number; value?: Measurement; label?: string };
  /** A row of 32-point pictures above the plot. */
  icons?: { index: number; node: ReactNode }[];
  height?: number;
}
