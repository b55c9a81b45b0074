export * from "./createRefreshService";
