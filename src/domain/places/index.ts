export * from "./placeNames";
export * from "./sites";
