export * from "./AlertSettingsScreen";
export * from "./ApiKeyList";
export * from "./ApiKeysScreen";
export * from "./PossibleRecordBanner";
export * from "./WarningDetailScreen";
export * from "./WarningKeyPrompt";
export * from "./WarningList";
