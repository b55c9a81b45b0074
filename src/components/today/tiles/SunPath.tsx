import { range } from "d3-array";
import { line } from "d3-shape";
import type { ReactNode } from "react";
import { Circle, Line, Path, Svg } from "react-native-svg";
import type { SunCycle } from "@/domain/forecast";
import { colors } from "@/theme";
import { DRAWING_HEIGHT } from "./Tile";

const SUN_RADIUS = 6;
const SEGMENT_COUNT = 24;
const TOP_Y = SUN_RADIUS;
const BOTTOM_Y = DRAWING_HEIGHT - SUN_RADIUS;

/** The height of the horizon, and of the path at its ends and at noon. */
const GEOMETRY: Record<SunCycle["kind"], { horizonY: number; endY: number; noonY: number }> = {
  regular: { horizonY: BOTTOM_Y, endY: BOTTOM_Y, noonY: TOP_Y },
  midnightSun: { horizonY: BOTTOM_Y, endY: BOTTOM_Y - 2 * SUN_RADIUS, noonY: TOP_Y },
  polarNight: { horizonY: TOP_Y, endY: BOTTOM_Y, noonY: TOP_Y + 2 * SUN_RADIUS },
};

interface SunPathProps {
  kind: SunCycle["kind"];
  /** The share of the path that the Sun has covered. It is negative before sunrise. */
  progress: number;
  width: number;
}

export function SunPath({ kind, progress, width }: SunPathProps): ReactNode {
  const { horizonY, endY, noonY } = GEOMETRY[kind];
  const isSunUp = kind !== "polarNight" && progress >= 0;
  const getPoint = (share: number): [number, number] => [
    SUN_RADIUS + share * (width - 2 * SUN_RADIUS),
    endY + (noonY - endY) * Math.sin(Math.PI * share),
  ];
  const buildPath = (endShare: number): string =>
    line()(range(SEGMENT_COUNT + 1).map((index) => getPoint((endShare * index) / SEGMENT_COUNT))) ?? "";
  const [sunX, sunY] = getPoint(Math.max(0, progress));
  return (
    <Svg width={width} height={DRAWING_HEIGHT} fill="none" strokeLinecap="round">
      <Line x1={0} x2={width} y1={horizonY} y2={horizonY} stroke={colors.outline} />
      <Path d={buildPath(1)} stroke={colors.caption} strokeWidth={1.5} strokeDasharray={[1, 5]} />
      {isSunUp && <Path d={buildPath(progress)} stroke={colors.amber} strokeWidth={2.5} />}
      <Circle
        cx={sunX}
        cy={sunY}
        r={SUN_RADIUS - 1}
        fill={isSunUp ? colors.amber : colors.card}
        stroke={colors.amber}
        strokeWidth={1.5}
      />
    </Svg>
  );
}
