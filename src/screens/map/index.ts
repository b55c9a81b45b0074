export * from "./MapScreen";
