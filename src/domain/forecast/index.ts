export * from "./currentConditions";
export * from "./selectors";
export * from "./skyState";
export * from "./weatherIconName";
