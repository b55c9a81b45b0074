export * from "./NowContext";
export * from "./ServicesContext";
export * from "./SettingsContext";
export * from "./ToastContext";
export * from "./useAnnouncement";
