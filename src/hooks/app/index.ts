export * from "./useAutoRefresh";
export * from "./useDeepLinks";
export * from "./useStartupState";
