export * from "./SettingsScreen";
export * from "./StorageScreen";
export * from "./BackupScreen";
export * from "./PrivacyScreen";
export * from "./AboutScreen";
