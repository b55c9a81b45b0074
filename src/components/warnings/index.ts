export * from "./WarningCard";
export * from "./WarningLevelsCard";
export * from "./WarningRow";
