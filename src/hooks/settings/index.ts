export * from "./useBackupAction";
