export * from "./useBackupAction";
export * from "./useStorageUsage";
