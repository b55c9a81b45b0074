import type { ReactNode } from "react";
import { Path, Svg } from "react-native-svg";
import { skyColors } from "@/theme";
import { AnimatedLayer } from "./AnimatedLayer";
import { buildScatterPath, type SceneGeometry } from "./geometry";

const STAR_SIZES = [1.2, 1.7, 2.6];
const TWINKLE_KEYFRAMES = { from: { opacity: 0.9 }, to: { opacity: 0.25 } };

interface StarsProps extends SceneGeometry {
  isSparse: boolean;
}

export function Stars({ width, height, horizonHeight, isSparse }: StarsProps): ReactNode {
  const sky = { width, height: (height - horizonHeight) * (isSparse ? 0.6 : 0.9) };
  return STAR_SIZES.map((size, index) => (
    <AnimatedLayer key={size} keyframes={TWINKLE_KEYFRAMES} durationMs={1_700 + index * 900} isAlternating>
      <Svg {...sky}>
        <Path
          d={buildScatterPath(sky, size * (isSparse ? 12_000 : 3_200), index * 300, "h0.01")}
          stroke={skyColors.star}
          strokeWidth={size}
          strokeLinecap="round"
        />
      </Svg>
    </AnimatedLayer>
  ));
}
