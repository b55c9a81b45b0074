export * from "./createAlertService";
export * from "./describeAlert";
export * from "./sendNotification";
export * from "./tables";
