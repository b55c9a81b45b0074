import { group, range } from "d3-array";
import { area, curveMonotoneX, line } from "d3-shape";
import { useId, type ReactNode } from "react";
import { Defs, LinearGradient, Path, Stop } from "react-native-svg";
import { colors } from "@/theme";
import type { Measurement } from "@/types";
import { clampValue, isPresent } from "@/utils";
import type { BandSeries, BarSeries, ChartSeries, DotSeries, LineSeries } from "./chartModel";
import type { ChartLayout, LinearScale } from "./computeChartLayout";

const GRADIENT_OFFSETS = range(0, 1.01, 0.2);
const MAX_BAR_WIDTH = 22;
const MIN_BAR_HEIGHT = 1.5;

interface MarkProps<Series> {
  series: Series;
  layout: ChartLayout;
  yScale: LinearScale;
}

interface Point {
  value: number;
  index: number;
}

function listPoints(values: Measurement[]): Point[] {
  return values.flatMap((value, index) => (value === null ? [] : [{ value, index }]));
}

function LineMark({ series, layout, yScale }: MarkProps<LineSeries>): ReactNode {
  const id = useId();
  const { values, color, getColor, strokeWidth = 2.5 } = series;
  const [bottom, top] = yScale.range();
  const getX = (_: Measurement, index: number): number => layout.xScale(index);
  const getY = (value: Measurement): number => yScale(value ?? 0);
  const linePath = line(getX, getY).defined(isPresent).curve(curveMonotoneX)(values) ?? "";
  const fillPath = series.hasFill
    ? area(getX, layout.plotBottom, getY).defined(isPresent).curve(curveMonotoneX)(values)
    : null;
  const stroke = { d: linePath, fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;
  return (
    <>
      <Defs>
        <LinearGradient
          id={`fill${id}`}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={top}
          y2={layout.plotBottom}
        >
          <Stop offset={0} stopColor={color} stopOpacity={0.32} />
          <Stop offset={0.9} stopColor={color} stopOpacity={0} />
        </LinearGradient>
        {getColor && (
          <LinearGradient
            id={`stroke${id}`}
            gradientUnits="userSpaceOnUse"
            x1={0}
            x2={0}
            y1={top}
            y2={bottom}
          >
            {GRADIENT_OFFSETS.map((offset) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={getColor(yScale.invert(top + offset * (bottom - top)))}
              />
            ))}
          </LinearGradient>
        )}
      </Defs>
      {fillPath ? <Path d={fillPath} fill={`url(#fill${id})`} /> : null}
      {series.hasOutline && <Path {...stroke} stroke={colors.card} strokeWidth={strokeWidth + 4} />}
      <Path
        {...stroke}
        stroke={getColor ? `url(#stroke${id})` : color}
        strokeWidth={strokeWidth}
        strokeDasharray={series.isDashed ? [2, 6] : undefined}
      />
    </>
  );
}

function BandMark({ series, layout, yScale }: MarkProps<BandSeries>): ReactNode {
  const path = area<Measurement>()
    .x((_, index) => layout.xScale(index))
    .y0((value) => yScale(value ?? 0))
    .y1((_, index) => yScale(series.upperValues[index] ?? 0))
    .defined((value, index) => isPresent(value) && isPresent(series.upperValues[index]))
    .curve(curveMonotoneX)(series.values);
  return <Path d={path ?? ""} fill={series.color} fillOpacity={0.22} />;
}

function DotMarks({ series, layout, yScale }: MarkProps<DotSeries>): ReactNode {
  const points = listPoints(series.values);
  const starts = points.map(({ value, index }) => `M${layout.xScale(index)} ${yScale(value)}`);
  const stems = points.map(
    ({ value, index }, pointIndex) => `${starts[pointIndex]}V${yScale(series.stemValues?.[index] ?? value)}`,
  );
  return (
    <>
      <Path d={stems.join("")} stroke={series.color} strokeOpacity={0.45} />
      <Path
        d={starts.map((start) => `${start}h0.01`).join("")}
        stroke={series.color}
        strokeWidth={clampValue(layout.step, 3, 6)}
        strokeLinecap="round"
      />
    </>
  );
}

interface BarMarksProps extends MarkProps<BarSeries> {
  /** The panel's bar series, which share the space of each point side by side. */
  siblings: ChartSeries[];
}

/** A zero is grey, so that a dry day does not look like drizzle. */
function getBarColor(series: BarSeries, { value, index }: Point): string {
  if (value === 0) return colors.outline;
  if (series.getColor) return series.getColor(value, index);
  return value < 0 && series.negative ? series.negative.color : series.color;
}

/** Draws one path per colour instead of one native view per bar. */
function BarMarks({ series, siblings, layout, yScale }: BarMarksProps): ReactNode {
  const barWidth = Math.min(MAX_BAR_WIDTH, (layout.step * 0.72) / siblings.length);
  const offsetX = (siblings.indexOf(series) - siblings.length / 2) * barWidth;
  const barsByColor = group(listPoints(series.values), (point) => getBarColor(series, point));

  function buildBarPath({ value, index }: Point): string {
    const height = Math.max(MIN_BAR_HEIGHT, Math.abs(yScale(value) - yScale(0)));
    const top = value < 0 ? yScale(0) : yScale(0) - height;
    return buildRoundedRectanglePath(
      layout.xScale(index) + offsetX,
      top,
      barWidth - (siblings.length > 1 ? 1.5 : 0),
      height,
    );
  }

  return [...barsByColor].map(([color, bars]) => (
    <Path
      key={color}
      d={bars.map(buildBarPath).join("")}
      fill={series.isHollow ? "none" : color}
      stroke={series.isHollow ? color : "none"}
    />
  ));
}

function buildRoundedRectanglePath(x: number, y: number, width: number, height: number): string {
  const radius = Math.min(3, width / 2, height / 2);
  const buildCorner = (signX: number, signY: number): string =>
    `a${radius} ${radius} 0 0 1 ${signX * radius} ${signY * radius}`;
  return (
    `M${x + radius} ${y}H${x + width - radius}${buildCorner(1, 1)}V${y + height - radius}${buildCorner(-1, 1)}` +
    `H${x + radius}${buildCorner(-1, -1)}V${y + radius}${buildCorner(1, -1)}z`
  );
}

/** Draws the series of one panel. */
export function SeriesMarks({ series: seriesList, ...panel }: MarkProps<ChartSeries[]>): ReactNode {
  const barSeries = seriesList.filter((series) => series.kind === "bars");
  return seriesList.map((series, index) => {
    if (series.kind === "line") return <LineMark key={index} series={series} {...panel} />;
    if (series.kind === "band") return <BandMark key={index} series={series} {...panel} />;
    if (series.kind === "dots") return <DotMarks key={index} series={series} {...panel} />;
    return <BarMarks key={index} series={series} siblings={barSeries} {...panel} />;
  });
}
