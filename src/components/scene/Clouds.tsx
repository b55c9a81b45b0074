import { useId, type ReactNode } from "react";
import { Defs, LinearGradient, Path, Stop, Svg } from "react-native-svg";
import type { SkyState } from "@/types";
import { AnimatedLayer } from "./AnimatedLayer";
import type { SceneGeometry } from "./geometry";

const CLOUD_PATH =
  "M8 52a12 12 0 0 1 10-19a19 19 0 0 1 27-15a26 26 0 0 1 48 3a17 17 0 0 1 23 13a10 10 0 0 1 6 18z";
const CLOUD_WIDTH = 130;
const CLOUD_HEIGHT = 52;

/** In the order in which they appear as the sky fills. `x` and `y` are shares of the sky's size. */
const CLOUDS = [
  { x: 0.94, y: 0.62, scale: 0.9 },
  { x: 0.03, y: 0.97, scale: 0.8 },
  { x: 0.73, y: 0.99, scale: 0.55 },
  { x: 0.4, y: 0.18, scale: 1.5 },
  { x: 0.88, y: 0.46, scale: 1.5 },
  { x: 0.14, y: 0.33, scale: 1.8 },
  { x: 0.84, y: 0.27, scale: 1.7 },
  { x: 0.45, y: 0.7, scale: 1.2 },
];

const CLOUD_COUNTS: Partial<Record<SkyState, number>> = {
  clear: 0,
  mostlyClear: 2,
  partlyCloudy: 3,
  showers: 5,
  fog: 3,
};
const DRIFT_KEYFRAMES = {
  from: { transform: [{ translateX: 0 }] },
  to: { transform: [{ translateX: -56 }] },
};

interface CloudsProps extends SceneGeometry {
  skyState: SkyState;
  color: string;
}

export function Clouds({ skyState, color, width, height, horizonHeight }: CloudsProps): ReactNode {
  const gradientId = useId();
  return CLOUDS.slice(0, CLOUD_COUNTS[skyState]).map(({ x, y, scale }, index) => (
    <AnimatedLayer
      key={index}
      keyframes={DRIFT_KEYFRAMES}
      durationMs={17_000 + index * 3_700}
      isAlternating
      style={{
        left: x * width - (CLOUD_WIDTH * scale) / 2,
        top: y * (height - horizonHeight) - CLOUD_HEIGHT * scale,
      }}
    >
      <Svg
        width={CLOUD_WIDTH * scale}
        height={CLOUD_HEIGHT * scale}
        viewBox={`0 0 ${CLOUD_WIDTH} ${CLOUD_HEIGHT}`}
      >
        <Defs>
          <LinearGradient id={gradientId + index} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={0.8} />
            <Stop offset={1} stopColor={color} stopOpacity={0.2} />
          </LinearGradient>
        </Defs>
        <Path d={CLOUD_PATH} fill={`url(#${gradientId}${index})`} />
      </Svg>
    </AnimatedLayer>
  ));
}
