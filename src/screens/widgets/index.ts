export * from "./WidgetSettingsScreen";
