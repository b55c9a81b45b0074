export * from "./createWarningService";
export * from "./tables";
