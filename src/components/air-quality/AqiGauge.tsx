import type { ReactNode } from "react";
import { View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";
import type { AqiRating } from "@/domain/air-quality";
import { colors } from "@/theme";
import { clampValue } from "@/utils";
import { BAND_COLORS } from "./bandColors";

const RADIUS = 112;
const STROKE_WIDTH = 12;
const MARKER_RADIUS = 9;
const MARGIN = 12;
const CENTRE = RADIUS + MARGIN;

/** The share of the half circle that is left out at each end of a band. */
const BAND_INSET = 0.023;

/** `fraction` runs from 0 at the left end of the half circle to 1 at the right. */
function getArcPoint(fraction: number): { x: number; y: number } {
  return {
    x: CENTRE - RADIUS * Math.cos(Math.PI * fraction),
    y: CENTRE - RADIUS * Math.sin(Math.PI * fraction),
  };
}

function buildArcPath([startFraction, endFraction]: [number, number]): string {
  const [start, end] = [getArcPoint(startFraction), getArcPoint(endFraction)];
  return `M${start.x} ${start.y}A${RADIUS} ${RADIUS} 0 0 1 ${end.x} ${end.y}`;
}

interface AqiGaugeProps {
  rating: AqiRating;
  /** Shown inside the arc. */
  children: ReactNode;
}

export function AqiGauge({ rating, children }: AqiGaugeProps): ReactNode {
  const bandColors = BAND_COLORS[rating.scale];
  const getBandExtent = (bandIndex: number): [number, number] => [
    bandIndex / bandColors.length + BAND_INSET,
    (bandIndex + 1) / bandColors.length - BAND_INSET,
  ];
  const marker = getArcPoint(clampValue(rating.fraction, ...getBandExtent(rating.bandIndex)));
  return (
    <View className="self-center">
      <Svg width={2 * CENTRE} height={CENTRE + MARGIN / 2}>
        {bandColors.map((color, bandIndex) => (
          <Path
            key={color}
            d={buildArcPath(getBandExtent(bandIndex))}
            fill="none"
            stroke={color}
            strokeOpacity={bandIndex === rating.bandIndex ? 1 : 0.4}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
          />
        ))}
        <Circle
          cx={marker.x}
          cy={marker.y}
          r={MARKER_RADIUS}
          fill={colors.primary}
          stroke={colors.card}
          strokeWidth={3}
        />
      </Svg>
      <View className="absolute inset-x-8 bottom-2 items-center">{children}</View>
    </View>
  );
}
