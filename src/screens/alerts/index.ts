export * from "./ApiKeysScreen";
export * from "./AlertSettingsScreen";
export * from "./WarningDetailScreen";
export * from "./ApiKeyList";
export * from "./WarningList";
export * from "./PossibleRecordBanner";
