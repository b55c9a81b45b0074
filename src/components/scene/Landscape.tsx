import { range } from "d3-array";
import { area, curveBasis, curveLinear } from "d3-shape";
import { useId, type ReactNode } from "react";
import { View } from "react-native";
import { Defs, LinearGradient, Path, Rect, Stop, Svg } from "react-native-svg";
import { colors } from "@/theme";
import { BASE_HORIZON_HEIGHT, getPseudoRandom } from "./geometry";

const LANDSCAPE_HEIGHT = BASE_HORIZON_HEIGHT + 20;

/** The outline of a fir as relative steps from its tip. */
const FIR_STEPS = [6, 13, -3, 0, 7, 13, -4, 0, 7, 14, 0, 10, -26, 0, 0, -10, 7, -14, -4, 0, 7, -13, -3, 0];
const FIR_HEIGHT = 44;

function buildMountainPath(width: number, valleyY: number, phase: number): string {
  const getY = (x: number): number =>
    valleyY - 36 * Math.abs(Math.sin(x / 46 + phase)) + 9 * getPseudoRandom(x + phase);
  return area<number>((x) => x, LANDSCAPE_HEIGHT, getY).curve(curveLinear)(range(-15, width + 30, 15)) ?? "";
}

function buildHillPath(width: number, topY: number): string {
  const getY = (x: number): number => topY + 24 * getPseudoRandom(x + topY);
  return area<number>((x) => x, LANDSCAPE_HEIGHT, getY).curve(curveBasis)(range(-62, width + 124, 62)) ?? "";
}

function buildFirPath(x: number, baseY: number, scale: number): string {
  return `M${x} ${baseY - FIR_HEIGHT * scale}l${FIR_STEPS.map((step) => (step * scale).toFixed(1)).join(" ")}z`;
}

interface LandscapeProps {
  width: number;
  scale?: number;
  /** From far to near. */
  ridgeColors: readonly string[];
}

/** Five ridges with firs, drawn for any width and fading into the canvas. */
export function Landscape({ width, scale = 1, ridgeColors }: LandscapeProps): ReactNode {
  const fadeId = useId();
  const drawingWidth = width / scale;
  const leftFirs = range(9).map((index) =>
    buildFirPath(12 + index * 11, 111, 1.05 - index * 0.05 + 0.15 * getPseudoRandom(index)),
  );
  const rightFirs = range(9).map((index) =>
    buildFirPath(
      drawingWidth - 8 - index * 13,
      132,
      1.55 - index * 0.075 + 0.25 * getPseudoRandom(index + 20),
    ),
  );
  const ridgePaths = [
    buildMountainPath(drawingWidth, 46, 0.45),
    buildMountainPath(drawingWidth, 66, 2.4),
    buildHillPath(drawingWidth, 68),
    buildHillPath(drawingWidth, 84) + leftFirs.join(""),
    buildHillPath(drawingWidth, 108) + rightFirs.join(""),
  ];
  return (
    <View className="absolute -bottom-px">
      <Svg
        width={width}
        height={LANDSCAPE_HEIGHT * scale}
        viewBox={`0 0 ${drawingWidth} ${LANDSCAPE_HEIGHT}`}
      >
        <Defs>
          <LinearGradient id={fadeId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.48} stopColor={colors.canvas} stopOpacity={0} />
            <Stop offset={1} stopColor={colors.canvas} />
          </LinearGradient>
        </Defs>
        {ridgePaths.map((path, index) => (
          <Path key={index} d={path} fill={ridgeColors[index]} />
        ))}
        <Rect width={drawingWidth} height={LANDSCAPE_HEIGHT} fill={`url(#${fadeId})`} />
      </Svg>
    </View>
  );
}
