import { useId, type ReactNode } from "react";
import { Circle, ClipPath, Defs, G, Path, Svg } from "react-native-svg";
import type { MoonPhase } from "@/domain/sky";
import { colors, skyColors } from "@/theme";

const RADIUS = 50;

/** The main lunar maria, with north up. */
const MARIA_PATH =
  "M-4 -31C-10 -40 -26 -36 -31 -26C-42 -22 -46 -6 -39 4C-36 10 -31 9 -31 16C-31 25 -22 25 -18 20" +
  "C-13 29 -1 24 -5 14C-7 8 -14 7 -13 1C-12 -4 -3 -2 -2 -9C-2 -14 -7 -14 -4 -19C-1 -23 -1 -27 -4 -31Z" +
  "M6 -28C2 -21 7 -14 13 -13C10 -4 17 2 22 2C18 10 21 18 27 15C30 13 28 6 30 6C32 16 41 18 42 9" +
  "C43 2 36 -1 33 -5C33 -14 28 -16 23 -17C25 -30 12 -35 6 -28Z" +
  "M36 -23C31 -21 34 -10 40 -10C45 -11 42 -24 36 -23Z";

interface MoonDiscProps {
  phase: MoonPhase;
  size: number;
  /** Draws only the lit part, for use over a sky. */
  isDarkSideTransparent?: boolean;
}

/** The Moon in its phase. Decorative: the text beside it names the phase. */
export function MoonDisc({ phase, size, isDarkSideTransparent = false }: MoonDiscProps): ReactNode {
  const clipId = useId();
  const mariaRotation = `rotate(${phase.isSouthUp ? 180 : 0})`;
  const litPath = buildLitPath(phase);
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={litPath} />
        </ClipPath>
      </Defs>
      {!isDarkSideTransparent && (
        <>
          <Circle r={RADIUS} fill={skyColors.moonDark} />
          <Path d={MARIA_PATH} transform={mariaRotation} fill={colors.canvas} fillOpacity={0.22} />
        </>
      )}
      <Path d={litPath} fill={skyColors.moonLit} />
      <G clipPath={`url(#${clipId})`}>
        <Path d={MARIA_PATH} transform={mariaRotation} fill={skyColors.moonDark} fillOpacity={0.12} />
      </G>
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
