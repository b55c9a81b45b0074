export * from "./BackupError";
export * from "./createUserDataService";
export * from "./exportFile";
export type { ImportPreview } from "./importUserData";
export type { SiteUsage, StorageUsage, Usage } from "./storageUsage";
