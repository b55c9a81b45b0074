import { range } from "d3-array";
import { memo, useId, type ReactNode } from "react";
import { View } from "react-native";
import Animated, { Easing, useAnimatedStyle, withTiming } from "react-native-reanimated";
import { Circle, Defs, G, Path, RadialGradient, Stop, Svg, Text } from "react-native-svg";
import { useLocalization } from "@/contexts";
import { colors, fonts, motion, skyColors } from "@/theme";
import { RADIANS_PER_DEGREE } from "@/utils";
import { buildLinePath } from "./buildPaths";

const RADIUS = 160;
const ROTATION_TIMING = { duration: motion.transitionMs, easing: Easing.out(Easing.quad) };

function buildTickPath(stepDeg: number, length: number): string {
  const lines = range(0, 360, stepDeg).map((angleDeg) =>
    [RADIUS - 6, RADIUS - 6 - length].map((distance) => ({
      x: distance * Math.sin(angleDeg * RADIANS_PER_DEGREE),
      y: distance * Math.cos(angleDeg * RADIANS_PER_DEGREE),
    })),
  );
  return buildLinePath(lines, 1);
}

interface DialFaceProps {
  size: number;
  /** Null, while the heading is unknown, hides the arrow and dims the dial. */
  arrowAzimuthDeg: number | null;
  arrowColor: string;
}

const DialFace = memo(function DialFace({ size, arrowAzimuthDeg, arrowColor }: DialFaceProps): ReactNode {
  const { display } = useLocalization();
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.2} stopColor={skyColors.zenith} />
          <Stop offset={0.8} stopColor={skyColors.midSky} />
          <Stop offset={1} stopColor={skyColors.horizon} />
        </RadialGradient>
      </Defs>
      <Circle r={RADIUS - 1} fill={`url(#${gradientId})`} stroke={colors.outline} />
      <Path d={buildTickPath(5, 6)} stroke={skyColors.constellation} strokeOpacity={0.6} />
      <Path d={buildTickPath(45, 11)} stroke={colors.primary} strokeWidth={2} strokeLinecap="round" />
      {range(0, 360, 45).map((azimuthDeg) => {
        const isCardinal = azimuthDeg % 90 === 0;
        const color = isCardinal ? colors.primary : colors.secondary;
        return (
          <G key={azimuthDeg} transform={`rotate(${azimuthDeg})`}>
            <Text
              y={isCardinal ? -120 : -124}
              textAnchor="middle"
              fontSize={isCardinal ? 19 : 12}
              fontFamily={isCardinal ? fonts.semiBold : fonts.regular}
              fill={azimuthDeg === 0 ? colors.coral : color}
            >
              {display.formatDirection(azimuthDeg)}
            </Text>
          </G>
        );
      })}
      {arrowAzimuthDeg !== null && (
        <G transform={`rotate(${arrowAzimuthDeg})`} stroke={arrowColor}>
          <Circle r={46} fill="none" strokeWidth={2} strokeOpacity={0.6} />
          <Path d="M0 -109L22 -57L0 -67L-22 -57Z" fill={arrowColor} strokeWidth={5} strokeLinejoin="round" />
        </G>
      )}
    </Svg>
  );
});

interface CompassDialProps extends DialFaceProps {
  /** Unwrapped, so that the dial turns from 359 to 361 instead of back to 1. */
  headingDeg: number;
  /** Stays upright in the centre. */
  children: ReactNode;
}

/** The face is drawn once with its arrow; a change of heading only rotates it, on the UI thread. */
export function CompassDial({ headingDeg, children, ...faceProps }: CompassDialProps): ReactNode {
  const rotationStyle = useAnimatedStyle(
    () => ({ transform: [{ rotate: withTiming(`${-headingDeg}deg`, ROTATION_TIMING) }] }),
    [headingDeg],
  );
  return (
    <View aria-hidden className="items-center gap-1.5">
      <View className="h-3.5 w-1 rounded-full bg-primary" />
      <View
        className={`overflow-hidden rounded-full ${faceProps.arrowAzimuthDeg === null ? "opacity-40" : "opacity-100"}`}
      >
        <Animated.View style={rotationStyle}>
          <DialFace {...faceProps} />
        </Animated.View>
        <View className="absolute inset-0 items-center justify-center">{children}</View>
      </View>
    </View>
  );
}
