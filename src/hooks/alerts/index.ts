export * from "./useNotificationPermission";
