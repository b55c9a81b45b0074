export * from "./convertQuantity";
export * from "./getDefaultUnits";
