export * from "./createMapAdapter";
