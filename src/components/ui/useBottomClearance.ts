import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "@/theme";

/** Returns the space that content leaves at the bottom for the home indicator and the floating tab bar. */
export function useBottomClearance(hasTabBar: boolean): number {
  const tabBarSpace = hasTabBar ? spacing.tabBarInset + spacing.tabBarHeight : 0;
  return useSafeAreaInsets().bottom + tabBarSpace + spacing.page;
}
