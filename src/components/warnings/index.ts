export * from "./WarningCard";
export * from "./WarningRow";
