import { cloneElement, type ReactElement, type ReactNode } from "react";
import { View, type RefreshControlProps } from "react-native";
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, spacing } from "@/theme";
import { useBottomClearance } from "../ui";

const STATUS_BAR_FADE_DISTANCE = spacing.page;

interface TodayPaneProps {
  /** Shows above the content while iOS lets the user pull it down. */
  overscrollColor?: string;
  refreshControl?: ReactElement<RefreshControlProps>;
  children: ReactNode;
}

/** A scroll view that starts under the status bar, and gives the bar a backdrop once content moves below it. */
export function TodayPane({ overscrollColor, refreshControl, children }: TodayPaneProps): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomClearance(true);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.max(0, scrollOffset.get() / STATUS_BAR_FADE_DISTANCE)),
  }));
  return (
    <View className="flex-1">
      <View className="absolute h-1/2 w-full" style={{ backgroundColor: overscrollColor }} />
      <Animated.ScrollView
        onScroll={handleScroll}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ flexGrow: 1 }}
        refreshControl={refreshControl && cloneElement(refreshControl, { progressViewOffset: insets.top })}
      >
        <View className="grow bg-canvas" style={{ paddingBottom }}>
          {children}
        </View>
      </Animated.ScrollView>
      <Animated.View
        style={[
          {
            position: "absolute",
            width: "100%",
            height: insets.top,
            backgroundColor: colors.canvas,
            pointerEvents: "none",
          },
          backdropStyle,
        ]}
      />
    </View>
  );
}
