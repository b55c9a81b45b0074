import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { Path, Svg } from "react-native-svg";
import { colors, skyColors } from "@/theme";
import type { SkyState } from "@/types";
import { applyOpacity } from "@/utils";
import { AnimatedLayer } from "./AnimatedLayer";
import { buildScatterPath, type SceneGeometry, type SceneSize } from "./geometry";

const RAIN = { segment: "l-2 14", strokeWidth: 1, areaPerParticle: 4_500, fallMs: 1_100, opacity: 0.4 };
const DOWNPOUR = { ...RAIN, segment: "l-3 20", areaPerParticle: 2_400, fallMs: 750 };

const PARTICLE_STYLES: Partial<Record<SkyState, typeof RAIN>> = {
  drizzle: { ...RAIN, segment: "l-1 6", fallMs: 2_200 },
  showers: RAIN,
  rain: RAIN,
  heavyRain: DOWNPOUR,
  thunderstorm: DOWNPOUR,
  freezingRain: { ...RAIN, segment: "l-1 5", strokeWidth: 1.8, opacity: 0.6 },
  snow: { segment: "h0.01", strokeWidth: 4.5, areaPerParticle: 3_600, fallMs: 9_000, opacity: 0.9 },
};

/** The near layer, and a smaller and slower one behind it. */
const LAYER_DEPTHS = [1, 0.62];
const FOG_KEYFRAMES = { from: { opacity: 1 }, to: { opacity: 0.45 } };
const FLASH_KEYFRAMES = {
  "0%": { opacity: 1 },
  "2%": { opacity: 0.2 },
  "4%": { opacity: 0.9 },
  "12%": { opacity: 0 },
  "100%": { opacity: 0 },
};

interface PrecipitationProps extends SceneSize {
  skyState: SkyState;
}

export function Precipitation({ skyState, width, height }: PrecipitationProps): ReactNode {
  const particles = PARTICLE_STYLES[skyState];
  if (!particles) return null;
  const keyframes = {
    from: { transform: [{ translateY: -height }] },
    to: { transform: [{ translateY: 0 }] },
  };
  return LAYER_DEPTHS.map((depth, index) => {
    const path = buildScatterPath(
      { width, height },
      particles.areaPerParticle,
      1_000 + index * 500,
      particles.segment,
    );
    const stroke = {
      d: path,
      stroke: colors.primary,
      strokeOpacity: particles.opacity * depth,
      strokeWidth: particles.strokeWidth * depth,
    };
    // Two copies, one above the other, make the loop seamless.
    return (
      <AnimatedLayer key={depth} keyframes={keyframes} durationMs={particles.fallMs / depth}>
        <Svg width={width} height={2 * height}>
          <Path {...stroke} strokeLinecap="round" />
          <Path {...stroke} strokeLinecap="round" transform={`translate(0 ${height})`} />
        </Svg>
      </AnimatedLayer>
    );
  });
}

export function Fog({ width, height, horizonHeight }: SceneGeometry): ReactNode {
  const clear = applyOpacity(colors.secondary, 0);
  return [150, 70, 0].map((offset, index) => (
    <AnimatedLayer
      key={offset}
      keyframes={FOG_KEYFRAMES}
      durationMs={4_000 + index * 1_700}
      isAlternating
      style={{ top: height - horizonHeight - offset }}
    >
      <LinearGradient
        colors={[clear, applyOpacity(colors.secondary, 0.42), clear]}
        style={{ width, height: 140 }}
      />
    </AnimatedLayer>
  ));
}

export function Lightning({ width, height, horizonHeight }: SceneGeometry): ReactNode {
  const bolt = {
    d: "M52 4L30 62l20-4-26 66 16-6-18 72",
    fill: "none",
    strokeLinejoin: "round",
    strokeLinecap: "round",
  } as const;
  return (
    <AnimatedLayer
      keyframes={FLASH_KEYFRAMES}
      durationMs={6_500}
      style={{ left: width - 96, top: height - horizonHeight - 176 }}
    >
      <Svg width={80} height={200}>
        <Path {...bolt} stroke={colors.violet} strokeOpacity={0.25} strokeWidth={9} />
        <Path {...bolt} stroke={skyColors.sun} strokeWidth={2} />
      </Svg>
    </AnimatedLayer>
  );
}
