import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Circle, Svg } from "react-native-svg";
import { useLayout } from "@/contexts";
import { colors } from "@/theme";
import { clampValue } from "@/utils";
import { AppText } from "./AppText";

const RING_STROKE_WIDTH = 7;
const RING_SIZE = 76;

interface ProgressProps {
  /** From 0 to 1. */
  fraction: number;
  color: string;
}

export function ProgressBar({ fraction, color }: ProgressProps): ReactNode {
  return (
    <View className="h-1.5 overflow-hidden rounded-full bg-track">
      <View
        className="h-full rounded-full"
        style={{ width: `${clampValue(fraction, 0, 1) * 100}%`, backgroundColor: color }}
      />
    </View>
  );
}

interface ProgressRingProps extends ProgressProps {
  label: string;
}

export function ProgressRing({ fraction, color, label }: ProgressRingProps): ReactNode {
  const size = RING_SIZE * Math.max(1, useLayout().textScale * 0.9);
  const radius = (size - RING_STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: "none", strokeWidth: RING_STROKE_WIDTH };
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <View className="absolute -rotate-90">
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
            />
          )}
        </Svg>
      </View>
      <AppText variant="cardTitle">{label}</AppText>
    </View>
  );
}

interface ScaleBarProps {
  /** The marker's position from 0 to 1, or null for no marker. */
  fraction: number | null;
  gradientColors: readonly [string, string, ...string[]];
}

/** A colour scale with a marker at the current value. */
export function ScaleBar({ fraction, gradientColors }: ScaleBarProps): ReactNode {
  return (
    <View className="h-4 justify-center">
      <LinearGradient
        colors={gradientColors}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={{ height: 6, borderRadius: 3 }}
      />
      {fraction !== null && (
        <View className="absolute left-0 right-4">
          <View
            className="h-4 w-4 rounded-full border-[3px] border-card bg-primary"
            style={{ left: `${clampValue(fraction, 0, 1) * 100}%` }}
          />
        </View>
      )}
    </View>
  );
}
