import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useSettings } from "@/contexts";
import { useAutoRefresh, useIsPhoneScreen } from "@/hooks/app";
import { AirQualityScreen } from "@/screens/air-quality";
import { AlertSettingsScreen, ApiKeysScreen, WarningDetailScreen } from "@/screens/alerts";
import { CompareScreen } from "@/screens/compare";
import { HistoryDayScreen } from "@/screens/history";
import { OnboardingScreen } from "@/screens/onboarding";
import { PlacesScreen } from "@/screens/places";
import { ReliabilityScreen } from "@/screens/reliability";
import { AboutScreen, BackupScreen, PrivacyScreen, SettingsScreen, StorageScreen } from "@/screens/settings";
import { SkyCompassScreen, SkyNowScreen } from "@/screens/sky";
import {
  AnnualReportsScreen,
  AnyDayScreen,
  RecordsScreen,
  ShareSummaryScreen,
  TripPlannerScreen,
  WavesScreen,
  YearVsNormalScreen,
} from "@/screens/useful";
import { WidgetSettingsScreen } from "@/screens/widgets";
import { colors } from "@/theme";
import type { RootStackParamList } from "@/types";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.canvas } };

/** A component of its own, so that the minute tick does not re-render the navigator. */
function AutoRefresh(): null {
  useAutoRefresh();
  return null;
}

interface RootNavigatorProps {
  overlay?: ReactNode;
}

export function RootNavigator({ overlay }: RootNavigatorProps): ReactNode {
  const { isOnboardingComplete } = useSettings();
  const isPhoneScreen = useIsPhoneScreen();
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator
        initialRouteName={isOnboardingComplete ? "Tabs" : "Onboarding"}
        screenOptions={{
          headerShown: false,
          // A phone in landscape is wide enough for the two-pane layouts, but too low for them.
          orientation: isPhoneScreen ? "portrait_up" : undefined,
          // On iOS 26 a swipe anywhere goes back by default, which competes with chart cursors and sliders.
          fullScreenGestureEnabled: false,
        }}
      >
        <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
        <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
        <Stack.Screen name="Places" getComponent={() => PlacesScreen} />
        <Stack.Screen name="HistoryDay" getComponent={() => HistoryDayScreen} />
        <Stack.Screen name="AnnualReports" getComponent={() => AnnualReportsScreen} />
        <Stack.Screen name="Records" getComponent={() => RecordsScreen} />
        <Stack.Screen name="YearVsNormal" getComponent={() => YearVsNormalScreen} />
        <Stack.Screen name="Waves" getComponent={() => WavesScreen} />
        <Stack.Screen name="AnyDay" getComponent={() => AnyDayScreen} />
        <Stack.Screen name="TripPlanner" getComponent={() => TripPlannerScreen} />
        <Stack.Screen name="ShareSummary" getComponent={() => ShareSummaryScreen} />
        <Stack.Screen name="Reliability" getComponent={() => ReliabilityScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="Storage" getComponent={() => StorageScreen} />
        <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
        <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
        <Stack.Screen name="ApiKeys" getComponent={() => ApiKeysScreen} />
        <Stack.Screen name="AlertSettings" getComponent={() => AlertSettingsScreen} />
        <Stack.Screen name="WarningDetail" getComponent={() => WarningDetailScreen} />
        <Stack.Screen name="WidgetSettings" getComponent={() => WidgetSettingsScreen} />
        <Stack.Screen name="AirQuality" getComponent={() => AirQualityScreen} />
        <Stack.Screen name="SkyNow" getComponent={() => SkyNowScreen} />
        <Stack.Screen name="SkyCompass" getComponent={() => SkyCompassScreen} />
        <Stack.Screen name="Compare" getComponent={() => CompareScreen} />
      </Stack.Navigator>
      <AutoRefresh />
      {overlay}
    </NavigationContainer>
  );
}
