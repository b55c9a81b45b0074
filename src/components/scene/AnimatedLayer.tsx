import { createContext, useContext, type ReactNode } from "react";
import type { ViewStyle } from "react-native";
import Animated, { type CSSAnimationKeyframes } from "react-native-reanimated";

export const SceneMotionContext = createContext(false);

interface AnimatedLayerProps {
  keyframes: CSSAnimationKeyframes;
  durationMs: number;
  /** Eases back and forth instead of restarting. */
  isAlternating?: boolean;
  style?: Pick<ViewStyle, "left" | "top" | "opacity">;
  children: ReactNode;
}

/** Loops a transform or the opacity of a static drawing on the UI thread, while the scene's motion is on. */
export function AnimatedLayer({
  keyframes,
  durationMs,
  isAlternating = false,
  style,
  children,
}: AnimatedLayerProps): ReactNode {
  const isMoving = useContext(SceneMotionContext);
  return (
    <Animated.View
      style={{
        ...style,
        position: "absolute",
        animationName: keyframes,
        animationDuration: durationMs,
        animationIterationCount: "infinite",
        animationDirection: isAlternating ? "alternate" : "normal",
        animationTimingFunction: isAlternating ? "ease-in-out" : "linear",
        animationPlayState: isMoving ? "running" : "paused",
      }}
    >
      {children}
    </Animated.View>
  );
}
