import { scaleLinear } from "d3-scale";
import { memo, useId, type ReactNode } from "react";
import { View } from "react-native";
import { Circle, Defs, Ellipse, G, Path, RadialGradient, Stop, Svg } from "react-native-svg";
import {
  isNamedStarId,
  isSolarSystemBodyId,
  NAMED_STARS,
  projectFigure,
  type BodyId,
  type MoonPhase,
} from "@/domain/sky";
import { colors, skyColors } from "@/theme";
import { buildDotPath, buildLinePath } from "./buildPaths";
import { MoonDisc } from "./MoonDisc";

const RADIUS = 16;

/** Maps a B−V colour index to a tint, from hot blue stars to cool red ones. */
const getStarColor = scaleLinear<string>(
  [-0.2, 0.4, 0.8, 1.6],
  [colors.blue, skyColors.star, colors.amber, colors.coral],
).clamp(true);

export function getBodyColor(bodyId: BodyId): string {
  if (bodyId === "moon") return skyColors.moonLit;
  if (isSolarSystemBodyId(bodyId)) return skyColors[bodyId];
  return isNamedStarId(bodyId) ? getStarColor(NAMED_STARS[bodyId].colorIndex) : skyColors.constellation;
}

interface BodyIconProps {
  bodyId: BodyId;
  moonPhase: MoonPhase;
  size: number;
}

export function BodyIcon({ bodyId, moonPhase, size }: BodyIconProps): ReactNode {
  if (bodyId === "moon") {
    return (
      <View style={{ padding: size / 8 }}>
        <MoonDisc phase={moonPhase} size={size * 0.75} />
      </View>
    );
  }
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
      <BodyShape bodyId={bodyId} />
    </Svg>
  );
}

const BodyShape = memo(function BodyShape({ bodyId }: Pick<BodyIconProps, "bodyId">): ReactNode {
  const color = getBodyColor(bodyId);
  if (bodyId === "sun") return <GlowShape coreRadius={9} coreColor={color} glowColor={colors.amber} />;
  if (isNamedStarId(bodyId)) return <GlowShape coreRadius={3} coreColor={skyColors.star} glowColor={color} />;
  if (isSolarSystemBodyId(bodyId)) return <PlanetShape bodyId={bodyId} />;

  const lines = projectFigure(bodyId);
  return (
    <G fill="none" strokeLinecap="round">
      <Path d={buildLinePath(lines, RADIUS - 1)} stroke={color} strokeWidth={0.8} />
      <Path d={buildDotPath(lines.flat(), RADIUS - 1)} stroke={skyColors.star} strokeWidth={1.6} />
    </G>
  );
});

function PlanetShape({ bodyId }: Pick<BodyIconProps, "bodyId">): ReactNode {
  const shadeId = useId();
  const color = getBodyColor(bodyId);
  const radius = bodyId === "jupiter" ? 12 : 9;
  return (
    <>
      <Defs>
        <RadialGradient id={shadeId} cx="35%" cy="30%" r="75%">
          <Stop offset={0.4} stopColor={colors.canvas} stopOpacity={0} />
          <Stop offset={1} stopColor={colors.canvas} stopOpacity={0.45} />
        </RadialGradient>
      </Defs>
      {bodyId === "saturn" && (
        <Ellipse
          rx={15}
          ry={4.5}
          transform="rotate(-20)"
          fill="none"
          stroke={skyColors.jupiterBand}
          strokeWidth={1.8}
        />
      )}
      <Circle r={radius} fill={color} />
      {bodyId === "jupiter" && (
        <Path d="M-11 -4H11M-11.2 3H11.2" stroke={skyColors.jupiterBand} strokeWidth={2.6} />
      )}
      <Circle r={radius} fill={`url(#${shadeId})`} />
      {bodyId === "saturn" && (
        <Path
          d="M-15 0A15 4.5 0 0 0 15 0"
          transform="rotate(-20)"
          fill="none"
          stroke={skyColors.jupiterBand}
          strokeWidth={1.8}
        />
      )}
    </>
  );
}

interface GlowShapeProps {
  coreRadius: number;
  coreColor: string;
  glowColor: string;
}

function GlowShape({ coreRadius, coreColor, glowColor }: GlowShapeProps): ReactNode {
  const glowId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={coreRadius / RADIUS} stopColor={glowColor} stopOpacity={0.65} />
          <Stop offset={(coreRadius / RADIUS + 1) / 2} stopColor={glowColor} stopOpacity={0.16} />
          <Stop offset={1} stopColor={glowColor} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={RADIUS} fill={`url(#${glowId})`} />
      <Circle r={coreRadius} fill={coreColor} />
    </>
  );
}
