import { useIsFocused } from "@react-navigation/native";
import { scaleLinear } from "d3-scale";
import { LinearGradient } from "expo-linear-gradient";
import { useId, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { Circle, Defs, RadialGradient, Stop, Svg } from "react-native-svg";
import type { MoonPhase } from "@/domain/sky";
import { colors, scenePalettes, skyColors } from "@/theme";
import type { SceneKind, SkyState } from "@/types";
import { applyOpacity } from "@/utils";
import { MoonDisc } from "../sky";
import { SceneMotionContext } from "./AnimatedLayer";
import { Clouds } from "./Clouds";
import { BASE_HORIZON_HEIGHT, type SceneSize } from "./geometry";
import { Landscape } from "./Landscape";
import { Stars } from "./Stars";
import { Fog, Lightning, Precipitation } from "./WeatherEffects";

const GLOW_RADIUS = 130;
const BODY_RADIUS = 25;

/** As a share of the width, which centres a body in the space beside the glass card. */
const BODY_RIGHT_INSET_SHARE = 0.14;

const BOTTOM_FADE_HEIGHT = 70;
const OPEN_SKY_STATES: SkyState[] = ["clear", "mostlyClear", "partlyCloudy"];

/** Maps an altitude in degrees to points above the ridge. After sunset only the glow shows above it. */
const getHeightAboveHorizon = scaleLinear([-6, -1, 2, 30], [-110, -50, -6, 180]).clamp(true);

export interface SceneState {
  sceneKind: SceneKind;
  skyState: SkyState;
  sunAltitudeDeg: number;
  /** Drawn at night. Omit it while the Moon is below the horizon. */
  moon?: { altitudeDeg: number; phase: MoonPhase };
}

interface WeatherSceneProps extends SceneState, SceneSize {
  /** Leaves out the Sun and the Moon, for a layout in which text would cover them. */
  areBodiesHidden?: boolean;
  /** Enlarges the landscape, for a tall scene. */
  landscapeScale?: number;
}

/** The illustrated sky and landscape. It moves only while its screen is focused and Reduce Motion is off. */
export function WeatherScene({
  sceneKind,
  skyState,
  sunAltitudeDeg,
  moon,
  areBodiesHidden = false,
  landscapeScale = 1,
  width,
  height,
}: WeatherSceneProps): ReactNode {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const palette = scenePalettes[sceneKind];
  const isSkyOpen = OPEN_SKY_STATES.includes(skyState);
  const areBodiesShown = isSkyOpen && !areBodiesHidden;
  const sunColor = sceneKind === "twilight" ? skyColors.lowSun : skyColors.sun;
  const geometry = { width, height, horizonHeight: BASE_HORIZON_HEIGHT * landscapeScale };
  const getBodyCenter = (altitudeDeg: number): BodyCenter => ({
    right: width * BODY_RIGHT_INSET_SHARE,
    bottom: geometry.horizonHeight + getHeightAboveHorizon(altitudeDeg) * landscapeScale,
  });
  return (
    <SceneMotionContext value={isFocused && !isMotionReduced}>
      <View
        aria-hidden
        className="absolute left-0 top-0 overflow-hidden"
        style={{ width, height, pointerEvents: "none" }}
      >
        <LinearGradient colors={palette.sky} locations={[0, 0.45, 0.78]} style={StyleSheet.absoluteFill} />
        {isSkyOpen && (sceneKind === "night" || sunAltitudeDeg < 0) && (
          <Stars {...geometry} isSparse={sceneKind === "twilight"} />
        )}
        {areBodiesShown && sceneKind !== "night" && (
          <GlowingBody center={getBodyCenter(sunAltitudeDeg)} color={sunColor} glowOpacity={0.75}>
            <View className="rounded-full" style={{ padding: BODY_RADIUS, backgroundColor: sunColor }} />
          </GlowingBody>
        )}
        {areBodiesShown && sceneKind === "night" && moon && (
          <GlowingBody
            center={getBodyCenter(moon.altitudeDeg)}
            color={skyColors.moonLit}
            glowOpacity={0.1 + 0.3 * moon.phase.illuminatedFraction}
          >
            <MoonDisc phase={moon.phase} size={2 * BODY_RADIUS} isDarkSideTransparent />
          </GlowingBody>
        )}
        {skyState === "thunderstorm" && <Lightning {...geometry} />}
        <Clouds {...geometry} skyState={skyState} color={palette.cloud} />
        <Landscape width={width} scale={landscapeScale} ridgeColors={palette.ridges} />
        {skyState === "fog" && <Fog {...geometry} />}
        <Precipitation width={width} height={height} skyState={skyState} />
        <LinearGradient
          colors={[applyOpacity(colors.canvas, 0), colors.canvas]}
          style={{ position: "absolute", bottom: 0, width, height: BOTTOM_FADE_HEIGHT }}
        />
      </View>
    </SceneMotionContext>
  );
}

interface BodyCenter {
  right: number;
  bottom: number;
}

interface GlowingBodyProps {
  center: BodyCenter;
  color: string;
  glowOpacity: number;
  children: ReactNode;
}

function GlowingBody({ center, color, glowOpacity, children }: GlowingBodyProps): ReactNode {
  const gradientId = useId();
  const position = { right: center.right - GLOW_RADIUS, bottom: center.bottom - GLOW_RADIUS };
  return (
    <View className="absolute" style={position}>
      <Svg width={2 * GLOW_RADIUS} height={2 * GLOW_RADIUS}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={color} stopOpacity={glowOpacity} />
            <Stop offset={0.35} stopColor={color} stopOpacity={glowOpacity * 0.27} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={GLOW_RADIUS} cy={GLOW_RADIUS} r={GLOW_RADIUS} fill={`url(#${gradientId})`} />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">{children}</View>
    </View>
  );
}
