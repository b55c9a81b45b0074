import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import Animated, { LinearTransition } from "react-native-reanimated";
import { useLayout, useLocalization } from "@/contexts";
import { colors, motion, spacing } from "@/theme";
import type { TabParamList } from "@/types";
import { applyOpacity } from "@/utils";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const TAB_STYLES: Record<keyof TabParamList, { icon: IconName; color: string }> = {
  Today: { icon: "weather-partly-cloudy", color: colors.blue },
  Forecast: { icon: "calendar-range", color: colors.green },
  Map: { icon: "map-outline", color: colors.cyan },
  History: { icon: "history", color: colors.amber },
  UsefulThings: { icon: "view-grid-outline", color: colors.violet },
};

/** The window width that five tabs take without a label, and the width of the longest label at text size 1. */
const ICONS_WIDTH = 276;
const LABEL_WIDTH = 84;

const RESIZE_ANIMATION = LinearTransition.duration(motion.transitionMs);

/** The floating pill in which the active tab grows to show its label. */
export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useLocalization();
  const { windowWidth, textScale } = useLayout();
  const hasRoomForLabel = windowWidth >= ICONS_WIDTH + LABEL_WIDTH * textScale;

  return (
    <View
      className="absolute inset-x-0 bottom-0 items-center px-4"
      style={{ paddingBottom: insets.bottom + spacing.tabBarInset, pointerEvents: "box-none" }}
    >
      <LinearGradient
        colors={[applyOpacity(colors.canvas, 0), colors.canvas]}
        locations={[0, 0.7]}
        style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}
      />
      <View
        // VoiceOver says "tab, 1 of 5" only for the native children of a "tabbar", a role that Android lacks.
        accessibilityRole={Platform.OS === "ios" ? "tabbar" : "tablist"}
        collapsable={false}
        className="w-full max-w-[420px] flex-row items-center rounded-full border border-outline bg-tabBar px-2"
        style={{ height: spacing.tabBarHeight, pointerEvents: "auto" }}
      >
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const { icon, color } = TAB_STYLES[name];
          const isActive = index === state.index;

          function handlePress(): void {
            const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
            if (!isActive && !event.defaultPrevented) navigation.navigate(route.name, route.params);
          }

          return (
            <Animated.View key={route.key} layout={RESIZE_ANIMATION} style={{ flexGrow: isActive ? 2 : 1 }}>
              <Touchable
                accessibilityRole="tab"
                accessibilityLabel={t(`common.tabs.${name}`)}
                aria-selected={isActive}
                onPress={handlePress}
                className="min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-2"
                style={{
                  borderColor: isActive ? applyOpacity(color, 0.45) : colors.transparent,
                  backgroundColor: isActive ? applyOpacity(color, 0.14) : colors.transparent,
                }}
              >
                <Icon name={icon} size={isActive ? 20 : 24} color={isActive ? color : colors.caption} />
                {isActive && hasRoomForLabel && (
                  <AppText variant="secondary" weight="medium" color={color}>
                    {t(`common.tabs.${name}`)}
                  </AppText>
                )}
              </Touchable>
            </Animated.View>
          );
        })}
      </View>
    </View>
  );
}
