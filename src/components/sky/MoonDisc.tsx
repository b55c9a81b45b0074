import type { ReactNode } from "react";
import { Circle, Path, Svg } from "react-native-svg";
import type { MoonPhase } from "@/domain/sky";
import { skyColors } from "@/theme";

const RADIUS = 50;

interface MoonDiscProps {
  phase: MoonPhase;
  size: number;
  /** Draws only the lit part, for use over a sky. */
  isDarkSideTransparent?: boolean;
}

/** The Moon in its phase. Decorative: the text beside it names the phase. */
export function MoonDisc({ phase, size, isDarkSideTransparent = false }: MoonDiscProps): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
      {!isDarkSideTransparent && <Circle r={RADIUS} fill={skyColors.moonDark} />}
      <Path d={buildLitPath(phase)} fill={skyColors.moonLit} />
    </Svg>
  );
}

/** Runs down the lit limb, a half circle, and back up the terminator, a half ellipse. */
function buildLitPath({ illuminatedFraction, litSide }: MoonPhase): string {
  const terminatorRadius = RADIUS * Math.abs(2 * illuminatedFraction - 1);
  const limbSweep = litSide === "right" ? 1 : 0;
  const terminatorSweep = illuminatedFraction > 0.5 ? limbSweep : 1 - limbSweep;
  return (
    `M0 ${-RADIUS}A${RADIUS} ${RADIUS} 0 0 ${limbSweep} 0 ${RADIUS}` +
    `A${terminatorRadius.toFixed(2)} ${RADIUS} 0 0 ${terminatorSweep} 0 ${-RADIUS}Z`
  );
}
