import { extent } from "d3-array";
import { scaleLinear } from "d3-scale";
import { curveBasis, line } from "d3-shape";
import type { ReactNode } from "react";
import { Circle, Path, Svg } from "react-native-svg";
import { useLocalization } from "@/contexts";
import { computePressureTrend, listHoursOverlapping, PRESSURE_TREND_MS } from "@/domain/forecast";
import { convertQuantity } from "@/domain/units";
import { colors } from "@/theme";
import type { Measurement } from "@/types";
import { HOUR_MS, isPresent } from "@/utils";
import { DRAWING_HEIGHT, QuantityTile, type WeatherTileProps } from "./Tile";

const HISTORY_MS = 12 * HOUR_MS;
const DOT_RADIUS = 4;

/** The scale spans at least this much, so that steady pressure looks flat. */
const MIN_SCALE_SPAN_HPA = 5;

export function PressureTile({ forecast, present, now }: WeatherTileProps): ReactNode {
  const { t, units, buildPhrase } = useLocalization();
  const trend = computePressureTrend(forecast, now);
  const valuesHPa = listHoursOverlapping(forecast, now - HISTORY_MS, now + 1).map((hour) => hour.pressureHPa);
  return (
    <QuantityTile
      icon="gauge"
      title={t("today.tiles.pressure.title")}
      kind="pressure"
      value={present.pressureHPa}
      // A barometer keeps its trailing zeros: 30.00 inHg.
      decimalCount={convertQuantity("pressure", 0, units).decimalCount}
      caption={
        trend &&
        buildPhrase((formatter) =>
          t(`today.tiles.pressure.${trend.direction}`, {
            change: formatter.formatPressure(trend.changeHPa),
            duration: formatter.formatDuration(PRESSURE_TREND_MS),
          }),
        )
      }
      renderDrawing={(width) => <PressureLine valuesHPa={valuesHPa} width={width} />}
    />
  );
}

interface PressureLineProps {
  valuesHPa: Measurement[];
  width: number;
}

function PressureLine({ valuesHPa, width }: PressureLineProps): ReactNode {
  const [minHPa, maxHPa] = extent(valuesHPa.filter(isPresent));
  if (minHPa === undefined) return null;
  const paddingHPa = Math.max(0, MIN_SCALE_SPAN_HPA - (maxHPa - minHPa)) / 2;
  const lastIndex = valuesHPa.length - 1;
  const lastHPa = valuesHPa[lastIndex];
  const xScale = scaleLinear([0, lastIndex], [DOT_RADIUS / 2, width - DOT_RADIUS]);
  const yScale = scaleLinear(
    [minHPa - paddingHPa, maxHPa + paddingHPa],
    [DRAWING_HEIGHT - DOT_RADIUS, DOT_RADIUS],
  );
  const buildPath = line<Measurement>(
    (_, index) => xScale(index),
    (value) => yScale(value ?? 0),
  )
    .defined(isPresent)
    .curve(curveBasis);
  return (
    <Svg width={width} height={DRAWING_HEIGHT}>
      <Path
        d={buildPath(valuesHPa) ?? ""}
        fill="none"
        stroke={colors.violet}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      {lastHPa !== null && (
        <Circle cx={xScale(lastIndex)} cy={yScale(lastHPa)} r={DOT_RADIUS} fill={colors.primary} />
      )}
    </Svg>
  );
}
