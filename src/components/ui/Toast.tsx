import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useLayout } from "@/contexts";
import { colors, motion } from "@/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { useBottomClearance } from "./useBottomClearance";

interface ToastProps {
  message: string;
  onDismiss(): void;
}

export function Toast({ message, onDismiss }: ToastProps): ReactNode {
  const { isCompact } = useLayout();
  const bottom = useBottomClearance(true);
  return (
    <View className="absolute inset-x-4 items-center" style={{ bottom, pointerEvents: "box-none" }}>
      <Animated.View entering={FadeInDown.duration(motion.transitionMs)} style={{ maxWidth: "100%" }}>
        <Touchable
          accessibilityRole="alert"
          accessibilityLabel={message}
          onPress={onDismiss}
          className="max-w-lg flex-row items-center gap-2.5 rounded-control border-2 border-canvas bg-selected px-4 py-3"
        >
          {!isCompact && <Icon name="information-outline" size={20} color={colors.canvas} />}
          <AppText variant="secondary" color={colors.canvas} className="shrink">
            {message}
          </AppText>
        </Touchable>
      </Animated.View>
    </View>
  );
}
