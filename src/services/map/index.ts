export * from "./createMapService";
