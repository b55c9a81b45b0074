export * from "./useAutoRefresh";
export * from "./useDeepLinks";
export * from "./useIsPhoneScreen";
export * from "./useStartupState";
