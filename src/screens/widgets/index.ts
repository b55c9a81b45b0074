export * from "./WidgetConfigurationScreen";
export * from "./WidgetSettingsScreen";
