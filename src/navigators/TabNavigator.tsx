import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { FloatingTabBar } from "@/components/ui";
import { useDeepLinks } from "@/hooks/app";
import { ForecastScreen } from "@/screens/forecast";
import { HistoryScreen } from "@/screens/history";
import { MapScreen } from "@/screens/map";
import { TodayScreen } from "@/screens/today";
import { UsefulThingsScreen } from "@/screens/useful";
import type { TabParamList } from "@/types";

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  useDeepLinks();
  return (
    <Tab.Navigator tabBar={(props) => <FloatingTabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Today" getComponent={() => TodayScreen} />
      <Tab.Screen name="Forecast" getComponent={() => ForecastScreen} />
      <Tab.Screen name="Map" getComponent={() => MapScreen} />
      <Tab.Screen name="History" getComponent={() => HistoryScreen} />
      <Tab.Screen name="UsefulThings" getComponent={() => UsefulThingsScreen} />
    </Tab.Navigator>
  );
}
