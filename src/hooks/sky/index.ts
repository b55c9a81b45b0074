export * from "./useCompass";
export * from "./useDevicePosition";
export * from "./useThrottledAnnouncement";
