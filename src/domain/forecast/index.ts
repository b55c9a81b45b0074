export * from "./currentConditions";
export * from "./dayOutlook";
export * from "./rain";
export * from "./selectors";
export * from "./skyState";
export * from "./uvIndex";
export * from "./weatherIconName";
