import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useReducedMotion, type CSSAnimationProperties } from "react-native-reanimated";
import { useLocalization } from "@/contexts";
import { spacing } from "@/theme";
import { SpokenGroup } from "./SpokenGroup";

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: "900ms",
  animationDirection: "alternate",
  animationIterationCount: "infinite",
};

interface SkeletonCardProps {
  /** The height of the card that replaces it, so that nothing jumps. */
  height: number;
}

export function SkeletonCard({ height }: SkeletonCardProps): ReactNode {
  const { t } = useLocalization();
  const isMotionReduced = useReducedMotion();
  return (
    <SpokenGroup
      label={t("common.loading")}
      aria-busy
      className="rounded-card border border-line bg-card p-4"
      style={{ height }}
    >
      <Animated.View style={[{ flex: 1, gap: spacing.gap }, !isMotionReduced && PULSE_ANIMATION]}>
        <View className="h-4 w-2/5 rounded-full bg-track" />
        <View className="flex-1 rounded-xl bg-raised" />
      </Animated.View>
    </SpokenGroup>
  );
}
