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
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="Places" component={PlacesScreen} />
        <Stack.Screen name="HistoryDay" component={HistoryDayScreen} />
        <Stack.Screen name="AnnualReports" component={AnnualReportsScreen} />
        <Stack.Screen name="Records" component={RecordsScreen} />
        <Stack.Screen name="YearVsNormal" component={YearVsNormalScreen} />
        <Stack.Screen name="Waves" component={WavesScreen} />
        <Stack.Screen name="AnyDay" component={AnyDayScreen} />
        <Stack.Screen name="TripPlanner" component={TripPlannerScreen} />
        <Stack.Screen name="ShareSummary" component={ShareSummaryScreen} />
        <Stack.Screen name="Reliability" component={ReliabilityScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Storage" component={StorageScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="ApiKeys" component={ApiKeysScreen} />
        <Stack.Screen name="AlertSettings" component={AlertSettingsScreen} />
        <Stack.Screen name="WarningDetail" component={WarningDetailScreen} />
        <Stack.Screen name="WidgetSettings" component={WidgetSettingsScreen} />
        <Stack.Screen name="AirQuality" component={AirQualityScreen} />
        <Stack.Screen name="SkyNow" component={SkyNowScreen} />
        <Stack.Screen name="SkyCompass" component={SkyCompassScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
      </Stack.Navigator>
      <AutoRefresh />
      {overlay}
    </NavigationContainer>
  );
}
