export * from "./createUserDataService";
export * from "./describeBackupError";
export { MAX_IMPORT_BYTE_COUNT } from "./exportFile";
export type { ImportPreview } from "./importUserData";
export type { SiteUsage, StorageUsage, Usage } from "./storageUsage";
