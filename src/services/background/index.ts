export * from "./createBackgroundService";
export * from "./lastRunTable";
