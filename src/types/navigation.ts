import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { IsoDate } from "./common";

export type TabParamList = {
  Today: undefined;
  Forecast: { segment: "hourly" | "days" | "clothing" } | undefined;
  Map: undefined;
  History: undefined;
  UsefulThings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Places: undefined;
  Reliability: undefined;
  Settings: undefined;
  Storage: undefined;
  Backup: undefined;
  Privacy: undefined;
  About: undefined;
  ApiKeys: undefined;
  AlertSettings: undefined;
  WarningDetail: { warningId: string } | undefined;
  WidgetSettings: undefined;
  AirQuality: undefined;
  SkyNow: undefined;
  SkyCompass: { bodyId: string };
  HistoryDay: { date: IsoDate };
  AnnualReports: undefined;
  Records: undefined;
  YearVsNormal: undefined;
  Waves: undefined;
  AnyDay: undefined;
  TripPlanner: undefined;
  /** `month` is `YYYY-MM`. */
  ShareSummary: { month: string } | undefined;
  Compare: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
